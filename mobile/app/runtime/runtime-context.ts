import { createContext, useContext } from 'react';

import type { AppRuntime } from './app-runtime';
import type { UserRuntime } from './user-runtime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const appRuntime = useContext(AppRuntimeContext);
  if (!appRuntime) throw new Error('useAppRuntime was called outside <App>.');
  return appRuntime;
}

export function useUserRuntime(): UserRuntime {
  const userRuntime = useContext(UserRuntimeContext);
  if (!userRuntime) throw new Error('useUserRuntime was called on a screen that has no signed-in user.');
  return userRuntime;
}
