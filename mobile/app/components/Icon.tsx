import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { sizes } from '@/constants/layout';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or text beside it carries the name. */
export function Icon({ name, size = sizes.icon, color = colors.textSecondary }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
