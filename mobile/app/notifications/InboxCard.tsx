import { CHANNEL_BY_NOTIFICATION_TYPE, type NotificationType } from '@hongdee/contract/notifications';
import type { Notification } from '@hongdee/contract/schemas/notification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedCard } from '@/app/components/FeedCard';
import { StatusPill } from '@/app/components/StatusPill';
import { useTenantNavigation } from '@/app/navigation/routes';
import { runInBackground } from '@/app/runtime/error-reporting';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';
import { colors, type Tone, tones } from '@/constants/colors';

import { openTargetScreen, refreshTargetQuery } from './notification-targets';
import { isUnread, useMarkRead } from './useInbox';

const TONE_BY_TYPE: Partial<Record<NotificationType, Tone>> = {
  tenancy_approved: 'success',
  tenancy_rejected: 'danger',
  bill_reminder: 'warning',
  payment_confirmed: 'success',
  slip_rejected: 'danger',
};

export function InboxCard({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  const { crashReporter } = useAppRuntime().device;
  const { queryClient } = useUserRuntime();
  const markRead = useMarkRead();
  const tone = TONE_BY_TYPE[notification.type] ?? 'info';
  // A newer server can send a type that this version does not know.
  const channel = CHANNEL_BY_NOTIFICATION_TYPE[notification.type] ?? 'notices';

  function openEntry(): void {
    refreshTargetQuery(queryClient, notification);
    if (isUnread(notification)) runInBackground(crashReporter, markRead([notification.id]));
    const hasScreen = openTargetScreen(notification);
    if (!hasScreen) navigation.popToTop();
  }

  return (
    <FeedCard
      edgeColor={isUnread(notification) ? tones[tone].foreground : colors.borderStrong}
      label={<StatusPill label={t(`notifications.channels.${channel}`)} tone={tone} />}
      timestamp={notification.createdAt}
      isUnread={isUnread(notification)}
      title={notification.title}
      details={[notification.body]}
      onPress={openEntry}
    />
  );
}
