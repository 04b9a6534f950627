import type { Notification } from '@hongdee/contract/schemas/notification';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PushEvent } from '@/app/device/push-service';
import { listCachedItems } from '@/app/queries/list-cache';
import { queryKeys } from '@/app/queries/query-keys';
import { useUser } from '@/app/queries/useUser';
import { runInBackground } from '@/app/runtime/error-reporting';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';

import { openTargetScreen, refreshTargetQuery } from './notification-targets';
import { isUnread, useMarkRead } from './useInbox';

/** Resolves when the inbox is refreshed. */
function refreshQueries(queryClient: QueryClient, event: PushEvent): Promise<void> {
  refreshTargetQuery(queryClient, event);
  return queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
}

/** A push does not carry its entry's id, so this returns undefined unless exactly one unread entry matches. */
function findUnreadEntry(
  queryClient: QueryClient,
  { type, resourceId }: PushEvent,
): Notification | undefined {
  const entries = listCachedItems<Notification>(queryClient, queryKeys.notifications).filter(
    (entry) => isUnread(entry) && entry.type === type && entry.resourceId === resourceId,
  );
  return entries.length === 1 ? entries[0] : undefined;
}

/** Refreshes the data that a push reports, and opens its screen after a tap. */
export function usePushEvents(): void {
  const { pushService, crashReporter } = useAppRuntime().device;
  const { queryClient } = useUserRuntime();
  const hasRoom = useUser().tenancy?.status === 'approved';
  const markRead = useMarkRead();
  const [lastTap, setLastTap] = useState<{ event: PushEvent } | null>(null);

  const handleTap = useEffectEvent(async (event: PushEvent) => {
    // The cached status may predate an approval, which would close the screen or lack its route.
    if (!hasRoom) await queryClient.invalidateQueries({ queryKey: queryKeys.user });
    setLastTap({ event });
    await refreshQueries(queryClient, event);
    const entry = findUnreadEntry(queryClient, event);
    if (entry) await markRead([entry.id]);
  });

  useEffect(
    () => pushService.onMessage((event) => void refreshQueries(queryClient, event)),
    [pushService, queryClient],
  );
  useEffect(
    () => pushService.onOpen((event) => runInBackground(crashReporter, handleTap(event))),
    [pushService, crashReporter],
  );
  // An effect runs after the navigator has rendered the routes of the current tenancy status.
  useEffect(() => {
    if (lastTap) openTargetScreen(lastTap.event);
  }, [lastTap]);
}
