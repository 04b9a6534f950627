import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { navigationRef } from '@/app/runtime/navigation-ref';
import { useAppRuntime, UserRuntimeContext } from '@/app/runtime/runtime-context';
import { colors } from '@/constants/colors';

import { AuthNavigator } from './AuthNavigator';
import { SignedInRoot } from './SignedInRoot';

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.badge,
  },
};

export function RootNavigator(): ReactElement {
  const userRuntime = useStore(useAppRuntime().sessionStore, (state) => state.userRuntime);
  return (
    // The key discards one user's navigation history before the next user's.
    <NavigationContainer key={userRuntime?.userId} ref={navigationRef} theme={THEME}>
      {userRuntime ? (
        <UserRuntimeContext value={userRuntime}>
          <QueryClientProvider client={userRuntime.queryClient}>
            <SignedInRoot />
          </QueryClientProvider>
        </UserRuntimeContext>
      ) : (
        <AuthNavigator />
      )}
    </NavigationContainer>
  );
}
