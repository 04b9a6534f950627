import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { PagedList } from '@/app/components/PagedList';
import { Screen } from '@/app/components/Screen';

import { isPaidBill, listUnpaidBills } from './bill-rules';
import { BillHistoryRow } from './BillHistoryRow';
import { useBills } from './useBills';

export function PastBillsScreen(): ReactElement {
  const { t } = useTranslation();
  const billsQuery = useBills();
  const unpaidBills = listUnpaidBills(billsQuery.data ?? []);
  return (
    <Screen title={t('bills.pastBills')}>
      <PagedList
        query={billsQuery}
        header={unpaidBills.map((bill) => (
          <BillHistoryRow key={bill.id} bill={bill} />
        ))}
        filterItem={isPaidBill}
        renderItem={(bill) => <BillHistoryRow bill={bill} />}
        emptyState={
          <EmptyState illustration="bill" title={t('bills.emptyTitle')} message={t('bills.emptyMessage')} />
        }
      />
    </Screen>
  );
}
