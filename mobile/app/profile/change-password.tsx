import { parseExistingPassword, parseNewPassword } from '@hongdee/contract/input';
import { MIN_PASSWORD_LENGTH } from '@hongdee/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '@/app/auth/field-props';
import { Banner } from '@/app/components/Banner';
import { DiscardGuard } from '@/app/components/DiscardGuard';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SubmitButton } from '@/app/components/SubmitButton';
import { TextField } from '@/app/components/TextField';
import { showSuccessToast } from '@/app/components/toast';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { useUserRuntime } from '@/app/runtime/runtime-context';
import { changePassword } from '@/app/services/user.service';
import { useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export function ChangePasswordScreen({ navigation }: TenantScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { httpClient } = useUserRuntime();
  const form = useForm(
    { currentPassword: parseExistingPassword, newPassword: parseNewPassword },
    { currentPassword: '', newPassword: '' },
  );
  const submission = useFormSubmit(
    form,
    async (values) => {
      await changePassword(httpClient, values);
      showSuccessToast(t('auth.passwordChanged'));
    },
    { CURRENT_PASSWORD_INCORRECT: 'currentPassword' },
  );

  return (
    <Screen title={t('profile.password.title')}>
      <DiscardGuard
        hasChanges={form.isDirty}
        isSaved={form.isSubmitted}
        onSaved={() => navigation.goBack()}
      />
      <ScrollBody footer={<SubmitButton label={t('profile.password.submit')} action={submission} />}>
        <TextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          {...NEXT_KEY_PROPS}
          form={form}
          name="currentPassword"
          label={t('profile.password.current')}
          onSubmitEditing={() => form.focusField('newPassword')}
        />
        <TextField
          {...NEW_PASSWORD_FIELD_PROPS}
          form={form}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
          returnKeyType="done"
          onSubmitEditing={submission.runAction}
        />
        <Banner tone="neutral" icon="smartphone" message={t('profile.password.otherSessions')} />
      </ScrollBody>
    </Screen>
  );
}
