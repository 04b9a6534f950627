import { getBangkokTime } from '@hongdee/contract/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { HeaderSurface } from '@/app/components/HeaderSurface';
import { Icon } from '@/app/components/Icon';
import { InboxButton } from '@/app/notifications/InboxButton';
import { useUser } from '@/app/queries/useUser';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';

// The header does not scroll, so its text must leave room for the screen below it.
const MAX_FONT_SCALE = 1.3;

function getPartOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  const time = getBangkokTime(now);
  if (time < '05:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function TabHeader(): ReactElement | null {
  const { t } = useTranslation();
  const { tenancy } = useUser();
  const now = useNow();
  if (!tenancy) return null;

  return (
    <HeaderSurface>
      <View style={styles.text}>
        <AppText variant="small" color={colors.textSecondary} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`home.greeting.${getPartOfDay(now)}`)}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {t('common.room', { number: tenancy.room.number })}
        </AppText>
        <View style={styles.property}>
          <Icon name="map-pin" size={sizes.iconSmall} />
          <AppText
            variant="small"
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.propertyName}
          >
            {tenancy.property.name}
          </AppText>
        </View>
      </View>
      <InboxButton />
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, padding: spacing.sm },
  property: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  propertyName: { flex: 1 },
});
