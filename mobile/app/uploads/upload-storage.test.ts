import { launchRuntime } from '@/testing/launch-runtime';
import { buildSlipPayload } from '@/testing/upload-builders';

// Phones hold queues in this format, so a change of the format must keep this literal as it is.
const VERSION_1_QUEUE = `{
  "version": 1,
  "items": [
    {
      "id": "slip-1",
      "payload": {
        "kind": "slip", "billId": "bill-2027-01", "period": "2027-01",
        "amount": "4770.00", "transferredAt": "2027-01-05T02:00:00.000Z"
      },
      "photos": [{ "path": "user-1/uploads/slip-1/0.jpg", "mediaKey": null }],
      "createdAt": "2027-01-05T03:00:00.000Z"
    },
    {
      "id": "repair-1",
      "payload": { "kind": "repair", "category": "plumbing", "description": "The tap leaks." },
      "photos": [{ "path": "user-1/uploads/repair-1/0.jpg", "mediaKey": "repairs/7.jpg" }],
      "createdAt": "2027-01-05T03:01:00.000Z"
    }
  ],
  "refusals": [],
  "hasLostItems": false
}`;

async function queueSlipOffline() {
  const runtime = await launchRuntime();
  await runtime.setOnline(false);
  await runtime.queueSlip();
  return runtime;
}

it('sends the items of a stored version 1 queue at launch', async () => {
  const { api, device, restartRuntime } = await launchRuntime();

  await restartRuntime(async () => {
    await device.storage.setItem('user-1/upload-queue', VERSION_1_QUEUE);
    await device.documentFiles.copyFile(device.addPhoto(), 'user-1/uploads/slip-1/0.jpg');
  });

  expect(api.slips.get('slip-1')).toMatchObject({
    amount: '4770.00',
    transferredAt: '2027-01-05T02:00:00.000Z',
  });
  expect(api.listRequests('POST /repairs')).toMatchObject([
    {
      body: {
        id: 'repair-1',
        category: 'plumbing',
        description: 'The tap leaks.',
        photoKeys: ['repairs/7.jpg'],
      },
    },
  ]);
});

it('sends a queued slip after the cache directory was purged', async () => {
  const { api, device, restartRuntime, setOnline } = await queueSlipOffline();
  await restartRuntime(() => device.cacheFiles.deleteDirectory(''));

  await setOnline(true);

  expect(api.slips.size).toBe(1);
});

it('sends a queued slip after an app update moved the document directory', async () => {
  const { api, device, restartRuntime, setOnline } = await queueSlipOffline();
  await restartRuntime(() => device.documentFiles.moveRoot('file:///updated/documents/'));

  await setOnline(true);

  expect(api.slips.size).toBe(1);
});

it('sends a queued slip while the disk is full', async () => {
  const { api, device, setOnline } = await queueSlipOffline();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await setOnline(true);

  expect(api.slips.size).toBe(1);
});

it('rejects a new slip that cannot be stored, and keeps no part of it', async () => {
  const { device, getUserRuntime, getUploads } = await launchRuntime();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  const addition = getUserRuntime().uploadQueue.addItem(buildSlipPayload(), [device.addPhoto()]);

  await expect(addition).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
  expect(getUploads().items).toEqual([]);
  expect(device.documentFiles.listPaths()).toEqual([]);
});

it('keeps the stored queue when one launch cannot read it', async () => {
  const { device, restartRuntime, getUploads } = await queueSlipOffline();
  const getItem = jest.spyOn(device.storage, 'getItem').mockImplementation(async (key) => {
    if (key.endsWith('upload-queue')) throw new Error('SQLITE_BUSY');
    return null;
  });
  await expect(restartRuntime()).rejects.toThrow('SQLITE_BUSY');

  await restartRuntime(() => getItem.mockRestore());

  expect(getUploads().items).toHaveLength(1);
});

it('reports a slip whose photo no longer exists', async () => {
  const { device, setOnline, getUploads } = await queueSlipOffline();
  await device.documentFiles.deleteDirectory('');

  await setOnline(true);

  expect(getUploads()).toMatchObject({ items: [], refusals: [{ errorCode: 'PHOTO_UNREADABLE' }] });
});

it('deletes the copy of a photo once its slip is sent', async () => {
  const { device, setOnline } = await queueSlipOffline();

  await setOnline(true);

  expect(device.documentFiles.listPaths()).toEqual([]);
});

it('deletes a photo that belongs to no item at launch', async () => {
  const { device, restartRuntime } = await launchRuntime();

  await restartRuntime(() => device.documentFiles.copyFile(device.addPhoto(), 'user-1/uploads/orphan/0.jpg'));

  expect(device.documentFiles.listPaths()).toEqual([]);
});
