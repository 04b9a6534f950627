import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

import { Card } from './Card';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.icon} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: {
    width: sizes.iconBox,
    height: sizes.iconBox,
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '80%', height: spacing.md, borderRadius: radii.round, backgroundColor: colors.border },
  shortLine: { width: '45%' },
});
