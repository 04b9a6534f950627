import { formatDateTime } from '@hongdee/contract/date-format';
import type { Locale } from '@hongdee/contract/locales';
import { formatBaht } from '@hongdee/contract/money';
import type { Slip } from '@hongdee/contract/schemas/slip';
import type { TFunction } from 'i18next';

export function formatSlipTitle(amount: string | null, t: TFunction): string {
  return amount === null ? t('slips.slip') : t('slips.slipWithAmount', { amount: formatBaht(amount) });
}

export function formatTransferTime(
  transferredAt: string | null,
  t: TFunction,
  locale: Locale,
): string | null {
  return transferredAt && t('slips.transferredAt', { time: formatDateTime(transferredAt, locale) });
}

/** A slip of a reversed payment has no `rejectReason`. */
export function getRejectionReason(slip: Slip, t: TFunction): string {
  return slip.rejectReason ?? t('slips.paymentReversed');
}
