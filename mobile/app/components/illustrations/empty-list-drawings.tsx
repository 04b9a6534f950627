import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, tones } from '@/constants/colors';

export const EMPTY_LIST_DRAWINGS = {
  bill: (
    <G>
      <Path d="M34 37h48v55l-8-5-8 5-8-5-8 5-8-5-8 5z" fill={colors.surface} />
      <Path d="M34 38V28a5 5 0 0 1 5-5h38a5 5 0 0 1 5 5v10z" fill={colors.brand} />
      <Path d="M42 31h16" stroke={colors.surface} strokeWidth={3} />
      <Path d="M42 48h18M68 48h6M42 57h14M68 57h6M42 66h18" stroke={colors.brandTint} strokeWidth={3} />
      <Path d="M42 77h14" stroke={colors.brand} strokeWidth={3} />
      <Circle cx={81} cy={78} r={14} fill={tones.warning.background} />
      <Path d="M76.5 78H83a3 3 0 0 0 0-6h-6.5v12H84a3 3 0 0 0 0-6h-1M81 69v18" />
    </G>
  ),
  wrench: (
    <G>
      <G transform="rotate(-45 60 60)">
        <Path d="M58 74V36l-2-4 2-10h4l2 10-2 4v38z" fill={colors.brandTint} />
        <Path d="M53 74h14v18a7 7 0 0 1-14 0z" fill={tones.warning.background} />
        <Path d="M60 81v11" />
      </G>
      <G transform="rotate(45 60 60)">
        <Path
          d="M54 20v13l6 4 6-4V20a16 16 0 0 1 1 29v43a7 7 0 0 1-14 0V49a16 16 0 0 1 1-29z"
          fill={colors.surface}
        />
        <Path d="M53 62h14v30a7 7 0 0 1-14 0z" fill={colors.brand} />
        <Circle cx={60} cy={91} r={2.5} fill={colors.surface} stroke="none" />
      </G>
    </G>
  ),
  package: (
    <G>
      <Path d="M30 41l30 15v37L30 78z" fill={colors.surface} />
      <Path d="M90 41L60 56v37l30-15z" fill={colors.brandTint} />
      <Path d="M60 26l30 15-30 15-30-15z" fill={colors.surface} />
      <Path d="M41 35.5l8-4 30 15v13l-8 4v-13z" fill={colors.brand} />
      <Path d="M37 62l15 7.5v11L37 73z" fill={tones.warning.background} />
    </G>
  ),
  document: (
    <G>
      <Path d="M38 24h29l14 14v49a5 5 0 0 1-5 5H38a5 5 0 0 1-5-5V29a5 5 0 0 1 5-5z" fill={colors.surface} />
      <Path d="M67 24v10a4 4 0 0 0 4 4h10z" fill={colors.brandTint} />
      <Path d="M41 37h16" stroke={colors.brand} strokeWidth={3} />
      <Path d="M41 48h31M41 56h31M41 64h20" stroke={colors.brandTint} strokeWidth={3} />
      <Path d="M41 82c4-10 8-10 7-4s3 4 6 1c1 4 4 4 8 3" />
      <G transform="rotate(36 68 82)">
        <Path d="M63 72V43a5 5 0 0 1 10 0v29z" fill={colors.brand} />
        <Path d="M63 72h10l-5 10zM63 47h10v4H63z" fill={tones.warning.background} />
      </G>
    </G>
  ),
  notice: (
    <G transform="rotate(-12 60 60)">
      <Path d="M37 67l4 18a5 5 0 0 0 10-2l-3-16z" fill={colors.brandTint} />
      <Path d="M78 49a8 8 0 0 1 0 16z" fill={tones.warning.background} />
      <Path d="M48 46c11 0 19-5 26-11v44c-7-6-15-11-26-11z" fill={colors.surface} />
      <Path d="M48 46H36a11 11 0 0 0 0 22h12z" fill={colors.brand} />
      <Rect x={72} y={31} width={7} height={52} rx={3.5} fill={colors.brand} />
      <Path d="M89 46l6-4M92 57h7M89 68l5 3" />
    </G>
  ),
  bell: (
    <G>
      <Circle cx={60} cy={28} r={4.5} fill={colors.brandTint} />
      <Circle cx={60} cy={84} r={8} fill={tones.warning.background} />
      <Path d="M36 75c4-5 4-13 4-23a20 20 0 0 1 40 0c0 10 0 18 4 23z" fill={colors.surface} />
      <Path d="M48 53c0-7 3-11 8-13M48 60v2" stroke={colors.brandTint} strokeWidth={3} />
      <Rect x={31} y={74} width={58} height={8} rx={4} fill={colors.brand} />
      <Path d="M32 46c1-7 4-12 9-16M88 46c-1-7-4-12-9-16" />
    </G>
  ),
};
