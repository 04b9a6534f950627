import { parseEmail, parseExistingPassword } from '@hongdee/contract/input';
import type { LoginBody } from '@hongdee/contract/schemas/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { SubmitButton } from '@/app/components/SubmitButton';
import { TextField } from '@/app/components/TextField';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { logIn } from '@/app/services/auth.service';
import { type Form, useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { useAuthNavigation } from './auth-routes';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS, NEXT_KEY_PROPS } from './field-props';
import { useSignIn } from './useSignIn';

export function useSignInForm(): Form<LoginBody> {
  return useForm({ email: parseEmail, password: parseExistingPassword }, { email: '', password: '' });
}

export function SignInForm({ form }: { form: Form<LoginBody> }): ReactElement {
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
        form={form}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.focusField('password')}
      />
      <View>
        <TextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          form={form}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={submission.runAction}
        />
        <View style={styles.forgotLink}>
          <Button
            variant="link"
            label={t('auth.forgot.title')}
            onPress={() => navigation.navigate('ForgotPassword', { email: form.inputs.email })}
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
