import { StyleSheet, View } from 'react-native';
import { SHIFT_COLOURS } from '../../domain/shiftColours';
import { getDurationMin, toEpochMinute } from '../../domain/time/instant';
import { getClockChangeMin } from '../../domain/time/zonedTime';
import { formatDurationInWords, formatHours } from '../../i18n/durations';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/FigureRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { SessionTimeline } from './SessionTimeline';
import type { SessionFormState } from './useSessionForm';

const NO_VALUE = '–';

/** The live totals, and the worked time drawn against the planned time. */
export function SessionSummary({ form: { draft, shift, estimate } }: { form: SessionFormState }) {
  const referenceData = useReferenceData();
  const { formatMoney, formatTimeRange, timezone } = useFormatter();
  const minutes = estimate?.minutes;
  const formatMinutes = (durationMin?: number) =>
    durationMin === undefined ? NO_VALUE : formatHours(durationMin);
  const lastFigure = estimate?.isRateMissing
    ? { label: t('common.figures.unpaidBreaks'), value: formatMinutes(minutes?.unpaidBreakMin) }
    : {
        label: t('common.figures.gross'),
        value: estimate ? formatMoney(estimate.gross, estimate.currency) : NO_VALUE,
      };
  const isRounded =
    estimate !== null &&
    (toEpochMinute(estimate.startAt) !== toEpochMinute(draft.startAt) ||
      getDurationMin(estimate) !== getDurationMin(draft));
  const clockChangeMin = estimate ? getClockChangeMin(draft, timezone) : 0;
  const { colour } = getShiftIdentity(
    { workplaceId: draft.workplaceId ?? '', templateId: shift?.templateId ?? null },
    referenceData,
  );

  return (
    <Card>
      <FigureRow
        figures={[
          { label: t('common.figures.worked'), value: formatMinutes(minutes?.workedMin) },
          { label: t('common.figures.paid'), value: formatMinutes(minutes?.paidMin) },
          lastFigure,
        ]}
      />
      <View style={styles.chart}>
        <SessionTimeline
          worked={estimate}
          planned={shift}
          colour={draft.workplaceId === null ? SHIFT_COLOURS.indigo.light : colour}
        />
        <View style={styles.legend}>
          <Text variant="caption" color="textSecondary" style={styles.plannedTimes}>
            {shift ? t('session.planned', { times: formatTimeRange(shift) }) : t('session.noShift')}
          </Text>
          {minutes && minutes.overtimeMin > 0 && (
            <Text variant="caption" weight="semibold" color="statusOvertime">
              {t('session.overtime', { duration: formatHours(minutes.overtimeMin) })}
            </Text>
          )}
        </View>
        {clockChangeMin !== 0 && (
          <Text variant="caption" color="textSecondary">
            {t(`session.clockChange.${clockChangeMin > 0 ? 'forward' : 'back'}`, {
              duration: formatDurationInWords(Math.abs(clockChangeMin)),
            })}
          </Text>
        )}
        {isRounded && (
          <Text variant="caption" color="textSecondary">
            {t('session.rounded', { times: formatTimeRange(estimate) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  plannedTimes: { maxWidth: '100%' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
