import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';

import { loadRepairDraftStore } from './repair-draft';
import { RepairForm } from './RepairForm';

export function NewRepairScreen({ route }: TenantScreenProps<'NewRepair'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useAppRuntime();
  const { userId } = useUserRuntime();
  // Reads storage exactly once for each visit to the screen.
  const draftQuery = useQuery({
    queryKey: ['repair-draft', route.key],
    queryFn: () => loadRepairDraftStore(device, userId),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <Screen title={t('repairs.newTitle')}>
      <QueryContent query={draftQuery}>{(draftStore) => <RepairForm draftStore={draftStore} />}</QueryContent>
    </Screen>
  );
}
