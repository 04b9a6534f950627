import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';
import { useUser } from '@/app/queries/useUser';

import { AccountButton } from './AccountButton';
import { PropertyCodeForm } from './PropertyCodeForm';
import { RoomPicker } from './RoomPicker';

export function LinkRoomScreen(): ReactElement {
  const { t } = useTranslation();
  const { tenancy } = useUser();
  const [propertyCode, setPropertyCode] = useState<string | null>(null);

  return (
    <Screen
      title={t('tenancy.linkTitle')}
      isRoot={tenancy?.status !== 'rejected'}
      headerAction={<AccountButton />}
    >
      {propertyCode === null ? (
        <PropertyCodeForm onFound={setPropertyCode} />
      ) : (
        <RoomPicker propertyCode={propertyCode} onChangeCode={() => setPropertyCode(null)} />
      )}
    </Screen>
  );
}
