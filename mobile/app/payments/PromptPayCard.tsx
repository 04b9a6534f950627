import { formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { showSuccessToast } from '@/app/components/toast';
import type { LocalFile } from '@/app/device/document-service';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { getErrorCode } from '@/app/services/app-error';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';

import { PaymentSteps } from './PaymentSteps';
import { usePaymentQr } from './usePaymentQr';

/** Shows a QR only while the server's latest answer confirms its amount. */
export function PromptPayCard({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { documentService } = useAppRuntime().device;
  const { data, error, isFetching, refetch } = usePaymentQr(bill);
  const qrUri = isFetching ? undefined : data;

  async function saveQr(): Promise<void> {
    if (!qrUri) return;
    const file: LocalFile = { uri: qrUri, mimeType: 'image/png' };
    const result = await documentService.saveToGallery(file);
    if (result === 'saved') showSuccessToast(t('payments.qrSaved'));
    if (result === 'denied') await documentService.shareFile(file);
  }

  if (error && !isFetching) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle"
        title={t('payments.qrFailed')}
        message={t(`errors.${getErrorCode(error)}`)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <AppText role="heading" variant="bodyStrong" isCentered>
          {t('payments.promptPay')}
        </AppText>
        <View style={styles.qrFrame}>
          {qrUri ? (
            <Image
              accessible
              accessibilityLabel={t('payments.qrLabel', { amount: formatBaht(bill.amountDue) })}
              source={{ uri: qrUri }}
              cachePolicy="none"
              contentFit="contain"
              style={styles.qr}
            />
          ) : (
            <ActivityIndicator
              accessible
              accessibilityLabel={t('common.loading')}
              size="large"
              color={colors.brand}
            />
          )}
        </View>
        <AppText variant="small" color={colors.textSecondary} isCentered>
          {bill.propertyName}
        </AppText>
        <Button
          variant="outline"
          icon="download"
          label={t('payments.saveQr')}
          isDisabled={!qrUri}
          onPress={saveQr}
        />
      </Card>
      <PaymentSteps
        steps={[t('payments.steps.saveQr'), t('payments.steps.scanQr'), t('payments.steps.attachSlip')]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // The server's PNG is 720 × 900, with the amount, room and period printed under the code.
  qrFrame: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: sizes.paymentQr,
    maxWidth: '100%',
    aspectRatio: 720 / 900,
  },
  qr: { flex: 1 },
});
