import { useState } from 'react';
import { t } from '../../i18n/translate';
import type { LeaveDetails } from '../../queries/getLeaveDetails';
import { useToday } from '../../state/useNow';
import { IconButton } from '../../ui/IconButton';
import { ActionSheet, type MenuAction } from '../../ui/overlays/OverflowMenu';
import { useFormatter } from '../../ui/useFormatter';

interface DeleteLeaveButtonProps {
  details: LeaveDetails;
  onDelete: (ids: string[]) => void;
}

/** For one day of a longer leave, it asks whether to delete the day or all of the leave. */
export function DeleteLeaveButton({ details: { leave, run }, onDelete }: DeleteLeaveButtonProps) {
  const { formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  const [isAsking, setIsAsking] = useState(false);
  const runRange = { fromDate: (run[0] ?? leave).date, toDate: (run.at(-1) ?? leave).date };
  const deleteDay = () => onDelete([leave.id]);
  const actions: MenuAction[] = [
    {
      label: t('leave.deleteDay'),
      description: formatDate(leave.date, 'long'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteDay,
    },
    {
      label: t('leave.deleteRun', { count: run.length }),
      description: formatDateRange(runRange, today),
      icon: 'delete-sweep-outline',
      isDestructive: true,
      onPress: () => onDelete(run.map(({ id }) => id)),
    },
  ];
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('leave.delete')}
        onPress={run.length > 1 ? () => setIsAsking(true) : deleteDay}
      />
      {isAsking && (
        <ActionSheet
          title={t('leave.delete')}
          actions={actions}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
