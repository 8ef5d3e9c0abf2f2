import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ROW_STYLE, RowContent } from '../ListRow';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { useMotionDuration } from '../theme/useMotionDuration';
import { Touchable } from '../Touchable';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchIndicator({ isOn }: Pick<SwitchProps, 'isOn'>) {
  const styles = useStyles();
  const transitionDuration = useMotionDuration();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          { transitionProperty: 'transform', transitionDuration },
        ]}
      />
    </View>
  );
}

/** A switch beside other controls. `label` is only for screen readers. */
export function Switch({ label, isOn, onChange }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

/** A row of a `ListCard` that toggles wherever it is pressed. */
export function SwitchRow({
  label,
  subtitle,
  leading,
  isOn,
  onChange,
}: SwitchProps & { subtitle?: string; leading?: ReactNode }) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={ROW_STYLE}
    >
      <RowContent
        title={label}
        subtitle={subtitle}
        leading={leading}
        trailing={<SwitchIndicator isOn={isOn} />}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.full },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onPrimary, transform: [{ translateX: 20 }] },
}));
