import { formatDateTime } from '@hongdee/contract/date-format';
import type { Repair } from '@hongdee/contract/schemas/repair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Card } from '@/app/components/Card';
import { Icon, type IconName } from '@/app/components/Icon';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

import { buildTimeline, isOpenRepair, type TimelineStep } from './repair-rules';

function getMarker(step: TimelineStep, repair: Repair): { name: IconName; color: string } {
  if (step.at === null) return { name: 'circle', color: colors.borderStrong };
  if (step.status === 'cancelled') return { name: 'x-circle', color: colors.textSecondary };
  const isCurrentStep = step.status === repair.status && isOpenRepair(repair);
  return { name: isCurrentStep ? 'disc' : 'check-circle', color: colors.brand };
}

function Timestamp({ at }: { at: string }): ReactElement {
  const locale = useLocale();
  return (
    <AppText variant="small" color={colors.textSecondary}>
      {formatDateTime(at, locale)}
    </AppText>
  );
}

function StepContent({ step }: { step: TimelineStep }): ReactElement {
  const { t } = useTranslation();
  const label = t(`repairs.status.${step.status}`);
  if (step.at === null) {
    return (
      <AppText color={colors.textSecondary} aria-label={t('repairs.remainingStep', { label })}>
        {label}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="bodyStrong">{label}</AppText>
      <Timestamp at={step.at} />
      {step.notes.map((note, index) => (
        <View key={index} style={styles.note}>
          {note.at !== step.at && <Timestamp at={note.at} />}
          <AppText variant="small" selectable>
            {note.text}
          </AppText>
        </View>
      ))}
    </>
  );
}

export function RepairTimeline({ repair }: { repair: Repair }): ReactElement {
  return (
    <Card>
      {buildTimeline(repair).map((step) => (
        <View key={step.status} style={styles.step}>
          <Icon {...getMarker(step, repair)} size={sizes.iconLarge} />
          <View style={styles.content}>
            <StepContent step={step} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
  note: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.brandTint,
  },
});
