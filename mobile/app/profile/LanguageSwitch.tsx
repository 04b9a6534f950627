import { type Locale, LOCALES } from '@hongdee/contract/locales';
import type { ReactElement } from 'react';

import { SegmentedControl } from '@/app/components/SegmentedControl';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { useLocale } from '@/hooks/useLocale';

// Not translated, so that a user can find a language from the other one.
const LANGUAGE_NAMES: Record<Locale, string> = { th: 'ไทย', en: 'English' };

export function LanguageSwitch(): ReactElement {
  const { preferenceStore } = useAppRuntime();
  const locale = useLocale();
  return (
    <SegmentedControl
      options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={locale}
      onChange={(chosenLocale) => preferenceStore.setState({ chosenLocale })}
    />
  );
}
