import { StyleSheet, View } from 'react-native';
import type { ShiftIdentity } from '../i18n/shiftIdentity';
import { Icon, toIconName } from './Icon';
import { useTheme } from './theme/theme';

interface ShiftBadgeProps {
  identity: Pick<ShiftIdentity, 'colour' | 'icon'>;
  /** Planned is outlined and worked is filled. */
  kind: 'planned' | 'worked';
  size?: number;
}

export function ShiftBadge({ identity, kind, size = 40 }: ShiftBadgeProps) {
  const { colors, getShiftColor } = useTheme();
  const color = getShiftColor(identity.colour);
  const shape = { width: size, height: size, borderRadius: size * 0.3, borderColor: color };
  return (
    <View style={[styles.badge, shape, kind === 'worked' && { backgroundColor: color }]}>
      <Icon
        name={toIconName(identity.icon)}
        size={size / 2}
        tint={kind === 'worked' ? colors.onAccent : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
