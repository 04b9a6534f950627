import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { PagedList } from '@/app/components/PagedList';
import { Screen } from '@/app/components/Screen';

import { PackageCard } from './PackageCard';
import { usePackages } from './usePackages';

export function PackagesScreen(): ReactElement {
  const { t } = useTranslation();
  const packagesQuery = usePackages();
  return (
    <Screen title={t('packages.title')}>
      <PagedList
        query={packagesQuery}
        // Without `key`, a recycled row would pass its open confirmation to another package.
        renderItem={(item) => <PackageCard key={item.id} item={item} />}
        emptyState={
          <EmptyState
            illustration="package"
            title={t('packages.emptyTitle')}
            message={t('packages.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
