import { formatDateTime } from '@hongdee/contract/date-format';
import type { Package } from '@hongdee/contract/schemas/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { ConfirmButton } from '@/app/components/ConfirmButton';
import { StatusPill } from '@/app/components/StatusPill';
import { showSuccessToast } from '@/app/components/toast';
import { PhotoRow } from '@/app/media/PhotoRow';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { collectPackage } from '@/app/services/package.service';
import { useLocale } from '@/hooks/useLocale';

export function PackageCard({ item }: { item: Package }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const sendCollection = useApiAction(queryKeys.packages, collectPackage);
  const isWaiting = item.status === 'waiting';

  async function handleConfirm(): Promise<void> {
    await sendCollection(item.id);
    showSuccessToast(t('packages.confirmed'));
  }

  return (
    <Card>
      <PhotoRow
        source={item.photoKey ? { mediaKey: item.photoKey } : undefined}
        photoLabel={t('packages.photo')}
        title={item.carrier ?? t('packages.untitled')}
        details={[
          t('packages.arrivedAt', { time: formatDateTime(item.arrivedAt, locale) }),
          item.collectedAt && t('packages.collectedAt', { time: formatDateTime(item.collectedAt, locale) }),
        ]}
        status={
          <StatusPill label={t(`packages.status.${item.status}`)} tone={isWaiting ? 'warning' : 'success'} />
        }
      />
      {isWaiting && (
        <ConfirmButton
          icon="check"
          label={t('packages.collect')}
          requiresNetwork
          confirmation={{
            title: t('packages.collectTitle'),
            message: t('packages.collectMessage'),
            confirmLabel: t('packages.collectConfirm'),
          }}
          onConfirm={handleConfirm}
        />
      )}
    </Card>
  );
}
