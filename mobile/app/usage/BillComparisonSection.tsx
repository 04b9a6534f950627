import { formatQuantity } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBillTitle, formatLineLabel } from '@/app/bills/bill-text';
import { getLineIcon } from '@/app/bills/BillLineRow';
import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { DividedCard } from '@/app/components/DividedCard';
import { ListRow } from '@/app/components/ListRow';
import { SectionTitle } from '@/app/components/SectionTitle';
import { colors } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';

import { compareBills, hasMissingMonth, isMonthBefore, listReadingDiscrepancies } from './bill-comparison';
import { describeChange, formatAmountChange, formatSignedAmount } from './usage-text';

function SignedAmount({ amount }: { amount: string }): ReactElement {
  return <AppText variant="bodyStrong">{formatSignedAmount(amount)}</AppText>;
}

export function BillComparisonSection({
  previousBill,
  bill,
}: {
  previousBill: Bill;
  bill: Bill;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { changes, unexplainedAmount, totalDifference } = compareBills(previousBill, bill);

  return (
    <>
      <SectionTitle>
        {isMonthBefore(previousBill, bill) && !previousBill.isFinal
          ? t('usage.comparedWithLastMonth')
          : t('usage.comparedWithBill', { bill: formatBillTitle(previousBill, t, locale) })}
      </SectionTitle>
      {listReadingDiscrepancies(previousBill, bill).map(({ line, startReading, previousEndReading }) => (
        <Banner
          key={line.id}
          tone="warning"
          icon="alert-triangle"
          title={t('usage.discrepancyTitle', { label: formatLineLabel(line, t, locale) })}
          message={t('usage.discrepancyMessage', {
            start: formatQuantity(startReading),
            previousEnd: formatQuantity(previousEndReading),
          })}
        />
      ))}
      {hasMissingMonth(previousBill, bill) && (
        <Banner tone="neutral" icon="info" message={t('usage.missingMonthNote')} />
      )}
      {bill.isFinal && <Banner tone="neutral" icon="info" message={t('usage.finalBillNote')} />}
      <DividedCard>
        {changes.length === 0 && <AppText color={colors.textSecondary}>{t('usage.noChanges')}</AppText>}
        {changes.map((change) => (
          <ListRow
            key={change.line.id}
            {...getLineIcon(change.line)}
            title={formatLineLabel(change.line, t, locale)}
            details={describeChange(change, t)}
            trailing={<SignedAmount amount={change.amount} />}
          />
        ))}
        {Number(unexplainedAmount) !== 0 && (
          <ListRow
            icon="more-horizontal"
            title={t('usage.otherDifference')}
            trailing={<SignedAmount amount={unexplainedAmount} />}
          />
        )}
        <ListRow
          icon="file-text"
          title={t('bills.total')}
          details={[formatAmountChange(previousBill.total, bill.total)]}
          trailing={<SignedAmount amount={totalDifference} />}
        />
      </DividedCard>
    </>
  );
}
