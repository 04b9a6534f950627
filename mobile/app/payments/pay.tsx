import { formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasShortPayment, isOpenBill } from '@/app/bills/bill-rules';
import { formatBillTitle } from '@/app/bills/bill-text';
import { ClosedBillNotice } from '@/app/bills/ClosedBillNotice';
import { useBill } from '@/app/bills/useBills';
import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { DividedCard } from '@/app/components/DividedCard';
import { ListRow } from '@/app/components/ListRow';
import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SectionTitle } from '@/app/components/SectionTitle';
import { type TenantScreenProps, useTenantNavigation } from '@/app/navigation/routes';
import type { QueryState } from '@/app/queries/query-state';
import { subscribeToForeground } from '@/app/runtime/resume-events';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';

import { BankAccountRow } from './BankAccountRow';
import { CopyButton } from './CopyButton';
import { DoublePaymentBanner } from './DoublePaymentBanner';
import { PaymentSteps } from './PaymentSteps';
import { PromptPayCard } from './PromptPayCard';

function PaymentMethods({ bill, query }: { bill: Bill; query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useTenantNavigation();
  const isOnline = useIsOnline();
  const [hasReturnedToApp, setHasReturnedToApp] = useState(false);
  useEffect(() => subscribeToForeground(() => setHasReturnedToApp(true)), []);

  function openSlipForm(): void {
    navigation.navigate('AttachSlip', { billId: bill.id });
  }

  return (
    <ScrollBody
      query={query}
      footer={
        <>
          {hasReturnedToApp && <Banner tone="info" icon="paperclip" message={t('payments.returnPrompt')} />}
          <Button label={t('payments.attachSlip')} onPress={openSlipForm} />
        </>
      }
    >
      <DoublePaymentBanner bill={bill} />
      {bill.hasPromptPay && isOnline && <PromptPayCard bill={bill} />}
      {bill.hasPromptPay && !isOnline && (
        <Banner tone="warning" icon="wifi-off" message={t('payments.qrOffline')} />
      )}
      <SectionTitle>
        {bill.hasPromptPay ? t('payments.orBankTransfer') : t('payments.bankTransfer')}
      </SectionTitle>
      <DividedCard>
        <BankAccountRow bankAccount={bill.bankAccount} />
        <ListRow
          icon="file-text"
          tone="info"
          title={formatBaht(bill.amountDue)}
          details={[
            formatBillTitle(bill, t, locale),
            hasShortPayment(bill) && t('bills.remainderOf', { total: formatBaht(bill.total) }),
          ]}
          trailing={<CopyButton text={bill.amountDue} accessibilityLabel={t('payments.copyAmount')} />}
        />
      </DividedCard>
      {!bill.hasPromptPay && (
        <PaymentSteps
          steps={[
            t('payments.steps.copyAccount'),
            t('payments.steps.transfer'),
            t('payments.steps.attachSlip'),
          ]}
        />
      )}
    </ScrollBody>
  );
}

export function PayScreen({ route }: TenantScreenProps<'Pay'>): ReactElement {
  const { t } = useTranslation();
  const billQuery = useBill(route.params.billId);
  const { refetch } = billQuery;
  // However fresh the cache is, the office may have changed the bill or recorded its payment since.
  useEffect(() => void refetch(), [refetch]);

  return (
    <Screen title={t('payments.title')}>
      <QueryContent query={billQuery}>
        {(bill) =>
          isOpenBill(bill) ? (
            <PaymentMethods bill={bill} query={billQuery} />
          ) : (
            <ClosedBillNotice bill={bill} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
