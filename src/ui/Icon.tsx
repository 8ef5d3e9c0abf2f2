import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DEFAULT_SHIFT_ICON } from '../i18n/shiftIdentity';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A drawn colour, such as a shift's, in place of `color`. */
  tint?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />
  );
}

/** A record from a newer app may name an icon that this font lacks. */
export function toIconName(storedIcon: string): IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, storedIcon)
    ? (storedIcon as IconName)
    : DEFAULT_SHIFT_ICON;
}
