import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, tones } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { type ActionHandler, useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { color: colors.textInverse, backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { color: colors.primary, backgroundColor: colors.surface, borderColor: colors.primary },
  danger: {
    color: colors.textInverse,
    backgroundColor: tones.danger.foreground,
    borderColor: tones.danger.foreground,
  },
  dangerOutline: {
    color: tones.danger.foreground,
    backgroundColor: colors.surface,
    borderColor: tones.danger.foreground,
  },
  inverse: { color: colors.amountDue, backgroundColor: colors.surface, borderColor: colors.surface },
  inverseOutline: { color: colors.textInverse, borderColor: colors.textInverse },
  link: { color: colors.primary },
  dangerLink: { color: tones.danger.foreground },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. A rejection becomes a toast. */
  onPress: ActionHandler;
  variant?: keyof typeof PALETTES;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** For work that something else started, such as the keyboard's return key. */
  isLoading?: boolean;
  /** Disables the button while offline, and says why. */
  requiresNetwork?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled,
  isLoading,
  requiresNetwork,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runAction, isRunning } = useAction(onPress);
  const { color, ...frameColors } = PALETTES[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  const isBusy = isLoading || isRunning;
  const isWaitingForNetwork = requiresNetwork && !isOnline;
  const isUnavailable = isDisabled || isWaitingForNetwork;

  return (
    <View>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isUnavailable || isBusy}
        onPress={runAction}
        style={[styles.content, !isLink && styles.pill, frameColors, isUnavailable && styles.unavailable]}
      >
        {isBusy && <ActivityIndicator color={color} />}
        {!isBusy && icon && <Icon name={icon} size={isLink ? sizes.iconSmall : sizes.icon} color={color} />}
        <AppText
          variant={isLink ? 'smallStrong' : 'bodyStrong'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {isWaitingForNetwork && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('network.requiredForAction')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  pill: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  unavailable: { opacity: 0.45 },
});
