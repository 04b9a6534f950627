import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { SplitRow } from './SplitRow';

interface ListRowProps {
  title: string;
  /** Lines of secondary text. Null and false entries are skipped. */
  details?: (string | null | false)[];
  icon?: IconName;
  tone?: Tone;
  /** Shown in the position of `icon`, for a photo. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** The content of a row. Put it in a `Card`, `DividedCard` or `Touchable`. */
export function ListRow({
  title,
  details = [],
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
}: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon ? <IconBox icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <SplitRow trailing={trailing}>
          <AppText variant="bodyStrong">{title}</AppText>
          {details.filter(Boolean).map((detail, index) => (
            <AppText key={index} variant="small" color={colors.textSecondary}>
              {detail}
            </AppText>
          ))}
        </SplitRow>
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
