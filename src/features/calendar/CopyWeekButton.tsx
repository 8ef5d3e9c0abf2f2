import { copyWeek } from '../../commands/copyWeek';
import { revertShiftChange } from '../../commands/revertShiftChange';
import type { CalendarFilter } from '../../domain/calendar/calendarFilter';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/overlays/ToastProvider';
import { MAX_TEXT_SCALE } from './textScale';
import type { CalendarPosition } from './useCalendarPosition';

interface CopyWeekButtonProps {
  position: CalendarPosition;
  filter: CalendarFilter;
  isCompact: boolean;
}

/** After copying, it turns to the next week, so that each further tap fills one more. */
export function CopyWeekButton({ position, filter, isCompact }: CopyWeekButtonProps) {
  const showToast = useToast();
  const revert = useCommand(revertShiftChange);
  const copy = useCommand(copyWeek, {
    onSuccess(result) {
      if (result.error) {
        showToast({ message: t(`calendar.errors.${result.error}`) });
        return;
      }
      position.goToPage(position.pageIndex + 1);
      showToast({
        message: t('calendar.copyWeek.copied', { count: result.addedShifts.length }),
        action: { label: t('common.undo'), onPress: () => revert.run(result) },
      });
    },
  });
  return (
    <Button
      variant="tonal"
      size="small"
      icon="content-copy"
      label={t(isCompact ? 'calendar.copyWeek.shortLabel' : 'calendar.copyWeek.label')}
      accessibilityLabel={t('calendar.copyWeek.accessibilityLabel')}
      maxScale={MAX_TEXT_SCALE}
      isDisabled={position.pageIndex >= position.pageCount - 1}
      onPress={() => copy.run({ week: position.page.range, filter })}
    />
  );
}
