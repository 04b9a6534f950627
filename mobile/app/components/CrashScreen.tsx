import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { Touchable } from './Touchable';

/** Does not use `Button`, which needs the app runtime that may have failed to start. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState illustration="warning" title={t('crash.title')} message={t('crash.message')}>
        <Touchable onPress={() => resetErrorBoundary()} style={styles.button}>
          <AppText variant="bodyStrong" color={colors.textInverse} isCentered>
            {t('crash.restart')}
          </AppText>
        </Touchable>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.background },
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
