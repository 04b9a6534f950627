import { MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import { describe, expect, it, vi } from 'vitest';

import { createLandlord } from '../testing/fixtures';
import { context } from '../testing/test-server';

import { storeUpload } from './media-upload.service';
import { buildIncomingFile, SAMPLE_PDF } from './testing/sample-files';

describe('storeUpload', () => {
  it('refuses a sixth 10 MiB file while five wait for the storage', async () => {
    const file = buildIncomingFile(Buffer.alloc(MAX_MANAGEMENT_FILE_BYTES, SAMPLE_PDF));
    const writeFile = vi.fn(() => new Promise(() => {}));
    async function storeUploadOfNewProperty() {
      const { propertyId } = await createLandlord();
      const upload = { file, purpose: 'lease', propertyId, uploaderUserId: null };
      return storeUpload({ ...context, mediaStorage: { writeFile } }, upload, context.logger);
    }
    for (let index = 0; index < 5; index++) void storeUploadOfNewProperty();
    await vi.waitFor(() => expect(writeFile).toHaveBeenCalledTimes(5), { timeout: 20_000 });

    const result = storeUploadOfNewProperty();

    await expect(result).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});
