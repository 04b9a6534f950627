import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findLatestRejectedSlip } from '@/app/bills/bill-rules';
import { hasPendingSlip, useBillStatus } from '@/app/bills/useBillStatus';
import { Banner } from '@/app/components/Banner';

/** Warns when a slip may stand for a transfer that `amountDue` does not count. */
export function DoublePaymentBanner({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const status = useBillStatus(bill);
  const rejectedSlip = findLatestRejectedSlip(bill);

  if (hasPendingSlip(status))
    return <Banner tone="warning" icon="alert-triangle" message={t('payments.slipPending')} />;
  if (!rejectedSlip || rejectedSlip.receivedAmount !== null) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      title={t('slips.rejectedTitle')}
      message={t('payments.slipRejected')}
    />
  );
}
