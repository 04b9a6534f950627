import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, type Tone, tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

function ToastMessage({
  tone,
  icon,
  message,
}: {
  tone: Tone;
  icon: IconName;
  message?: string;
}): ReactElement {
  return (
    <View style={[styles.toast, { backgroundColor: tones[tone].foreground }]}>
      <Icon name={icon} color={colors.textInverse} />
      <AppText variant="smallStrong" color={colors.textInverse} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage tone="success" icon="check-circle" message={text1} />,
  info: ({ text1 }) => <ToastMessage tone="neutral" icon="info" message={text1} />,
  error: ({ text1 }) => <ToastMessage tone="danger" icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.header,
  },
  message: { flexShrink: 1 },
});
