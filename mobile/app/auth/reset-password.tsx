import { parseDigitCode, parseNewPassword } from '@hongdee/contract/input';
import { CODE_LIFETIME_MINUTES, MIN_PASSWORD_LENGTH, RESET_CODE_LENGTH } from '@hongdee/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { CodeField } from '@/app/components/CodeField';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SubmitButton } from '@/app/components/SubmitButton';
import { TextField } from '@/app/components/TextField';
import { showInfoToast, showSuccessToast } from '@/app/components/toast';
import { reportUnexpectedError } from '@/app/runtime/error-reporting';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { logIn, requestResetCode, resetPassword } from '@/app/services/auth.service';
import { useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import type { AuthScreenProps } from './auth-routes';
import { NEW_PASSWORD_FIELD_PROPS } from './field-props';
import { ResendButton } from './ResendButton';
import { useSignIn } from './useSignIn';

export function ResetPasswordScreen({ route, navigation }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { email, codeSentAt } = route.params;
  const { t } = useTranslation();
  const { publicHttpClient, clock, device } = useAppRuntime();
  const signIn = useSignIn();
  const form = useForm(
    { resetCode: (input: string) => parseDigitCode(input, RESET_CODE_LENGTH), password: parseNewPassword },
    { resetCode: '', password: '' },
  );

  /** A failure opens Sign in, because the reset has used up the code and cannot be submitted again. */
  async function signInAfterReset(password: string): Promise<void> {
    try {
      await signIn(await logIn(publicHttpClient, { email, password }));
      showSuccessToast(t('auth.passwordChanged'));
    } catch (error) {
      reportUnexpectedError(device.crashReporter, error);
      showInfoToast(t('auth.reset.signInRequired'));
      navigation.popTo('Credentials', { mode: 'signIn', draft: { email } });
    }
  }

  const submission = useFormSubmit(
    form,
    async (values) => {
      await resetPassword(publicHttpClient, { ...values, email });
      await signInAfterReset(values.password);
    },
    { CODE_INVALID: 'resetCode' },
  );

  async function resendCode(): Promise<void> {
    await requestResetCode(publicHttpClient, email);
    navigation.setParams({ codeSentAt: clock.now().toISOString() });
    form.setInput('resetCode', '');
    showSuccessToast(t('auth.codeResent'));
  }

  return (
    <Screen title={t('auth.reset.title')}>
      <ScrollBody footer={<SubmitButton label={t('auth.reset.submit')} action={submission} />}>
        <Banner
          tone="info"
          icon="mail"
          message={t('auth.reset.message', {
            email,
            length: RESET_CODE_LENGTH,
            minutes: CODE_LIFETIME_MINUTES,
          })}
        />
        <CodeField
          form={form}
          name="resetCode"
          label={t('auth.reset.code')}
          kind="oneTime"
          length={RESET_CODE_LENGTH}
          autoFocus
          onComplete={() => form.focusField('password')}
        />
        <TextField
          {...NEW_PASSWORD_FIELD_PROPS}
          form={form}
          name="password"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
          returnKeyType="go"
          onSubmitEditing={submission.runAction}
        />
        <ResendButton codeSentAt={codeSentAt} onResend={resendCode} />
      </ScrollBody>
    </Screen>
  );
}
