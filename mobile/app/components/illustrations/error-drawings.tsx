import { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '@/constants/colors';

export const ERROR_DRAWINGS = {
  offline: (
    <G>
      <Path d="M39 81a16 16 0 0 1-2-32 22 22 0 0 1 43-2 17 17 0 0 1 0 34z" fill={colors.surface} />
      <Path d="M45 56a19 19 0 0 1 26 0M51 63a10 10 0 0 1 14 0" stroke={colors.brand} strokeWidth={3.5} />
      <Circle cx={58} cy={70} r={2.5} fill={colors.brand} stroke="none" />
      <Circle cx={82} cy={80} r={12} fill={tones.warning.background} />
      <Path d="M78 76l8 8M86 76l-8 8" strokeWidth={2.5} />
    </G>
  ),
  warning: (
    <G>
      <Path d="M53 29a8 8 0 0 1 14 0l27 48a8 8 0 0 1-7 12H33a8 8 0 0 1-7-12z" fill={colors.surface} />
      <Path
        d="M60 37l24 43H36z"
        fill={tones.warning.background}
        stroke={tones.warning.background}
        strokeWidth={6}
      />
      <Path d="M60 50v16" strokeWidth={5} />
      <Circle cx={60} cy={75} r={3} fill={colors.primary} stroke="none" />
    </G>
  ),
};
