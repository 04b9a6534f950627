import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, scaleSize, sizes, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import type { Form } from '@/hooks/useForm';

import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

interface TextFieldProps<Values> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  form: Form<Values>;
  name: keyof Values;
  label: string;
  hint?: string;
}

/** A field of a `useForm` form. `secureTextEntry` adds the button that reveals the password. */
export function TextField<Values>({
  form,
  name,
  label,
  hint,
  secureTextEntry,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const value = form.inputs[name];
  const errorMessage = form.errorMessages[name];
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} isFocused={isFocused}>
      <TextInput
        ref={(textInput) => form.registerField(name, textInput)}
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        value={value}
        onChangeText={(text) => form.setInput(name, text)}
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
