import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  hasBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  hasBadge,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={sizes.iconLarge} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.badge,
  },
});
