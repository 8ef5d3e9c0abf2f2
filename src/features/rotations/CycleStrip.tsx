import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { useLayout } from '../../ui/layout/useLayout';
import { CycleTile } from './CycleTile';

const GAP = 5;

interface CycleStripProps {
  /** One per day. */
  templates: readonly ComponentProps<typeof CycleTile>['template'][];
}

/** A picture of a cycle, seven days to a row. Screen readers skip it. */
export function CycleStrip({ templates }: CycleStripProps) {
  const size = useLayout().isNarrow ? 31 : 38;
  return (
    // The extra point keeps rounding from wrapping the seventh tile.
    <View aria-hidden style={[styles.strip, { width: DAYS_PER_WEEK * (size + GAP) - GAP + 1 }]}>
      {templates.map((template, index) => (
        <CycleTile key={index} template={template} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
