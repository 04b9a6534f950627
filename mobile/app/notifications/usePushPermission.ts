import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PushPermission } from '@/app/device/push-service';
import { runInBackground } from '@/app/runtime/error-reporting';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';

const PERMISSION_QUERY_KEY = ['push-permission'];

/** Undefined until the first read. Like every query, it is read again on return to the foreground. */
export function usePushPermission(): PushPermission | undefined {
  const { pushService } = useAppRuntime().device;
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => pushService.getPermission() }).data;
}

/** The returned function shows the prompt if this phone was never asked. Its caller may unmount at once. */
export function useRequestPushPermission(): () => void {
  const { t } = useTranslation();
  const { pushService, crashReporter } = useAppRuntime().device;
  const { queryClient } = useUserRuntime();

  async function requestPermission(): Promise<void> {
    if ((await pushService.getPermission()) !== 'undetermined') return;
    await pushService.configureChannels(t('notifications.channels', { returnObjects: true }));
    await pushService.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  }

  return () => runInBackground(crashReporter, requestPermission());
}
