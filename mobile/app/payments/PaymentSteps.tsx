import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Card } from '@/app/components/Card';
import { tones } from '@/constants/colors';
import { radii, scaleSize, spacing } from '@/constants/layout';

export function PaymentSteps({ steps }: { steps: string[] }): ReactElement {
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="smallStrong" color={tones.info.foreground} maxFontSizeMultiplier={1.2}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    width: scaleSize(28),
    height: scaleSize(28),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.info.background,
  },
  text: { flex: 1 },
});
