import { useState } from 'react';
import { createDurationInput } from '../../domain/input/inputSchemas';
import type { DurationOptions } from '../../domain/input/parseDuration';
import { formatDurationInWords, formatHours } from '../../i18n/durations';
import { TextEntryDialog } from './TextEntryDialog';
import { ValueButton } from './ValueButton';

interface DurationFieldProps extends DurationOptions {
  label: string;
  hint: string;
  valueMin: number;
  hasError?: boolean;
  onChange: (durationMin: number) => void;
}

export function DurationField({
  label,
  hint,
  valueMin,
  hasError,
  onChange,
  ...options
}: DurationFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueButton
        label={label}
        text={formatDurationInWords(valueMin)}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextEntryDialog
          title={label}
          hint={hint}
          keyboardType="numbers-and-punctuation"
          initialText={options.defaultUnit === 'hours' ? formatHours(valueMin) : String(valueMin)}
          schema={createDurationInput(options)}
          onSubmit={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
