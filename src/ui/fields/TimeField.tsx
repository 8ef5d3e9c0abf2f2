import { useState } from 'react';
import type { LocalTime } from '../../domain/time/localTime';
import { Dialog } from '../overlays/Dialog';
import { useFormatter } from '../useFormatter';
import { TimeEntry } from './TimeEntry';
import { ValueButton } from './ValueButton';

interface TimeFieldProps {
  label: string;
  value: LocalTime;
  /** Marks the time with "+1". */
  isNextDay?: boolean;
  hasError?: boolean;
  onChange: (time: LocalTime) => void;
}

export function TimeField({ label, value, isNextDay, hasError, onChange }: TimeFieldProps) {
  const { formatLocalTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <ValueButton
        label={label}
        text={`${formatLocalTime(value)}${isNextDay ? ' +1' : ''}`}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={closeDialog}>
          <TimeEntry
            initialTime={value}
            onCancel={closeDialog}
            onSubmit={(time) => {
              closeDialog();
              onChange(time);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
