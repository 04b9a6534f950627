import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';

interface FieldFrameProps {
  /** Visual only: the control in `children` carries the accessible name. */
  label: string;
  children: ReactNode;
  /** Shown below the field while it has no error. */
  hint?: string;
  errorMessage?: string;
  isFocused?: boolean;
}

export function FieldFrame({
  label,
  children,
  hint,
  errorMessage,
  isFocused,
}: FieldFrameProps): ReactElement {
  const isInvalid = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}>
        {children}
      </View>
      {isInvalid && (
        <AppText variant="small" accessibilityLiveRegion="polite" color={tones.danger.foreground}>
          {errorMessage}
        </AppText>
      )}
      {!isInvalid && hint !== undefined && (
        <AppText variant="small" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: tones.danger.foreground },
});
