import { buildPage } from './builders';
import { FakeApi } from './fake-api';
import { launchApp } from './launch-app';
import { buildRepair } from './service-builders';
import { pressButton, pressText, typeText } from './user-actions';

export const REPAIR_DESCRIPTION = 'The kitchen sink is leaking';

export async function openService(title: 'Repairs' | 'Packages' | 'Lease') {
  await pressText('Services');
  await pressText(title);
}

/** Accepts a repair and then lists it. */
export function createRepairApi() {
  const api = new FakeApi();
  api.setHandler('POST /repairs', ({ body }) => {
    const repair = buildRepair(body);
    api.setResponse('GET /repairs', buildPage([repair]));
    return repair;
  });
  return api;
}

export async function openRepairForm() {
  await openService('Repairs');
  await pressButton('Report a problem');
}

export async function launchRepairForm(api = createRepairApi()) {
  const app = await launchApp({ api });
  await openRepairForm();
  return app;
}

export async function fillRepairForm() {
  await pressText('Plumbing');
  await typeText('Description', REPAIR_DESCRIPTION);
}
