import { press } from '../browser/preview';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'wearables-guide', path: '/wearables' },
  {
    name: 'wearables-confirm-clock-in',
    path: '/clock-action?action=clockIn',
    now: '2027-01-19 06:58',
  },
  {
    name: 'wearables-confirm-clock-out',
    path: '/clock-action?action=clockOut',
    now: '2027-01-19 14:24',
    configure: ({ watch }) =>
      watch.deliverCommands([
        {
          version: 1,
          id: crypto.randomUUID(),
          action: 'clockIn',
          tappedAt: Date.parse('2027-01-19T06:58Z'),
        },
      ]),
    steps: (page) => page.getByText('Clock out now?').waitFor(),
  },
  { name: 'wearables-confirm-outdated', path: '/clock-action?action=clockOut' },
  {
    name: 'wearables-unapplied-punches',
    now: '2027-01-19 07:10',
    async steps(page) {
      await press(page, 'Clock In');
      await page.evaluate(() =>
        globalThis.devTools.watch.deliverCommands([
          {
            version: 1,
            id: crypto.randomUUID(),
            action: 'clockOut',
            tappedAt: Date.parse('2027-01-18T15:20Z'),
          },
          {
            version: 1,
            id: crypto.randomUUID(),
            action: 'clockIn',
            tappedAt: Date.parse('2027-01-19T06:58Z'),
          },
        ]),
      );
      await page.getByText('Fix session').scrollIntoViewIfNeeded();
    },
  },
];
