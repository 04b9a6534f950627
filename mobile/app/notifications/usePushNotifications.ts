import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { runInBackground } from '@/app/runtime/error-reporting';
import { useAppRuntime } from '@/app/runtime/runtime-context';

import { useDeviceToken } from './useDeviceToken';
import { useInboxTranslation } from './useInbox';
import { usePushEvents } from './usePushEvents';

/** Connects the signed-in user to the phone's push service. Mount it once, above the navigator. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { pushService, crashReporter } = useAppRuntime().device;

  useEffect(() => {
    const channelNames = t('notifications.channels', { returnObjects: true });
    runInBackground(crashReporter, pushService.configureChannels(channelNames));
  }, [t, pushService, crashReporter]);

  useDeviceToken();
  usePushEvents();
  useInboxTranslation();
}
