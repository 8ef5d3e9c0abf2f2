import { useState } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../useFormatter';
import { DateSheet } from './DateSheet';
import { ValueButton } from './ValueButton';

interface DateFieldProps {
  label: string;
  value: LocalDate;
  minDate?: LocalDate;
  /** Shows the year in place of the weekday. */
  hasYear?: boolean;
  hasError?: boolean;
  onChange: (date: LocalDate) => void;
}

export function DateField({ label, value, minDate, hasYear, hasError, onChange }: DateFieldProps) {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueButton
        label={label}
        text={formatDate(value, hasYear ? 'dayMonthYear' : 'short')}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={label}
          value={value}
          minDate={minDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
