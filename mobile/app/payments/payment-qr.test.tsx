import { act, screen, waitFor } from '@testing-library/react-native';

import { buildShortPaidBill } from '@/testing/bill-builders';
import { buildBill, buildPage, buildPaidBill } from '@/testing/builders';
import { FakeApi, throwApiError } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton } from '@/testing/user-actions';

const QR_ROUTE = 'GET /bills/bill-2027-01/payment-qr';
const QR_LABEL = /^PromptPay QR for/;

/** The content of the QR file is its amount. */
function serveBill(api: FakeApi, bill) {
  api.setResponse('GET /bills', buildPage([{ ...bill, hasPromptPay: true }]));
  api.setHandler(QR_ROUTE, ({ params }) => {
    if (bill.status === 'paid') throwApiError('BILL_ALREADY_PAID');
    if (params.amount !== bill.amountDue) throwApiError('AMOUNT_DUE_CHANGED');
    return Buffer.from(params.amount);
  });
}

function createApi(bill = buildBill()) {
  const api = new FakeApi();
  serveBill(api, bill);
  return api;
}

async function openQr(bill = buildBill()) {
  const app = await launchApp({ api: createApi(bill) });
  await pressButton('Pay');
  await screen.findByLabelText(QR_LABEL);
  return app;
}

function listSavedAmounts({ documentService, files }) {
  return documentService.saveToGallery.mock.calls.map(([file]) =>
    Buffer.from(files.get(file.uri)).toString(),
  );
}

describe('saving', () => {
  it('takes 2 taps from launch', async () => {
    const { device } = await launchApp({ api: createApi() });
    const buttonNames = ['Pay', 'Save QR'];

    for (const name of buttonNames) await pressButton(name);

    expect(listSavedAmounts(device)).toEqual(['4770.00']);
    expect(buttonNames.length + device.documentService.shareFile.mock.calls.length).toBe(2);
  });

  it('saves a QR for what is left after a short payment', async () => {
    const { device } = await openQr(buildShortPaidBill());

    await pressButton('Save QR');

    expect(listSavedAmounts(device)).toEqual(['770.00']);
  });

  it('opens the share sheet when the gallery is denied', async () => {
    const { documentService } = (await openQr()).device;
    documentService.saveToGallery.mockResolvedValue('denied');

    await pressButton('Save QR');

    expect(documentService.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\/hongdee-qr-2027-01\.png$/),
      mimeType: 'image/png',
    });
  });

  it('confirms in Thai', async () => {
    await launchApp({ api: createApi(), locale: 'th' });
    await pressButton('ชำระเงิน');

    await pressButton('บันทึก QR');

    expect(await screen.findByText('บันทึก QR ลงคลังภาพแล้ว')).toBeOnTheScreen();
  });
});

describe('an outdated amount', () => {
  it('is replaced when the bill changed before Pay opened', async () => {
    const { api } = await launchApp({ api: createApi() });
    await screen.findByText('฿4,770.00');
    serveBill(api, buildShortPaidBill());

    await pressButton('Pay');

    expect(await screen.findByLabelText(QR_LABEL)).toHaveAccessibleName('PromptPay QR for ฿770.00');
  });

  it('is withdrawn although the bill cannot be refreshed', async () => {
    const { api } = await openQr();
    serveBill(api, buildShortPaidBill());
    api.setError('GET /bills', 'SERVICE_UNAVAILABLE');

    await returnToForeground();

    await screen.findByText(/The amount has changed/);
    expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
  });

  it('is withdrawn after a push, before the bill is refreshed', async () => {
    const { api, device } = await openQr();
    serveBill(api, buildShortPaidBill());
    api.setResponse('GET /bills', new Promise(() => {}));

    await act(async () =>
      device.pushService.emitMessage({ type: 'bill_updated', resourceId: 'bill-2027-01' }),
    );

    expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
  });

  it('is withdrawn when the bill is paid', async () => {
    const { api } = await openQr();
    serveBill(api, buildPaidBill());

    await returnToForeground();

    await screen.findByRole('button', { name: 'View bill' });
    expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
  });
});

describe('an unconfirmed amount', () => {
  it('has no QR after a return to the app', async () => {
    const { api } = await openQr();
    api.setResponse(QR_ROUTE, new Promise(() => {}));

    await returnToForeground();

    await waitFor(() => expect(screen.queryByLabelText(QR_LABEL)).toBeNull());
  });

  it('has no QR while offline', async () => {
    const { setOnline } = await openQr();

    await setOnline(false);

    expect(screen.getByText(/The QR needs an internet connection/)).toBeVisible();
    expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
  });

  it('is confirmed on reconnection', async () => {
    const { api, setOnline } = await openQr();
    await setOnline(false);
    serveBill(api, buildShortPaidBill());

    await setOnline(true);

    expect(await screen.findByLabelText(QR_LABEL)).toHaveAccessibleName('PromptPay QR for ฿770.00');
  });

  it('is confirmed by a retry after a failed download', async () => {
    const api = createApi();
    api.setError(QR_ROUTE, 'SERVICE_UNAVAILABLE');
    await launchApp({ api });
    await pressButton('Pay');
    await screen.findByText('Could not load the QR');
    serveBill(api, buildBill());

    await pressButton('Try again');

    expect(await screen.findByLabelText(QR_LABEL)).toBeVisible();
  });
});
