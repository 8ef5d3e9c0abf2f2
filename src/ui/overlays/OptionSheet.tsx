import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { ROW_STYLE, RowContent } from '../ListRow';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={ROW_STYLE}
          >
            <RowContent
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
            />
            {option.value === value ? (
              <Icon name="check-circle" color="primary" />
            ) : (
              <Icon name="circle-outline" color="outline" />
            )}
          </Touchable>
        ))}
      </ListCard>
    </View>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  onClose: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A single choice among primitive values. Choosing closes it. */
export function OptionSheet<Value>({
  onChange,
  onClose,
  children,
  ...list
}: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={list.label} onClose={onClose}>
      <OptionList {...list} onChange={selectValue} />
      {children}
    </Sheet>
  );
}
