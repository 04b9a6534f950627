import { screen } from '@testing-library/react-native';

import { buildShortPaidBill, createBillApi } from '@/testing/bill-builders';
import { buildBill, buildLine, buildPage, buildPaidBill } from '@/testing/builders';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

async function navigateToReceipt() {
  await pressText('January 2027');
  await pressButton('Receipt');
  await screen.findByText('Receipt no.');
}

async function openReceipt(bill = buildPaidBill()) {
  const app = await launchApp({ api: createBillApi([bill]) });
  await navigateToReceipt();
  return { ...app, documentService: app.device.documentService };
}

function readSavedHtml({ documentService, files }) {
  const [file] = documentService.saveToDirectory.mock.lastCall;
  return Buffer.from(files.get(file.uri)).toString();
}

it('dates the receipt in Bangkok time', async () => {
  await openReceipt();

  expect(screen.getByText('4 Jan 2027')).toBeVisible();
});

it('shows the total of a bill that was paid in two transfers', async () => {
  await openReceipt(buildPaidBill(buildShortPaidBill()));

  expect(screen.getByText(/^฿/)).toHaveTextContent('฿4,770.00');
});

it('withdraws the receipt of a reversed payment', async () => {
  const { api } = await openReceipt();
  api.setResponse('GET /bills', buildPage([buildBill()]));

  await returnToForeground();

  expect(await screen.findByText('No longer available')).toBeVisible();
});

it('saves a PDF that is named by period and number', async () => {
  const { documentService } = await openReceipt();

  await pressButton('Save PDF');

  await screen.findByText('Receipt saved');
  expect(documentService.saveToDirectory).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/hongdee-receipt-2027-01-HD-000001\.pdf$/),
    mimeType: 'application/pdf',
  });
});

it('shares the PDF', async () => {
  const { documentService } = await openReceipt();

  await pressButton('Share');

  expect(documentService.shareFile.mock.calls).toMatchObject([[{ mimeType: 'application/pdf' }]]);
});

it('opens the share sheet when saving is denied', async () => {
  const { documentService } = await openReceipt();
  documentService.saveToDirectory.mockResolvedValue('denied');

  await pressButton('Save PDF');

  expect(documentService.shareFile.mock.calls).toMatchObject([[{ mimeType: 'application/pdf' }]]);
});

it('does nothing more when saving is cancelled', async () => {
  const { documentService } = await openReceipt();
  documentService.saveToDirectory.mockResolvedValue('cancelled');

  await pressButton('Save PDF');

  expect(documentService.shareFile).not.toHaveBeenCalled();
  expect(screen.queryByText('Receipt saved')).toBeNull();
});

it('explains a full disk', async () => {
  const { device } = await openReceipt();
  jest.spyOn(device.cacheFiles, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save PDF');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

it('saves a receipt that was never opened, offline after a restart', async () => {
  const { device, setOnline, restartApp } = await launchApp({ api: createBillApi([buildPaidBill()]) });
  await screen.findByText('Nothing to pay');
  await setOnline(false);
  await restartApp();
  await navigateToReceipt();

  await pressButton('Save PDF');

  expect(readSavedHtml(device)).toContain('฿4,770.00');
});

it('embeds both fonts and refers to no other resource', async () => {
  const { device, documentService } = await openReceipt();
  const { regular, semiBold } = await documentService.loadFontUrls();

  await pressButton('Save PDF');

  expect(readSavedHtml(device).match(/url\(.*?\)|https?:/g)).toEqual([
    `url("${regular}")`,
    `url("${semiBold}")`,
  ]);
});

it('escapes the text of the landlord and the tenant', async () => {
  const markup = '<img src=x>';
  const bill = buildPaidBill({
    propertyName: markup,
    roomNumber: markup,
    lines: [buildLine({ label: markup })],
  });
  const { device } = await openReceipt({
    ...bill,
    receipt: { ...bill.receipt, number: markup, tenantName: markup },
  });

  await pressButton('Save PDF');

  expect(readSavedHtml(device)).toContain('&lt;img src=x&gt;');
  expect(readSavedHtml(device)).not.toContain(markup);
});

it('prints a Thai receipt with the Buddhist year and the amount in words', async () => {
  const { device } = await launchApp({ api: createBillApi([buildPaidBill()]), locale: 'th' });
  await pressText('มกราคม 2570');
  await pressButton('ใบเสร็จ');

  await pressButton('บันทึก PDF');

  expect(readSavedHtml(device)).toMatch(/4 ม\.ค\. 2570.*สี่พันเจ็ดร้อยเจ็ดสิบบาทถ้วน/s);
});
