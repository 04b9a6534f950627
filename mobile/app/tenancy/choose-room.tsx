import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';
import type { TenantScreenProps } from '@/app/navigation/routes';

import { RoomPicker } from './RoomPicker';

export function ChooseRoomScreen({ route, navigation }: TenantScreenProps<'ChooseRoom'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tenancy.linkTitle')}>
      <RoomPicker propertyCode={route.params.propertyCode} onChangeCode={() => navigation.goBack()} />
    </Screen>
  );
}
