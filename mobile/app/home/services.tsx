import type { LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { Package } from '@hongdee/contract/schemas/package';
import type { Repair } from '@hongdee/contract/schemas/repair';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { ScrollBody } from '@/app/components/ScrollBody';
import { showInfoToast } from '@/app/components/toast';
import { listPendingDocuments } from '@/app/lease/lease-rules';
import { useLeaseDocuments } from '@/app/lease/useLeaseDocuments';
import { useTenantNavigation } from '@/app/navigation/routes';
import { usePackages } from '@/app/packages/usePackages';
import type { ListQueryState, QueryState } from '@/app/queries/query-state';
import { useUserQuery } from '@/app/queries/useUser';
import { isOpenRepair } from '@/app/repairs/repair-rules';
import { useRepairs } from '@/app/repairs/useRepairs';
import { useQueuedRepairs } from '@/app/uploads/useQueuedItems';
import { spacing } from '@/constants/layout';
import { useCurrentDate } from '@/hooks/useNow';

import { ServiceTile } from './ServiceTile';

/** The result is as old as the oldest loaded query, and refetches all of `queries`. */
function combineQueries(queries: QueryState<unknown>[]): QueryState<null> {
  const loadedQueries = queries.filter((query) => query.data !== undefined);
  return {
    data: null,
    error: queries.find((query) => query.error)?.error ?? null,
    isFetching: queries.some((query) => query.isFetching),
    dataUpdatedAt: Math.min(...loadedQueries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

function formatLoadState(query: QueryState<unknown>, t: TFunction): string {
  return query.error ? t('common.loadFailed') : t('common.loading');
}

function formatRepairSummary(query: ListQueryState<Repair>, queuedCount: number, t: TFunction): string {
  if (queuedCount > 0) return t('services.queuedRepairs', { count: queuedCount });
  if (!query.data) return formatLoadState(query, t);
  const count = query.data.filter(isOpenRepair).length;
  if (count > 0) return t('services.openRepairs', { count });
  return query.hasNextPage ? t('services.viewRepairs') : t('services.noOpenRepairs');
}

function formatPackageSummary(query: QueryState<Package[]>, t: TFunction): string {
  if (!query.data) return formatLoadState(query, t);
  const count = query.data.filter(({ status }) => status === 'waiting').length;
  return count > 0 ? t('services.waitingPackages', { count }) : t('services.noWaitingPackages');
}

function formatLeaseSummary(query: QueryState<LeaseDocument[]>, currentDate: string, t: TFunction): string {
  if (!query.data) return formatLoadState(query, t);
  const pendingDocuments = listPendingDocuments(query.data, currentDate);
  const [document] = pendingDocuments;
  if (!document) return t('services.noPendingDocuments');
  if (pendingDocuments.length > 1) return t('services.pendingDocuments', { count: pendingDocuments.length });
  return document.kind === 'renewal' ? t('services.pendingRenewal') : t('services.pendingMoveOut');
}

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  const currentDate = useCurrentDate();
  const userQuery = useUserQuery();
  const repairsQuery = useRepairs();
  const packagesQuery = usePackages();
  const leaseQuery = useLeaseDocuments();
  const queuedRepairs = useQueuedRepairs(repairsQuery.data ?? []);
  const phone = userQuery.data?.tenancy?.property.contactPhone;

  function callOffice(): void {
    // A device that cannot place calls rejects the URL.
    Linking.openURL(`tel:${phone}`).catch(() => showInfoToast(t('services.officePhone', { phone })));
  }

  return (
    <ScrollBody query={combineQueries([userQuery, repairsQuery, packagesQuery, leaseQuery])}>
      <View style={styles.grid}>
        <ServiceTile
          icon="tool"
          tone="danger"
          title={t('repairs.title')}
          summary={formatRepairSummary(repairsQuery, queuedRepairs.length, t)}
          onPress={() => navigation.navigate('Repairs')}
        />
        <ServiceTile
          icon="package"
          tone="warning"
          title={t('packages.title')}
          summary={formatPackageSummary(packagesQuery, t)}
          onPress={() => navigation.navigate('Packages')}
        />
        <ServiceTile
          icon="file-text"
          tone="info"
          title={t('lease.title')}
          summary={formatLeaseSummary(leaseQuery, currentDate, t)}
          onPress={() => navigation.navigate('Lease')}
        />
        {phone ? (
          <ServiceTile
            icon="phone"
            tone="success"
            title={t('services.contact')}
            summary={t('services.callOffice')}
            onPress={callOffice}
          />
        ) : null}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
