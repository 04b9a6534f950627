import { formatDate, formatDayMonth } from '@hongdee/contract/date-format';
import { countDaysBetween, getBangkokDate } from '@hongdee/contract/dates';
import type { Locale } from '@hongdee/contract/locales';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, scaleSize, sizes, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

import { AppText } from './AppText';
import { Card } from './Card';

interface FeedCardProps {
  edgeColor: string;
  /** Shown at the top left, for example a `StatusPill`. */
  label?: ReactNode;
  timestamp: string;
  isUnread: boolean;
  title: string;
  /** Each is cut to two lines. */
  details: string[];
  onPress: () => void;
}

/** Counts calendar days in Bangkok, so 23:59 is "yesterday" at 00:00. */
function formatRelativeTime(timestamp: string, now: Date, t: TFunction, locale: Locale): string {
  const date = getBangkokDate(timestamp);
  const currentDate = getBangkokDate(now);
  const dayCount = countDaysBetween(date, currentDate);
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  if (dayCount > 1) return isCurrentYear ? formatDayMonth(date, locale) : formatDate(date, locale);
  if (dayCount === 1) return t('feed.yesterday');

  const hourCount = differenceInHours(now, timestamp);
  if (hourCount > 0) return t('feed.hoursAgo', { hourCount });
  const minuteCount = differenceInMinutes(now, timestamp);
  return minuteCount > 0 ? t('feed.minutesAgo', { minuteCount }) : t('feed.justNow');
}

/** An entry of the notices or the inbox. */
export function FeedCard({
  edgeColor,
  label,
  timestamp,
  isUnread,
  title,
  details,
  onPress,
}: FeedCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();

  return (
    <Card onPress={onPress} style={[styles.card, { borderLeftColor: edgeColor }]}>
      <View style={styles.header}>
        {label}
        <View style={styles.time}>
          <AppText variant="small" color={colors.textSecondary}>
            {formatRelativeTime(timestamp, now, t, locale)}
          </AppText>
          {isUnread && <View role="img" aria-label={t('feed.unread')} style={styles.unreadDot} />}
        </View>
      </View>
      <View>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="small" color={colors.textSecondary} numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderLeftWidth: scaleSize(6) },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  unreadDot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
});
