import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import { usePushNotifications } from '@/app/notifications/usePushNotifications';
import { useLocaleSync } from '@/app/profile/useLocaleSync';
import { queryKeys } from '@/app/queries/query-keys';
import { useUser, useUserQuery } from '@/app/queries/useUser';
import { useUserRuntime } from '@/app/runtime/runtime-context';

import { TenantNavigator } from './TenantNavigator';

const ROOM_QUERY_KEYS = [queryKeys.repairs, queryKeys.packages, queryKeys.announcements, queryKeys.lease];

function TenantApp(): ReactElement {
  const { queryClient } = useUserRuntime();
  const { tenancy } = useUser();
  usePushNotifications();
  useLocaleSync();

  // The next room must not open with the cached data of the previous one.
  useEffect(() => {
    if (tenancy?.status === 'approved') return;
    for (const queryKey of ROOM_QUERY_KEYS) queryClient.removeQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey: queryKeys.bills });
  }, [tenancy?.status, queryClient]);

  return <TenantNavigator tenancyStatus={tenancy?.status} />;
}

/** Loads the user, whose tenancy decides which screens exist. */
export function SignedInRoot(): ReactElement {
  const { t } = useTranslation();
  const userQuery = useUserQuery();
  if (userQuery.data) return <TenantApp />;
  return (
    <Screen title={t('common.appName')} isRoot>
      <QueryContent query={userQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
