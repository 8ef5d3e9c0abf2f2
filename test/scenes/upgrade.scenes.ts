import type { Page } from '@playwright/test';
import { press } from '../browser/preview';
import type { Scene } from './scene';

const UPGRADE = { scenario: 'empty', path: '/upgrade' };
const buyPro = (page: Page) => press(page, /^Buy Pro/);

async function buyAndWaitForOutcome(page: Page) {
  await buyPro(page);
  await page.getByRole('alert').waitFor();
}

export const scenes: Scene[] = [
  { name: 'upgrade-offer', ...UPGRADE },
  { name: 'upgrade-insights-tab', ...UPGRADE, path: '/insights' },
  {
    name: 'upgrade-loading-price',
    ...UPGRADE,
    configure: ({ entitlements }) => (entitlements.store.isResponding = false),
  },
  {
    name: 'upgrade-buying',
    ...UPGRADE,
    configure: ({ entitlements }) => (entitlements.serverTimeoutMs = 600_000),
    steps: buyPro,
  },
  {
    name: 'upgrade-pending',
    ...UPGRADE,
    configure: ({ entitlements }) => (entitlements.store.paymentOutcome = 'pending'),
    steps: buyAndWaitForOutcome,
  },
  {
    name: 'upgrade-cancelled',
    ...UPGRADE,
    configure: ({ entitlements }) => (entitlements.store.paymentOutcome = 'cancelled'),
    steps: buyAndWaitForOutcome,
  },
  {
    name: 'upgrade-refused',
    ...UPGRADE,
    configure: ({ entitlements }) => (entitlements.store.paymentOutcome = 'refused'),
    steps: buyAndWaitForOutcome,
  },
  {
    name: 'upgrade-timeout',
    ...UPGRADE,
    configure: ({ entitlements }) => (entitlements.serverTimeoutMs = 0),
    steps: buyAndWaitForOutcome,
  },
  {
    name: 'upgrade-store-unavailable',
    ...UPGRADE,
    configure: ({ network }) => (network.isOnline = false),
  },
  {
    name: 'upgrade-nothing-to-restore',
    ...UPGRADE,
    steps: (page) => press(page, 'Restore purchase'),
  },
  { name: 'upgrade-success', ...UPGRADE, steps: buyAndWaitForOutcome },
];
