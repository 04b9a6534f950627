import { parseEmail } from '@hongdee/contract/input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SubmitButton } from '@/app/components/SubmitButton';
import { TextField } from '@/app/components/TextField';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { requestResetCode } from '@/app/services/auth.service';
import { useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import type { AuthScreenProps } from './auth-routes';
import { EMAIL_FIELD_PROPS } from './field-props';

export function ForgotPasswordScreen({ route, navigation }: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { publicHttpClient, clock } = useAppRuntime();
  const form = useForm({ email: parseEmail }, { email: route.params.email });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestResetCode(publicHttpClient, email);
    navigation.navigate('ResetPassword', { email, codeSentAt: clock.now().toISOString() });
  });

  return (
    <Screen title={t('auth.forgot.title')}>
      <ScrollBody footer={<SubmitButton label={t('auth.forgot.submit')} action={submission} />}>
        <EmptyState illustration="key" title={t('auth.forgot.heading')} message={t('auth.forgot.message')} />
        <TextField
          {...EMAIL_FIELD_PROPS}
          form={form}
          name="email"
          label={t('auth.email')}
          returnKeyType="send"
          onSubmitEditing={submission.runAction}
        />
      </ScrollBody>
    </Screen>
  );
}
