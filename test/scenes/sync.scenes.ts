import type { Page } from '@playwright/test';
import { press } from '../browser/preview';
import { buildShift } from '../builders/entities';
import type { Scene } from './scene';

const SYNC_ON = { path: '/settings', deviceState: { proUnlocked: true, syncEnabled: true } };

/** Waits for `text`, and scrolls the sync section to the middle of the screen. */
async function showText(page: Page, text: string | RegExp) {
  const element = page.getByText(text, { exact: true });
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

async function openTurnOffDialog(page: Page) {
  await showText(page, /^Last synced/);
  await press(page, 'Cloud sync', 'switch');
}

async function resetServerCopy(page: Page) {
  await showText(page, /^Last synced/);
  await page.evaluate(() => globalThis.devTools.sync.account.erase());
  await press(page, 'Sync now');
  await showText(page, 'Your synced data was reset');
}

export const scenes: Scene[] = [
  { ...SYNC_ON, name: 'sync-synced', steps: (page) => showText(page, /^Last synced/) },
  {
    ...SYNC_ON,
    name: 'sync-first-upload',
    entities: { Shift: Array.from({ length: 700 }, () => buildShift({ date: '2020-01-01' })) },
    configure: ({ sync }) => Object.assign(sync, { remainingResponseCount: 2 }),
    steps: (page) => showText(page, 'Uploading your records'),
  },
  {
    ...SYNC_ON,
    name: 'sync-unavailable',
    configure: ({ network }) => Object.assign(network, { isOnline: false }),
    steps: (page) => showText(page, /changes waiting$/),
  },
  {
    ...SYNC_ON,
    name: 'sync-unauthorized',
    configure: ({ sync }) => Object.assign(sync, { refusalCode: 'unauthorized' }),
    steps: (page) => showText(page, 'Confirm your purchase to sync'),
  },
  {
    ...SYNC_ON,
    name: 'sync-account-full',
    configure: ({ sync }) => Object.assign(sync, { refusalCode: 'accountFull' }),
    steps: (page) => showText(page, 'The server’s copy is full'),
  },
  { ...SYNC_ON, name: 'sync-data-reset', steps: resetServerCopy },
  {
    ...SYNC_ON,
    name: 'sync-paused-on-home',
    path: '/',
    configure: ({ sync }) => Object.assign(sync, { refusalCode: 'epochChanged' }),
    steps: (page) => page.getByText('Your synced data was reset').waitFor(),
  },
  { ...SYNC_ON, name: 'sync-turn-off', steps: openTurnOffDialog },
  {
    ...SYNC_ON,
    name: 'sync-off',
    async steps(page) {
      await openTurnOffDialog(page);
      await press(page, 'Turn off');
      await showText(page, 'Erase the server’s copy');
    },
  },
];
