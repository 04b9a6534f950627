import type { Repair } from '@hongdee/contract/schemas/repair';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { screen } from '@testing-library/react-native';

import { buildPage } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { openService } from '@/testing/service-actions';
import { buildRepair } from '@/testing/service-builders';
import { pressButton, pressText } from '@/testing/user-actions';

const CANCEL_ROUTE = 'POST /repairs/repair-1/cancel';
const SUBMITTED = { status: 'submitted', at: '2027-01-02T16:59:00Z' } as const;
const UPDATE_TIME = '2027-01-02T17:00:00Z';

async function launchRepairDetail(repair: Repair) {
  const api = new FakeApi({ 'GET /repairs': buildPage([repair]), 'GET /media/repairs/1.jpg': SAMPLE_IMAGE });
  const app = await launchApp({ api });
  await openService('Repairs');
  await pressText('Plumbing');
  await screen.findByText('Repair details');
  return app;
}

it('shows the statuses and notes in order, in Bangkok time', async () => {
  await launchRepairDetail(
    buildRepair({
      statusHistory: [SUBMITTED, { status: 'in_progress', at: UPDATE_TIME }],
      notes: [
        { text: 'Part ordered', at: UPDATE_TIME },
        { text: 'Part arrived 🔧', at: '2027-01-04T03:00:00Z' },
      ],
    }),
  );

  const texts = screen.getAllByText(/Jan 2027|^Part/).map((element) => element.props.children);
  expect(texts).toEqual([
    '2 Jan 2027 23:59',
    '3 Jan 2027 00:00',
    'Part ordered',
    '4 Jan 2027 10:00',
    'Part arrived 🔧',
  ]);
});

it('tells a screen reader which statuses remain', async () => {
  await launchRepairDetail(buildRepair());

  expect(screen.getByLabelText('Still to come: Done')).toBeVisible();
});

it('shows a description of 1,000 characters in full', async () => {
  const description = 'น้ำรั่วมาก'.repeat(100);

  await launchRepairDetail(buildRepair({ description }));

  expect(screen.getByText(description)).not.toHaveProp('numberOfLines');
});

it('opens a photo full screen', async () => {
  await launchRepairDetail(buildRepair({ photoKeys: ['repairs/1.jpg'] }));

  await pressButton('Photo 1');

  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});

it('cancels a submitted repair after a confirmation', async () => {
  const { api } = await launchRepairDetail(buildRepair());
  api.setHandler(CANCEL_ROUTE, () => {
    const repair = buildRepair({ statusHistory: [SUBMITTED, { status: 'cancelled', at: UPDATE_TIME }] });
    api.setResponse('GET /repairs', buildPage([repair]));
    return repair;
  });

  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  await screen.findAllByText('Cancelled');
  expect(screen.queryByText('Cancel request')).toBeNull();
});

it('explains a 409 and removes Cancel from the acknowledged repair', async () => {
  const { api } = await launchRepairDetail(buildRepair());
  const repair = buildRepair({ statusHistory: [SUBMITTED, { status: 'acknowledged', at: UPDATE_TIME }] });
  api.setError(CANCEL_ROUTE, 'REPAIR_NOT_CANCELLABLE');
  api.setResponse('GET /repairs', buildPage([repair]));

  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  await screen.findByText('3 Jan 2027 00:00');
  expect(screen.getByText(/The office has already taken this on/)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel request')).toBeNull();
});

it('disables Cancel offline', async () => {
  const { setOnline } = await launchRepairDetail(buildRepair());

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Cancel request' })).toBeDisabled();
});
