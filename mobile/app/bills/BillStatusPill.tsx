import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/app/components/StatusPill';
import type { Tone } from '@/constants/colors';

import { type DisplayedBillStatus, useBillStatus } from './useBillStatus';

const STATUS_TONES: Record<DisplayedBillStatus, Tone> = {
  unpaid: 'warning',
  overdue: 'danger',
  slip_uploading: 'neutral',
  slip_submitted: 'info',
  paid: 'success',
};

export function BillStatusPill({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const status = useBillStatus(bill);
  return <StatusPill label={t(`bills.status.${status}`)} tone={STATUS_TONES[status]} />;
}
