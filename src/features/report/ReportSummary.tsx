import { t } from '../../i18n/translate';
import type { ReportOverview } from '../../queries/getReportOverview';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { RecordProblemCards } from '../missedPunches/RecordProblemCards';
import { PayslipCheckEntry } from '../payslip/PayslipCheckEntry';
import { ForecastCard } from './ForecastCard';
import { GrossCard } from './GrossCard';
import { TotalsCard } from './TotalsCard';
import { UnsavedSessionRow } from './UnsavedSessionRow';
import type { ReportSelection } from './useReportSelection';

interface SummaryProps {
  overview: ReportOverview;
  selection: ReportSelection;
}

/** The figures of the range. */
export function ReportSummary({ overview: { report, forecast }, selection }: SummaryProps) {
  return (
    <>
      <GrossCard report={report} workplaceId={selection.workplaceId} />
      <TotalsCard totals={report.totals} />
      {forecast && <ForecastCard forecast={forecast} />}
      {selection.mode === 'payPeriod' && (
        <PayslipCheckEntry workplaceId={selection.workplaceId} range={report.range} />
      )}
    </>
  );
}

/** The work of the range that the figures leave out. */
export function PendingWork({ overview: { report, unsavedSessions }, selection }: SummaryProps) {
  return (
    <>
      <RecordProblemCards range={report.range} workplaceId={selection.workplaceId} />
      {unsavedSessions.length > 0 && (
        <Section title={t('report.unsaved.title')}>
          <ListCard>
            {unsavedSessions.map((unsaved) => (
              <UnsavedSessionRow key={unsaved.session.id} {...unsaved} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
