import { View } from 'react-native';
import { RADIUS } from './theme/metrics';
import { createThemedStyles } from './theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.surfaceVariant },
  fill: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
