import type { LeaseDecision, LeaseKind } from '@hongdee/contract/schemas/lease';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/app/components/ButtonRow';
import { ConfirmButton } from '@/app/components/ConfirmButton';
import { showSuccessToast } from '@/app/components/toast';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { respondToLeaseDocument } from '@/app/services/lease.service';

interface ResponseButtonsProps {
  documentId: string;
  kind: Exclude<LeaseKind, 'contract'>;
}

export function ResponseButtons({ documentId, kind }: ResponseButtonsProps): ReactElement {
  const { t } = useTranslation();
  const sendResponse = useApiAction(queryKeys.lease, respondToLeaseDocument);

  async function handleDecision(decision: LeaseDecision): Promise<void> {
    await sendResponse(documentId, decision);
    showSuccessToast(t('lease.responseSent'));
  }

  return (
    <ButtonRow>
      {kind === 'renewal' && (
        <ConfirmButton
          variant="outline"
          label={t('lease.decline')}
          requiresNetwork
          confirmation={{
            title: t('lease.declineTitle'),
            message: t('lease.responseMessage'),
            confirmLabel: t('lease.declineConfirm'),
            isDestructive: true,
          }}
          onConfirm={() => handleDecision('decline')}
        />
      )}
      <ConfirmButton
        label={t('lease.accept')}
        requiresNetwork
        confirmation={{
          title: t(`lease.acceptTitle.${kind}`),
          message: t('lease.responseMessage'),
          confirmLabel: t('lease.acceptConfirm'),
        }}
        onConfirm={() => handleDecision('accept')}
      />
    </ButtonRow>
  );
}
