import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/ui/Chip';
import { Section } from '../../src/ui/Section';
import { SPACING } from '../../src/ui/theme/metrics';
import { fakeServices } from '../preview/devServices';

interface PanelChoiceProps<Value> {
  title: string;
  /** The chips' values by label. */
  options: Record<string, Value>;
  /** Absent for a row of actions. */
  getValue?: () => Value;
  onSelect: (value: Value) => void;
}

/** A row of chips that changes a fake. The app sees the change as a return to the foreground. */
export function PanelChoice<Value>({
  title,
  options,
  getValue,
  onSelect,
}: PanelChoiceProps<Value>) {
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  function selectValue(value: Value) {
    onSelect(value);
    fakeServices.lifecycle.enterForeground();
    forceRender();
  }

  return (
    <Section title={title}>
      <View style={styles.chips}>
        {Object.entries(options).map(([label, value]) => (
          <Chip
            key={label}
            label={label}
            isSelected={getValue && getValue() === value}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
