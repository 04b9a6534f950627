import type { Receipt } from '@hongdee/contract/schemas/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { showSuccessToast } from '@/app/components/toast';
import type { LocalFile } from '@/app/device/document-service';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';
import { throwStorageError } from '@/app/services/app-error';
import { getUserPath } from '@/app/session/user-data';
import { useLocale } from '@/hooks/useLocale';

import { buildReceiptHtml } from './receipt-html';
import { buildReceiptFileName } from './receipt-text';

export function ReceiptActions({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { documentService, cacheFiles } = useAppRuntime().device;
  const { userId } = useUserRuntime();

  async function createPdf(): Promise<LocalFile> {
    const fontUrls = await documentService.loadFontUrls();
    const pdf = await documentService.renderPdf(buildReceiptHtml(receipt, { t, locale, fontUrls }));
    const path = getUserPath(userId, `receipts/${buildReceiptFileName(receipt)}`);
    return {
      uri: await cacheFiles.writeFile(path, pdf).catch(throwStorageError),
      mimeType: 'application/pdf',
    };
  }

  async function sharePdf(): Promise<void> {
    await documentService.shareFile(await createPdf());
  }

  async function savePdf(): Promise<void> {
    const file = await createPdf();
    const result = await documentService.saveToDirectory(file);
    if (result === 'saved') showSuccessToast(t('receipts.saved'));
    if (result === 'denied') await documentService.shareFile(file);
  }

  return (
    <ButtonRow>
      <Button variant="outline" icon="share-2" label={t('receipts.share')} onPress={sharePdf} />
      <Button icon="download" label={t('receipts.save')} onPress={savePdf} />
    </ButtonRow>
  );
}
