import type { ParseResult } from '@hongdee/contract/input';
import { REPAIR_CATEGORIES, type RepairCategory } from '@hongdee/contract/repairs';

import type { IconName } from '@/app/components/Icon';

export const CATEGORY_ICONS: Record<RepairCategory, IconName> = {
  plumbing: 'droplet',
  electrical: 'zap',
  appliance: 'wind',
  furniture: 'archive',
  other: 'tool',
};

export function parseCategory(input: string): ParseResult<RepairCategory> {
  const value = REPAIR_CATEGORIES.find((category) => category === input);
  return value ? { value } : { error: { code: 'required' } };
}
