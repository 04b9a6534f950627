export const lease = {};
