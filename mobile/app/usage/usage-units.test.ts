import { buildFlatWaterLine, buildMeteredLine } from '@/testing/bill-builders';
import { buildBill, buildLine, buildWaterLine } from '@/testing/builders';

import { calculateUnitDifference, calculateUsedUnits } from './usage-units';

const NO_READINGS = { meterPrev: null, meterCurr: null };

it.each([
  ['two meters', '17.5', [buildWaterLine(), buildMeteredLine(40, 42.5, 25)]],
  ['two meters with equal units', '30', [buildWaterLine(), buildMeteredLine(40, 55, 18)]],
  ['a meter and a fixed fee', '15', [buildWaterLine(), buildFlatWaterLine('20.00')]],
  ['a surcharge on the same readings', '15', [buildWaterLine(), buildMeteredLine(120, 135, 2)]],
  ['a surcharge without readings', '15', [buildMeteredLine(120, 135, 2, NO_READINGS), buildWaterLine()]],
  [
    'two rate tiers',
    '20',
    [18, 20].map((unitRate) => buildMeteredLine(120, 140, unitRate, { units: '10.000' })),
  ],
  ['a rollover', '12', [buildMeteredLine(9995, 7, 18, { units: '12.000' })]],
  ['an unchanged reading', '0', [buildMeteredLine(120, 120, 18)]],
  [
    'a second meter without units',
    null,
    [buildWaterLine(), buildWaterLine({ meterCurr: '7.000', units: null })],
  ],
  ['a flat rate', null, [buildFlatWaterLine()]],
  ['no water line', null, [buildLine()]],
])('gives %s the units %p', (_, expectedUnits, lines) => {
  expect(calculateUsedUnits(buildBill({ lines }), 'water')).toBe(expectedUnits);
});

it('gives no difference in units when a flat charge became metered', () => {
  const previousBill = buildBill({ lines: [buildMeteredLine(105, 120, 18), buildFlatWaterLine()] });
  const bill = buildBill({ lines: [buildMeteredLine(120, 135, 18), buildMeteredLine(0, 8, 18)] });

  expect(calculateUnitDifference(previousBill, bill, 'water')).toBeNull();
});
