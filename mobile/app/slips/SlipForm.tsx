import { allowBlank, parsePositiveAmount } from '@hongdee/contract/input';
import { MAX_PENDING_SLIP_COUNT } from '@hongdee/contract/limits';
import { formatAmount, formatBaht } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatBillTitle } from '@/app/bills/bill-text';
import { useReturnToBill } from '@/app/bills/useReturnToBill';
import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { Card } from '@/app/components/Card';
import { DiscardGuard } from '@/app/components/DiscardGuard';
import { ListRow } from '@/app/components/ListRow';
import { ScrollBody } from '@/app/components/ScrollBody';
import { TextField } from '@/app/components/TextField';
import { showSuccessToast } from '@/app/components/toast';
import { PhotoPreview } from '@/app/media/PhotoPreview';
import { PhotoSourceBox } from '@/app/media/PhotoSourceBox';
import { usePhotoPicker } from '@/app/media/usePhotoPicker';
import type { QueryState } from '@/app/queries/query-state';
import { useUserRuntime } from '@/app/runtime/runtime-context';
import { useQueuedSlips } from '@/app/uploads/useQueuedItems';
import { scaleSize } from '@/constants/layout';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';

import { SlipAmountBanner } from './SlipAmountBanner';
import { TransferTimeField } from './TransferTimeField';

export function SlipForm({ bill, query }: { bill: Bill; query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const returnToBill = useReturnToBill(bill.id);
  const { uploadQueue } = useUserRuntime();
  const [photoUri, setPhotoUri] = useState<string>();
  const [transferredAt, setTransferredAt] = useState<Date | null>(null);
  const picker = usePhotoPicker({ formId: bill.id, maxCount: 1, onPick: ([uri]) => setPhotoUri(uri) });
  const form = useForm({ amount: allowBlank(parsePositiveAmount) }, { amount: '' });

  const typedAmount = parsePositiveAmount(form.inputs.amount).value;
  const pendingSlipCount =
    useQueuedSlips(bill).length + bill.slips.filter((slip) => slip.state === 'submitted').length;
  const isAtSlipLimit = pendingSlipCount >= MAX_PENDING_SLIP_COUNT && !form.isSubmitted;

  async function queueSlip({ amount }: { amount: string | null }): Promise<void> {
    if (!photoUri) return;
    await uploadQueue.addItem(
      {
        kind: 'slip',
        billId: bill.id,
        period: bill.period,
        amount,
        transferredAt: transferredAt?.toISOString() ?? null,
      },
      [photoUri],
    );
    showSuccessToast(isOnline ? t('slips.sending') : t('slips.queuedOffline'));
  }

  return (
    <ScrollBody
      query={query}
      footer={
        <Button
          icon="send"
          label={t('slips.send')}
          isDisabled={!photoUri || picker.isPicking || isAtSlipLimit || form.isSubmitted}
          onPress={() => form.submitForm(queueSlip)}
        />
      }
    >
      <DiscardGuard
        hasChanges={photoUri !== undefined || form.isDirty || transferredAt !== null}
        isSaved={form.isSubmitted}
        onSaved={returnToBill}
      />
      <Card>
        <ListRow
          icon="file-text"
          title={formatBillTitle(bill, t, locale)}
          details={[`${t('bills.amountDue')} ${formatBaht(bill.amountDue)}`]}
        />
      </Card>
      {isAtSlipLimit && (
        <Banner tone="warning" icon="alert-circle" message={t('errors.SLIP_LIMIT_EXCEEDED')} />
      )}
      {photoUri ? (
        <>
          <PhotoPreview uri={photoUri} label={t('slips.photo')} contentFit="contain" style={styles.preview} />
          <ButtonRow>
            <Button
              variant="link"
              icon="image"
              label={t('slips.chooseAnother')}
              onPress={picker.openGallery}
            />
            <Button variant="link" icon="camera" label={t('slips.takeAnother')} onPress={picker.openCamera} />
          </ButtonRow>
        </>
      ) : (
        <PhotoSourceBox title={t('slips.addPhotoTitle')} hint={t('slips.addPhotoHint')} picker={picker} />
      )}
      <TextField
        form={form}
        name="amount"
        label={t('slips.amountLabel')}
        placeholder={formatAmount(bill.amountDue)}
        inputMode="decimal"
        autoComplete="off"
        returnKeyType="done"
      />
      {typedAmount !== undefined && <SlipAmountBanner amount={typedAmount} bill={bill} />}
      <TransferTimeField value={transferredAt} onChange={setTransferredAt} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  preview: { height: scaleSize(260) },
});
