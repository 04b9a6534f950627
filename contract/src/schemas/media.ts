import { z } from 'zod';

import { mediaKeySchema } from './common';

export const tenantUploadQuerySchema = z.object({ purpose: z.enum(['slip', 'repair']).default('slip') });
export type TenantMediaPurpose = z.output<typeof tenantUploadQuerySchema>['purpose'];

export const managementUploadQuerySchema = z.object({ purpose: z.enum(['package', 'meter', 'lease']) });
export type ManagementMediaPurpose = z.output<typeof managementUploadQuerySchema>['purpose'];

export type MediaPurpose = TenantMediaPurpose | ManagementMediaPurpose;

export const uploadedMediaSchema = z.object({ key: mediaKeySchema });
export type UploadedMedia = z.input<typeof uploadedMediaSchema>;
