import { REPAIR_CATEGORIES, type RepairCategory } from '@hongdee/contract/repairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Chip, ChipGroup } from '@/app/components/Chip';
import { tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { CATEGORY_ICONS } from './repair-category';

interface CategoryFieldProps {
  value: RepairCategory | undefined;
  isInvalid: boolean;
  onChange: (category: RepairCategory) => void;
}

export function CategoryField({ value, isInvalid, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{t('repairs.categoryLabel')}</AppText>
      <ChipGroup role="radiogroup" aria-label={t('repairs.categoryLabel')}>
        {REPAIR_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`repairs.category.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
      {isInvalid && (
        <AppText variant="small" accessibilityLiveRegion="polite" color={tones.danger.foreground}>
          {t('repairs.categoryRequired')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
