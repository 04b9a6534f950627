import { formatDate } from '@hongdee/contract/date-format';
import { getBangkokDate } from '@hongdee/contract/dates';
import { formatBaht, subtractAmount } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { DividedCard } from '@/app/components/DividedCard';
import { SplitRow } from '@/app/components/SplitRow';
import { ValueRow } from '@/app/components/ValueRow';
import { colors } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';

import { getDisplayedAmount, hasShortPayment, isPaidBill } from './bill-rules';
import { BillStatusPill } from './BillStatusPill';

export function BillSummaryCard({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const dateText = bill.paidAt
    ? t('bills.paidOn', { date: formatDate(getBangkokDate(bill.paidAt), locale) })
    : t('bills.dueOn', { date: formatDate(bill.dueDate, locale) });

  return (
    <DividedCard>
      <View>
        <SplitRow trailing={<BillStatusPill bill={bill} />}>
          <AppText variant="small" color={colors.textSecondary}>
            {isPaidBill(bill) ? t('bills.total') : t('bills.amountDue')}
          </AppText>
        </SplitRow>
        <AppText variant="title">{formatBaht(getDisplayedAmount(bill))}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {dateText}
        </AppText>
      </View>
      {hasShortPayment(bill) && (
        <View>
          <ValueRow label={t('bills.total')} value={formatBaht(bill.total)} />
          <ValueRow
            label={t('bills.received')}
            value={formatBaht(subtractAmount(bill.total, bill.amountDue))}
          />
        </View>
      )}
    </DividedCard>
  );
}
