import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

/** Jest has no layout, and a chart draws only once it has a width. */
export async function layOutChart(summary: RegExp, width = 330) {
  const chart = await screen.findByRole('img', { name: summary });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width } } });
  await flushUpdates();
  return chart;
}
