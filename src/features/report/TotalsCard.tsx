import type { Report } from '../../domain/pay/report';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/FigureRow';
import { Divider } from '../../ui/ListCard';

export function TotalsCard({ totals }: Pick<Report, 'totals'>) {
  return (
    <Card>
      <FigureRow
        figures={[
          { label: t('common.figures.scheduled'), value: formatHours(totals.scheduledMin) },
          { label: t('common.figures.worked'), value: formatHours(totals.workedMin) },
          { label: t('common.figures.paid'), value: formatHours(totals.paidMin) },
        ]}
      />
      <Divider />
      <FigureRow
        figures={[
          { label: t('common.figures.regular'), value: formatHours(totals.regularMin) },
          {
            label: t('common.figures.overtime'),
            value: formatHours(totals.overtimeMin),
            color: totals.overtimeMin > 0 ? 'statusOvertime' : 'text',
          },
          { label: t('common.figures.unpaidBreaks'), value: formatHours(totals.unpaidBreakMin) },
        ]}
      />
    </Card>
  );
}
