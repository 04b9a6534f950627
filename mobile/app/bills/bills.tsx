import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { EmptyState } from '@/app/components/EmptyState';
import { ListRow } from '@/app/components/ListRow';
import { PagedList } from '@/app/components/PagedList';
import { SectionTitle } from '@/app/components/SectionTitle';
import { PushPermissionBanner } from '@/app/notifications/PushPermissionBanner';
import { RefusalBanners } from '@/app/uploads/RefusalBanners';
import { UsageSummaryCard } from '@/app/usage/UsageSummaryCard';

import { AmountDueCard } from './AmountDueCard';
import { isPaidBill, listUnpaidBills } from './bill-rules';
import { BillHistoryRow } from './BillHistoryRow';
import { useBills } from './useBills';

export function BillsScreen(): ReactElement {
  const { t } = useTranslation();
  const billsQuery = useBills();
  const bills = billsQuery.data ?? [];
  const latestBill = bills.find((bill) => !bill.isReadOnly);

  return (
    <PagedList
      query={billsQuery}
      filterItem={isPaidBill}
      renderItem={(bill) => <BillHistoryRow bill={bill} />}
      header={
        <>
          <PushPermissionBanner />
          <RefusalBanners />
          {listUnpaidBills(bills).map((bill) =>
            bill.isReadOnly ? (
              <BillHistoryRow key={bill.id} bill={bill} />
            ) : (
              <AmountDueCard key={bill.id} bill={bill} />
            ),
          )}
          {latestBill && bills.every(isPaidBill) && (
            <Card>
              <ListRow
                icon="check-circle"
                tone="success"
                title={t('bills.allPaidTitle')}
                details={[t('bills.allPaidMessage')]}
              />
            </Card>
          )}
          {latestBill && <UsageSummaryCard bill={latestBill} />}
          {bills.some(isPaidBill) && <SectionTitle>{t('bills.history')}</SectionTitle>}
        </>
      }
      emptyState={
        <EmptyState illustration="bill" title={t('bills.emptyTitle')} message={t('bills.emptyMessage')} />
      }
    />
  );
}
