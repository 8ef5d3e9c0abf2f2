import { buildPremium } from '../../../test/builders/entities';
import { buildNightPremium } from '../../../test/builders/pay';
import { listCoveredIntervals } from './premiumCoverage';

test('a weekday premium covers the whole of its day', () => {
  expect(listCoveredIntervals(buildPremium({ weekdays: [7] }), 7)).toEqual([
    { startMin: 0, endMin: 1440 },
  ]);
});

test('a Sunday night window covers Monday morning and not Monday night', () => {
  expect(listCoveredIntervals(buildNightPremium({ weekdays: [7] }), 1)).toEqual([
    { startMin: 0, endMin: 360 },
  ]);
});
