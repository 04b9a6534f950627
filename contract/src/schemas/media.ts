import { z } from 'zod';

import { mediaKeySchema } from './common';

const tenantMediaPurposeSchema = z.enum(['slip', 'repair']);

export const tenantUploadQuerySchema = z.object({ purpose: tenantMediaPurposeSchema.default('slip') });
export type TenantMediaPurpose = z.output<typeof tenantUploadQuerySchema>['purpose'];

export const managementUploadQuerySchema = z.object({ purpose: z.enum(['package', 'meter', 'lease']) });
type ManagementMediaPurpose = z.output<typeof managementUploadQuerySchema>['purpose'];

export type MediaPurpose = TenantMediaPurpose | ManagementMediaPurpose;

export function isTenantMediaPurpose(purpose: MediaPurpose): boolean {
  return tenantMediaPurposeSchema.safeParse(purpose).success;
}

export const uploadedMediaSchema = z.object({ key: mediaKeySchema });
export type UploadedMedia = z.input<typeof uploadedMediaSchema>;

export const mediaParamsSchema = z.object({
  '*': z.string().describe('The media key. Its slash may be plain or percent-encoded.'),
});

const binarySchema = z.unknown().meta({ type: 'string', format: 'binary' });

export const uploadBodySchema = z.object({ file: binarySchema });

interface FileResponseSchema {
  description: string;
  content: Record<string, { schema: typeof binarySchema }>;
}

export function createFileResponseSchema(description: string, contentTypes: string[]): FileResponseSchema {
  const content = Object.fromEntries(
    contentTypes.map((contentType) => [contentType, { schema: binarySchema }]),
  );
  return { description, content };
}

export const mediaFileSchema = createFileResponseSchema('The file.', [
  'image/jpeg',
  'image/png',
  'application/pdf',
]);
