import { formatPeriod } from '@hongdee/contract/date-format';
import type { Locale } from '@hongdee/contract/locales';
import { formatAmount, formatUnitRate } from '@hongdee/contract/money';
import type { Bill } from '@hongdee/contract/schemas/bill';
import Big from 'big.js';
import type { TFunction } from 'i18next';

import { formatBillTitle, formatUnits } from '@/app/bills/bill-text';

import { type ChangePart, type ChargeChange, isMonthBefore } from './bill-comparison';
import { calculateUnitDifference, type Utility } from './usage-units';

export function formatSignedAmount(amount: string): string {
  return Number(amount) > 0 ? `+${formatAmount(amount)}` : formatAmount(amount);
}

export function formatAmountChange(previousAmount: string, amount: string): string {
  return `${formatAmount(previousAmount)} → ${formatAmount(amount)}`;
}

/** Distinguishes a final bill from the regular bill of the same period. */
export function formatBillPeriod(bill: Bill, t: TFunction, locale: Locale): string {
  return bill.isFinal ? formatBillTitle(bill, t, locale) : formatPeriod(bill.period, locale);
}

export function formatUsedUnits(units: string | null, t: TFunction): string {
  return units === null ? t('usage.noUnits') : formatUnits(units, t);
}

function formatAbsoluteUnits(unitDifference: string, t: TFunction): string {
  return formatUnits(new Big(unitDifference).abs().toFixed(), t);
}

function describePart(part: ChangePart, t: TFunction): string {
  switch (part.cause) {
    case 'usage':
      return t(Number(part.unitDifference) > 0 ? 'usage.usedMore' : 'usage.usedLess', {
        units: formatAbsoluteUnits(part.unitDifference, t),
      });
    case 'rate':
      return t('usage.rateChanged', {
        previous: formatUnitRate(part.previous),
        current: formatUnitRate(part.current),
      });
    case 'amount':
      return formatAmountChange(part.previous, part.current);
    case 'added':
      return t('usage.chargeAdded');
    case 'removed':
      return t('usage.chargeRemoved');
  }
}

/** Gives each cause its own amount when there are two. */
export function describeChange({ parts }: ChargeChange, t: TFunction): string[] {
  return parts.map((part) =>
    parts.length > 1
      ? `${describePart(part, t)} (${formatSignedAmount(part.amount)})`
      : describePart(part, t),
  );
}

/** Gives a figure only for two consecutive regular bills, because others may differ in length. */
export function describeTrend(
  previousBill: Bill,
  bill: Bill,
  utility: Utility,
  t: TFunction,
  locale: Locale,
): string {
  const unitDifference = calculateUnitDifference(previousBill, bill, utility);
  if (unitDifference === null || !isMonthBefore(previousBill, bill) || previousBill.isFinal || bill.isFinal)
    return t('usage.viewComparison', { bill: formatBillTitle(previousBill, t, locale) });

  if (Number(unitDifference) === 0) return t('usage.sameAsLastMonth');
  return t(Number(unitDifference) > 0 ? 'usage.moreThanLastMonth' : 'usage.lessThanLastMonth', {
    units: formatAbsoluteUnits(unitDifference, t),
  });
}
