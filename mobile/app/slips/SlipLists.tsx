import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/app/components/SectionTitle';
import { useQueuedSlips } from '@/app/uploads/useQueuedItems';

import { QueuedSlipCard } from './QueuedSlipCard';
import { SlipCard } from './SlipCard';

/** The slips that are queued on the phone or waiting for the landlord. */
export function PendingSlips({ bill }: { bill: Bill }): ReactElement {
  const queuedSlips = useQueuedSlips(bill);
  const submittedSlips = bill.slips.filter((slip) => slip.state === 'submitted');
  return (
    <>
      {queuedSlips.map((item) => (
        <QueuedSlipCard key={item.id} item={item} />
      ))}
      {submittedSlips.map((slip) => (
        <SlipCard key={slip.id} slip={slip} isCancellable={!bill.isReadOnly} />
      ))}
    </>
  );
}

/** The slips that were accepted, rejected or cancelled. */
export function ReviewedSlips({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const slips = bill.slips.filter((slip) => slip.state !== 'submitted');
  if (slips.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('slips.history')}</SectionTitle>
      {slips.map((slip) => (
        <SlipCard key={slip.id} slip={slip} />
      ))}
    </>
  );
}
