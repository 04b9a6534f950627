import { allowBlank, parseName, parsePhone } from '@hongdee/contract/input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NAME_FIELD_PROPS, NEXT_KEY_PROPS, PHONE_FIELD_PROPS } from '@/app/auth/field-props';
import { DiscardGuard } from '@/app/components/DiscardGuard';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SubmitButton } from '@/app/components/SubmitButton';
import { TextField } from '@/app/components/TextField';
import { showSuccessToast } from '@/app/components/toast';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { useUser } from '@/app/queries/useUser';
import { updateUser } from '@/app/services/user.service';
import { useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { formatPhone } from './profile-text';

export function EditProfileScreen({ navigation }: TenantScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const { displayName, phone } = useUser();
  const saveUser = useApiAction(queryKeys.user, updateUser);
  const form = useForm(
    { displayName: parseName, phone: allowBlank(parsePhone) },
    { displayName, phone: formatPhone(phone ?? '') },
  );
  const submission = useFormSubmit(form, async (values) => {
    await saveUser(values);
    showSuccessToast(t('profile.saved'));
  });

  return (
    <Screen title={t('profile.editTitle')}>
      <DiscardGuard
        hasChanges={form.isDirty}
        isSaved={form.isSubmitted}
        onSaved={() => navigation.goBack()}
      />
      <ScrollBody footer={<SubmitButton label={t('profile.save')} action={submission} />}>
        <TextField
          {...NAME_FIELD_PROPS}
          {...NEXT_KEY_PROPS}
          form={form}
          name="displayName"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          onSubmitEditing={() => form.focusField('phone')}
        />
        <TextField
          {...PHONE_FIELD_PROPS}
          form={form}
          name="phone"
          label={t('profile.optionalPhone')}
          returnKeyType="done"
          onSubmitEditing={submission.runAction}
        />
      </ScrollBody>
    </Screen>
  );
}
