import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../ui/layout/useLayout';
import { CycleTile } from './CycleTile';
import { getCycleColumnCount } from './getCycleColumnCount';

const GAP = 5;
const MAX_TILE_SIZE = 38;
/** A cycle of up to this many days takes one row, with smaller tiles. */
const MAX_SINGLE_ROW_DAY_COUNT = 10;
/** Inside a card on a screen of 360 points, and of 320. */
const CONTENT_WIDTH = { regular: 295, narrow: 247 };

interface CycleStripProps {
  /** One per day. */
  templates: readonly ComponentProps<typeof CycleTile>['template'][];
}

/** A picture of a cycle. Screen readers skip it. */
export function CycleStrip({ templates }: CycleStripProps) {
  const contentWidth = CONTENT_WIDTH[useLayout().isNarrow ? 'narrow' : 'regular'];
  const dayCount = templates.length;
  const columnCount =
    dayCount <= MAX_SINGLE_ROW_DAY_COUNT ? dayCount : getCycleColumnCount(dayCount);
  const size = Math.min(MAX_TILE_SIZE, Math.floor((contentWidth + GAP) / columnCount) - GAP);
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
