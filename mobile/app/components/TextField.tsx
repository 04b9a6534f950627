import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, scaleSize, sizes, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';

import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

interface TextFieldProps<Inputs extends Record<string, string>, Values> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  control: Control<Inputs, unknown, Values>;
  name: FieldPath<Inputs>;
  label: string;
  hint?: string;
}

/** A field of a `useParsedForm` form. `secureTextEntry` adds the button that reveals the password. */
export function TextField<Inputs extends Record<string, string>, Values>({
  control,
  name,
  label,
  hint,
  secureTextEntry,
  ...inputProps
}: TextFieldProps<Inputs, Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message} isFocused={isFocused}>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        secureTextEntry={secureTextEntry && !isRevealed}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
          color={colors.textSecondary}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS would push the text of a one-line input off its centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: scaleSize(112), maxHeight: scaleSize(200), textAlignVertical: 'top' },
});
