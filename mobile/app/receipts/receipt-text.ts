import { formatDate, formatPeriod } from '@hongdee/contract/date-format';
import { getBangkokDate } from '@hongdee/contract/dates';
import { convertThaiDigits } from '@hongdee/contract/input';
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
  // The last digit of 101 or 4,501 reads เอ็ด, as in 11, but bahttext writes หนึ่ง after a zero.
  return bahttext(amount).replace(/(.)หนึ่งบาท/, '$1เอ็ดบาท');
}

/** The number is the landlord's text, so only characters that are safe in a file name and a URI are kept. */
export function buildReceiptFileName({ period, number }: Receipt): string {
  const numberParts = convertThaiDigits(number).match(/[A-Za-z0-9]+/g) ?? [];
  return `hongdee-receipt-${[period, ...numberParts].join('-')}.pdf`;
}
