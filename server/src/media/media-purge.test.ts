import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it, vi } from 'vitest';

import { createId } from '../database/ids';
import { runTransaction } from '../database/transaction';
import { createApprovedTenant, createSubmittedSlip, createUnpaidBill } from '../testing/fixtures';
import { clock, context, database } from '../testing/test-server';

import { purgeUnreferencedMedia } from './media-purge.job';
import { attachMedia, detachMedia } from './media-reference.repository';
import type { MediaStorage } from './media-storage';
import { storeUpload } from './media-upload.service';
import { expireUnreferencedUploads } from './media.repository';
import { buildIncomingFile } from './testing/sample-files';

const { mediaStorage } = context;
const STORED = { hasRow: true, hasFile: true };
const PURGED = { hasRow: false, hasFile: false };
const CRASH_ERROR = new Error('Simulated crash.');

async function getMediaState(mediaKey: string) {
  const row = await database
    .selectFrom('media')
    .selectAll()
    .where('mediaKey', '=', mediaKey)
    .executeTakeFirst();
  return { hasRow: row !== undefined, hasFile: (await mediaStorage.readFile(mediaKey)) !== undefined };
}

async function createUnattachedUpload() {
  const tenant = await createUnpaidBill();
  return { ...tenant, imageKey: await tenant.tenantClient.uploadMedia('slip', SAMPLE_IMAGE) };
}

async function createUploadInput() {
  const { userId, landlord } = await createApprovedTenant();
  return {
    file: buildIncomingFile(SAMPLE_IMAGE),
    purpose: 'repair',
    propertyId: landlord.propertyId,
    uploaderUserId: userId,
  } as const;
}

function overrideStorage(overrides: Partial<MediaStorage>) {
  return { ...context, mediaStorage: { ...mediaStorage, ...overrides } };
}

/** Runs a purge that stops after it has deleted the files and before it deletes their rows. */
async function runInterruptedPurge() {
  const crashingContext = overrideStorage({
    async deleteFile(key) {
      await mediaStorage.deleteFile(key);
      throw CRASH_ERROR;
    },
  });
  await expect(purgeUnreferencedMedia(crashingContext)).rejects.toBe(CRASH_ERROR);
}

