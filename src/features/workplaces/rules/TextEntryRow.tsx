import { useState, type ComponentProps } from 'react';
import { TextEntryDialog } from '../../../ui/fields/TextEntryDialog';
import { ListRow } from '../../../ui/ListRow';

interface TextEntryRowProps<Value> extends Omit<
  ComponentProps<typeof TextEntryDialog<Value>>,
  'onClose'
> {
  label: string;
  valueText: string;
}

/** A row of a `ListCard` that shows a value, and asks for a new one in a dialog. */
export function TextEntryRow<Value>({ label, valueText, ...dialog }: TextEntryRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={label} value={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && <TextEntryDialog {...dialog} onClose={() => setIsOpen(false)} />}
    </>
  );
}
