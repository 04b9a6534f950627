import { formatAmount } from '@hongdee/contract/money';
import type { BillLine, BillLineKind } from '@hongdee/contract/schemas/bill-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import type { IconName } from '@/app/components/Icon';
import { ListRow } from '@/app/components/ListRow';
import { PhotoThumbnail } from '@/app/media/PhotoThumbnail';
import type { Tone } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';

import { describeLine } from './bill-text';

export const LINE_ICONS: Record<BillLineKind, { icon: IconName; tone: Tone }> = {
  rent: { icon: 'home', tone: 'neutral' },
  water: { icon: 'droplet', tone: 'info' },
  electricity: { icon: 'zap', tone: 'warning' },
  other: { icon: 'plus', tone: 'neutral' },
};

export function BillLineRow({ line }: { line: BillLine }): ReactElement {
  const { t } = useTranslation();
  const isDiscount = line.amount.startsWith('-');
  return (
    <View>
      <ListRow
        {...(isDiscount ? { icon: 'tag', tone: 'success' } : LINE_ICONS[line.kind])}
        title={line.label}
        details={describeLine(line, t)}
        trailing={<AppText variant="bodyStrong">{formatAmount(line.amount)}</AppText>}
      />
      {line.meterPhotoKey !== null && (
        <PhotoThumbnail
          source={{ mediaKey: line.meterPhotoKey }}
          label={t('bills.meterPhoto', { label: line.label })}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { marginTop: spacing.sm, marginLeft: sizes.iconBox + spacing.md },
});
