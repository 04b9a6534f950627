import type * as en from '../en/packages';

export const packages: typeof en.packages = {};
