import { formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBills } from '@/app/bills/useBills';
import { Banner } from '@/app/components/Banner';

import { isSumOfOpenBills } from './slip-amount';

/** Points out a typed `amount` that is not the amount due of `bill`. */
export function SlipAmountBanner({ amount, bill }: { amount: string; bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const { data: allBills = [] } = useBills();

  if (amount === bill.amountDue) return null;
  if (isSumOfOpenBills(amount, bill, allBills))
    return <Banner tone="info" icon="copy" message={t('slips.amountCoversSeveralBills')} />;
  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      message={t('slips.amountMismatch', {
        amount: formatBaht(amount),
        amountDue: formatBaht(bill.amountDue),
      })}
    />
  );
}
