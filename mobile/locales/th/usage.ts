import type * as en from '../en/usage';

export const usage: typeof en.usage = {};
