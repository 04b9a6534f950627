import { formatDate, formatDateTime } from '@hongdee/contract/date-format';
import type { LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { SplitRow } from '@/app/components/SplitRow';
import { StatusPill } from '@/app/components/StatusPill';
import { ValueRow } from '@/app/components/ValueRow';
import type { Tone } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';

import { type DisplayedLeaseStatus, getDisplayedStatus } from './lease-rules';
import { formatDeadline } from './lease-text';
import { LeaseFileButton } from './LeaseFileButton';
import { ResponseButtons } from './ResponseButtons';

const STATUS_TONES: Record<DisplayedLeaseStatus, Tone> = {
  active: 'success',
  upcoming: 'info',
  ended: 'neutral',
  replaced: 'neutral',
  pending: 'warning',
  accepted: 'success',
  declined: 'neutral',
  expired: 'danger',
};

interface LeaseCardProps {
  document: LeaseDocument;
  currentDate: string;
  /** Whether `document` is the current contract. */
  isCurrent?: boolean;
  /** The terms. */
  children: ReactNode;
}

export function LeaseCard({
  document,
  currentDate,
  isCurrent = false,
  children,
}: LeaseCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { kind, fileKey, respondBy, respondedAt } = document;
  const status = getDisplayedStatus(document, isCurrent, currentDate);
  const title = isCurrent ? t('lease.currentContract') : t(`lease.kind.${kind}`);

  return (
    <Card>
      <SplitRow trailing={<StatusPill label={t(`lease.status.${status}`)} tone={STATUS_TONES[status]} />}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      </SplitRow>
      {status === 'pending' && respondBy !== null && (
        <Banner tone="warning" icon="clock" message={formatDeadline(respondBy, currentDate, t, locale)} />
      )}
      {status === 'expired' && respondBy !== null && (
        <Banner
          tone="neutral"
          icon="clock"
          message={t('lease.deadlinePassed', { date: formatDate(respondBy, locale) })}
        />
      )}
      {children}
      {respondedAt !== null && (
        <ValueRow label={t('lease.respondedAt')} value={formatDateTime(respondedAt, locale)} />
      )}
      {fileKey !== null && <LeaseFileButton fileKey={fileKey} title={title} />}
      {status === 'pending' && kind !== 'contract' && (
        <ResponseButtons documentId={document.id} kind={kind} />
      )}
    </Card>
  );
}
