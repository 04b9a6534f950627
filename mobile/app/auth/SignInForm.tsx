import { parseEmail, parseExistingPassword } from '@hongdee/contract/input';
import type { LoginBody } from '@hongdee/contract/schemas/auth';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { TextField } from '@/app/components/TextField';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { logIn } from '@/app/services/auth.service';
import { useParsedForm } from '@/hooks/useParsedForm';

import { useAuthNavigation } from './auth-routes';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS, NEXT_KEY_PROPS } from './field-props';
import { SubmitButton } from '@/app/components/SubmitButton';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignIn } from './useSignIn';

type SignInFormState = UseFormReturn<LoginBody, unknown, LoginBody>;

export function useSignInForm(): SignInFormState {
  return useParsedForm({ email: parseEmail, password: parseExistingPassword }, { email: '', password: '' });
}

export function SignInForm({ form }: { form: SignInFormState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAuthNavigation();
  const { publicHttpClient } = useAppRuntime();
  const signIn = useSignIn();
  const submission = useFormSubmit(form, async (values) => signIn(await logIn(publicHttpClient, values)), {
    CREDENTIALS_INVALID: 'password',
  });

  return (
    <>
      <TextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <TextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={submission.runAction}
        />
        <View style={styles.forgotLink}>
          <Button
            variant="link"
            label={t('auth.forgot.title')}
            onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          />
        </View>
      </View>
      <SubmitButton label={t('auth.signIn')} action={submission} />
    </>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end' },
});
