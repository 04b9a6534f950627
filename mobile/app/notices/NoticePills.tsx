import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '@/app/components/StatusPill';
import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import type { EventStatus } from './event-window';

const STATUS_TONES: Record<EventStatus, Tone> = {
  upcoming: 'info',
  in_progress: 'warning',
  started: 'neutral',
  ended: 'neutral',
};

interface NoticePillsProps {
  isPinned: boolean;
  eventStatus: EventStatus | null;
}

export function NoticePills({ isPinned, eventStatus }: NoticePillsProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isPinned && !eventStatus) return null;
  return (
    <View style={styles.row}>
      {isPinned && <StatusPill label={t('notices.pinned')} tone="danger" />}
      {eventStatus && (
        <StatusPill label={t(`notices.eventStatus.${eventStatus}`)} tone={STATUS_TONES[eventStatus]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
