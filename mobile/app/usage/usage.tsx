import type { Bill } from '@hongdee/contract/schemas/bill';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatBillTitle } from '@/app/bills/bill-text';
import { BillLineRow } from '@/app/bills/BillLineRow';
import { useBill } from '@/app/bills/useBills';
import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { DividedCard } from '@/app/components/DividedCard';
import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SectionTitle } from '@/app/components/SectionTitle';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { colors } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';

import { BillComparisonSection } from './BillComparisonSection';
import { listChartColumns } from './usage-history';
import { formatBillPeriod, formatUsedUnits } from './usage-text';
import { calculateUsedUnits, getDefaultUtility, UTILITIES } from './usage-units';
import { UsageChart } from './UsageChart';
import { useUsageHistory } from './useUsageHistory';

function UsageDetails({ lastBill }: { lastBill: Bill }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { bills, isComplete } = useUsageHistory(lastBill);
  const [utility, setUtility] = useState(getDefaultUtility(lastBill));
  const [selectedBillId, setSelectedBillId] = useState(lastBill.id);

  const bill = bills.find(({ id }) => id === selectedBillId) ?? lastBill;
  const previousBill = bills[bills.indexOf(bill) - 1];
  const units = calculateUsedUnits(bill, utility);
  const utilityLines = bill.lines.filter((line) => line.kind === utility);

  return (
    <>
      <SegmentedControl
        options={UTILITIES.map((value) => ({ value, label: t(`usage.utility.${value}`) }))}
        value={utility}
        onChange={setUtility}
      />
      <Card>
        <View accessible aria-live="polite">
          <AppText variant="small" color={colors.textSecondary}>
            {formatBillPeriod(bill, t, locale)}
          </AppText>
          <AppText variant={units === null ? 'heading' : 'title'}>{formatUsedUnits(units, t)}</AppText>
        </View>
        <UsageChart
          columns={listChartColumns(bills, lastBill.period, utility)}
          selectedBillId={bill.id}
          onSelect={setSelectedBillId}
        />
      </Card>
      {previousBill ? (
        <BillComparisonSection previousBill={previousBill} bill={bill} />
      ) : (
        <Banner
          tone="neutral"
          icon="info"
          message={isComplete ? t('usage.firstBill') : t('usage.historyNotLoaded')}
        />
      )}
      {utilityLines.length > 0 && (
        <>
          <SectionTitle>{formatBillTitle(bill, t, locale)}</SectionTitle>
          <DividedCard>
            {utilityLines.map((line) => (
              <BillLineRow key={line.id} line={line} />
            ))}
          </DividedCard>
        </>
      )}
    </>
  );
}

export function UsageScreen({ route }: TenantScreenProps<'Usage'>): ReactElement {
  const { t } = useTranslation();
  const billQuery = useBill(route.params.billId);
  return (
    <Screen title={t('usage.title')}>
      <QueryContent query={billQuery}>
        {(bill) => (
          <ScrollBody query={billQuery}>
            <UsageDetails lastBill={bill} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
