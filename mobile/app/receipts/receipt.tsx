import { formatBaht } from '@hongdee/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BillLineRow } from '@/app/bills/BillLineRow';
import { useBill } from '@/app/bills/useBills';
import { AppText } from '@/app/components/AppText';
import { DividedCard } from '@/app/components/DividedCard';
import { IconBox } from '@/app/components/IconBox';
import { QueryContent } from '@/app/components/QueryContent';
import { Screen } from '@/app/components/Screen';
import { ScrollBody } from '@/app/components/ScrollBody';
import { ValueRow } from '@/app/components/ValueRow';
import type { TenantScreenProps } from '@/app/navigation/routes';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

import { listReceiptFields, spellAmount } from './receipt-text';
import { ReceiptActions } from './ReceiptActions';

export function ReceiptScreen({ route }: TenantScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const billQuery = useBill(route.params.billId);
  const receiptQuery = { ...billQuery, data: billQuery.data && billQuery.data.receipt };

  return (
    <Screen title={t('receipts.title')}>
      <QueryContent query={receiptQuery}>
        {(receipt) => (
          <ScrollBody query={receiptQuery} footer={<ReceiptActions receipt={receipt} />}>
            <DividedCard>
              <View style={styles.summary}>
                <IconBox icon="check" tone="success" />
                <AppText variant="small" color={colors.textSecondary} isCentered>
                  {t('receipts.paidTo', { property: receipt.propertyName })}
                </AppText>
                <AppText variant="title">{formatBaht(receipt.amount)}</AppText>
                {locale === 'th' && (
                  <AppText variant="small" color={colors.textSecondary} isCentered>
                    {spellAmount(receipt.amount)}
                  </AppText>
                )}
              </View>
              <View style={styles.fields}>
                {listReceiptFields(receipt, t, locale).map((field) => (
                  <ValueRow key={field.label} {...field} />
                ))}
              </View>
            </DividedCard>
            <DividedCard>
              {receipt.lines.map((line) => (
                <BillLineRow key={line.id} line={{ ...line, meterPhotoKey: null }} />
              ))}
            </DividedCard>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  fields: { gap: spacing.xs },
});
