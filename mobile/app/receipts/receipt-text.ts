import { formatDate, formatPeriod } from '@hongdee/contract/date-format';
import { getBangkokDate } from '@hongdee/contract/dates';
import type { Locale } from '@hongdee/contract/locales';
import type { Receipt } from '@hongdee/contract/schemas/receipt';
import { bahttext } from 'bahttext';
import type { TFunction } from 'i18next';

/** The labelled values that the screen and the PDF both show. */
export function listReceiptFields(
  receipt: Receipt,
  t: TFunction,
  locale: Locale,
): { label: string; value: string }[] {
  return [
    { label: t('receipts.number'), value: receipt.number },
    { label: t('receipts.date'), value: formatDate(getBangkokDate(receipt.issuedAt), locale) },
    { label: t('receipts.receivedFrom'), value: receipt.tenantName ?? '–' },
    { label: t('receipts.room'), value: receipt.roomNumber },
    { label: t('receipts.period'), value: formatPeriod(receipt.period, locale) },
  ];
}

/** Thai receipts state the amount in Thai words, whatever their language. */
export function spellAmount(amount: string): string {
  return bahttext(Number(amount));
}

/** The number is the landlord's text, so only characters that are safe in a file name and a URI are kept. */
export function buildReceiptFileName({ period, number }: Receipt): string {
  return `hongdee-receipt-${period}-${number.replace(/[^A-Za-z0-9]+/g, '-')}.pdf`;
}
