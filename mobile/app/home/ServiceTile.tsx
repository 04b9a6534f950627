import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Card } from '@/app/components/Card';
import type { IconName } from '@/app/components/Icon';
import { IconBox } from '@/app/components/IconBox';
import { colors, type Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface ServiceTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  onPress: () => void;
}

export function ServiceTile({ icon, tone, title, summary, onPress }: ServiceTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, fontScale > MAX_TWO_COLUMN_FONT_SCALE && styles.fullWidthTile]}
    >
      <IconBox icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        <AppText variant="small" color={colors.textSecondary} isCentered>
          {summary}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  fullWidthTile: { flexBasis: '100%' },
  text: { alignSelf: 'stretch' },
});
