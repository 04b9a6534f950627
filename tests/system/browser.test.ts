import { readFile } from 'node:fs/promises';

import { ManagementClient } from '@hongdee/dev/clients/management-client';
import { SAMPLE_API_KEY, SAMPLE_PASSWORD, SAMPLE_PROPERTY_CODE } from '@hongdee/dev/fixtures/credentials';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createAccounts, SLIP_IMAGE } from '../screenshots/accounts';
import { openScene } from '../screenshots/open-scene';
import { choosePhoto, clickControl, createPhonePage, fillField } from '../screenshots/phone-page';
import { type Preview, startPreview } from '../screenshots/preview';
import { listScenes } from '../screenshots/scenes';
import { TEXTS } from '../screenshots/texts';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'textbox'] as const;

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
  await createAccounts(preview);
});

afterAll(() => preview.stopPreview());

async function registerAndRequestRoom(page: Page) {
  const email = 'smoke@example.com';
  await clickControl(page, 'Register');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', SAMPLE_PASSWORD);
  await fillField(page, 'Name', 'Test Tenant');
  await clickControl(page, 'Create account');
  await fillField(page, 'Verification code', await preview.waitForVerificationCode(email));
  await fillField(page, 'Property code', SAMPLE_PROPERTY_CODE);
  await clickControl(page, 'Room 305');
  await clickControl(page, 'Request room 305');
  await page.getByText('Awaiting approval').waitFor();
}

async function sendSlip(page: Page) {
  await clickControl(page, 'Attach slip');
  await choosePhoto(page, 'Gallery', SLIP_IMAGE);
  await clickControl(page, 'Send slip');
  await page.getByText('Submitted', { exact: true }).waitFor();
}

it('leads from registration to a saved receipt', async () => {
  const managementClient = new ManagementClient(preview.apiUrl, SAMPLE_API_KEY);
  const page = await createPhonePage(preview, { locale: 'en', width: 390 });
  await page.goto(preview.appUrl);

  await registerAndRequestRoom(page);
  const [tenancy] = (await managementClient.listTenancies({ status: 'pending' })).items;
  await managementClient.approveTenancy(tenancy.id);
  const bill = await managementClient.issueBill({ ...TEST_BILL, tenancyId: tenancy.id });
  await sendSlip(page);
  const [slip] = (await managementClient.getBill(bill.id)).slips;
  await managementClient.acceptSlip(slip.id);
  await clickControl(page, 'Receipt');
  const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, 'Save PDF')]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

describe.each(listScenes(TEXTS.th))('the screen $name', (scene) => {
  it('gives every control an accessible name', async () => {
    const page = await openScene(preview, scene, { locale: 'th', width: 320 });

    const unnamedControls = await Promise.all(
      CONTROL_ROLES.map((role) =>
        page
          .getByRole(role, { name: /^$/ })
          .evaluateAll((controls) => controls.map((control) => control.outerHTML)),
      ),
    );

    await page.close();
    expect(unnamedControls.flat()).toEqual([]);
  });
});
