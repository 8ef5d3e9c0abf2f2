import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { CalendarGroup } from '../../domain/records/calendarGroup';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { SelectRow } from '../../ui/fields/SelectRow';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import type { Option } from '../../ui/overlays/OptionSheet';

export function toCalendarGroupOption({ id, name, colour }: CalendarGroup): Option<string> {
  return {
    value: id,
    label: name,
    leading: <IconTile icon="calendar-blank-outline" storedColour={colour} />,
  };
}

interface CalendarGroupRowProps {
  value: string | null;
  onChange: (calendarId: string | null) => void;
}

/** With no calendar yet, the row leads to the screen that creates one, and then selects it. */
export function CalendarGroupRow({ value, onChange }: CalendarGroupRowProps) {
  const { calendarGroups } = useReferenceData();
  const label = t('shift.calendar');
  const isCreatingRef = useRef(false);
  const firstId = calendarGroups[0]?.id;

  useEffect(() => {
    if (firstId === undefined || !isCreatingRef.current) return;
    isCreatingRef.current = false;
    onChange(firstId);
  }, [firstId, onChange]);

  if (firstId === undefined) {
    return (
      <ListRow
        title={label}
        value={t('common.none')}
        onPress={() => {
          isCreatingRef.current = true;
          router.navigate('/calendars/new');
        }}
      />
    );
  }
  const options: Option<string | null>[] = [
    {
      value: null,
      label: t('common.none'),
      leading: <IconTile icon="calendar-remove-outline" color="textSecondary" />,
    },
    ...calendarGroups.map(toCalendarGroupOption),
  ];
  return (
    <SelectRow
      label={label}
      options={options}
      value={findById(calendarGroups, value)?.id ?? null}
      onChange={onChange}
    />
  );
}
