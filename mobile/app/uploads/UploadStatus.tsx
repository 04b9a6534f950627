import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/app/components/AppText';
import { Button } from '@/app/components/Button';
import { ConfirmButton } from '@/app/components/ConfirmButton';
import { useUserRuntime } from '@/app/runtime/runtime-context';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { UploadItem } from './upload-item';

/** The progress of a queued slip or repair, with retry-now and remove. */
export function UploadStatus({ item }: { item: UploadItem }): ReactElement {
  const { t } = useTranslation();
  const { uploadQueue } = useUserRuntime();
  const isOnline = useIsOnline();
  const percent = useStore(uploadQueue.store, ({ activeUpload }) =>
    activeUpload?.itemId === item.id ? Math.round(activeUpload.progress * 100) : null,
  );
  const waitingText = isOnline ? t('uploads.willRetry') : t('uploads.waitingForNetwork');
  const statusText = percent === null ? waitingText : t('uploads.sending', { percent });

  return (
    <View style={styles.container}>
      {percent !== null && (
        <View
          role="progressbar"
          aria-label={statusText}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      <AppText variant="small" color={colors.textSecondary}>
        {statusText}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="link"
          icon="refresh-cw"
          label={t('uploads.retryNow')}
          isDisabled={percent !== null}
          onPress={() => uploadQueue.sendItems()}
        />
        <ConfirmButton
          variant="dangerLink"
          icon="trash-2"
          label={t('uploads.remove')}
          confirmation={{
            title: t(`uploads.removeTitle.${item.payload.kind}`),
            message: t('uploads.removeMessage'),
            confirmLabel: t('uploads.removeConfirm'),
            isDestructive: true,
          }}
          onConfirm={() => uploadQueue.removeItem(item)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  bar: { height: '100%', backgroundColor: colors.brand },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
