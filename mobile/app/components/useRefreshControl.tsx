import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { QueryState } from '@/app/queries/query-state';
import { colors } from '@/constants/colors';
import { useAction } from '@/hooks/useAction';

/** Spins only for a pull, not for a refetch in the background. */
export function useRefreshControl(
  query: QueryState<unknown> | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { runAction, isRunning } = useAction(() => query?.refetch());
  return (
    query && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        colors={[colors.brand]}
        tintColor={colors.brand}
      />
    )
  );
}
