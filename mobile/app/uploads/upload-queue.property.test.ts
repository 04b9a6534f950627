import fc from 'fast-check';

import { createFakeDevice } from '@/testing/fake-device';
import { FAULTS, FaultyApi } from '@/testing/faulty-api';
import { runUntilKilled } from '@/testing/killable-process';
import { createDependencies } from '@/testing/launch-runtime';
import { buildRepairPayload, buildSlipPayload } from '@/testing/upload-builders';

const PROPERTY_OPTIONS = { seed: 20270105, numRuns: 1000 };

interface Launch {
  items: { kind: string; photoCount: number }[];
  /** The process is killed after this many steps. */
  stepCount: number;
}

const itemArbitrary = fc.oneof(
  fc.constant({ kind: 'slip', photoCount: 1 }),
  fc.record({ kind: fc.constant('repair'), photoCount: fc.nat(3) }),
);
const launchesArbitrary = fc.array(
  fc.record({ items: fc.array(itemArbitrary, { maxLength: 2 }), stepCount: fc.nat(80) }),
  { minLength: 1, maxLength: 6 },
);
const faultsArbitrary = fc.array(fc.oneof(fc.constant('none' as const), fc.constantFrom(...FAULTS)), {
  maxLength: 40,
  size: 'max',
});

function createSimulation() {
  const api = new FaultyApi();
  const device = createFakeDevice();
  const attemptedItems: { label: string; photos: string[]; isConfirmed: boolean }[] = [];

  function runLaunch({ items, stepCount }: Launch) {
    return runUntilKilled(createDependencies(api, device), stepCount, async ({ sessionStore }) => {
      if (!sessionStore.getState().userRuntime) await sessionStore.getState().signIn(api.issueTokens());

      for (const { kind, photoCount } of items) {
        const { userRuntime } = sessionStore.getState();
        if (!userRuntime) break;
        const label = String(attemptedItems.length);
        const photos = Array.from({ length: photoCount }, (_, index) => `photo-${label}-${index}`);
        const item = { label, photos, isConfirmed: false };
        attemptedItems.push(item);
        await userRuntime.uploadQueue.addItem(
          kind === 'slip' ? buildSlipPayload(label) : buildRepairPayload(label),
          photos.map((content) => device.addPhoto(Buffer.from(content))),
        );
        item.isConfirmed = true;
      }
      await jest.runAllTimersAsync();
    });
  }

  return { api, device, attemptedItems, runLaunch };
}

it('delivers every queued item exactly once through kills, lost messages and server errors', async () => {
  const property = fc.asyncProperty(launchesArbitrary, faultsArbitrary, async (launches, faults) => {
    const { api, device, attemptedItems, runLaunch } = createSimulation();
    api.faults = [...faults];

    for (const launch of launches) {
      await runLaunch(launch);
      await jest.runAllTimersAsync();
      await device.cacheFiles.deleteDirectory('');
    }
    api.faults = [];
    // The first launch may only discover that its session was revoked.
    await runLaunch({ items: [], stepCount: Infinity });
    await runLaunch({ items: [], stepCount: Infinity });

    const receivedItems = [...api.resources.values()].sort((a, b) => Number(a.label) - Number(b.label));
    // An item may or may not arrive if the app was killed before it told the user "queued".
    const expectedItems = attemptedItems
      .filter(({ label, isConfirmed }) => isConfirmed || receivedItems.some((item) => item.label === label))
      .map(({ label, photos }) => ({ label, photos: photos.map((photo) => expect.stringContaining(photo)) }));
    expect(receivedItems).toEqual(expectedItems);
    expect(api.tokenReuseCount).toBe(0);
    expect(device.crashReporter.recordError).not.toHaveBeenCalled();
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
