import { normalizeCode } from '@hongdee/contract/input';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, tones } from '@/constants/colors';
import { radii, scaleSize, spacing } from '@/constants/layout';
import type { Form } from '@/hooks/useForm';

import { AppText } from './AppText';

type CodeKind = 'oneTime' | 'alphanumeric';

const INPUT_PROPS: Record<CodeKind, TextInputProps> = {
  oneTime: { keyboardType: 'number-pad', autoComplete: 'one-time-code' },
  alphanumeric: {
    // Both types open the Latin layout on a phone whose keyboard is set to Thai.
    keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
    autoCapitalize: 'characters',
    autoComplete: 'off',
  },
};

interface CodeFieldProps<Values> {
  form: Form<Values>;
  name: keyof Values;
  label: string;
  kind: CodeKind;
  length: number;
  autoFocus?: boolean;
  /** Called when the last box is filled, and by the return key. */
  onComplete: () => void;
}

/** A field of a `useForm` form. One invisible input covers the boxes, so paste and autofill work. */
export function CodeField<Values>({
  form,
  name,
  label,
  kind,
  length,
  autoFocus,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const value = form.inputs[name];
  const errorMessage = form.errorMessages[name];
  const [isFocused, setIsFocused] = useState(false);
  const characters = Array.from<string>(value);
  const activeIndex = isFocused ? Math.min(characters.length, length - 1) : null;

  function handleChangeText(text: string): void {
    const input = kind === 'oneTime' ? normalizeCode(text).replace(/\D/g, '') : normalizeCode(text);
    // Appended text that does not fit is a new code, such as a paste after a wrong attempt.
    const newInput = input.length > length && input.startsWith(value) ? input.slice(value.length) : input;
    const newCharacters = Array.from(newInput).slice(0, length);
    const code = newCharacters.join('');
    if (code === value) return;
    form.setInput(name, code);
    if (newCharacters.length === length) onComplete();
  }

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" aria-hidden>
        {label}
      </AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                errorMessage !== undefined && styles.invalidBox,
              ]}
            >
              <AppText variant="heading" maxFontSizeMultiplier={1.5}>
                {characters[index]}
              </AppText>
            </View>
          ))}
        </View>
        {/* No maxLength: it would truncate a pasted "123 456" before the space is removed. */}
        <TextInput
          {...INPUT_PROPS[kind]}
          ref={(textInput) => form.registerField(name, textInput)}
          aria-label={label}
          accessibilityHint={errorMessage}
          autoFocus={autoFocus}
          autoCorrect={false}
          caretHidden
          value={value}
          onChangeText={handleChangeText}
          onSubmitEditing={onComplete}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage !== undefined && (
        <AppText variant="small" accessibilityLiveRegion="polite" color={tones.danger.foreground}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  boxes: { flexDirection: 'row', gap: scaleSize(6) },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: scaleSize(52),
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: tones.danger.foreground },
  // iOS sends no touch to a view below 0.01 opacity. The 1 pt text makes a tap put the caret at the end.
  input: { opacity: 0.02, fontSize: 1, color: colors.surface },
});
