import { View } from 'react-native';
import { formatHours } from '../../i18n/durations';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';

interface ForecastFiguresProps {
  /** Formatted, one for each currency. Without any, the hours are the main figure. */
  amounts: string[];
  durationMin: number;
}

/** The pay and the hours at the end of the forecast card. */
export function ForecastFigures({ amounts, durationMin }: ForecastFiguresProps) {
  const align = useLayout().isLargeText ? undefined : 'right';
  const hours = formatHours(durationMin);
  return (
    <View>
      {(amounts.length > 0 ? amounts : [hours]).map((figure) => (
        <Text key={figure} weight="semibold" align={align}>
          {figure}
        </Text>
      ))}
      {amounts.length > 0 && (
        <Text variant="caption" color="textSecondary" align={align}>
          {hours}
        </Text>
      )}
    </View>
  );
}
