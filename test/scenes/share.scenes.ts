import { buildShift, buildWorkplace } from '../builders/entities';
import { press } from '../browser/preview';
import type { Scene } from './scene';

const SHARE = { path: '/share', deviceState: { proUnlocked: true } };

const workplace = buildWorkplace({
  name: 'St Bartholomew’s Community Nursing Home',
  colour: '#2B7D32',
});

export const scenes: Scene[] = [
  {
    name: 'share-month',
    ...SHARE,
    async steps(page) {
      const downloadEvent = page.waitForEvent('download');
      await press(page, 'Share picture');
      await (await downloadEvent).saveAs('screenshots/share-exported-picture.png');
    },
  },
  {
    name: 'share-week-with-notes',
    ...SHARE,
    entities: {
      Workplace: [workplace],
      Shift: [buildShift({ date: '2027-01-20', note: 'Can someone pick up the kids at three?' })],
    },
    async steps(page) {
      await press(page, 'This week', 'radio');
      await press(page, 'Include notes', 'switch');
      await page.getByText(/pick up the kids/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'share-calendar-file', ...SHARE, steps: (page) => press(page, 'Calendar file', 'radio') },
  { name: 'share-range-too-long', ...SHARE, path: '/share?fromDate=2027-01-01&toDate=2027-03-31' },
  { name: 'share-empty', ...SHARE, scenario: 'empty' },
];
