import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { radii, scaleSize, spacing } from '@/constants/layout';

import { AppText } from './AppText';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      <View style={[styles.dot, { backgroundColor: foreground }]} />
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: scaleSize(6),
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
  dot: { width: scaleSize(6), height: scaleSize(6), borderRadius: radii.round },
  label: { flexShrink: 1 },
});