describe('purgeUnreferencedMedia', () => {
  it('deletes a file that nothing has referenced for 30 days', async () => {
    const { imageKey } = await createUnattachedUpload();
    clock.advanceTime({ days: 30 });

    await purgeUnreferencedMedia(context);

    expect(await getMediaState(imageKey)).toEqual(PURGED);
  });

  it('keeps a file until its 30 days are over', async () => {
    const { imageKey } = await createUnattachedUpload();
    clock.advanceTime({ days: 30, seconds: -1 });

    await purgeUnreferencedMedia(context);

    expect(await getMediaState(imageKey)).toEqual(STORED);
  });

  it('keeps a referenced file', async () => {
    const { slip } = await createSubmittedSlip();
    clock.advanceTime({ years: 1 });

    await purgeUnreferencedMedia(context);

    expect(await getMediaState(slip.imageKey)).toEqual(STORED);
  });

  it.each([
    { days: 29, expectedState: STORED },
    { days: 30, expectedState: PURGED },
  ])('counts $days days from the time a file was detached', async ({ days, expectedState }) => {
    const { slip } = await createSubmittedSlip();
    clock.advanceTime({ days: 20 });
    await detachMedia(database, { mediaKeys: [slip.imageKey], resourceId: slip.id }, clock.now());
    clock.advanceTime({ days });

    await purgeUnreferencedMedia(context);

    expect(await getMediaState(slip.imageKey)).toEqual(expectedState);
  });

  it.each([1, 2])('deletes several batches with %i concurrent workers', async (workerCount) => {
    const upload = await createUploadInput();
    const uploads = await Promise.all(
      Array.from({ length: 50 }, () => storeUpload(context, upload, context.logger)),
    );
    clock.advanceTime({ days: 30 });

    await Promise.all(Array.from({ length: workerCount }, () => purgeUnreferencedMedia(context)));

    for (const { key } of uploads) expect(await getMediaState(key)).toEqual(PURGED);
  });

  it('keeps a file that an uncommitted transaction has attached', async () => {
    const { imageKey, userId, landlord } = await createUnattachedUpload();
    const resource = { id: createId(), userId, propertyId: landlord.propertyId };
    clock.advanceTime({ days: 30 });

    await runTransaction(database, async (transaction) => {
      await attachMedia(transaction, { mediaKeys: [imageKey], purpose: 'slip', resource });
      await purgeUnreferencedMedia(context);
    });

    expect(await getMediaState(imageKey)).toEqual(STORED);
  });

  it('prevents attaching a row whose file it has deleted', async () => {
    const { tenantClient, bill, imageKey } = await createUnattachedUpload();
    clock.advanceTime({ days: 30 });

    await runInterruptedPurge();

    await expect(tenantClient.submitSlip(bill.id, { imageKey })).rejects.toMatchObject({
      code: 'MEDIA_NOT_FOUND',
    });
  });

  it('completes an interrupted purge', async () => {
    const { imageKey } = await createUnattachedUpload();
    clock.advanceTime({ days: 30 });
    await runInterruptedPurge();

    await purgeUnreferencedMedia(context);

    expect(await getMediaState(imageKey)).toEqual(PURGED);
  });

  it('keeps the row of a file that it cannot delete', async () => {
    const { imageKey } = await createUnattachedUpload();
    clock.advanceTime({ days: 30 });
    const failingContext = overrideStorage({ deleteFile: () => Promise.reject(CRASH_ERROR) });

    await expect(purgeUnreferencedMedia(failingContext)).rejects.toBe(CRASH_ERROR);

    expect(await getMediaState(imageKey)).toEqual(STORED);
  });

  it('deletes the file of an upload that crashed after writing it', async () => {
    const writeFile = vi.fn<MediaStorage['writeFile']>(async (...parameters) => {
      await mediaStorage.writeFile(...parameters);
      throw CRASH_ERROR;
    });
    await expect(
      storeUpload(overrideStorage({ writeFile }), await createUploadInput(), context.logger),
    ).rejects.toBe(CRASH_ERROR);
    const [mediaKey] = writeFile.mock.lastCall!;
    clock.advanceTime({ days: 30 });

    await purgeUnreferencedMedia(context);

    expect(await getMediaState(mediaKey)).toEqual(PURGED);
  });
});

describe('expireUnreferencedUploads', () => {
  async function expireAndPurge(userId: string) {
    await expireUnreferencedUploads(database, userId);
    await purgeUnreferencedMedia(context);
  }

  it("makes the user's unreferenced upload due at once", async () => {
    const { userId, imageKey } = await createUnattachedUpload();

    await expireAndPurge(userId);

    expect(await getMediaState(imageKey)).toEqual(PURGED);
  });

  it("keeps the user's referenced upload", async () => {
    const { userId, slip } = await createSubmittedSlip();

    await expireAndPurge(userId);

    expect(await getMediaState(slip.imageKey)).toEqual(STORED);
  });

  it("keeps another user's upload", async () => {
    const { imageKey } = await createUnattachedUpload();
    const { userId } = await createApprovedTenant();

    await expireAndPurge(userId);

    expect(await getMediaState(imageKey)).toEqual(STORED);
  });

  it('keeps the row of an upload in progress', async () => {
    const upload = await createUploadInput();
    const racingContext = overrideStorage({
      async writeFile(...parameters) {
        await expireAndPurge(upload.uploaderUserId);
        await mediaStorage.writeFile(...parameters);
      },
    });

    const { key } = await storeUpload(racingContext, upload, context.logger);

    expect(await getMediaState(key)).toEqual(STORED);
  });
});
