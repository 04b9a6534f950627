import { formatDatePattern, formatPeriod } from '@hongdee/contract/date-format';
import { formatQuantity } from '@hongdee/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/app/components/AppText';
import { Touchable } from '@/app/components/Touchable';
import { colors } from '@/constants/colors';
import { scaleSize, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

import type { ChartColumn } from './usage-history';
import { formatBillPeriod, formatUsedUnits } from './usage-text';

const MAX_BAR_HEIGHT = scaleSize(140);
// Keeps a month of zero units distinct from a month that has no figure.
const MIN_BAR_HEIGHT = 2;
const BAR_GAP = spacing.md;

interface UsageBarProps {
  column: ChartColumn;
  /** The units of a full-height bar. Must be positive. */
  maxUnits: number;
  width: number;
  isSelected: boolean;
  onSelect: (billId: string) => void;
}

function BarLabel({ text, isSelected }: { text: string; isSelected: boolean }): ReactElement {
  return (
    <AppText
      variant={isSelected ? 'captionStrong' : 'caption'}
      color={isSelected ? colors.text : colors.textSecondary}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}

export function UsageBar({ column, maxUnits, width, isSelected, onSelect }: UsageBarProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { period, bill, units } = column;
  const barHeight = Math.max(MIN_BAR_HEIGHT, (Number(units) / maxUnits) * MAX_BAR_HEIGHT);
  const label = bill
    ? `${formatBillPeriod(bill, t, locale)}: ${formatUsedUnits(units, t)}`
    : `${formatPeriod(period, locale)}: ${t('usage.noBill')}`;

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={!bill}
      onPress={() => bill && onSelect(bill.id)}
      style={[styles.column, { width }]}
    >
      <BarLabel text={units === null ? '–' : formatQuantity(units)} isSelected={isSelected} />
      {units !== null && (
        <Svg width={width} height={barHeight}>
          <Rect
            x={BAR_GAP / 2}
            width={width - BAR_GAP}
            height={barHeight}
            rx={spacing.sm}
            fill={isSelected ? colors.brand : colors.brandTint}
          />
        </Svg>
      )}
      <BarLabel
        text={bill?.isFinal ? t('usage.finalBar') : formatDatePattern(period, 'LLL', locale)}
        isSelected={isSelected}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'flex-end', gap: spacing.xs, minHeight: MAX_BAR_HEIGHT },
});
