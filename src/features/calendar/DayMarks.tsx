import { formatHours } from '../../i18n/durations';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/theme/theme';

export const MARK_ICON_SIZE = 11;
export const HOLIDAY_ICON = 'star';

export function HolidayMark() {
  return <Icon name={HOLIDAY_ICON} size={MARK_ICON_SIZE} color="primary" />;
}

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
