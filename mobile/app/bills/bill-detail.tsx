import type { Bill } from '@hongdee/contract/schemas/bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { Card } from '@/app/components/Card';
import { DividedCard } from '@/app/components/DividedCard';
import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { type TenantScreenProps, useTenantNavigation } from '@/app/navigation/routes';
import { BankAccountRow } from '@/app/payments/BankAccountRow';
import { PendingSlips, ReviewedSlips } from '@/app/slips/SlipLists';
import { SlipRejectionBanner } from '@/app/slips/SlipRejectionBanner';
import { RefusalBanners } from '@/app/uploads/RefusalBanners';
import { UsageSummaryCard } from '@/app/usage/UsageSummaryCard';
import { useLocale } from '@/hooks/useLocale';

import { isOpenBill } from './bill-rules';
import { formatBillTitle } from './bill-text';
import { BillLineRow } from './BillLineRow';
import { BillSummaryCard } from './BillSummaryCard';
import { useBill } from './useBills';

function BillActions({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  const params = { billId: bill.id };

  if (bill.receipt)
    return (
      <Button
        icon="file-text"
        label={t('receipts.title')}
        onPress={() => navigation.navigate('Receipt', params)}
      />
    );
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={bill.hasPromptPay ? t('payments.promptPayQr') : t('payments.title')}
        onPress={() => navigation.navigate('Pay', params)}
      />
      <Button label={t('slips.attach')} onPress={() => navigation.navigate('AttachSlip', params)} />
    </ButtonRow>
  );
}

export function BillDetailScreen({ route }: TenantScreenProps<'BillDetail'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const billQuery = useBill(route.params.billId);

  return (
    <Screen title={billQuery.data ? formatBillTitle(billQuery.data, t, locale) : t('bills.bill')}>
      <QueryContent query={billQuery}>
        {(bill) => (
          <ScrollBody
            query={billQuery}
            footer={(bill.receipt !== null || isOpenBill(bill)) && <BillActions bill={bill} />}
          >
            {bill.isReadOnly && (
              <Banner
                tone="neutral"
                icon="archive"
                message={t('bills.readOnly', { number: bill.roomNumber, property: bill.propertyName })}
              />
            )}
            <RefusalBanners filter={(payload) => payload.kind === 'slip' && payload.billId === bill.id} />
            <SlipRejectionBanner bill={bill} />
            <BillSummaryCard bill={bill} />
            <PendingSlips bill={bill} />
            <DividedCard>
              {bill.lines.map((line) => (
                <BillLineRow key={line.id} line={line} />
              ))}
            </DividedCard>
            <Card>
              <BankAccountRow bankAccount={bill.bankAccount} />
            </Card>
            <UsageSummaryCard bill={bill} />
            <ReviewedSlips bill={bill} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
