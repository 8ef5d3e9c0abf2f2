import { formatHours } from '../../i18n/durations';
import { FittedText } from '../../ui/FittedText';
import { useTheme } from '../../ui/theme/theme';

export function OvertimeMark({ overtimeMin, width }: { overtimeMin: number; width: number }) {
  const { colors } = useTheme();
  return (
    <FittedText
      candidates={[`+${formatHours(overtimeMin)}`, '+']}
      width={width}
      weight="semibold"
      color={colors.statusOvertime}
    />
  );
}
