import type * as en from '../en/repairs';

export const repairs: typeof en.repairs = {};
