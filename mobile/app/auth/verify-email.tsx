import { parseDigitCode } from '@hongdee/contract/input';
import { CODE_LIFETIME_MINUTES, VERIFICATION_CODE_LENGTH } from '@hongdee/contract/limits';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { CodeField } from '@/app/components/CodeField';
import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SubmitButton } from '@/app/components/SubmitButton';
import { showInfoToast, showSuccessToast } from '@/app/components/toast';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { getErrorStatus } from '@/app/services/app-error';
import { resendVerificationCode, verifyRegistration } from '@/app/services/auth.service';
import type { PendingRegistration } from '@/app/store/preferenceStore';
import { useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { type CredentialsMode, useAuthNavigation } from './auth-routes';
import { ResendButton } from './ResendButton';
import { useSignIn } from './useSignIn';

function VerificationForm({ registration }: { registration: PendingRegistration }): ReactElement {
  const { registrationId, codeSentAt, ...draft } = registration;
  const { t } = useTranslation();
  const navigation = useAuthNavigation();
  const { publicHttpClient, preferenceStore, clock } = useAppRuntime();
  const signIn = useSignIn();
  const form = useForm(
    { code: (input: string) => parseDigitCode(input, VERIFICATION_CODE_LENGTH) },
    { code: '' },
  );
  const submission = useFormSubmit(
    form,
    async ({ code }) =>
      signIn(await verifyRegistration(publicHttpClient, { registrationId, verificationCode: code })),
    { CODE_INVALID: 'code', CODE_EXPIRED: 'code', EMAIL_ALREADY_REGISTERED: 'code' },
  );

  function openCredentials(mode: CredentialsMode): void {
    navigation.popTo('Credentials', { mode, draft });
  }

  async function resendCode(): Promise<void> {
    await resendVerificationCode(publicHttpClient, registrationId);
    preferenceStore.setState({
      pendingRegistration: { ...registration, codeSentAt: clock.now().toISOString() },
    });
    form.setInput('code', '');
    showSuccessToast(t('auth.codeResent'));
  }

  function handleResendError(error: unknown): void {
    if (getErrorStatus(error) !== 404) throw error;
    openCredentials('register');
    preferenceStore.setState({ pendingRegistration: null });
    showInfoToast(t('auth.verify.registrationExpired'));
  }

  return (
    <ScrollBody footer={<SubmitButton label={t('auth.verify.submit')} action={submission} />}>
      <EmptyState
        illustration="mail"
        title={draft.email}
        message={t('auth.verify.message', {
          length: VERIFICATION_CODE_LENGTH,
          minutes: CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeField
        form={form}
        name="code"
        label={t('auth.verify.code')}
        kind="oneTime"
        length={VERIFICATION_CODE_LENGTH}
        autoFocus
        onComplete={submission.runAction}
      />
      <ResendButton codeSentAt={codeSentAt} onResend={() => resendCode().catch(handleResendError)} />
      <ButtonRow>
        <Button
          variant="link"
          label={t('auth.verify.changeEmail')}
          onPress={() => openCredentials('register')}
        />
        <Button
          variant="link"
          label={t('auth.verify.signInInstead')}
          onPress={() => openCredentials('signIn')}
        />
      </ButtonRow>
    </ScrollBody>
  );
}

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const registration = useStore(useAppRuntime().preferenceStore, (state) => state.pendingRegistration);
  const isRoot = useNavigationState((state) => state.index === 0);
  return (
    <Screen title={t('auth.verify.title')} isRoot={isRoot}>
      {registration && <VerificationForm registration={registration} />}
    </Screen>
  );
}
