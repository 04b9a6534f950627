import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { StatusPill } from '@/app/components/StatusPill';
import { PhotoRow } from '@/app/media/PhotoRow';
import type { SlipPayload, UploadItem } from '@/app/uploads/upload-item';
import { UploadStatus } from '@/app/uploads/UploadStatus';
import { useLocale } from '@/hooks/useLocale';

import { formatSlipTitle, formatTransferTime } from './slip-text';

export function QueuedSlipCard({ item }: { item: UploadItem<SlipPayload> }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [photo] = item.photos;
  return (
    <Card>
      <PhotoRow
        source={photo && { documentPath: photo.path }}
        photoLabel={t('slips.photo')}
        title={formatSlipTitle(item.payload.amount, t)}
        details={[formatTransferTime(item.payload.transferredAt, t, locale)]}
        status={<StatusPill label={t('slips.state.uploading')} tone="neutral" />}
      />
      <UploadStatus item={item} />
    </Card>
  );
}
