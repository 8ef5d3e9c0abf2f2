import {
  buildPayPolicy,
  buildSession,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import { NO_FILTER } from '../domain/calendar/calendarFilter';
import { getDayDetails } from './getDayDetails';

test("a day's pay includes the minutes past midnight", async () => {
  const session = buildSession({
    startAt: parseInstant('2027-01-19 20:00'),
    endAt: parseInstant('2027-01-20 06:00'),
  });
  const context = await createTestContext({
    entities: {
      Workplace: [buildWorkplace()],
      PayPolicy: [buildPayPolicy({ dailyOTThresholdMin: 480 })],
      Session: [session],
    },
  });

  const { pay } = await getDayDetails(context, { date: '2027-01-19', filter: NO_FILTER });

  expect(pay).toMatchObject([{ currency: 'USD', gross: '220.00' }]);
});
