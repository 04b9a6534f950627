import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Draws assets/logo.svg, the source of the app icons. A test keeps the two equal. */
export function Logo({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      stroke={color}
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M20 88V36a28 28 0 0 1 56 0v52M10 88h76M36 52l9 9 17-19" />
    </Svg>
  );
}
