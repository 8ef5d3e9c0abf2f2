import { useState } from 'react';
import { createDurationInput } from '../../domain/input/inputSchemas';
import { LIMITS } from '../../domain/records/limits';
import { formatDurationInWords } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { SelectRow } from '../../ui/fields/SelectRow';
import { TextEntryDialog } from '../../ui/fields/TextEntryDialog';
import { PermissionHint } from './PermissionHint';

const PRESET_OFFSETS_MIN = [0, 15, 30, 60, 120, 720];
const offsetInput = createDurationInput({ defaultUnit: 'minutes', maximumMin: LIMITS.reminderMin });

function formatOffset(offsetMin: number): string {
  return offsetMin === 0
    ? t('reminders.atStart')
    : t('reminders.before', { duration: formatDurationInWords(offsetMin) });
}

interface ReminderRowProps {
  label?: string;
  /** Minutes before the start of a shift. Null is no reminder. */
  value: number | null;
  onChange: (reminderMin: number | null) => void;
}

/** A row of a `ListCard`, with a hint under it while the system would not deliver the reminder. */
export function ReminderRow({
  label = t('reminders.reminder'),
  value,
  onChange,
}: ReminderRowProps) {
  const [isTyping, setIsTyping] = useState(false);
  const offsetsMin = [...new Set([...PRESET_OFFSETS_MIN, value ?? 0])].sort((a, b) => a - b);
  return (
    <>
      <SelectRow<number | null | 'custom'>
        label={label}
        options={[
          { value: null, label: t('common.none') },
          ...offsetsMin.map((offsetMin) => ({ value: offsetMin, label: formatOffset(offsetMin) })),
          { value: 'custom', label: t('reminders.custom') },
        ]}
        value={value}
        onChange={(option) => (option === 'custom' ? setIsTyping(true) : onChange(option))}
      />
      {value !== null && <PermissionHint />}
      {isTyping && (
        <TextEntryDialog
          title={t('reminders.customTitle')}
          hint={t('reminders.customHint')}
          suffix={t('reminders.customSuffix')}
          keyboardType="numbers-and-punctuation"
          initialText={String(value ?? '')}
          schema={offsetInput}
          onSubmit={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
