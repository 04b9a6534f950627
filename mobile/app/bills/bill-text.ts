import { formatPeriod } from '@hongdee/contract/date-format';
import type { Locale } from '@hongdee/contract/locales';
import { formatQuantity, formatUnitRate } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import type { TFunction } from 'i18next';

import { hasStatedUnits, isUnitsTimesRate } from './bill-rules';

export function formatBillTitle(bill: Bill, t: TFunction, locale: Locale): string {
  return t(bill.isFinal ? 'bills.finalTitle' : 'bills.title', { period: formatPeriod(bill.period, locale) });
}

/** Puts the English name of the charge before a label that the landlord wrote in Thai. */
export function formatLineLabel({ kind, label }: BillLine, t: TFunction, locale: Locale): string {
  const needsTranslation = locale === 'en' && kind !== 'other' && /[ก-๛]/.test(label);
  return needsTranslation ? `${t(`bills.lineKind.${kind}`)} (${label})` : label;
}

export function formatUnits(units: string, t: TFunction): string {
  return t('bills.units', { count: Number(units), units: formatQuantity(units) });
}

/** Explains a line's amount, with no equation that is false. */
export function describeLine(line: BillLine, t: TFunction): string[] {
  const { meterPrev, meterCurr, units } = line;
  const details: string[] = [];
  if (meterPrev !== null && meterCurr !== null) {
    details.push(
      t('bills.meterReadings', { previous: formatQuantity(meterPrev), current: formatQuantity(meterCurr) }),
    );
    if (units === null) details.push(t('bills.statedAmount'));
  }
  if (units === null) return details;

  if (isUnitsTimesRate(line)) details.push(`${formatUnits(units, t)} × ${formatUnitRate(line.unitRate)}`);
  else details.push(formatUnits(units, t), t('bills.statedAmount'));
  if (hasStatedUnits(line)) details.push(t('bills.statedUnits'));
  return details;
}
