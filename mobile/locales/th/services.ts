import type * as en from '../en/services';

export const services: typeof en.services = {};
