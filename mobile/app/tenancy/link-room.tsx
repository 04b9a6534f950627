import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { useUser } from '@/app/queries/useUser';

import { AccountButton } from './AccountButton';
import { PropertyCodeForm } from './PropertyCodeForm';

export function LinkRoomScreen({ navigation }: TenantScreenProps<'LinkRoom'>): ReactElement {
  const { t } = useTranslation();
  const { tenancy } = useUser();

  return (
    <Screen
      title={t('tenancy.linkTitle')}
      isRoot={tenancy?.status !== 'rejected'}
      headerAction={<AccountButton />}
    >
      <PropertyCodeForm onFound={(propertyCode) => navigation.navigate('ChooseRoom', { propertyCode })} />
    </Screen>
  );
}
