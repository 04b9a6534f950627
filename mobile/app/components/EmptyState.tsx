import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** Says what to do, or what will happen next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.description}>
        <Illustration name={illustration} />
        <AppText role="heading" variant="heading" color={colors.primary} isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  description: { alignItems: 'center', gap: spacing.sm },
});
