import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { getTint, type ColorName } from './theme/colors';
import { RADIUS } from './theme/metrics';
import { useTheme } from './theme/theme';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  /** A stored shift colour, in place of `color`. */
  storedColour?: string;
  size?: number;
}

/** An icon on a tint of its colour. A shift or a session uses `ShiftBadge` instead. */
export function IconTile({ icon, color = 'primary', storedColour, size = 40 }: IconTileProps) {
  const { colors, getShiftColor } = useTheme();
  const tint = storedColour ? getShiftColor(storedColour) : colors[color];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: getTint(tint) },
        size > 48 && styles.large,
      ]}
    >
      <Icon name={icon} size={size / 2} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  large: { borderRadius: RADIUS.card },
});
