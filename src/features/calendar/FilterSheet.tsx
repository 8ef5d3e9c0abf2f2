import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { toWorkplaceOption } from '../../ui/fields/WorkplaceRow';
import { IconTile } from '../../ui/IconTile';
import { OptionList } from '../../ui/overlays/OptionSheet';
import { Sheet } from '../../ui/overlays/Sheet';
import { Section } from '../../ui/Section';
import { toCalendarGroupOption } from '../shift/CalendarGroupRow';
import type { FilterState } from './useCalendarFilter';

interface FilterSheetProps {
  filterState: FilterState;
  onClose: () => void;
}

export function FilterSheet({ filterState, onClose }: FilterSheetProps) {
  const value = filterState.selectedId;
  const { workplaces, calendarGroups } = useReferenceData();
  const allLabel = t('calendar.filter.all');
  const sections = [
    { title: t('calendar.filter.workplaces'), options: workplaces.map(toWorkplaceOption) },
    { title: t('calendar.filter.calendars'), options: calendarGroups.map(toCalendarGroupOption) },
  ].filter(({ options }) => options.length > 0);

  function selectId(id: string | null) {
    onClose();
    filterState.selectId(id);
  }

  return (
    <Sheet title={t('calendar.filter.title')} onClose={onClose}>
      <OptionList
        label={allLabel}
        options={[{ value: null, label: allLabel, leading: <IconTile icon="calendar-multiple" /> }]}
        value={value}
        onChange={selectId}
      />
      {sections.map(({ title, options }) => (
        <Section key={title} title={title}>
          <OptionList label={title} options={options} value={value} onChange={selectId} />
        </Section>
      ))}
    </Sheet>
  );
}
