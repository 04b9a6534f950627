import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ScrollBody } from '@/app/components/ScrollBody';
import { useLocale } from '@/hooks/useLocale';

import { formatBillTitle } from './bill-text';
import { useReturnToBill } from './useReturnToBill';

/** Replaces a payment screen when its bill was paid, or its tenancy ended, while the screen was open. */
export function ClosedBillNotice({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const returnToBill = useReturnToBill(bill.id);
  return (
    <ScrollBody footer={<Button label={t('bills.viewBill')} onPress={returnToBill} />}>
      <EmptyState
        illustration="bill"
        title={formatBillTitle(bill, t, locale)}
        message={bill.status === 'paid' ? t('errors.BILL_ALREADY_PAID') : t('errors.TENANCY_ENDED')}
      />
    </ScrollBody>
  );
}
