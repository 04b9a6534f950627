import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/app/components/Banner';
import { BottomBar } from '@/app/components/BottomBar';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { EmptyState } from '@/app/components/EmptyState';
import { PagedList } from '@/app/components/PagedList';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { useTenantNavigation } from '@/app/navigation/routes';
import type { QueryState } from '@/app/queries/query-state';
import { useUserRuntime } from '@/app/runtime/runtime-context';
import { RefusalBanners } from '@/app/uploads/RefusalBanners';
import type { RepairPayload, UploadItem } from '@/app/uploads/upload-item';
import { UploadStatus } from '@/app/uploads/UploadStatus';
import { useQueuedRepairs } from '@/app/uploads/useQueuedItems';
import { colors } from '@/constants/colors';

import { RepairPhotos } from './RepairPhotos';
import { RepairSummary } from './RepairSummary';
import { useRepairs } from './useRepairs';

/** The refused repairs, and then the queued ones, newest first. */
function UnsentRepairs({ queuedRepairs }: { queuedRepairs: UploadItem<RepairPayload>[] }): ReactElement {
  return (
    <>
      <RefusalBanners filter={({ kind }) => kind === 'repair'} />
      {[...queuedRepairs].reverse().map((item) => (
        <Card key={item.id}>
          <RepairSummary repair={{ ...item.payload, createdAt: item.createdAt, status: 'queued' }} />
          <RepairPhotos sources={item.photos.map(({ path }) => ({ documentPath: path }))} />
          <UploadStatus item={item} />
        </Card>
      ))}
    </>
  );
}

function ListLoadState({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!query.error)
    return <ActivityIndicator accessible accessibilityLabel={t('common.loading')} color={colors.brand} />;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      message={t('repairs.listLoadFailed')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

export function RepairsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  const { uploadQueue } = useUserRuntime();
  const repairsQuery = useRepairs();
  const queuedRepairs = useQueuedRepairs(repairsQuery.data ?? []);
  const hasRefusal = useStore(uploadQueue.store, ({ refusals }) =>
    refusals.some(({ payload }) => payload.kind === 'repair'),
  );
  const hasUnsentRepairs = hasRefusal || queuedRepairs.length > 0;

  return (
    <Screen title={t('repairs.title')}>
      {/* `PagedList` shows its header only once the list has loaded. */}
      {hasUnsentRepairs && !repairsQuery.data ? (
        <ScrollBody>
          <UnsentRepairs queuedRepairs={queuedRepairs} />
          <ListLoadState query={repairsQuery} />
        </ScrollBody>
      ) : (
        <PagedList
          query={repairsQuery}
          header={<UnsentRepairs queuedRepairs={queuedRepairs} />}
          renderItem={(repair) => (
            <Card onPress={() => navigation.navigate('RepairDetail', { repairId: repair.id })}>
              <RepairSummary repair={repair} />
            </Card>
          )}
          emptyState={
            !hasUnsentRepairs && (
              <EmptyState
                illustration="wrench"
                title={t('repairs.emptyTitle')}
                message={t('repairs.emptyMessage')}
              />
            )
          }
        />
      )}
      <BottomBar>
        <Button icon="plus" label={t('repairs.report')} onPress={() => navigation.navigate('NewRepair')} />
      </BottomBar>
    </Screen>
  );
}
