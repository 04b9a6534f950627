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
import { useLocale } from '@/hooks/useLocale';

import { describeLine, formatLineLabel } from './bill-text';

interface LineIcon {
  icon: IconName;
  tone: Tone;
}

export const LINE_ICONS: Record<BillLineKind, LineIcon> = {
  rent: { icon: 'home', tone: 'neutral' },
  water: { icon: 'droplet', tone: 'info' },
  electricity: { icon: 'zap', tone: 'warning' },
  other: { icon: 'plus', tone: 'neutral' },
};

export function getLineIcon(line: BillLine): LineIcon {
  const isDiscount = line.amount.startsWith('-');
  return isDiscount ? { icon: 'tag', tone: 'success' } : LINE_ICONS[line.kind];
}

export function BillLineRow({ line }: { line: BillLine }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View>
      <ListRow
        {...getLineIcon(line)}
        title={formatLineLabel(line, t, locale)}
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
