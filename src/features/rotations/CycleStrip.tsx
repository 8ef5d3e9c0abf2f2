import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../ui/layout/useLayout';
import { CycleTile } from './CycleTile';
import { getCycleColumnCount } from './getCycleColumnCount';

const GAP = 5;

interface CycleStripProps {
  /** One per day. */
  templates: readonly ComponentProps<typeof CycleTile>['template'][];
}

/** A picture of a cycle. Screen readers skip it. */
export function CycleStrip({ templates }: CycleStripProps) {
  const size = useLayout().isNarrow ? 31 : 38;
  const columnCount = getCycleColumnCount(templates.length);
  return (
    // The extra point keeps rounding from wrapping the last tile of a row.
    <View aria-hidden style={[styles.strip, { width: columnCount * (size + GAP) - GAP + 1 }]}>
      {templates.map((template, index) => (
        <CycleTile key={index} template={template} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
