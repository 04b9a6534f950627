import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/app/components/AppText';
import { IconButton } from '@/app/components/IconButton';
import { Logo } from '@/app/components/Logo';
import { colors } from '@/constants/colors';
import { radii, scaleSize, spacing } from '@/constants/layout';

// Keeps the button below the last field above the keyboard.
const KEYBOARD_OFFSET = scaleSize(150);

interface BrandLayoutProps {
  children: ReactNode;
  /** Adds a back button. */
  onBack?: () => void;
}

/** The logo on brand blue, above a white card that holds `children`. */
export function BrandLayout({ children, onBack }: BrandLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The screen stays mounted below the next one, whose header is white.
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          {onBack && (
            <View style={styles.backButton}>
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                color={colors.textInverse}
                onPress={onBack}
              />
            </View>
          )}
          <Logo size={scaleSize(80)} color={colors.textInverse} />
          <AppText role="heading" variant="display" color={colors.textInverse}>
            {t('common.appName')}
          </AppText>
        </View>
        <View style={[styles.card, { paddingBottom: insets.bottom + spacing.xl }]}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  scrollView: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, backgroundColor: colors.brand },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
