import type { LeaseDocument } from '@hongdee/contract/schemas/lease';
import { FakeClock } from '@hongdee/dev/fakes/fake-clock';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildUser, USER_ID } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { openService } from '@/testing/service-actions';
import { buildContract, buildMoveOutNotice, buildRenewal } from '@/testing/service-builders';
import { pressButton, pressText } from '@/testing/user-actions';

const RESPOND_ROUTE = 'POST /lease/renewal-1/respond';

async function launchLease(documents: LeaseDocument[], time = TEST_START_TIME) {
  const api = new FakeApi({
    'GET /lease': buildPage(documents),
    'GET /media/leases/1.pdf': Buffer.from('%PDF-1.7'),
    'GET /media/leases/1.jpg': SAMPLE_IMAGE,
  });
  const app = await launchApp({ api, clock: new FakeClock(time) });
  await openService('Lease');
  return app;
}

describe('terms', () => {
  it('explains an empty list', async () => {
    await launchLease([]);

    expect(await screen.findByText('No contract here yet')).toBeVisible();
  });

  it('shows the current contract in Thai with Buddhist years', async () => {
    const api = new FakeApi({
      'GET /me': buildUser({ locale: 'th' }),
      'GET /lease': buildPage([buildContract()]),
    });
    await launchApp({ api, locale: 'th' });

    await pressText('บริการ');
    await pressText('สัญญาเช่า');

    for (const text of ['มีผลอยู่', '฿4,500.00', '฿9,000.00', '1 ก.พ. 2569', '31 ม.ค. 2570']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  it('has no row for a term that the contract omits', async () => {
    await launchLease([buildContract({ deposit: null })]);

    await screen.findByText('Monthly rent');
    expect(screen.queryByText(/Deposit/)).toBeNull();
  });

  it('shows the offered terms beside the current ones', async () => {
    await launchLease([buildRenewal(), buildContract()]);

    const [currentColumn, offeredColumn] = await screen.findAllByRole('summary');
    expect(currentColumn).toHaveTextContent(/^Current.*฿4,500.00.*฿9,000.00.*1 Feb 2026.*31 Jan 2027$/);
    expect(offeredColumn).toHaveTextContent(/^Offered.*฿4,800.00.*Not stated.*1 Feb 2027.*31 Jan 2028$/);
  });

  it('makes an accepted renewal current at midnight offline, with the previous deposit', async () => {
    const documents = [buildRenewal({ status: 'accepted' }), buildContract()];
    const { clock, setOnline } = await launchLease(documents, '2027-01-31T23:59:00+07:00');
    await screen.findByText('Accepted');
    await setOnline(false);

    clock.setTime('2027-02-01T00:00:00+07:00');
    await returnToForeground();

    await screen.findByText('Deposit (previous contract)');
    const [rent, deposit] = screen.getAllByText(/^฿/);
    expect(rent).toHaveTextContent('฿4,800.00');
    expect(deposit).toHaveTextContent('฿9,000.00');
  });

  it('keeps a past contract readable', async () => {
    const pastContract = buildContract({
      id: 'contract-0',
      startDate: '2025-02-01',
      endDate: '2026-01-31',
      monthlyRent: '4200.00',
      fileKey: 'leases/1.pdf',
      status: 'expired',
    });

    await launchLease([buildContract(), pastContract]);

    expect(await screen.findByText('฿4,200.00')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open document: Contract' })).toBeEnabled();
  });
});

describe('response', () => {
  it.each([
    [TEST_START_TIME, 'Answer by 15 Jan 2027 · 10 days left'],
    ['2027-01-14T23:59:00+07:00', 'Answer by 15 Jan 2027 · 1 day left'],
    ['2027-01-15T00:00:00+07:00', 'Today is the last day to answer'],
  ])('at %s says "%s"', async (time, expectedText) => {
    await launchLease([buildRenewal()], time);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('makes an offer read-only at the midnight after respondBy, offline too', async () => {
    const { clock, setOnline } = await launchLease([buildRenewal()], '2027-01-15T23:59:00+07:00');
    await screen.findByRole('button', { name: 'Accept', disabled: false });
    await setOnline(false);

    clock.setTime('2027-01-16T00:00:00+07:00');
    await returnToForeground();

    expect(await screen.findByText('Expired')).toBeVisible();
    expect(screen.queryByText(/^(Accept|Decline)$/)).toBeNull();
  });

  it.each([
    ['accept', 'Accept', 'accepted', 'Accepted'],
    ['decline', 'Decline', 'declined', 'Declined'],
  ] as const)('sends the decision %s after a confirmation', async (decision, label, status, expectedText) => {
    const { api } = await launchLease([buildRenewal(), buildContract()]);
    await pressButton(label);
    const answeredRenewal = buildRenewal({ status, respondedAt: TEST_START_TIME });
    api.setResponse(RESPOND_ROUTE, answeredRenewal);
    api.setResponse('GET /lease', buildPage([answeredRenewal, buildContract()]));

    await pressButton(`Yes, ${decision}`);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(api.listRequests(RESPOND_ROUTE)).toMatchObject([{ body: { decision } }]);
  });

  it('offers only Accept for a move-out notice', async () => {
    await launchLease([buildMoveOutNotice()]);

    await screen.findByText('Move-out date');
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
    expect(screen.queryByText('Decline')).toBeNull();
  });

  it('disables both answers offline', async () => {
    const { setOnline } = await launchLease([buildRenewal()]);
    await screen.findByText('To answer');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  it('explains a 409 and shows the state of the server', async () => {
    const { api } = await launchLease([buildRenewal()]);
    await pressButton('Accept');
    api.setError(RESPOND_ROUTE, 'LEASE_EXPIRED');
    api.setResponse('GET /lease', buildPage([buildRenewal({ status: 'expired' })]));

    await pressButton('Yes, accept');

    expect(await screen.findByText('Expired')).toBeVisible();
    expect(screen.getByText(/The time to answer has passed/)).toBeOnTheScreen();
  });
});

describe('file', () => {
  it('opens a PDF in the viewer of the phone', async () => {
    const { device } = await launchLease([buildContract({ fileKey: 'leases/1.pdf' })]);

    await pressButton(/^Open document/);

    await waitFor(() =>
      expect(device.documentService.openFile).toHaveBeenCalledWith({
        uri: 'file:///documents/user-1/media/leases/1.pdf',
        mimeType: 'application/pdf',
      }),
    );
  });

  it('opens an image full screen', async () => {
    await launchLease([buildContract({ fileKey: 'leases/1.jpg' })]);

    await pressButton(/^Open document/);

    expect(await screen.findByLabelText('Current contract')).toBeVisible();
  });

  it('opens a PDF again after an offline restart with a purged cache directory', async () => {
    const { device, restartApp, setOnline } = await launchLease([buildContract({ fileKey: 'leases/1.pdf' })]);
    await pressButton(/^Open document/);
    await waitFor(() => expect(device.documentService.openFile).toHaveBeenCalledTimes(1));
    await setOnline(false);
    await restartApp(() => device.cacheFiles.deleteDirectory(USER_ID));
    await openService('Lease');

    await pressButton(/^Open document/);

    await waitFor(() => expect(device.documentService.openFile).toHaveBeenCalledTimes(2));
  });

  it('explains that the first opening needs a connection', async () => {
    const { setOnline } = await launchLease([buildContract({ fileKey: 'leases/1.pdf' })]);
    await screen.findByText('Current contract');
    await setOnline(false);

    await pressButton(/^Open document/);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});
