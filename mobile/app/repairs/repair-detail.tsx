import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/app/components/AppText';
import { Card } from '@/app/components/Card';
import { ConfirmButton } from '@/app/components/ConfirmButton';
import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SplitRow } from '@/app/components/SplitRow';
import { showSuccessToast } from '@/app/components/toast';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { useListItem } from '@/app/queries/useListItem';
import { cancelRepair } from '@/app/services/repair.service';

import { RepairPhotos } from './RepairPhotos';
import { RepairStatusPill } from './RepairStatusPill';
import { RepairTimeline } from './RepairTimeline';
import { useRepairs } from './useRepairs';

function CancelRepairButton({ repairId }: { repairId: string }): ReactElement {
  const { t } = useTranslation();
  const sendCancellation = useApiAction(queryKeys.repairs, cancelRepair);

  async function handleCancel(): Promise<void> {
    await sendCancellation(repairId);
    showSuccessToast(t('repairs.cancelled'));
  }

  return (
    <ConfirmButton
      variant="dangerOutline"
      label={t('repairs.cancel')}
      requiresNetwork
      confirmation={{
        title: t('repairs.cancelTitle'),
        message: t('repairs.cancelMessage'),
        confirmLabel: t('repairs.cancelConfirm'),
        isDestructive: true,
      }}
      onConfirm={handleCancel}
    />
  );
}

export function RepairDetailScreen({ route }: TenantScreenProps<'RepairDetail'>): ReactElement {
  const { t } = useTranslation();
  const repairQuery = useListItem(useRepairs(), route.params.repairId);

  return (
    <Screen title={t('repairs.detailTitle')}>
      <QueryContent query={repairQuery}>
        {(repair) => (
          <ScrollBody
            query={repairQuery}
            footer={repair.status === 'submitted' && <CancelRepairButton repairId={repair.id} />}
          >
            <Card>
              <SplitRow trailing={<RepairStatusPill status={repair.status} />}>
                <AppText role="heading" variant="bodyStrong">
                  {t(`repairs.category.${repair.category}`)}
                </AppText>
              </SplitRow>
              <AppText selectable>{repair.description}</AppText>
              <RepairPhotos sources={repair.photoKeys.map((mediaKey) => ({ mediaKey }))} />
            </Card>
            <RepairTimeline repair={repair} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
