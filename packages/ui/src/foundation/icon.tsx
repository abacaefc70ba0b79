import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes } from '@polyrow/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = colors.foregroundMuted }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
