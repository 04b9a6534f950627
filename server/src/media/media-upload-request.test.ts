import { Readable } from 'node:stream';

import { MAX_IMAGE_BYTES, MAX_MANAGEMENT_FILE_BYTES } from '@hongdee/contract/limits';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { RATE_LIMITS } from '../rate-limits/rate-limits';
import { createApprovedTenant } from '../testing/fixtures';
import { app } from '../testing/test-server';

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const CLOSING_BOUNDARY = '--b--\r\n';

function createFilePart(fieldName: string, content = 'content') {
  return `--b\r\nContent-Disposition: form-data; name="${fieldName}"; filename="a.png"\r\n\r\n${content}\r\n`;
}

/** Decoders ignore bytes after the end of an image. */
function padImage(byteCount: number) {
  return Buffer.concat([SAMPLE_IMAGE], byteCount);
}

describe.each([
  {
    path: '/media',
    clientName: 'tenantClient',
    purpose: 'repair',
    foreignPurpose: 'lease',
    maxBytes: MAX_IMAGE_BYTES,
    rateLimit: RATE_LIMITS.uploadsPerUser,
  },
  {
    path: '/management/media',
    clientName: 'managementClient',
    purpose: 'package',
    foreignPurpose: 'slip',
    maxBytes: MAX_MANAGEMENT_FILE_BYTES,
    rateLimit: RATE_LIMITS.uploadsPerProperty,
  },
] as const)('POST $path', ({ path, clientName, purpose, foreignPurpose, maxBytes, rateLimit }) => {
  async function createClient() {
    return (await createApprovedTenant())[clientName];
  }

  async function sendBody(data: unknown, contentType?: string) {
    const client = await createClient();
    return client.sendRequest({
      method: 'POST',
      url: '/media',
      params: { purpose },
      headers: { 'Content-Type': contentType },
      data,
    });
  }

  it('returns 201 for a file beside a text field', async () => {
    const form = new FormData();
    form.append('note', 'ignored');
    form.append('file', new Blob([SAMPLE_IMAGE]));

    expect(await sendBody(form)).toMatchObject({ status: 201, data: { key: expect.any(String) } });
  });

  it('accepts a file of the maximum size', async () => {
    const client = await createClient();

    expect(await client.uploadMedia(purpose, padImage(maxBytes))).toContain(`${purpose}s/`);
  });

  it.each([maxBytes + 1, maxBytes * 2])('refuses a file of %i bytes', async (byteCount) => {
    const client = await createClient();

    await expect(client.uploadMedia(purpose, padImage(byteCount))).rejects.toMatchObject({
      status: 413,
      code: 'PAYLOAD_TOO_LARGE',
    });
  });

  it('refuses an oversized file without a Content-Length', async () => {
    const body = Readable.from([createFilePart('file', 'x'.repeat(maxBytes * 2)), CLOSING_BOUNDARY]);

    expect(await sendBody(body, MULTIPART_TYPE)).toMatchObject({
      status: 413,
      data: { code: 'PAYLOAD_TOO_LARGE' },
    });
  });

  it.each([
    { name: 'an empty body', body: '' },
    { name: 'a file in another field', body: createFilePart('image') + CLOSING_BOUNDARY },
    {
      name: 'text in the field',
      body: `--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n[object Object]\r\n${CLOSING_BOUNDARY}`,
    },
  ])('names the missing file for $name', async ({ body }) => {
    expect(await sendBody(Buffer.from(body), MULTIPART_TYPE)).toMatchObject({
      status: 400,
      data: { fields: { file: expect.any(String) } },
    });
  });

  it.each([
    {
      name: 'no boundary',
      body: createFilePart('file') + CLOSING_BOUNDARY,
      contentType: 'multipart/form-data',
    },
    { name: 'no parts', body: 'not multipart', contentType: MULTIPART_TYPE },
    { name: 'a truncated header', body: '--b\r\nContent-Dispo', contentType: MULTIPART_TYPE },
    { name: 'no closing boundary', body: createFilePart('file'), contentType: MULTIPART_TYPE },
    {
      name: 'two files',
      body: createFilePart('file').repeat(2) + CLOSING_BOUNDARY,
      contentType: MULTIPART_TYPE,
    },
    {
      name: 'a field named __proto__',
      body: createFilePart('__proto__') + CLOSING_BOUNDARY,
      contentType: MULTIPART_TYPE,
    },
  ])('refuses a multipart body with $name', async ({ body, contentType }) => {
    expect(await sendBody(Buffer.from(body), contentType)).toMatchObject({
      status: 400,
      data: { code: 'VALIDATION_FAILED' },
    });
  });

  it.each([
    { contentType: 'application/json', body: { file: 'content' } },
    { contentType: 'image/png', body: SAMPLE_IMAGE },
    { contentType: undefined, body: undefined },
  ])('refuses the Content-Type $contentType', async ({ body, contentType }) => {
    expect(await sendBody(body, contentType)).toMatchObject({
      status: 415,
      data: { code: 'UNSUPPORTED_MEDIA_TYPE' },
    });
  });

  it(`refuses the purpose ${foreignPurpose}`, async () => {
    const client = await createClient();

    await expect(client.uploadMedia(foreignPurpose, SAMPLE_IMAGE)).rejects.toMatchObject({
      status: 400,
      fields: { purpose: expect.any(String) },
    });
  });

  it('refuses an upload past the daily limit', async () => {
    const pointsSpy = vi.spyOn(rateLimit, 'points', 'get').mockReturnValue(1);
    onTestFinished(() => pointsSpy.mockRestore());
    const client = await createClient();
    await client.uploadMedia(purpose, SAMPLE_IMAGE);

    await expect(client.uploadMedia(purpose, SAMPLE_IMAGE)).rejects.toMatchObject({
      status: 429,
      code: 'RATE_LIMITED',
    });
  });

  it('documents the multipart body in OpenAPI', async () => {
    const schema = { required: ['file'], properties: { file: { type: 'string', format: 'binary' } } };

    const response = await app.inject('/openapi.json');

    expect(response.json().paths[path]).toMatchObject({
      post: { requestBody: { content: { 'multipart/form-data': { schema } } } },
    });
  });
});
