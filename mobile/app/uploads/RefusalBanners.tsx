import { formatPeriod } from '@hongdee/contract/date-format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/app/components/Banner';
import { useUserRuntime } from '@/app/runtime/runtime-context';
import { useLocale } from '@/hooks/useLocale';

import type { UploadPayload } from './upload-item';

interface RefusalBannersProps {
  /** Defaults to every refusal. */
  filter?: (payload: UploadPayload) => boolean;
}

/** Says why a queued item was dropped, until the user dismisses it. */
export function RefusalBanners({ filter = () => true }: RefusalBannersProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { uploadQueue } = useUserRuntime();
  const refusals = useStore(uploadQueue.store, (state) => state.refusals);
  const hasLostItems = useStore(uploadQueue.store, (state) => state.hasLostItems);

  return (
    <>
      {hasLostItems && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('uploads.queueUnreadable')}
          action={{
            label: t('common.dismiss'),
            onPress: () => uploadQueue.store.saveChanges(() => ({ hasLostItems: false })),
          }}
        />
      )}
      {refusals
        .filter(({ payload }) => filter(payload))
        .map(({ id, payload, errorCode }) => (
          <Banner
            key={id}
            tone="danger"
            icon="alert-circle"
            title={
              payload.kind === 'slip'
                ? t('uploads.slipRefused', { period: formatPeriod(payload.period, locale) })
                : t('uploads.repairRefused', { description: payload.description })
            }
            message={t(`errors.${errorCode}`)}
            action={{ label: t('common.dismiss'), onPress: () => uploadQueue.dismissRefusal(id) }}
          />
        ))}
    </>
  );
}
