import { screen, within } from '@testing-library/react-native';

import { buildFlatWaterLine, buildMeteredLine, createBillApi } from '@/testing/bill-builders';
import { buildBill, buildPaidBill } from '@/testing/builders';
import { launchApp } from '@/testing/launch-app';

function buildPreviousBill(line, period = '2026-12') {
  return buildPaidBill({ period, lines: [line] });
}

async function findSummaryCard(bills) {
  await launchApp({ api: createBillApi(bills) });
  return within(await screen.findByRole('button', { name: /Water: 15 units/ }));
}

it.each([
  [106, '1 unit more than the month before'],
  [100, '5 units less than the month before'],
  [105, 'Same as the month before'],
])('compares 15 units with readings from %i to 120 as "%s"', async (meterPrev, expectedText) => {
  const card = await findSummaryCard([buildBill(), buildPreviousBill(buildMeteredLine(meterPrev, 120, 18))]);

  expect(card.getByText(expectedText)).toBeVisible();
});

it.each([
  ['a first bill', [buildBill()]],
  ['a missing month', [buildBill(), buildPreviousBill(buildMeteredLine(90, 100, 18), '2026-11')]],
  ['a flat rate the month before', [buildBill(), buildPreviousBill(buildFlatWaterLine())]],
  ['a final bill', [buildBill({ isFinal: true }), buildPreviousBill(buildMeteredLine(90, 120, 18))]],
])('states no trend for %s', async (_, bills) => {
  const card = await findSummaryCard(bills);

  expect(card.queryByText(/the month before/)).toBeNull();
});

it('offers the comparison when both bills have flat rates', async () => {
  const bills = [
    buildBill({ lines: [buildFlatWaterLine('200.00')] }),
    buildPreviousBill(buildFlatWaterLine()),
  ];

  await launchApp({ api: createBillApi(bills) });

  expect(await screen.findByText('See what changed since the December 2026 bill')).toBeVisible();
});

it('is hidden for a first bill with flat rates', async () => {
  await launchApp({ api: createBillApi([buildBill({ lines: [buildFlatWaterLine()] })]) });

  await screen.findByText('January 2027 bill');
  expect(screen.queryByText(/Water/)).toBeNull();
});

it('points out a reading discrepancy', async () => {
  const card = await findSummaryCard([buildBill(), buildPreviousBill(buildMeteredLine(105, 122, 18))]);

  expect(card.getByText('A meter reading differs from the previous bill')).toBeVisible();
});
