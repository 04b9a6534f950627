import { DELETION_GRACE_DAYS } from '@hongdee/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ConfirmButton } from '@/app/components/ConfirmButton';
import { DividedCard } from '@/app/components/DividedCard';
import { ListRow } from '@/app/components/ListRow';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { showSuccessToast } from '@/app/components/toast';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { useUser, useUserQuery } from '@/app/queries/useUser';
import { cancelDeletion, requestDeletion } from '@/app/services/user.service';
import { useLocale } from '@/hooks/useLocale';

import { formatDeletionDate } from './profile-text';

function RequestDeletionButton(): ReactElement {
  const { t } = useTranslation();
  const sendRequest = useApiAction(queryKeys.user, requestDeletion);

  async function scheduleDeletion(): Promise<void> {
    await sendRequest();
    showSuccessToast(t('profile.deletion.requested'));
  }

  return (
    <ConfirmButton
      variant="danger"
      label={t('profile.deletion.request')}
      requiresNetwork
      confirmation={{
        title: t('profile.deletion.confirmTitle'),
        message: t('profile.deletion.confirmMessage', { days: DELETION_GRACE_DAYS }),
        confirmLabel: t('profile.deletion.confirm'),
        isDestructive: true,
      }}
      onConfirm={scheduleDeletion}
    />
  );
}

function CancelDeletionButton(): ReactElement {
  const { t } = useTranslation();
  const sendCancellation = useApiAction(queryKeys.user, cancelDeletion);

  async function keepAccount(): Promise<void> {
    await sendCancellation();
    showSuccessToast(t('profile.deletion.cancelled'));
  }

  return <Button label={t('profile.deletion.cancel')} requiresNetwork onPress={keepAccount} />;
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const userQuery = useUserQuery();
  const { deletionRequestedAt } = useUser();
  const isPending = deletionRequestedAt !== null;

  return (
    <Screen title={t('profile.deletion.title')}>
      <ScrollBody query={userQuery} footer={isPending ? <CancelDeletionButton /> : <RequestDeletionButton />}>
        {isPending ? (
          <Banner
            tone="danger"
            icon="alert-triangle"
            title={t('profile.deletion.scheduled', { date: formatDeletionDate(deletionRequestedAt, locale) })}
            message={t('profile.deletion.cancelHint')}
          />
        ) : (
          <Banner
            tone="warning"
            icon="clock"
            message={t('profile.deletion.gracePeriod', { days: DELETION_GRACE_DAYS })}
          />
        )}
        <DividedCard>
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('profile.deletion.erasedTitle')}
            details={[t('profile.deletion.erased')]}
          />
          <ListRow
            icon="archive"
            tone="info"
            title={t('profile.deletion.retainedTitle')}
            details={[t('profile.deletion.retained')]}
          />
          <ListRow
            icon="home"
            title={t('profile.deletion.roomTitle')}
            details={[t('profile.deletion.room')]}
          />
        </DividedCard>
      </ScrollBody>
    </Screen>
  );
}
