import type { RepairStatus } from '@hongdee/contract/schemas/repair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/app/components/StatusPill';
import type { Tone } from '@/constants/colors';

export type DisplayedRepairStatus = RepairStatus | 'queued';

const STATUS_TONES: Record<DisplayedRepairStatus, Tone> = {
  queued: 'neutral',
  submitted: 'warning',
  acknowledged: 'info',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export function RepairStatusPill({ status }: { status: DisplayedRepairStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`repairs.status.${status}`)} tone={STATUS_TONES[status]} />;
}
