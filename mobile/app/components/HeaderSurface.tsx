import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

/** The white bar with rounded bottom corners that every header sits on. */
export function HeaderSurface({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top + spacing.sm }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  surface: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 0 ${colors.border}`,
  },
});
