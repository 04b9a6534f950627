import { formatDate } from '@hongdee/contract/date-format';
import { getBangkokDate } from '@hongdee/contract/dates';
import type { Repair } from '@hongdee/contract/schemas/repair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/app/components/AppText';
import { ListRow } from '@/app/components/ListRow';
import { useLocale } from '@/hooks/useLocale';

import { CATEGORY_ICONS } from './repair-category';
import { type DisplayedRepairStatus, RepairStatusPill } from './RepairStatusPill';

interface RepairSummaryProps {
  repair: Pick<Repair, 'category' | 'description' | 'createdAt'> & { status: DisplayedRepairStatus };
}

/** The content of a card in the list, for a sent or a queued repair. */
export function RepairSummary({ repair }: RepairSummaryProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      <ListRow
        icon={CATEGORY_ICONS[repair.category]}
        title={t(`repairs.category.${repair.category}`)}
        details={[formatDate(getBangkokDate(repair.createdAt), locale)]}
        trailing={<RepairStatusPill status={repair.status} />}
      />
      <AppText variant="small" numberOfLines={2}>
        {repair.description}
      </AppText>
    </>
  );
}
