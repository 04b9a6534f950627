import { formatDateTime, formatTime } from '@hongdee/contract/date-format';
import { getBangkokDate } from '@hongdee/contract/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/app/queries/query-state';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useCurrentDate } from '@/hooks/useNow';

import { Banner } from './Banner';

/** Gives the age of cached data while offline, or after a failed refresh on a connection that only looks online. */
export function OfflineBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const currentDate = useCurrentDate();
  if (isOnline && !query.error) return null;

  const updatedAt = new Date(query.dataUpdatedAt);
  const time =
    getBangkokDate(updatedAt) === currentDate
      ? formatTime(updatedAt, locale)
      : formatDateTime(updatedAt, locale);
  if (!isOnline) return <Banner tone="neutral" icon="wifi-off" message={t('network.offline', { time })} />;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      message={t('network.refreshFailed', { time })}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
