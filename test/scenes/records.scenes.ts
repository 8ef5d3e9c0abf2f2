import type { Page } from '@playwright/test';
import { press } from '../browser/preview';
import type { Scene } from './scene';

async function pickFile(page: Page, files: Parameters<Page['setInputFiles']>[1]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Restore from a file/);
  await (await chooser).setFiles(files);
  await page.getByRole('button', { name: /^(Restore|Choose file)$/ }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'settings-data',
    path: '/settings',
    deviceState: { lastBackupAt: Date.parse('2027-01-03T12:00Z') },
    steps: (page) => page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'restore-preview',
    path: '/settings',
    async steps(page) {
      const download = page.waitForEvent('download');
      await press(page, /^Back up to a file/);
      await pickFile(page, await (await download).path());
    },
  },
  {
    name: 'restore-refused',
    scenario: 'empty',
    path: '/settings',
    steps: (page) =>
      pickFile(page, {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(
          '{"format":"shift-planner-backup","version":1,"exportedAt":"19/01/27"}',
        ),
      }),
  },
  {
    name: 'delete-all',
    scenario: 'empty',
    path: '/settings',
    steps: (page) => press(page, 'Delete all data'),
  },
  {
    name: 'delete-all-synced',
    scenario: 'empty',
    path: '/settings',
    deviceState: { proUnlocked: true, syncEnabled: true },
    steps: (page) => press(page, 'Delete all data'),
  },
  { name: 'privacy', scenario: 'empty', path: '/privacy' },
  {
    name: 'failure-disk-full',
    scenario: 'empty',
    path: '/privacy',
    async steps(page) {
      await page.evaluate(() => Object.assign(globalThis.devTools.disk, { isFull: true }));
      await press(page, 'Send crash reports', 'switch');
    },
  },
  {
    name: 'failure-database',
    scenario: 'empty',
    configure: ({ disk }) => Object.assign(disk, { isCorrupt: true }),
  },
  {
    name: 'failure-render',
    scenario: 'empty',
    steps: (page) => page.evaluate(() => globalThis.devTools.showBoundary(new Error('Scene'))),
  },
];
