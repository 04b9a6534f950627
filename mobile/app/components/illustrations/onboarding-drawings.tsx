import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, tones } from '@/constants/colors';

export const ONBOARDING_DRAWINGS = {
  building: (
    <G>
      <Path d="M76 52h15a3 3 0 0 1 3 3v37H76z" fill={colors.brandTint} />
      <Path d="M83 62h4M83 71h4M83 80h4" />
      <Path d="M59 28v-6a3 3 0 0 1 3-3h6a3 3 0 0 1 3 3v6" fill={colors.brandTint} />
      <Rect x={36} y={32} width={40} height={60} fill={colors.surface} />
      <Rect x={33} y={27} width={46} height={6} rx={2} fill={colors.brand} />
      <Path d="M43 40h9v9h-9zM43 56h9v9h-9zM60 56h9v9h-9z" fill={colors.brandTint} />
      <Path d="M60 40h9v9h-9z" fill={tones.warning.background} />
      <Path d="M49 92V80a7 7 0 0 1 14 0v12z" fill={colors.brand} />
      <Path d="M52.5 82.5l2.5 2.5 4.5-5" stroke={colors.surface} />
      <Rect x={21} y={66} width={14} height={19} rx={7} fill={tones.success.background} />
      <Path d="M28 78v14M22 92h76" />
    </G>
  ),
  key: (
    <G>
      <G transform="rotate(-32 55 32)">
        <Path d="M49 42h12l7 9v31a5 5 0 0 1-5 5H47a5 5 0 0 1-5-5V51z" fill={colors.brand} />
        <Path d="M49 78V67a6 6 0 0 1 12 0v11M47 78h16" stroke={colors.surface} />
        <Circle cx={55} cy={49} r={2.5} fill={colors.surface} />
      </G>
      <G transform="rotate(14 43 47)">
        <Path
          d="M48 59v30l-5 5-5-5v-4l3-3-3-3 3-3-3-3V59a13 13 0 1 1 10 0z"
          fill={tones.warning.background}
        />
        <Circle cx={43} cy={44} r={4} fill={colors.surface} />
      </G>
      <Path d="M44 43a13.5 13.5 0 1 1 20.5 2.5" />
    </G>
  ),
  hourglass: (
    <G>
      <Path
        d="M42 30v7c0 11 13 15 13 21S42 68 42 79v7h36v-7c0-11-13-15-13-21s13-10 13-21v-7z"
        fill={colors.surface}
      />
      <Path
        d="M48 41h24c-3 6-9 8-12 13-3-5-9-7-12-13zM46 85c0-7 9-9 14-13 5 4 14 6 14 13z"
        fill={colors.brand}
        stroke="none"
      />
      <Path d="M60 59v2M60 65v2" stroke={colors.brand} />
      <Rect x={36} y={23} width={48} height={7} rx={3.5} fill={tones.warning.background} />
      <Rect x={36} y={85} width={48} height={7} rx={3.5} fill={tones.warning.background} />
    </G>
  ),
  mail: (
    <G>
      <Path d="M28 53l32-27 32 27v33H28z" fill={colors.brand} />
      <Rect x={37} y={33} width={46} height={46} rx={3} fill={colors.surface} />
      <Rect x={44} y={41} width={32} height={12} rx={4} fill={tones.warning.background} />
      <Path d="M51 47h.1M57 47h.1M63 47h.1M69 47h.1" strokeWidth={3} />
      <Path d="M52 60h16" stroke={colors.brandTint} strokeWidth={3} />
      <Path d="M28 53l32 21 32-21v34a5 5 0 0 1-5 5H33a5 5 0 0 1-5-5z" fill={colors.brandTint} />
      <Path d="M36 85l12-10M84 85L72 75" />
    </G>
  ),
};
