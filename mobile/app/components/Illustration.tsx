import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '@/constants/colors';
import { sizes } from '@/constants/layout';

import { EMPTY_LIST_DRAWINGS } from './illustrations/empty-list-drawings';
import { ERROR_DRAWINGS } from './illustrations/error-drawings';
import { ONBOARDING_DRAWINGS } from './illustrations/onboarding-drawings';

const DRAWINGS = { ...ONBOARDING_DRAWINGS, ...EMPTY_LIST_DRAWINGS, ...ERROR_DRAWINGS };

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

/** Hidden from screen readers. Every drawing uses a 120 × 120 grid and inherits its outline from here. */
export function Illustration({ name, size = sizes.illustration }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={56} fill={tones.info.background} />
        <G fill="none" stroke={colors.primary} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M16 45v6M13 48h6M107 59v4M105 61h4" stroke={colors.brand} strokeWidth={1.5} />
          <Path d="M38 100h44" stroke={colors.brandTint} strokeWidth={4} />
          {DRAWINGS[name]}
        </G>
      </Svg>
    </View>
  );
}
