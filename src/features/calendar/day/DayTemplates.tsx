import { toggleTemplateShift } from '../../../commands/toggleTemplateShift';
import type { CalendarDay } from '../../../domain/calendar/calendarDay';
import type { CalendarFilter } from '../../../domain/calendar/calendarFilter';
import { t } from '../../../i18n/translate';
import { useAppContext } from '../../../state/useAppContext';
import { useCommand } from '../../../state/useCommand';
import { useUndoToast } from '../../../state/useUndoToast';
import { Card } from '../../../ui/Card';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Section } from '../../../ui/Section';
import { TemplateChips } from '../../shift/TemplateChips';
import { StarterTemplatesOffer } from '../../templates/StarterTemplatesOffer';
import { useOfferedTemplates } from '../useOfferedTemplates';

/** A template is checked while the day has its shift, and a second tap removes that shift. */
export function DayTemplates({ day, filter }: { day: CalendarDay; filter: CalendarFilter }) {
  const { haptics } = useAppContext();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { templates, hasAnyTemplate } = useOfferedTemplates(filter);
  const toggle = useCommand(toggleTemplateShift, {
    allowsConcurrentRuns: true,
    onSuccess(result) {
      if (result.error) {
        showToast({ message: t(`calendar.errors.${result.error}`) });
        return;
      }
      haptics.play('selection');
      if (result.removedShifts.length > 0) {
        showUndoToast(t('calendar.day.shiftRemoved'), { Shift: result.removedShifts });
      }
    },
  });

  if (!hasAnyTemplate) {
    return (
      <Section title={t('calendar.day.startWithTemplates')}>
        <Card>
          <StarterTemplatesOffer variant="tonal" />
        </Card>
      </Section>
    );
  }
  const availableTemplates = templates.filter(
    ({ workplaceId }) => !day.leaves.some((leave) => leave.workplaceId === workplaceId),
  );
  if (availableTemplates.length === 0) return null;
  return (
    <Section title={t('calendar.day.applyTemplate')}>
      <TemplateChips
        templates={availableTemplates}
        selectedIds={day.entries.flatMap((entry) =>
          entry.kind === 'planned' ? entry.templateId : [],
        )}
        onToggle={({ id }) => toggle.run({ templateId: id, date: day.date, filter })}
      />
    </Section>
  );
}
