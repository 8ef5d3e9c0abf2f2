import { router } from 'expo-router';
import { comparePayslip } from '../../domain/payslip/comparePayslip';
import type { Workplace } from '../../domain/records/workplace';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { useFormatter } from '../../ui/useFormatter';
import { OUTCOME_STYLES } from './outcomeStyles';
import { usePayslipCheck } from './usePayslipCheck';

function WorkplaceEntry({ workplace, date }: { workplace: Workplace; date: LocalDate }) {
  const { formatMoney, formatDateRange } = useFormatter();
  const today = useToday();
  const { id, name, currency } = workplace;
  const { data: check } = usePayslipCheck(id, date);
  const comparison = check?.payslip && comparePayslip(check.payslip, check.report, currency);
  const { icon, color } = comparison
    ? OUTCOME_STYLES[comparison.outcome]
    : ({ icon: 'file-compare', color: 'primary' } as const);

  return (
    <ListRow
      title={
        comparison
          ? t(`payslip.outcomes.${comparison.outcome}`, {
              difference: formatMoney(comparison.difference, currency),
            })
          : t('payslip.entry')
      }
      subtitle={check ? `${name} · ${formatDateRange(check.report.range, today)}` : name}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => router.navigate({ pathname: '/payslip', params: { workplaceId: id, date } })}
    />
  );
}

interface PayslipCheckEntryProps {
  /** Null gives a row for each workplace that is not archived. */
  workplaceId: string | null;
  /** Each row is for the workplace's own pay period that contains the start of `range`. */
  range: DateRange;
}

/** Opens the payslip check, and shows its result once a payslip is kept. */
export function PayslipCheckEntry({ workplaceId, range }: PayslipCheckEntryProps) {
  const workplaces = useReferenceData().workplaces.filter(({ id, archived }) =>
    workplaceId ? id === workplaceId : !archived,
  );
  if (workplaces.length === 0) return null;
  return (
    <ListCard>
      {workplaces.map((workplace) => (
        <WorkplaceEntry key={workplace.id} workplace={workplace} date={range.fromDate} />
      ))}
    </ListCard>
  );
}
