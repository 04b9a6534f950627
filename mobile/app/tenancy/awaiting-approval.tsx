import { formatDateTime } from '@hongdee/contract/date-format';
import type { Tenancy } from '@hongdee/contract/schemas/tenancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ConfirmButton } from '@/app/components/ConfirmButton';
import { DividedCard } from '@/app/components/DividedCard';
import { EmptyState } from '@/app/components/EmptyState';
import { ListRow } from '@/app/components/ListRow';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { StatusPill } from '@/app/components/StatusPill';
import { showSuccessToast } from '@/app/components/toast';
import { ValueRow } from '@/app/components/ValueRow';
import { useTenantNavigation } from '@/app/navigation/routes';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { useUser, useUserQuery } from '@/app/queries/useUser';
import { cancelTenancyRequest } from '@/app/services/tenancy.service';
import { useLocale } from '@/hooks/useLocale';

import { AccountButton } from './AccountButton';

function RequestCard({ tenancy, statusPill }: { tenancy: Tenancy; statusPill: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <DividedCard>
      <ListRow
        icon="home"
        tone="info"
        title={t('common.room', { number: tenancy.room.number })}
        details={[tenancy.property.name]}
        trailing={statusPill}
      />
      <ValueRow label={t('tenancy.requestedAt')} value={formatDateTime(tenancy.requestedAt, locale)} />
    </DividedCard>
  );
}

function PendingRequest({ tenancy }: { tenancy: Tenancy }): ReactElement {
  const { t } = useTranslation();
  const userQuery = useUserQuery();
  const sendCancellation = useApiAction(queryKeys.user, cancelTenancyRequest);

  async function cancelRequest(): Promise<void> {
    await sendCancellation(tenancy.id);
    showSuccessToast(t('tenancy.cancel.success'));
  }

  return (
    <ScrollBody
      query={userQuery}
      footer={
        <ConfirmButton
          variant="dangerOutline"
          label={t('tenancy.cancel.label')}
          requiresNetwork
          confirmation={{
            title: t('tenancy.cancel.title', { number: tenancy.room.number }),
            message: t('tenancy.cancel.message'),
            confirmLabel: t('tenancy.cancel.confirm'),
            isDestructive: true,
          }}
          onConfirm={cancelRequest}
        />
      }
    >
      <EmptyState
        illustration="hourglass"
        title={t('tenancy.pending.title')}
        message={t('tenancy.pending.message')}
      />
      <RequestCard
        tenancy={tenancy}
        statusPill={<StatusPill tone="warning" label={t('tenancy.pending.status')} />}
      />
    </ScrollBody>
  );
}

function RejectedRequest({ tenancy }: { tenancy: Tenancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  const userQuery = useUserQuery();
  return (
    <ScrollBody
      query={userQuery}
      footer={
        <Button
          label={t('tenancy.rejected.tryAnotherRoom')}
          onPress={() => navigation.navigate('LinkRoom')}
        />
      }
    >
      <EmptyState
        illustration="warning"
        title={t('tenancy.rejected.title')}
        message={t('tenancy.rejected.message')}
      />
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('tenancy.rejected.reason')}
        message={tenancy.rejectReason ?? t('tenancy.rejected.roomTaken')}
      />
      <RequestCard
        tenancy={tenancy}
        statusPill={<StatusPill tone="danger" label={t('tenancy.rejected.status')} />}
      />
    </ScrollBody>
  );
}

export function AwaitingApprovalScreen(): ReactElement {
  const { t } = useTranslation();
  const { tenancy } = useUser();
  return (
    <Screen title={t('tenancy.requestTitle')} isRoot headerAction={<AccountButton />}>
      {tenancy?.status === 'pending' && <PendingRequest tenancy={tenancy} />}
      {tenancy?.status === 'rejected' && <RejectedRequest tenancy={tenancy} />}
    </Screen>
  );
}
