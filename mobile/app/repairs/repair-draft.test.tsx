import { screen } from '@testing-library/react-native';

import { USER_ID } from '@/testing/builders';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import {
  fillRepairForm,
  launchRepairForm,
  openRepairForm,
  REPAIR_DESCRIPTION,
} from '@/testing/service-actions';
import { pressButton } from '@/testing/user-actions';

const DRAFT_KEY = `${USER_ID}/repair-draft`;

function findLoadedPhoto(photoNumber: number) {
  return screen.findByRole('button', { name: `Photo ${photoNumber}`, disabled: false });
}

async function createDraftWithPhoto() {
  const app = await launchRepairForm();
  await fillRepairForm();
  await pressButton('Gallery');
  await findLoadedPhoto(1);
  return app;
}

async function expectFilledForm(photoCount: number) {
  await findLoadedPhoto(photoCount);
  expect(screen.getByText(`Photos ${photoCount}/5`)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(REPAIR_DESCRIPTION);
}

it('survives leaving the screen', async () => {
  await createDraftWithPhoto();

  await pressButton('Back');
  await pressButton('Report a problem');

  await expectFilledForm(1);
});

it('takes another photo after a return to the foreground', async () => {
  await createDraftWithPhoto();
  await returnToForeground();

  await pressButton('Camera');

  await expectFilledForm(2);
});

it('survives the app being killed behind the camera, and gains the photo', async () => {
  const { device, restartApp } = await createDraftWithPhoto();
  device.photoService.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Camera');

  await restartApp(() => device.photoService.recoverPhotos.mockResolvedValueOnce([device.addPhoto()]));
  await openRepairForm();

  await expectFilledForm(2);
});

it('sends its photo after the cache directory is purged and the document directory moves', async () => {
  const { api, device, restartApp } = await createDraftWithPhoto();
  await restartApp(async () => {
    await device.photoService.deleteTemporaryPhotos();
    device.documentFiles.moveRoot('file:///updated/documents/');
  });
  await openRepairForm();

  await pressButton('Send request');

  await screen.findByText('Submitted');
  expect(api.listRequests('POST /repairs')).toMatchObject([{ body: { photoKeys: ['repairs/1.jpg'] } }]);
});

it('is deleted with its photo once the repair is queued', async () => {
  const { device, setOnline } = await createDraftWithPhoto();
  await setOnline(false);

  await pressButton('Send request');

  await screen.findByText('Not sent yet');
  expect(device.storage.values.has(DRAFT_KEY)).toBe(false);
  expect(device.documentFiles.listPaths()).toEqual([expect.stringContaining('/uploads/')]);
});

it('stays when the repair cannot be queued', async () => {
  const { device, restartApp } = await createDraftWithPhoto();
  jest.spyOn(device.documentFiles, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Send request');
  await screen.findByText(/^Could not save on this phone/);
  await restartApp();
  await openRepairForm();

  await expectFilledForm(1);
});

it.each([
  ['of another format version', JSON.stringify({ version: 0, draft: { description: REPAIR_DESCRIPTION } })],
  ['that is not JSON', '{"version":'],
])('ignores a stored draft %s', async (_, storedValue) => {
  const { device } = await launchApp();
  device.storage.values.set(DRAFT_KEY, storedValue);

  await openRepairForm();

  expect(await screen.findByLabelText('Description')).toHaveProp('value', '');
});
