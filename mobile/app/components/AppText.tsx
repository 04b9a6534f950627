import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors } from '@/constants/colors';
import { type TextVariant, typography } from '@/constants/typography';

// The two largest sizes grow less with the system font scale, so that an amount stays on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.4, display: 1.2 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[typography[variant], { color }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { maxWidth: '100%', textAlign: 'center' },
});
