import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Rect } from 'react-native-svg';

import {
  buildBillHistory,
  buildFlatWaterLine,
  buildMeteredLine,
  createBillApi,
  ELECTRICITY,
} from '@/testing/bill-builders';
import { buildBill, buildLine, buildPaidBill, buildWaterLine } from '@/testing/builders';
import { launchApp } from '@/testing/launch-app';
import { pressButton } from '@/testing/user-actions';

const BAR_NAME = /^\w+ \d{4}: /;

function buildTwoMonths({ electricityRate = 7, waterStart = 120 } = {}) {
  return [
    buildBill({
      lines: [
        buildLine(),
        buildMeteredLine(waterStart, 135, 18),
        buildMeteredLine(2310, 2422, electricityRate, ELECTRICITY),
      ],
    }),
    buildPaidBill({
      period: '2026-12',
      lines: [buildLine(), buildMeteredLine(106, 120, 18), buildMeteredLine(2222, 2310, 7, ELECTRICITY)],
    }),
  ];
}

async function openUsage(api) {
  await launchApp({ api });
  await pressButton(/(Water|Electricity): /);
  await screen.findByRole('tab', { name: 'Water' });
}

// The preset's phone has a font scale of 2.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

describe('chart', () => {
  it('draws bars in proportion to their units', async () => {
    await openUsage(createBillApi(buildTwoMonths()));

    const [decemberHeight, januaryHeight] = screen
      .getAllByRole('button', { name: BAR_NAME })
      .map((bar) => bar.findByType(Rect).props.height);

    expect(decemberHeight / januaryHeight).toBeCloseTo(88 / 112);
  });

  it('switches from electricity to water', async () => {
    await openUsage(createBillApi(buildTwoMonths()));

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Water' }));

    expect(screen.getByRole('button', { name: 'January 2027: 15 units' })).toBeSelected();
  });

  it('holds the last twelve months', async () => {
    await openUsage(createBillApi(buildBillHistory(14)));

    const bars = screen.getAllByRole('button', { name: BAR_NAME });

    expect(bars).toHaveLength(12);
    expect(bars[0]).toHaveAccessibleName('February 2026: 15 units');
  });

  it.each([
    [330, 55],
    [240, 44],
  ])('divides a width of %i into bars of %i points', async (chartWidth, expectedWidth) => {
    await openUsage(createBillApi(buildTwoMonths()));
    const bar = screen.getByRole('button', { name: 'January 2027: 112 units' });

    await fireEventAsync(bar, 'layout', { nativeEvent: { layout: { width: chartWidth } } });

    expect(bar).toHaveStyle({ width: expectedWidth });
  });

  it('shows the readings of the month whose bar is pressed', async () => {
    await openUsage(createBillApi(buildTwoMonths()));

    await pressButton('December 2026: 88 units');

    expect(screen.getByText('Meter 2,222 → 2,310')).toBeVisible();
  });

  it('reads a flat-rate month as having no units, not as zero', async () => {
    await openUsage(
      createBillApi([buildBill(), buildPaidBill({ period: '2026-12', lines: [buildFlatWaterLine()] })]),
    );

    expect(screen.getByRole('button', { name: 'December 2026: No units on this bill' })).toBeVisible();
  });

  it('reads a missing month as having no bill', async () => {
    await openUsage(createBillApi([buildBill(), buildPaidBill({ period: '2026-11' })]));

    expect(screen.getByRole('button', { name: 'December 2026: No bill' })).toBeDisabled();
  });

  it('loads the months that are on later pages', async () => {
    await openUsage(createBillApi(buildBillHistory(14), 11));

    expect(await screen.findByRole('button', { name: 'February 2026: 15 units' })).toBeVisible();
  });
});

describe('comparison', () => {
  it('lists the changed charges, largest first, and then the total', async () => {
    await openUsage(createBillApi(buildTwoMonths()));

    expect(screen.getAllByText(/^\+/).map((text) => text.props.children)).toEqual([
      '+168.00',
      '+18.00',
      '+186.00',
    ]);
  });

  it('gives usage and rate their own amounts when both moved', async () => {
    await openUsage(createBillApi(buildTwoMonths({ electricityRate: 8 })));

    expect(screen.getByText('Used 24 units more (+168.00)')).toBeVisible();
    expect(screen.getByText('Rate 7.00 → 8.00 (+112.00)')).toBeVisible();
  });

  it('adds a row for the part of a total that no line explains', async () => {
    const [bill, previousBill] = buildTwoMonths();
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

    await openUsage(createBillApi([{ ...bill, total: '5559.00' }, previousBill]));
    warnSpy.mockRestore();

    expect(screen.getByText('Other difference')).toBeVisible();
    expect(screen.getByText('+5.00')).toBeVisible();
  });

  it('names the previous bill after a missing month', async () => {
    await openUsage(createBillApi([buildBill(), buildPaidBill({ period: '2026-11' })]));

    expect(screen.getByText('Compared with the November 2026 bill')).toBeVisible();
  });

  it('compares a final bill with the regular bill of its period', async () => {
    await openUsage(createBillApi([buildBill({ id: 'final', isFinal: true }), ...buildBillHistory(2)]));

    expect(screen.getByText('Compared with the January 2027 bill')).toBeVisible();
  });

  it('compares nothing across a change of room', async () => {
    const otherRoomBill = buildPaidBill({ period: '2026-12', tenancyId: 'tenancy-0', isReadOnly: true });

    await openUsage(createBillApi([buildBill(), otherRoomBill]));

    expect(screen.getByText(/This is your first bill for this stay/)).toBeVisible();
  });

  it('does not call the oldest cached bill the first one', async () => {
    const { setOnline } = await launchApp({ api: createBillApi(buildBillHistory(14), 12) });
    await screen.findByText('Nothing to pay');
    await setOnline(false);
    await pressButton(/(Water|Electricity): /);

    await pressButton('February 2026: 15 units');

    expect(await screen.findByText(/once your earlier bills have loaded/)).toBeVisible();
  });

  it('points out a starting reading that differs from the previous final reading', async () => {
    await openUsage(createBillApi(buildTwoMonths({ waterStart: 118 })));

    expect(screen.getByText(/This bill starts at 118, but the previous bill ended at 120/)).toBeVisible();
  });

  it('explains a change in Thai', async () => {
    await launchApp({ api: createBillApi(buildTwoMonths()), locale: 'th' });

    await pressButton(/ใช้ไฟ 112 หน่วย/);

    expect(await screen.findByText('ใช้เพิ่มขึ้น 24 หน่วย')).toBeVisible();
  });
});

it('shows the meter photo', async () => {
  const api = createBillApi([buildBill({ lines: [buildWaterLine({ meterPhotoKey: 'meters/1.jpg' })] })]);
  api.setResponse('GET /media/meters/1.jpg', SAMPLE_IMAGE);

  await openUsage(api);

  expect(await screen.findByRole('button', { name: 'Meter photo for Water', disabled: false })).toBeVisible();
});
