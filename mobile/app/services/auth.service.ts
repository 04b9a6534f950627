import type {
  LoginBody,
  RegisterBody,
  Registration,
  ResetPasswordBody,
  TokenPair,
  VerifyBody,
} from '@hongdee/contract/schemas/auth';

import type { HttpClient } from './http-client';

export async function registerAccount(httpClient: HttpClient, body: RegisterBody): Promise<Registration> {
  return (await httpClient.post<Registration>('/auth/register', body)).data;
}

export async function verifyRegistration(httpClient: HttpClient, body: VerifyBody): Promise<TokenPair> {
  return (await httpClient.post<TokenPair>('/auth/verify', body)).data;
}

export async function resendVerificationCode(httpClient: HttpClient, registrationId: string): Promise<void> {
  await httpClient.post('/auth/resend', { registrationId });
}

export async function logIn(httpClient: HttpClient, body: LoginBody): Promise<TokenPair> {
  return (await httpClient.post<TokenPair>('/auth/login', body)).data;
}

export async function refreshTokens(httpClient: HttpClient, refreshToken: string): Promise<TokenPair> {
  return (await httpClient.post<TokenPair>('/auth/refresh', { refreshToken })).data;
}

export async function logOut(httpClient: HttpClient, refreshToken: string): Promise<void> {
  await httpClient.post('/auth/logout', { refreshToken });
}

export async function requestResetCode(httpClient: HttpClient, email: string): Promise<void> {
  await httpClient.post('/auth/forgot', { email });
}

export async function resetPassword(httpClient: HttpClient, body: ResetPasswordBody): Promise<void> {
  await httpClient.post('/auth/reset', body);
}
