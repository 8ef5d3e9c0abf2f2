import { screen } from '@testing-library/react-native';
import { buildPayPolicy, buildSession, buildWorkplace } from '../builders/entities';
import { layOutChart } from '../support/layOutChart';
import { openTab, press, renderApp } from '../support/renderApp';

test('acceptance 10: Insights shows Upgrade, and its charts load after a purchase', async () => {
  await renderApp({
    now: '2027-01-19 18:00',
    entities: {
      Workplace: [buildWorkplace()],
      PayPolicy: [buildPayPolicy({ dailyOTThresholdMin: 420 })],
      Session: [buildSession()],
    },
  });

  await openTab('Insights');
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  expect(screen.queryByText('Hours per week')).not.toBeOnTheScreen();

  await press('Buy Pro · $9.99');

  for (const summary of [
    /paid hours per week.*average is 8:00/,
    /overtime per week. 1:00 in total/,
    /earnings by workplace. \$170.00 in total/,
  ]) {
    const chart = await layOutChart(summary);
    expect(chart.queryAll(({ type }) => type === 'RNSVGPath')).not.toHaveLength(0);
  }
});
