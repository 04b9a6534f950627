import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

import { type LeaseTerms, TERM_NAMES } from './lease-rules';
import { formatTerm } from './lease-text';

const MIN_COLUMN_WIDTH = 116;

interface TermComparisonProps {
  currentTerms: LeaseTerms;
  offeredTerms: LeaseTerms;
}

/** Two columns, which stack when a large font scale leaves no room. */
export function TermComparison({ currentTerms, offeredTerms }: TermComparisonProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const names = TERM_NAMES.filter((name) => currentTerms[name] !== null || offeredTerms[name] !== null);
  if (names.length === 0) return null;

  const columns = [
    { title: t('lease.currentTerms'), terms: currentTerms, tone: tones.neutral },
    { title: t('lease.offeredTerms'), terms: offeredTerms, tone: tones.info },
  ];
  return (
    <View style={styles.row}>
      {columns.map(({ title, terms, tone }) => (
        <View
          key={title}
          accessible
          role="summary"
          style={[
            styles.column,
            { flexBasis: MIN_COLUMN_WIDTH * fontScale, backgroundColor: tone.background },
          ]}
        >
          <AppText variant="smallStrong" color={tone.foreground}>
            {title}
          </AppText>
          {names.map((name) => (
            <View key={name}>
              <AppText variant="caption" color={tones.neutral.foreground}>
                {t(`lease.terms.${name}`)}
              </AppText>
              <AppText variant="smallStrong">
                {formatTerm(terms, name, locale) ?? t('lease.notStated')}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
});
