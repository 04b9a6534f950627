import type { Locale } from '@hongdee/contract/locales';
import { formatAmount, formatBaht } from '@hongdee/contract/money';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import type { Receipt } from '@hongdee/contract/schemas/receipt';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import { describeLine } from '@/app/bills/bill-text';
import type { FontUrls } from '@/app/device/document-service';
import { colors, tones } from '@/constants/colors';

import { listReceiptFields, spellAmount } from './receipt-text';

interface ReceiptHtmlOptions {
  t: TFunction;
  locale: Locale;
  fontUrls: FontUrls;
}

function buildStyleSheet(fontUrls: FontUrls): string {
  return `
    @font-face { font-family: Plex; font-weight: 400; src: url("${fontUrls.regular}"); }
    @font-face { font-family: Plex; font-weight: 600; src: url("${fontUrls.semiBold}"); }
    @page { size: A4; margin: 18mm; }
    body { margin: 0; font: 400 14px/1.6 Plex, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
    h1, h2, th, .total td { font-weight: 600; }
    h1 { margin: 0; font-size: 26px; color: ${colors.primary}; }
    h2 { margin: 0 0 16px; padding-bottom: 16px; font-size: 18px; border-bottom: 2px solid ${colors.brand}; }
    table { width: 100%; margin-bottom: 24px; border-collapse: collapse; }
    th, td { text-align: left; vertical-align: top; }
    tr { break-inside: avoid; }
    .fields th { width: 25%; font-weight: 400; color: ${tones.neutral.foreground}; }
    .lines th, .lines td { padding: 8px 0; border-bottom: 1px solid ${colors.border}; }
    .amount { text-align: right; white-space: nowrap; }
    .detail { font-size: 12px; color: ${tones.neutral.foreground}; }
    .lines .total td { font-size: 18px; border-bottom: 2px solid ${colors.text}; }
    .words { margin-top: -16px; text-align: right; }`;
}

function buildLineRow(line: BillLine, t: TFunction): string {
  return `
    <tr>
      <td>${escapeHtml(line.label)}<div class="detail">${escapeHtml(describeLine(line, t).join(' · '))}</div></td>
      <td class="amount">${formatAmount(line.amount)}</td>
    </tr>`;
}

/** Builds a self-contained page, so that it prints offline. */
export function buildReceiptHtml(receipt: Receipt, { t, locale, fontUrls }: ReceiptHtmlOptions): string {
  const fieldRows = listReceiptFields(receipt, t, locale).map(
    ({ label, value }) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`,
  );

  return `<!DOCTYPE html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8">
        <title>${t('receipts.documentTitle')} ${escapeHtml(receipt.number)}</title>
        <style>${buildStyleSheet(fontUrls)}</style>
      </head>
      <body>
        <h1>${t('receipts.documentTitle')}</h1>
        <h2>${escapeHtml(receipt.propertyName)}</h2>
        <table class="fields">${fieldRows.join('')}</table>
        <table class="lines">
          <thead><tr><th>${t('receipts.item')}</th><th class="amount">${t('receipts.amountInBaht')}</th></tr></thead>
          ${receipt.lines.map((line) => buildLineRow(line, t)).join('')}
          <tr class="total"><td>${t('receipts.amountPaid')}</td><td class="amount">${formatBaht(receipt.amount)}</td></tr>
        </table>
        <p class="words" lang="th">(${spellAmount(receipt.amount)})</p>
      </body>
    </html>`;
}
