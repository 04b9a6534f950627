import type { TokenPair } from '@hongdee/contract/schemas/auth';

import { useAppRuntime } from '@/app/runtime/runtime-context';

/** The returned function also clears the pending registration, whichever address it was for. */
export function useSignIn(): (tokens: TokenPair) => Promise<void> {
  const { sessionStore, preferenceStore } = useAppRuntime();
  return async (tokens) => {
    await sessionStore.getState().signIn(tokens);
    preferenceStore.setState({ pendingRegistration: null });
  };
}
