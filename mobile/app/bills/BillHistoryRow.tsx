import { formatDayMonth, formatPeriod } from '@hongdee/contract/date-format';
import { getBangkokDate } from '@hongdee/contract/dates';
import { formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/app/components/AppText';
import { Card } from '@/app/components/Card';
import { ListRow } from '@/app/components/ListRow';
import { useTenantNavigation } from '@/app/navigation/routes';
import { useLocale } from '@/hooks/useLocale';

import { getDisplayedAmount, hasShortPayment } from './bill-rules';
import { BillStatusPill } from './BillStatusPill';

export function BillHistoryRow({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useTenantNavigation();
  const dateText = bill.paidAt
    ? t('bills.paidOn', { date: formatDayMonth(getBangkokDate(bill.paidAt), locale) })
    : t('bills.dueOn', { date: formatDayMonth(bill.dueDate, locale) });

  return (
    <Card onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}>
      <ListRow
        icon="file-text"
        title={formatPeriod(bill.period, locale)}
        details={[
          dateText,
          hasShortPayment(bill) && t('bills.remainderOf', { total: formatBaht(bill.total) }),
          bill.isFinal && t('bills.finalBill'),
          bill.isReadOnly && t('common.room', { number: bill.roomNumber }),
        ]}
        trailing={
          <>
            <AppText variant="bodyStrong">{formatBaht(getDisplayedAmount(bill))}</AppText>
            <BillStatusPill bill={bill} />
          </>
        }
      />
    </Card>
  );
}
