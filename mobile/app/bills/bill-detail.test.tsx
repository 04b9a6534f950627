import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildMeteredLine, buildShortPaidBill, createBillApi } from '@/testing/bill-builders';
import { buildBill, buildLine, buildPage, buildWaterLine } from '@/testing/builders';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton, pressText } from '@/testing/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openBill(bill) {
  const app = await launchApp({ api: createBillApi([bill]) });
  await pressText('January 2027 bill');
  await screen.findByText('Amount due');
  return app;
}

it('shows the readings, units and rate of a metered line', async () => {
  await openBill(buildBill({ lines: [buildMeteredLine(120, 135.1, 4.25)] }));

  expect(screen.getByText('Meter 120 → 135.1')).toBeVisible();
  expect(screen.getByText('15.1 units × 4.25')).toBeVisible();
  expect(screen.getByText('64.18')).toBeVisible();
});

it('says that the office set the amount of a line with readings but no units', async () => {
  await openBill(buildBill({ lines: [buildWaterLine({ meterCurr: '7.000', units: null })] }));

  expect(screen.getByText('Amount set by the office')).toBeVisible();
});

it('names a charge in English before its Thai label', async () => {
  await openBill(buildBill({ lines: [buildWaterLine({ label: 'ค่าน้ำ' })] }));

  expect(screen.getByText('Water (ค่าน้ำ)')).toBeVisible();
});

it('shows a discount as a negative amount', async () => {
  await openBill(
    buildBill({ lines: [buildLine(), buildLine({ kind: 'other', label: 'Discount', amount: '-1000.00' })] }),
  );

  expect(screen.getByText('-1,000.00')).toBeVisible();
});

it('shows the remainder, the total and the received amount of a short payment', async () => {
  await openBill(buildShortPaidBill());

  expect(
    screen
      .getAllByText(/^฿/)
      .slice(0, 3)
      .map((text) => text.props.children),
  ).toEqual(['฿770.00', '฿4,770.00', '฿4,000.00']);
});

it('copies only the digits of the account number', async () => {
  await openBill(buildBill());

  await pressButton('Copy account number');

  expect(setStringAsync).toHaveBeenLastCalledWith('0000000000');
});

it('says when the office has deleted the bill', async () => {
  const { api } = await openBill(buildBill());
  api.setResponse('GET /bills', buildPage([]));

  await returnToForeground();

  expect(await screen.findByText('No longer available')).toBeVisible();
});

describe('figures that do not add up', () => {
  const wrongTotalBill = buildBill({ total: '4800.00', amountDue: '4800.00' });
  const minimumChargeBill = buildBill({ lines: [buildWaterLine({ amount: '300.00' })] });
  const rolloverBill = buildBill({ lines: [buildMeteredLine(9995, 7, 18, { units: '12.000' })] });
  let warnSpy: jest.SpyInstance;

  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => warnSpy.mockRestore());

  it.each([
    ['The total is 4800.00, but the lines sum to 4770.00.', wrongTotalBill],
    ['has amount 300.00 for 15.000 units at 18.0000.', minimumChargeBill],
    ['has units 12.000 for readings 9995.000 to 7.000.', rolloverBill],
  ])('logs "%s"', async (expectedMessage, bill) => {
    await openBill(bill);

    expect(warnSpy).toHaveBeenCalledWith(expect.stringContaining(expectedMessage));
  });

  it('logs nothing for a consistent bill', async () => {
    await openBill(buildBill());

    expect(warnSpy).not.toHaveBeenCalled();
  });

  it('shows the total as the server sent it', async () => {
    await openBill(wrongTotalBill);

    expect(screen.getByText('฿4,800.00')).toBeVisible();
  });

  it('shows a minimum charge as sent, without a false equation', async () => {
    await openBill(minimumChargeBill);

    expect(screen.getByText('300.00')).toBeVisible();
    expect(screen.queryByText(/×/)).toBeNull();
  });

  it('says that the office stated the units of a rollover', async () => {
    await openBill(rolloverBill);

    expect(screen.getByText('Units stated by the office')).toBeVisible();
  });
});
