import { View } from 'react-native';
import type { Forecast } from '../../domain/pay/forecast';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { IconTile } from '../../ui/IconTile';
import { ROW_STYLE, RowContent } from '../../ui/ListRow';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { ForecastFigures } from './ForecastFigures';

/** Outlined, as everything planned is, so that it is not taken for the estimate. */
export function ForecastCard({ forecast }: { forecast: Forecast }) {
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const { pay, totals, shiftCount } = forecast;
  const title = t('report.forecast.title');
  const message = t('report.forecast.message', { count: shiftCount });
  const amounts = pay
    .filter(({ lines }) => lines.length > 0)
    .map(({ gross, currency }) => formatMoney(gross, currency));
  const hours = t('report.paidHours', { hours: formatHours(totals.paidMin) });
  return (
    <View
      accessible
      role="group"
      aria-label={[title, ...amounts, hours, message].join(', ')}
      style={[ROW_STYLE, styles.card]}
    >
      <RowContent
        leading={<IconTile icon="chart-timeline-variant" />}
        title={title}
        subtitle={message}
        trailing={<ForecastFigures amounts={amounts} durationMin={totals.paidMin} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
