import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUnits } from '@/app/bills/bill-text';
import { LINE_ICONS } from '@/app/bills/BillLineRow';
import { useBills } from '@/app/bills/useBills';
import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { ListRow } from '@/app/components/ListRow';
import { useTenantNavigation } from '@/app/navigation/routes';
import { useLocale } from '@/hooks/useLocale';

import { listReadingDiscrepancies } from './bill-comparison';
import { listEarlierBills } from './usage-history';
import { describeTrend } from './usage-text';
import { calculateUsedUnits, getDefaultUtility } from './usage-units';

/** Opens Usage. Hidden when `bill` has neither units nor a previous bill. */
export function UsageSummaryCard({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useTenantNavigation();
  const { data: loadedBills = [], hasNextPage } = useBills();
  const previousBill = listEarlierBills(bill, loadedBills, hasNextPage).at(-1);
  const utility = getDefaultUtility(bill);
  const units = calculateUsedUnits(bill, utility);
  if (units === null && !previousBill) return null;

  return (
    <Card onPress={() => navigation.navigate('Usage', { billId: bill.id })}>
      <ListRow
        {...LINE_ICONS[utility]}
        title={
          units === null ? t('usage.title') : t(`usage.used.${utility}`, { units: formatUnits(units, t) })
        }
        details={[
          previousBill ? describeTrend(previousBill, bill, utility, t, locale) : t('usage.viewChart'),
        ]}
        hasChevron
      />
      {previousBill && listReadingDiscrepancies(previousBill, bill).length > 0 && (
        <Banner tone="warning" icon="alert-triangle" message={t('usage.discrepancySummary')} />
      )}
    </Card>
  );
}
