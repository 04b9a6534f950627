import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/IconButton';
import { useTenantNavigation } from '@/app/navigation/routes';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  return (
    <IconButton icon="user" label={t('profile.account')} onPress={() => navigation.navigate('Account')} />
  );
}
