import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { SelectRow } from '../../ui/fields/SelectRow';
import { IconTile } from '../../ui/IconTile';

interface CalendarGroupRowProps {
  /** The id of a deleted calendar shows as none. */
  value: string | null;
  onChange: (calendarId: string | null) => void;
}

export function CalendarGroupRow({ value, onChange }: CalendarGroupRowProps) {
  const { calendarGroups } = useReferenceData();
  return (
    <SelectRow
      label={t('calendarGroups.calendar')}
      options={[
        {
          value: null,
          label: t('common.none'),
          leading: <IconTile icon="calendar-blank-outline" color="textSecondary" />,
        },
        ...calendarGroups.map(({ id, name, colour }) => ({
          value: id,
          label: name,
          leading: <IconTile icon="calendar-outline" storedColour={colour} />,
        })),
      ]}
      value={findById(calendarGroups, value)?.id ?? null}
      onChange={onChange}
    />
  );
}
