import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/app/queries/query-state';
import { getErrorCode } from '@/app/services/app-error';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

function LoadError({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const errorCode = getErrorCode(query.error);
  return (
    <ScrollBody>
      <EmptyState
        illustration={errorCode === 'NETWORK_FAILED' ? 'offline' : 'warning'}
        title={t('common.loadFailed')}
        message={t(`errors.${errorCode}`)}
      >
        <Button icon="refresh-cw" label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    </ScrollBody>
  );
}

/** Renders `children` as soon as there is data, however old. Otherwise shows the loading, error or missing state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data === undefined)
    return query.error && !query.isFetching ? <LoadError query={query} /> : <Skeleton />;
  if (query.data !== null) return children(query.data);
  return (
    <ScrollBody>
      <EmptyState
        illustration="document"
        title={t('common.missingTitle')}
        message={t('common.missingMessage')}
      />
    </ScrollBody>
  );
}
