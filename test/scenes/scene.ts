import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type { LaunchOptions } from '../../dev/preview/launchOptions';

/** One state of one screen. The screenshots and the accessibility test cover every scene. */
export interface Scene extends Pick<LaunchOptions, 'entities' | 'deviceState'> {
  /** The start of the screenshot's file name, such as `home-running`. */
  name: string;
  /** The default is `nurse`. */
  scenario?: string;
  /** `YYYY-MM-DD HH:mm` in UTC. The default is Tuesday 2027-01-19 06:18. */
  now?: string;
  path?: string;
  /** An arrow function that runs in the page, so it cannot use variables from its file. */
  configure?: LaunchOptions['configure'];
  steps?: (page: Page, layout: { isTablet: boolean }) => Promise<unknown>;
}

/** The `scenes` export of every `*.scenes.ts` file in this directory. */
export function listScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.scenes.ts'))
    .flatMap((fileName) => loadModule(`./${fileName}`).scenes);
}
