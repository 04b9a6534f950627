import type * as en from '../en/lease';

export const lease: typeof en.lease = {};
