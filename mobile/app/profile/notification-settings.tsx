import { NOTIFICATION_TOGGLES } from '@hongdee/contract/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { DividedCard } from '@/app/components/DividedCard';
import { OfflineBanner } from '@/app/components/OfflineBanner';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { PushPermissionBanner } from '@/app/notifications/PushPermissionBanner';
import { useUserQuery } from '@/app/queries/useUser';
import { colors } from '@/constants/colors';
import { useIsOnline } from '@/hooks/useIsOnline';

import { NotificationSwitchRow } from './NotificationSwitchRow';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const userQuery = useUserQuery();
  return (
    <Screen title={t('profile.notifications.title')}>
      <ScrollBody>
        {isOnline ? (
          <OfflineBanner query={userQuery} />
        ) : (
          <Banner tone="neutral" icon="wifi-off" message={t('profile.notifications.offline')} />
        )}
        <PushPermissionBanner />
        <DividedCard>
          {NOTIFICATION_TOGGLES.map((toggle) => (
            <NotificationSwitchRow key={toggle} toggle={toggle} />
          ))}
        </DividedCard>
        <AppText variant="small" color={colors.textSecondary}>
          {t('profile.notifications.footnote')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
