import { router } from 'expo-router';
import type { PayslipComparison } from '../../domain/payslip/comparePayslip';
import { listLikelyCauses } from '../../domain/payslip/likelyCauses';
import { t } from '../../i18n/translate';
import type { PayslipCheck } from '../../queries/getPayslipCheck';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ActionRow, ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useFormatter } from '../../ui/useFormatter';
import { useExportTimesheet } from '../timesheet/useExportTimesheet';
import { describeCause } from './describeCause';

interface CausesSectionProps {
  check: PayslipCheck;
  comparison: PayslipComparison;
}

export function CausesSection({ check, comparison }: CausesSectionProps) {
  const formatter = useFormatter();
  const { exportTimesheet, progressDialog } = useExportTimesheet();
  if (comparison.outcome === 'equal') return null;
  const { workplace, report } = check;
  const causes = listLikelyCauses(check, comparison);

  return (
    <>
      <Section title={t('payslip.causes.title')}>
        <ListCard>
          {causes.map((cause) => {
            const { title, message, icon, path } = describeCause(cause, workplace, formatter);
            return (
              <ListRow
                key={cause.kind}
                title={title}
                subtitle={message}
                leading={<IconTile icon={icon} />}
                onPress={path ? () => router.navigate(path) : undefined}
              />
            );
          })}
          {causes.length === 0 && (
            <ListRow
              title={t('payslip.causes.none.title')}
              subtitle={t('payslip.causes.none.message')}
              leading={<IconTile icon="help" />}
            />
          )}
        </ListCard>
      </Section>
      {report.sessionRows.length > 0 && (
        <Section footnote={t('payslip.evidence')}>
          <ListCard>
            <ActionRow
              icon="file-pdf-box"
              label={t('report.export.pdf')}
              onPress={() => exportTimesheet({ range: report.range, workplaceId: workplace.id })}
            />
          </ListCard>
        </Section>
      )}
      {progressDialog}
    </>
  );
}
