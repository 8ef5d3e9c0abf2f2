import SvgChart, { type SVGVNode } from '@wuba/react-native-echarts/svgChart';
import { init, use as registerModules } from 'echarts/core';
// Metro does not tree-shake, so `echarts/charts` would bundle every type of chart.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import { SVGRenderer } from 'echarts/renderers';
import { memo } from 'react';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../ui/theme/typography';
import type { ChartOption } from './chartOptions';

registerModules(SVGRenderer);

interface EChartProps {
  option: ChartOption;
  width: number;
  height: number;
}

/** The SVG renderer's painter, which ECharts types only by the methods of every renderer. */
interface SvgPainter {
  renderToVNode(): SVGVNode;
}

/** ECharts writes a font as a CSS string, where react-native-svg takes attributes. */
const TEXT_ATTRIBUTES = {
  style: undefined,
  'font-family': FONT_FAMILIES.medium,
  'font-size': TEXT_VARIANTS.micro.fontSize,
};

function applyAppFont(node: SVGVNode): SVGVNode {
  return node.tag === 'text'
    ? { ...node, attrs: { ...node.attrs, ...TEXT_ATTRIBUTES } }
    : { ...node, children: node.children?.map(applyAppFont) };
}

/** In `ssr` mode ECharts draws once, and needs no host element and no animation timer. */
function renderChart({ option, width, height }: EChartProps): SVGVNode {
  const chart = init(null, null, { renderer: 'svg', ssr: true, width, height });
  chart.setOption({ ...option, animation: false });
  const node = (chart.getZr().painter as unknown as SvgPainter).renderToVNode();
  chart.dispose();
  return applyAppFont(node);
}

/** The only module that evaluates ECharts. Import it through `Chart`. */
export const EChart = memo(function EChart(props: EChartProps) {
  // `SvgChart` reads `node` only when it mounts, and its gesture handler would block scrolling.
  return <SvgChart key={JSON.stringify(props)} node={renderChart(props)} handleGesture={false} />;
});
