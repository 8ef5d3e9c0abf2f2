import { useState, type ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { ListRow } from '../ListRow';
import { OptionSheet, type Option } from '../overlays/OptionSheet';

interface SelectRowProps<Value> {
  label: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown in the sheet, under the options. */
  children?: ReactNode;
}

/** A row of a `ListCard` that shows the chosen option, and opens all of them in a sheet. */
export function SelectRow<Value>({ subtitle, ...list }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = list.options.find(({ value }) => value === list.value)?.label;
  return (
    <>
      <ListRow
        title={list.label}
        subtitle={subtitle}
        value={selectedLabel ?? t('common.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...list} onClose={() => setIsOpen(false)} />}
    </>
  );
}
