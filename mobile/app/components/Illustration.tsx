import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { tones } from '@/constants/colors';
import { sizes } from '@/constants/layout';

export type IllustrationName =
  | 'building'
  | 'key'
  | 'hourglass'
  | 'mail'
  | 'bill'
  | 'wrench'
  | 'package'
  | 'document'
  | 'notice'
  | 'bell'
  | 'offline'
  | 'warning';

export function Illustration({
  name,
  size = sizes.illustration,
}: {
  name: IllustrationName;
  size?: number;
}): ReactElement {
  return (
    <Svg key={name} width={size} height={size} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={56} fill={tones.info.background} />
    </Svg>
  );
}
