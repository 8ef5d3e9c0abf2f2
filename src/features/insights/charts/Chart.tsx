import { lazy, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartOption } from './chartOptions';

/** Loaded with the first chart, so that start-up does not evaluate ECharts. */
const EChart = lazy(async () => ({ default: (await import('./EChart')).EChart }));

interface ChartProps {
  /** What a screen reader announces in place of the drawing. */
  summary: string;
  option: ChartOption;
  height: number;
  /** Draws over the chart, once its width is known. */
  renderOverlay?: (width: number) => ReactNode;
}

/** A chart that fills the width of its parent. */
export function Chart({ summary, option, height, renderOverlay }: ChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => {
        // A hidden tab reports a width of 0.
        if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
      }}
      style={{ height }}
    >
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Suspense>
            <EChart option={option} width={width} height={height} />
          </Suspense>
          {renderOverlay?.(width)}
        </View>
      )}
    </View>
  );
}
