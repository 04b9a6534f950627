import type { User } from '@hongdee/contract/schemas/user';
import { useQuery } from '@tanstack/react-query';

import { useUserRuntime } from '@/app/runtime/runtime-context';
import { fetchUser } from '@/app/services/user.service';

import { queryKeys } from './query-keys';
import type { QueryState } from './query-state';

export function useUserQuery(): QueryState<User> {
  const { httpClient } = useUserRuntime();
  return useQuery({ queryKey: queryKeys.user, queryFn: () => fetchUser(httpClient) });
}

/** For the screens of `TenantNavigator`, which renders only once the user is loaded. */
export function useUser(): User {
  const { data: user } = useUserQuery();
  if (!user) throw new Error('useUser was called before the user query had data.');
  return user;
}
