import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenBill } from '@/app/bills/bill-rules';
import { ClosedBillNotice } from '@/app/bills/ClosedBillNotice';
import { useBill } from '@/app/bills/useBills';
import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import type { TenantScreenProps } from '@/app/navigation/routes';

import { SlipForm } from './SlipForm';

export function AttachSlipScreen({ route }: TenantScreenProps<'AttachSlip'>): ReactElement {
  const { t } = useTranslation();
  const billQuery = useBill(route.params.billId);
  return (
    <Screen title={t('slips.attach')}>
      <QueryContent query={billQuery}>
        {(bill) =>
          isOpenBill(bill) ? <SlipForm bill={bill} query={billQuery} /> : <ClosedBillNotice bill={bill} />
        }
      </QueryContent>
    </Screen>
  );
}
