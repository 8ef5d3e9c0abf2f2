import type { BarSeriesOption, LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import type { WeekTotals } from '../../../domain/pay/insights';
import { MINUTES_PER_HOUR } from '../../../domain/time/units';
import { getTint, type Colors } from '../../../ui/theme/colors';

export type ChartOption = ComposeOption<BarSeriesOption | LineSeriesOption | GridComponentOption>;

/** The room that the axis labels take from a weekly chart. The weeks share the rest equally. */
export const PLOT_INSETS = { left: 0, top: 8, right: 30, bottom: 22 };

/** Of the dot on the last week of the overtime line. */
export const MARKER_RADIUS = 4;

export interface WeeklyChartInput {
  weeks: readonly WeekTotals[];
  /** One for each week, and empty for most. */
  axisLabels: string[];
  colors: Colors;
}

const toHours = (minutes: number) => minutes / MINUTES_PER_HOUR;

function createAxes({ axisLabels, colors }: WeeklyChartInput): ChartOption {
  const axisLabel = { color: colors.textSecondary };
  return {
    grid: { ...PLOT_INSETS, outerBoundsMode: 'none' },
    xAxis: {
      type: 'category',
      data: axisLabels,
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: { ...axisLabel, interval: 0, alignMinLabel: 'left' },
    },
    yAxis: {
      type: 'value',
      position: 'right',
      splitNumber: 2,
      minInterval: 1,
      axisLabel,
      splitLine: { lineStyle: { color: colors.divider } },
    },
  };
}

const ROUND_TOP = [5, 5, 0, 0];

/** Regular hours, with overtime stacked on them. */
export function createHoursOption(input: WeeklyChartInput): ChartOption {
  const { weeks, colors } = input;
  const series = { type: 'bar', stack: 'paid', silent: true, barCategoryGap: '32%' } as const;
  return {
    ...createAxes(input),
    series: [
      {
        ...series,
        color: colors.primary,
        data: weeks.map(({ paidMin, overtimeMin }) => ({
          value: toHours(paidMin - overtimeMin),
          itemStyle: { borderRadius: overtimeMin > 0 ? 0 : ROUND_TOP },
        })),
      },
      {
        ...series,
        color: colors.statusOvertime,
        // A few minutes of overtime would otherwise be less than a pixel high.
        barMinHeight: 2,
        itemStyle: { borderRadius: ROUND_TOP },
        data: weeks.map(({ overtimeMin }) => (overtimeMin > 0 ? toHours(overtimeMin) : null)),
      },
    ],
  };
}

export function createOvertimeOption(input: WeeklyChartInput): ChartOption {
  const { weeks, colors } = input;
  const color = colors.statusOvertime;
  return {
    ...createAxes(input),
    series: {
      type: 'line',
      silent: true,
      clip: false,
      symbol: 'circle',
      showAllSymbol: true,
      itemStyle: { color },
      lineStyle: { color, width: 2, join: 'round', cap: 'round' },
      areaStyle: { color: getTint(color), opacity: 1 },
      data: weeks.map(({ overtimeMin }, index) => ({
        value: toHours(overtimeMin),
        symbolSize: index === weeks.length - 1 ? 2 * MARKER_RADIUS : 0,
      })),
    },
  };
}

export const SHARE_BAR_HEIGHT = 8;

/** One horizontal bar that fills `percent` of its track. */
export function createShareOption(share: {
  percent: number;
  color: string;
  trackColor: string;
}): ChartOption {
  const borderRadius = SHARE_BAR_HEIGHT / 2;
  return {
    grid: { left: 0, top: 0, right: 0, bottom: 0, outerBoundsMode: 'none' },
    xAxis: { type: 'value', max: 100, show: false },
    yAxis: { type: 'category', data: [''], show: false },
    series: {
      type: 'bar',
      silent: true,
      barWidth: SHARE_BAR_HEIGHT,
      barMinHeight: SHARE_BAR_HEIGHT,
      showBackground: true,
      backgroundStyle: { color: share.trackColor, borderRadius },
      itemStyle: { color: share.color, borderRadius },
      data: [share.percent],
    },
  };
}
