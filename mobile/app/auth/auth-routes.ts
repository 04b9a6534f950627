import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type CredentialsMode = 'signIn' | 'register';

export interface CredentialsDraft {
  email: string;
  displayName?: string;
  phone?: string | null;
}

export type AuthStackParams = {
  Welcome: undefined;
  /** Sign in and Register. `draft` fills in their forms. */
  Credentials: { mode: CredentialsMode; draft?: CredentialsDraft };
  VerifyEmail: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string; codeSentAt: string };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<
  AuthStackParams,
  Name
>;

export function useAuthNavigation(): NativeStackNavigationProp<AuthStackParams> {
  return useNavigation<NativeStackNavigationProp<AuthStackParams>>();
}
