// The keyboard and autofill settings of each kind of account field.
import type { TextInputProps } from 'react-native';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

export const EMAIL_FIELD_PROPS = {
  ...VERBATIM_PROPS,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS stores a password under the value of the `username` field.
  textContentType: 'username',
  placeholder: 'name@example.com',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  ...VERBATIM_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  autoComplete: 'new-password',
} satisfies TextInputProps;

export const NAME_FIELD_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'name',
} satisfies TextInputProps;

export const PHONE_FIELD_PROPS = { inputMode: 'tel', autoComplete: 'tel' } satisfies TextInputProps;

/** For a field whose return key focuses the next one. The keyboard stays open. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } satisfies TextInputProps;
