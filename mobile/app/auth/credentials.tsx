import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/app/components/Banner';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { useAppRuntime } from '@/app/runtime/runtime-context';

import type { AuthScreenProps, CredentialsMode } from './auth-routes';
import { BrandLayout } from './BrandLayout';
import { RegisterForm, useRegisterForm } from './RegisterForm';
import { SignInForm, useSignInForm } from './SignInForm';

/** Owns the state of both forms, so a change of mode loses no input. */
export function CredentialsScreen({ route, navigation }: AuthScreenProps<'Credentials'>): ReactElement {
  const { mode, draft } = route.params;
  const { t } = useTranslation();
  const { sessionStore, preferenceStore } = useAppRuntime();
  const isSessionExpired = useStore(sessionStore, (state) => state.endReason === 'expired');
  const pendingEmail = useStore(preferenceStore, (state) => state.pendingRegistration?.email);
  const signInForm = useSignInForm();
  const registerForm = useRegisterForm(draft);
  const { setInput: setSignInInput } = signInForm;

  useEffect(() => {
    if (draft) setSignInInput('email', draft.email);
  }, [draft, setSignInInput]);

  function changeMode(newMode: CredentialsMode): void {
    if (mode === 'signIn') registerForm.setInput('email', signInForm.inputs.email);
    else setSignInInput('email', registerForm.inputs.email);
    navigation.setParams({ mode: newMode });
  }

  return (
    <BrandLayout onBack={() => navigation.popTo('Welcome')}>
      <SegmentedControl
        options={[
          { value: 'signIn', label: t('auth.signIn') },
          { value: 'register', label: t('auth.register') },
        ]}
        value={mode}
        onChange={changeMode}
      />
      {isSessionExpired && mode === 'signIn' && (
        <Banner tone="warning" icon="clock" message={t('auth.sessionExpired')} />
      )}
      {pendingEmail !== undefined && (
        <Banner
          tone="info"
          icon="mail"
          message={t('auth.verify.pending', { email: pendingEmail })}
          action={{ label: t('auth.verify.resume'), onPress: () => navigation.navigate('VerifyEmail') }}
        />
      )}
      {mode === 'signIn' ? <SignInForm form={signInForm} /> : <RegisterForm form={registerForm} />}
    </BrandLayout>
  );
}
