import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AuthStackParams } from '@/app/auth/auth-routes';
import { CredentialsScreen } from '@/app/auth/credentials';
import { ForgotPasswordScreen } from '@/app/auth/forgot-password';
import { ResetPasswordScreen } from '@/app/auth/reset-password';
import { VerifyEmailScreen } from '@/app/auth/verify-email';
import { WelcomeScreen } from '@/app/auth/welcome';
import type { AppRuntime } from '@/app/runtime/app-runtime';
import { useAppRuntime } from '@/app/runtime/runtime-context';

const Stack = createNativeStackNavigator<AuthStackParams>();

function getInitialRouteName({ sessionStore, preferenceStore }: AppRuntime): keyof AuthStackParams {
  if (sessionStore.getState().endReason === 'expired') return 'Credentials';
  return preferenceStore.getState().pendingRegistration ? 'VerifyEmail' : 'Welcome';
}

export function AuthNavigator(): ReactElement {
  const appRuntime = useAppRuntime();
  return (
    <Stack.Navigator
      initialRouteName={getInitialRouteName(appRuntime)}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Credentials" component={CredentialsScreen} initialParams={{ mode: 'signIn' }} />
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
