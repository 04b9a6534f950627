import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <SplitRow
      trailing={
        <AppText variant="smallStrong" selectable>
          {value}
        </AppText>
      }
    >
      <AppText variant="small" color={colors.textSecondary}>
        {label}
      </AppText>
    </SplitRow>
  );
}
