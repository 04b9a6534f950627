import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/app/components/Banner';

import { usePushPermission, useRequestPushPermission } from './usePushPermission';

/** Asks for the permission if this phone was never asked, and links to the system settings if it is denied. */
export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useEffectEvent(useRequestPushPermission());

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission]);

  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t('notifications.deniedTitle')}
      message={t('notifications.deniedMessage')}
      action={{ label: t('notifications.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
