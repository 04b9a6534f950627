import { formatDate, formatPeriod } from '@hongdee/contract/date-format';
import { formatBaht } from '@hongdee/contract/money';
import type { NotificationType } from '@hongdee/contract/notifications';

import type { NewNotification } from '../notifications/notify';

import type { BillWithKeys } from './bill.repository';

type BillSummary = Pick<BillWithKeys, 'id' | 'userId' | 'period' | 'dueDate' | 'amountDue'>;

/** The types whose `resourceId` is a bill's id. */
export const BILL_NOTIFICATION_TYPES: NotificationType[] = [
  'bill_issued',
  'bill_updated',
  'bill_reminder',
  'payment_confirmed',
  'slip_rejected',
];

function buildAmountDueNotification(
  bill: BillSummary,
  type: NotificationType,
  titles: { th: string; en: string },
): NewNotification {
  const amountDue = formatBaht(bill.amountDue);
  return {
    userId: bill.userId,
    type,
    resourceId: bill.id,
    texts: {
      th: { title: titles.th, body: `ยอดที่ต้องชำระ ${amountDue} ครบกำหนด ${formatDate(bill.dueDate, 'th')}` },
      en: { title: titles.en, body: `${amountDue} is due on ${formatDate(bill.dueDate, 'en')}.` },
    },
  };
}

export function buildBillIssuedNotification(bill: BillSummary): NewNotification {
  return buildAmountDueNotification(bill, 'bill_issued', {
    th: `บิลเดือน${formatPeriod(bill.period, 'th')} มาแล้ว`,
    en: `Your ${formatPeriod(bill.period, 'en')} bill is ready`,
  });
}

export function buildBillUpdatedNotification(bill: BillSummary): NewNotification {
  return buildAmountDueNotification(bill, 'bill_updated', {
    th: `หอพักแก้ไขบิลเดือน${formatPeriod(bill.period, 'th')}`,
    en: `Your ${formatPeriod(bill.period, 'en')} bill was corrected`,
  });
}

export function buildPaymentReversedNotification(bill: BillSummary): NewNotification {
  return buildAmountDueNotification(bill, 'bill_updated', {
    th: `หอพักยกเลิกการรับชำระบิลเดือน${formatPeriod(bill.period, 'th')}`,
    en: `The payment of your ${formatPeriod(bill.period, 'en')} bill was reversed`,
  });
}

export function buildReminderNotification(bill: BillSummary): NewNotification {
  return buildAmountDueNotification(bill, 'bill_reminder', {
    th: `บิลเดือน${formatPeriod(bill.period, 'th')} ใกล้ครบกำหนด`,
    en: `Your ${formatPeriod(bill.period, 'en')} bill is due soon`,
  });
}

export function buildPaymentConfirmedNotification(bill: BillSummary): NewNotification {
  return {
    userId: bill.userId,
    type: 'payment_confirmed',
    resourceId: bill.id,
    texts: {
      th: { title: 'หอพักยืนยันการชำระเงินแล้ว', body: `ดูใบเสร็จเดือน${formatPeriod(bill.period, 'th')} ได้เลย` },
      en: {
        title: 'Payment confirmed',
        body: `Your receipt for ${formatPeriod(bill.period, 'en')} is ready.`,
      },
    },
  };
}

export function buildSlipRejectedNotification(bill: BillSummary, reason: string): NewNotification {
  const amountDue = formatBaht(bill.amountDue);
  return {
    userId: bill.userId,
    type: 'slip_rejected',
    resourceId: bill.id,
    texts: {
      th: {
        title: `สลิปเดือน${formatPeriod(bill.period, 'th')} ไม่ผ่าน`,
        body: `${reason} · ยอดที่ต้องชำระ ${amountDue}`,
      },
      en: {
        title: `Your ${formatPeriod(bill.period, 'en')} slip was not accepted`,
        body: `${reason} · ${amountDue} is still due.`,
      },
    },
  };
}
