import { press } from '../browser/preview';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'settings', path: '/settings' },
  { name: 'settings-pay-period', path: '/settings', steps: (page) => press(page, /^Pay period/) },
  {
    name: 'settings-date-picker',
    // May 2027 has six weeks.
    now: '2027-05-19 06:18',
    path: '/settings',
    steps: (page) => press(page, /^A period starts on/),
  },
  {
    name: 'settings-week-start-confirm',
    path: '/settings',
    async steps(page) {
      await press(page, /^Week starts on/);
      await press(page, 'Sunday', 'radio');
    },
  },
  { name: 'not-found', path: '/no-such-screen' },
];
