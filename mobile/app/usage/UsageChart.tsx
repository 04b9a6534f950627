import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';

import type { ChartColumn } from './usage-history';
import { UsageBar } from './UsageBar';

const VISIBLE_COLUMN_COUNT = 6;
// The width of a month's name at a font scale of 1.
const MIN_LABEL_WIDTH = 32;

interface UsageChartProps {
  columns: ChartColumn[];
  selectedBillId: string;
  onSelect: (billId: string) => void;
}

/** Opens at its last column. */
export function UsageChart({ columns, selectedBillId, onSelect }: UsageChartProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chartWidth, setChartWidth] = useState(0);
  const columnWidth = Math.max(
    chartWidth / VISIBLE_COLUMN_COUNT,
    MIN_TOUCH_SIZE,
    MIN_LABEL_WIDTH * fontScale,
  );
  const maxUnits = Math.max(1, ...columns.map((column) => Number(column.units)));

  return (
    <View style={styles.chart}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        {columns.map((column) => (
          <UsageBar
            key={column.bill?.id ?? column.period}
            column={column}
            maxUnits={maxUnits}
            width={columnWidth}
            isSelected={column.bill?.id === selectedBillId}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
      {columns.length > VISIBLE_COLUMN_COUNT && (
        <AppText aria-hidden variant="caption" color={colors.textSecondary} isCentered>
          {t('usage.scrollHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes part of the card's padding, so that six columns of 44 points fit on a screen of 320.
  chart: { gap: spacing.xs, marginHorizontal: -spacing.sm },
});
