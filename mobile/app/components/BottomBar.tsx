import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

/** Holds a stack screen's main action, above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + spacing.md }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
