import { formatDayMonth } from '@hongdee/contract/date-format';
import { countDaysBetween } from '@hongdee/contract/dates';
import { formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { Icon } from '@/app/components/Icon';
import { SplitRow } from '@/app/components/SplitRow';
import { Touchable } from '@/app/components/Touchable';
import { useTenantNavigation } from '@/app/navigation/routes';
import { SlipRejectionBanner } from '@/app/slips/SlipRejectionBanner';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useCurrentDate } from '@/hooks/useNow';

import { hasShortPayment } from './bill-rules';
import { formatBillTitle } from './bill-text';
import { BillStatusPill } from './BillStatusPill';
import { hasPendingSlip, useBillStatus } from './useBillStatus';

function useStatusText(bill: Bill): string {
  const { t } = useTranslation();
  const status = useBillStatus(bill);
  const date = formatDayMonth(bill.dueDate, useLocale());
  const remainingDayCount = countDaysBetween(useCurrentDate(), bill.dueDate);

  if (status === 'slip_uploading') return t('bills.slipUploading');
  if (status === 'slip_submitted') return t('bills.slipSubmitted');
  const isPhoneClockBehind = status === 'overdue' && remainingDayCount >= 0;
  if (isPhoneClockBehind) return t('bills.dueOn', { date });
  if (remainingDayCount === 0) return t('bills.dueToday');
  return t(remainingDayCount > 0 ? 'bills.dueInDays' : 'bills.overdueByDays', {
    date,
    count: Math.abs(remainingDayCount),
  });
}

export function AmountDueCard({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useTenantNavigation();
  const status = useBillStatus(bill);
  const statusText = useStatusText(bill);
  const params = { billId: bill.id };

  return (
    <View style={styles.card}>
      <Touchable onPress={() => navigation.navigate('BillDetail', params)}>
        <SplitRow trailing={<BillStatusPill bill={bill} />}>
          <AppText color={colors.textInverse}>{formatBillTitle(bill, t, locale)}</AppText>
        </SplitRow>
        <View style={styles.amountRow}>
          <AppText variant="display" color={colors.textInverse} style={styles.amount}>
            {formatBaht(bill.amountDue)}
          </AppText>
          <Icon name="chevron-right" size={sizes.iconLarge} color={colors.textInverse} />
        </View>
        {hasShortPayment(bill) && (
          <AppText variant="small" color={colors.textInverse}>
            {t('bills.remainderOf', { total: formatBaht(bill.total) })}
          </AppText>
        )}
        <AppText variant="small" color={colors.textInverse}>
          {statusText}
        </AppText>
      </Touchable>
      <SlipRejectionBanner bill={bill} />
      {hasPendingSlip(status) ? (
        <Button
          variant="inverseOutline"
          label={t('bills.viewSlip')}
          onPress={() => navigation.navigate('BillDetail', params)}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="inverse"
            label={t('payments.title')}
            onPress={() => navigation.navigate('Pay', params)}
          />
          <Button
            variant="inverseOutline"
            label={t('slips.attach')}
            onPress={() => navigation.navigate('AttachSlip', params)}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.amountDue },
  amountRow: { flexDirection: 'row', alignItems: 'center' },
  amount: { flex: 1 },
});
