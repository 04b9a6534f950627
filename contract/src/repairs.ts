export const REPAIR_CATEGORIES = ['plumbing', 'electrical', 'appliance', 'furniture', 'other'] as const;

export type RepairCategory = (typeof REPAIR_CATEGORIES)[number];
