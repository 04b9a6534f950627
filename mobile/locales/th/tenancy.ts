import type * as en from '../en/tenancy';

export const tenancy: typeof en.tenancy = {};
