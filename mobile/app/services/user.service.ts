import type { ChangePasswordBody, UpdateUserBody, User } from '@hongdee/contract/schemas/user';

import type { HttpClient } from './http-client';

export async function fetchUser(httpClient: HttpClient): Promise<User> {
  return (await httpClient.get<User>('/me')).data;
}

export async function updateUser(httpClient: HttpClient, body: UpdateUserBody): Promise<User> {
  return (await httpClient.patch<User>('/me', body)).data;
}

export async function changePassword(httpClient: HttpClient, body: ChangePasswordBody): Promise<void> {
  await httpClient.post('/me/password', body);
}

export async function requestDeletion(httpClient: HttpClient): Promise<User> {
  return (await httpClient.post<User>('/me/deletion')).data;
}

export async function cancelDeletion(httpClient: HttpClient): Promise<User> {
  return (await httpClient.delete<User>('/me/deletion')).data;
}
