import { t } from '../../i18n/translate';
import type { LeaveDetails } from '../../queries/getLeaveDetails';
import { useToday } from '../../state/useNow';
import { ListCard } from '../../ui/ListCard';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useFormatter } from '../../ui/useFormatter';

interface LeaveActionsProps {
  details: LeaveDetails;
  onDelete: (ids: string[]) => void;
}

export function LeaveActions({ details: { leave, run }, onDelete }: LeaveActionsProps) {
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const isPartOfRun = run.length > 1;
  const runRange = { fromDate: (run[0] ?? leave).date, toDate: (run.at(-1) ?? leave).date };
  return (
    <Section
      footnote={
        isPartOfRun
          ? t('leave.runFootnote', { dates: formatDateRange(runRange, today) })
          : undefined
      }
    >
      <ListCard>
        <ActionRow
          icon="trash-can-outline"
          color="error"
          label={t(isPartOfRun ? 'leave.deleteDay' : 'leave.delete')}
          onPress={() => onDelete([leave.id])}
        />
        {isPartOfRun && (
          <ActionRow
            icon="delete-sweep-outline"
            color="error"
            label={t('leave.deleteRun', { count: run.length })}
            onPress={() => onDelete(run.map(({ id }) => id))}
          />
        )}
      </ListCard>
    </Section>
  );
}
