import { t } from '../../i18n/translate';
import { EmptyState } from '../../ui/EmptyState';
import { AddHoursButton } from '../session/AddHoursButton';
import type { ReportSelection } from './useReportSelection';

export function NoSessionsCard({ selection }: { selection: ReportSelection }) {
  const { range, today, workplaceId } = selection;
  const isFuture = range.fromDate > today;
  return (
    <EmptyState
      icon="clock-plus-outline"
      title={t('report.empty.title')}
      message={t(isFuture ? 'report.empty.futureMessage' : 'report.empty.message')}
    >
      {!isFuture && <AddHoursButton range={range} workplaceId={workplaceId} />}
    </EmptyState>
  );
}
