import { sumBy } from '../../domain/collections';
import type { Shift } from '../../domain/records/shift';
import { getDurationMin } from '../../domain/time/instant';
import type { DateRange } from '../../domain/time/localDate';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { SummaryCard } from '../../ui/SummaryCard';
import { useFormatter } from '../../ui/useFormatter';

interface MissedShiftsSummaryProps {
  shifts: readonly Shift[];
  range: DateRange;
}

/** The paid time that saving all of `shifts` as planned would add. */
export function MissedShiftsSummary({ shifts, range }: MissedShiftsSummaryProps) {
  const { formatDateRange } = useFormatter();
  const { isTablet } = useLayout();
  const today = useToday();
  const scheduledMin = sumBy(shifts, (shift) =>
    Math.max(0, getDurationMin(shift) - shift.unpaidBreakMin),
  );
  return (
    <SummaryCard
      badge={<IconTile icon="clock-alert-outline" color="statusBreak" />}
      title={t('home.missed.title', { count: shifts.length })}
      subtitle={formatDateRange(range, today)}
      figure={formatHours(scheduledMin)}
      caption={t('home.missed.scheduledCaption')}
      isWide={isTablet}
    />
  );
}
