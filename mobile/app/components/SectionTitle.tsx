import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="heading">
      {children}
    </AppText>
  );
}
