import { formatDateTime, formatPeriod } from '@hongdee/contract/date-format';
import { formatBaht } from '@hongdee/contract/money';
import type { Slip, SlipState } from '@hongdee/contract/schemas/slip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { ConfirmButton } from '@/app/components/ConfirmButton';
import { StatusPill } from '@/app/components/StatusPill';
import { showSuccessToast } from '@/app/components/toast';
import { ValueRow } from '@/app/components/ValueRow';
import { PhotoRow } from '@/app/media/PhotoRow';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { cancelSlip } from '@/app/services/slip.service';
import { type Tone, tones } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';

import { formatSlipTitle, formatTransferTime, getRejectionReason } from './slip-text';

const STATE_TONES: Record<SlipState | 'cancelled', Tone> = {
  submitted: 'info',
  accepted: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function SlipCard({ slip, isCancellable }: { slip: Slip; isCancellable?: boolean }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const sendCancellation = useApiAction(queryKeys.bills, cancelSlip);
  const state = slip.cancelledAt ? 'cancelled' : slip.state;

  async function handleCancel(): Promise<void> {
    await sendCancellation(slip.id);
    showSuccessToast(t('slips.cancelled'));
  }

  return (
    <Card>
      <PhotoRow
        source={{ mediaKey: slip.imageKey }}
        photoLabel={t('slips.photo')}
        title={formatSlipTitle(slip.amount, t)}
        details={[
          formatTransferTime(slip.transferredAt, t, locale),
          t('slips.sentAt', { time: formatDateTime(slip.createdAt, locale) }),
        ]}
        status={<StatusPill label={t(`slips.state.${state}`)} tone={STATE_TONES[state]} />}
      />
      {state === 'rejected' && (
        <AppText variant="small" color={tones.danger.foreground}>
          {t('slips.reason', { reason: getRejectionReason(slip, t) })}
        </AppText>
      )}
      {slip.receivedAmount !== null && (
        <ValueRow label={t('slips.receivedAmount')} value={formatBaht(slip.receivedAmount)} />
      )}
      {slip.duplicateBillPeriod !== null && state !== 'cancelled' && (
        <Banner
          tone="warning"
          icon="copy"
          message={t('slips.duplicate', { period: formatPeriod(slip.duplicateBillPeriod, locale) })}
        />
      )}
      {isCancellable && (
        <ConfirmButton
          variant="dangerLink"
          label={t('slips.cancel')}
          requiresNetwork
          confirmation={{
            title: t('slips.cancelTitle'),
            message: t('slips.cancelMessage'),
            confirmLabel: t('slips.cancelConfirm'),
            isDestructive: true,
          }}
          onConfirm={handleCancel}
        />
      )}
    </Card>
  );
}
