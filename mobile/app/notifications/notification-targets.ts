import type { NotificationType } from '@hongdee/contract/notifications';
import { StackActions } from '@react-navigation/native';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { PushEvent } from '@/app/device/push-service';
import type { TenantStackParams } from '@/app/navigation/routes';
import { queryKeys } from '@/app/queries/query-keys';
import { navigationRef } from '@/app/runtime/navigation-ref';

type TenantRoute = {
  [Name in keyof TenantStackParams]: { name: Name; params?: TenantStackParams[Name] };
}[keyof TenantStackParams];

interface NotificationTarget {
  queryKey: QueryKey;
  getRoute?: (resourceId: string) => TenantRoute;
}

/** Has no route: the navigator opens the screen of a new tenancy status by itself. */
const USER_TARGET: NotificationTarget = { queryKey: queryKeys.user };

const BILL_TARGET: NotificationTarget = {
  queryKey: queryKeys.bills,
  getRoute: (billId) => ({ name: 'BillDetail', params: { billId } }),
};

const TARGETS: Record<NotificationType, NotificationTarget> = {
  tenancy_approved: USER_TARGET,
  tenancy_rejected: USER_TARGET,
  bill_issued: BILL_TARGET,
  bill_updated: BILL_TARGET,
  bill_reminder: BILL_TARGET,
  payment_confirmed: BILL_TARGET,
  slip_rejected: BILL_TARGET,
  repair_updated: {
    queryKey: queryKeys.repairs,
    getRoute: (repairId) => ({ name: 'RepairDetail', params: { repairId } }),
  },
  package_arrived: { queryKey: queryKeys.packages, getRoute: () => ({ name: 'Packages' }) },
  announcement_published: {
    queryKey: queryKeys.announcements,
    getRoute: (announcementId) => ({ name: 'NoticeDetail', params: { announcementId } }),
  },
  lease_document_issued: { queryKey: queryKeys.lease, getRoute: () => ({ name: 'Lease' }) },
};

function getTarget(type: NotificationType): NotificationTarget {
  // A newer server can send a type that this version does not know.
  return TARGETS[type] ?? USER_TARGET;
}

export function refreshTargetQuery(queryClient: QueryClient, { type }: PushEvent): void {
  void queryClient.invalidateQueries({ queryKey: getTarget(type).queryKey });
}

/**
 * Opens the screen above the current one, so a half-filled form stays beneath it. Returns false when the
 * notification has no screen in the current tenancy status.
 */
export function openTargetScreen({ type, resourceId }: PushEvent): boolean {
  const route = getTarget(type).getRoute?.(resourceId);
  if (!route || !navigationRef.getRootState()?.routeNames.includes(route.name)) return false;

  const currentRoute = navigationRef.getCurrentRoute();
  const isAlreadyOpen =
    currentRoute?.name === route.name && JSON.stringify(currentRoute.params) === JSON.stringify(route.params);
  if (!isAlreadyOpen) navigationRef.dispatch(StackActions.push(route.name, route.params));
  return true;
}
