import { allowBlank, parseEmail, parseName, parseNewPassword, parsePhone } from '@hongdee/contract/input';
import { MIN_PASSWORD_LENGTH } from '@hongdee/contract/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/app/components/DiscardGuard';
import { SubmitButton } from '@/app/components/SubmitButton';
import { TextField } from '@/app/components/TextField';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { registerAccount } from '@/app/services/auth.service';
import { type Form, useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLocale } from '@/hooks/useLocale';

import { type CredentialsDraft, useAuthNavigation } from './auth-routes';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
  PHONE_FIELD_PROPS,
} from './field-props';

interface RegisterValues {
  email: string;
  password: string;
  displayName: string;
  phone: string | null;
}

export function useRegisterForm(draft: CredentialsDraft | undefined): Form<RegisterValues> {
  return useForm(
    { email: parseEmail, password: parseNewPassword, displayName: parseName, phone: allowBlank(parsePhone) },
    {
      email: draft?.email ?? '',
      password: '',
      displayName: draft?.displayName ?? '',
      phone: draft?.phone ?? '',
    },
  );
}

export function RegisterForm({ form }: { form: Form<RegisterValues> }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useAuthNavigation();
  const { publicHttpClient, preferenceStore, clock } = useAppRuntime();
  const [isRegistered, setIsRegistered] = useState(false);

  const submission = useFormSubmit(form, async ({ password, ...profile }) => {
    const { registrationId } = await registerAccount(publicHttpClient, { ...profile, password, locale });
    preferenceStore.setState({
      pendingRegistration: { ...profile, registrationId, codeSentAt: clock.now().toISOString() },
    });
    setIsRegistered(true);
  });

  function openVerification(): void {
    navigation.navigate('VerifyEmail');
    // The form stays mounted, and is submitted again after a correction of the address.
    setIsRegistered(false);
  }

  return (
    <>
      <DiscardGuard hasChanges={form.isDirty} isSaved={isRegistered} onSaved={openVerification} />
      <TextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        form={form}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.focusField('password')}
      />
      <TextField
        {...NEW_PASSWORD_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => form.focusField('displayName')}
      />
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
      <SubmitButton label={t('auth.createAccount')} action={submission} />
    </>
  );
}
