import { parseRepairDescription } from '@hongdee/contract/input';

import * as en from '@/locales/en/repairs';
import * as th from '@/locales/th/repairs';
import { buildRepair } from '@/testing/service-builders';

import { appendPreset, buildTimeline } from './repair-rules';

const SUBMITTED = { status: 'submitted', at: '2027-01-01T03:00:00Z' } as const;
const UPDATE_TIME = '2027-01-03T03:00:00Z';

describe('buildTimeline', () => {
  it('lists the remaining statuses without a time', () => {
    expect(buildTimeline(buildRepair({ statusHistory: [SUBMITTED] }))).toMatchObject([
      SUBMITTED,
      { status: 'acknowledged', at: null },
      { status: 'in_progress', at: null },
      { status: 'done', at: null },
    ]);
  });

  it('omits a skipped status', () => {
    const update = { status: 'in_progress', at: UPDATE_TIME } as const;

    expect(buildTimeline(buildRepair({ statusHistory: [SUBMITTED, update] }))).toMatchObject([
      SUBMITTED,
      update,
      { status: 'done', at: null },
    ]);
  });

  it.each(['done', 'cancelled'] as const)('ends at %s', (status) => {
    const statusHistory = [SUBMITTED, { status, at: UPDATE_TIME }];

    expect(buildTimeline(buildRepair({ statusHistory }))).toMatchObject(statusHistory);
  });

  it('puts each note under the status during which it was written', () => {
    const repair = buildRepair({
      statusHistory: [SUBMITTED, { status: 'done', at: UPDATE_TIME }],
      notes: [
        { text: 'before', at: '2027-01-03T09:59:00+07:00' },
        { text: 'simultaneous', at: UPDATE_TIME },
        { text: 'after', at: '2027-01-04T03:00:00Z' },
      ],
    });

    expect(buildTimeline(repair)).toMatchObject([
      { notes: [{ text: 'before' }] },
      { notes: [{ text: 'simultaneous' }, { text: 'after' }] },
    ]);
  });
});

describe('presets', () => {
  it.each([
    ['English', en.repairs.presets],
    ['Thai', th.repairs.presets],
  ])('has only %s presets that are valid descriptions', (_, presetsByCategory) => {
    const presets = Object.values(presetsByCategory).flat();

    expect(presets.map((preset) => parseRepairDescription(preset).value)).toEqual(presets);
  });

  it('does not add a preset twice', () => {
    expect(appendPreset('Bathroom\nThe tap is leaking', 'The tap is leaking')).toBe(
      'Bathroom\nThe tap is leaking',
    );
  });
});
