import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findLatestRejectedSlip } from '@/app/bills/bill-rules';
import { Banner } from '@/app/components/Banner';
import { useQueuedSlips } from '@/app/uploads/useQueuedItems';

import { getRejectionReason } from './slip-text';

/** Gives the landlord's reason until the tenant attaches another slip. */
export function SlipRejectionBanner({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const queuedSlips = useQueuedSlips(bill);
  const slip = findLatestRejectedSlip(bill);
  if (!slip || queuedSlips.length > 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('slips.rejectedTitle')}
      message={getRejectionReason(slip, t)}
    />
  );
}
