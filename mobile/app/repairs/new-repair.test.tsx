import { screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/builders';
import type { FakeDevice } from '@/testing/fake-device';
import { launchApp } from '@/testing/launch-app';
import {
  createRepairApi,
  fillRepairForm,
  launchRepairForm,
  REPAIR_DESCRIPTION,
} from '@/testing/service-actions';
import { pressButton, pressText, typeText } from '@/testing/user-actions';

async function pickPhotos(device: FakeDevice, photoCount: number) {
  device.photoService.pickPhotos.mockResolvedValueOnce(
    Array.from({ length: photoCount }, () => device.addPhoto()),
  );
  await pressButton('Gallery');
}

describe('description', () => {
  it('counts code points, without the surrounding spaces', async () => {
    await launchRepairForm();

    await typeText('Description', ' น้ำรั่ว💧 ');

    expect(screen.getByText('8/1000 · at least 10 characters')).toBeVisible();
  });

  it.each([
    ['Use at least 10 characters.', 'น้ำรั่ว'],
    ['Use at most 1,000 characters.', '💧'.repeat(1001)],
  ])('says "%s" and keeps the text', async (expectedMessage, description) => {
    await launchRepairForm();
    await pressText('Plumbing');
    await typeText('Description', description);

    await pressButton('Send request');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(description);
  });

  it('requires a category', async () => {
    await launchRepairForm();
    await typeText('Description', REPAIR_DESCRIPTION);

    await pressButton('Send request');

    expect(await screen.findByText('Choose a category.')).toBeVisible();
  });

  it('adds a preset after the typed text', async () => {
    await launchRepairForm();
    await pressText('Plumbing');
    await typeText('Description', 'Bathroom');

    await pressButton('The tap is leaking');

    expect(screen.getByLabelText('Description')).toHaveProp('value', 'Bathroom\nThe tap is leaking');
  });

  it('sends a Thai preset with no typing', async () => {
    const api = createRepairApi();
    api.setResponse('GET /me', buildUser({ locale: 'th' }));
    await launchApp({ api, locale: 'th' });
    await pressText('บริการ');
    for (const text of ['แจ้งซ่อม', 'แจ้งปัญหา', 'เครื่องใช้ไฟฟ้า', 'แอร์ไม่เย็น']) await pressText(text);

    await pressButton('ส่งเรื่องแจ้งซ่อม');

    await screen.findByText('ส่งเรื่องแล้ว');
    expect(api.listRequests('POST /repairs')).toMatchObject([
      { body: { category: 'appliance', description: 'แอร์ไม่เย็น', photoKeys: [] } },
    ]);
  });
});

describe('photos', () => {
  it('refuses the sixth photo with a message', async () => {
    const { device } = await launchRepairForm();

    await pickPhotos(device, 6);

    expect(await screen.findByText('You can attach 5 photos, so 1 was not added.')).toBeOnTheScreen();
    expect(screen.getByText('Photos 5/5')).toBeVisible();
  });

  it('sends five photos after two picks of four', async () => {
    const { api, device } = await launchRepairForm();
    await fillRepairForm();
    await pickPhotos(device, 4);
    await pickPhotos(device, 4);

    await pressButton('Send request');

    await screen.findByText('Submitted');
    expect(api.listRequests('POST /repairs')[0]?.body.photoKeys).toHaveLength(5);
  });

  it('does not open the camera when five photos are attached', async () => {
    const { device } = await launchRepairForm();
    await pickPhotos(device, 5);

    await pressButton('Camera');

    expect(await screen.findByText(/^You already have 5 photos/)).toBeOnTheScreen();
    expect(device.photoService.takePhoto).not.toHaveBeenCalled();
  });

  it('deletes the file of a removed photo only', async () => {
    const { device } = await launchRepairForm();
    await pickPhotos(device, 2);
    await screen.findByText('Photos 2/5');
    const [, secondPath] = device.documentFiles.listPaths();

    await pressButton('Remove photo 1');

    await screen.findByText('Photos 1/5');
    expect(device.documentFiles.listPaths()).toEqual([secondPath]);
  });

  it('disables Send while a photo is being compressed', async () => {
    const { device } = await launchRepairForm();
    device.photoService.compressPhoto.mockReturnValue(new Promise(() => {}));

    await pressButton('Gallery');

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });
});
