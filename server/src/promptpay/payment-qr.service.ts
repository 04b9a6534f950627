import type { Session } from '../auth/session.repository';
import { assertTenantCanWrite } from '../bills/bill-rules';
import { getBill } from '../bills/bill.repository';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { getProperty } from '../properties/property.repository';
import { findUser, requireUser } from '../users/user.repository';

import { renderPaymentQr } from './payment-qr-image';

/** Returns the PNG, provided that `expectedAmount`, which the app shows beside it, is still the amount due. */
export async function createPaymentQr(
  { database, clock }: ServerContext,
  session: Session,
  billId: string,
  expectedAmount: string,
): Promise<Buffer> {
  const bill = await getBill(database, session, billId, clock.now());
  assertTenantCanWrite(bill);
  if (bill.status === 'paid') throw new ApiError('BILL_ALREADY_PAID', `Bill ${billId} is paid.`);

  const { promptPay } = await getProperty(database, bill.propertyId);
  if (!promptPay) {
    throw new ApiError('PROMPTPAY_NOT_CONFIGURED', `Property ${bill.propertyId} has no PromptPay id.`);
  }
  if (expectedAmount !== bill.amountDue) {
    throw new ApiError(
      'AMOUNT_DUE_CHANGED',
      `The amountDue of bill ${billId} is ${bill.amountDue}, not ${expectedAmount}.`,
    );
  }

  const { locale } = requireUser(await findUser(database, session.userId));
  return renderPaymentQr({
    promptPay,
    amount: bill.amountDue,
    roomNumber: bill.roomNumber,
    period: bill.period,
    locale,
  });
}
