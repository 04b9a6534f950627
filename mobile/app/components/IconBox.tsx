import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';

import { Icon, type IconName } from './Icon';

export function IconBox({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.box, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.iconBox,
    height: sizes.iconBox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
