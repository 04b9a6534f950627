import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';

import { ProfileScreen } from './profile';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.account')}>
      <ProfileScreen />
    </Screen>
  );
}
