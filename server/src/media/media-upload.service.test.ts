import { MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import { describe, expect, it, vi } from 'vitest';

import { storeUpload } from './media-upload.service';
import { createLandlord } from '../testing/fixtures';
import { SAMPLE_PDF } from './testing/sample-files';
import { context } from '../testing/test-server';

describe('storeUpload', () => {
  it('refuses a sixth 10 MiB file while five wait for the storage', async () => {
    const { propertyId } = await createLandlord();
    const content = Buffer.alloc(MAX_MANAGEMENT_FILE_BYTES, SAMPLE_PDF);
    const upload = { content, purpose: 'lease', propertyId, uploaderUserId: null };
    const writeFile = vi.fn(() => new Promise(() => {}));
    const stalledContext = { ...context, mediaStorage: { writeFile } };
    for (let index = 0; index < 5; index++) void storeUpload(stalledContext, upload, context.logger);
    await vi.waitFor(() => expect(writeFile).toHaveBeenCalledTimes(5), { timeout: 20_000 });

    const result = storeUpload(stalledContext, upload, context.logger);

    await expect(result).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});
