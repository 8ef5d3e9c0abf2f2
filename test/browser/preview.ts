import type { Page } from '@playwright/test';
import { parseInstant } from '../builders/entities';
import type { Scene } from '../scenes/scene';

export interface Device {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  uses24HourClock: boolean;
  textScale: number;
}

export const PHONE: Device = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  uses24HourClock: true,
  textScale: 1,
};

/** Sets the size and the safe-area insets, which the page reads as a phone's. */
async function setScreen(page: Page, { width, height, insets }: Device) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function emulateDevice(page: Page, device: Device) {
  await setScreen(page, device);
  await page.evaluate(({ uses24HourClock, textScale }) => {
    // The failure screens replace the dev shell.
    if (!globalThis.devTools) return;
    globalThis.devTools.localeOverrides.uses24HourClock = uses24HourClock;
    globalThis.devTools.setTextScale(textScale);
    globalThis.devTools.lifecycle.enterForeground();
  }, device);
}

/** Resolves when the DOM has not changed for 250 ms, or after 3 s of continuous change. */
export function waitForIdle(page: Page) {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        let idleTimeout = setTimeout(resolve, 250);
        setTimeout(resolve, 3000);
        new MutationObserver(() => {
          clearTimeout(idleTimeout);
          idleTimeout = setTimeout(resolve, 250);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
  );
}

/** Resolves when no query is fetching, or after 10 s in a scene that shows a loading state. */
function waitForQueries(page: Page) {
  return page.evaluate(async () => {
    const deadline = performance.now() + 10_000;
    while (globalThis.devTools?.queryClient.isFetching() > 0 && performance.now() < deadline) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Opens `scene` with a stopped clock, runs its steps, and returns the page's uncaught errors. */
export async function openScene(page: Page, scene: Omit<Scene, 'name'>, device = PHONE) {
  const {
    scenario = 'nurse',
    now = '2027-01-19 06:18',
    path = '/',
    entities,
    deviceState,
    configure,
  } = scene;
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  // The data is loaded once, so that a reload shows what the app stored.
  await page.addInitScript(`
    globalThis.launchOptions = {
      ...${JSON.stringify({ now: parseInstant(now), isPanelHidden: true })},
      ...(sessionStorage.hasLaunched ? {} : ${JSON.stringify({ scenario, entities, deviceState })}),
      configure: ${String(configure)},
    };
    sessionStorage.hasLaunched = true;`);
  await setScreen(page, device);
  await page.goto(`${process.env.PREVIEW_URL}${path}`);
  await page
    .locator('[role=button], [role=tab]')
    .first()
    .waitFor({ state: 'attached', timeout: 60_000 });
  await emulateDevice(page, device);
  await scene.steps?.(page, { isTablet: device.width >= 768 });
  await waitForQueries(page);
  await waitForIdle(page);
  return pageErrors;
}

export function setNow(page: Page, dateTime: string) {
  return page.evaluate((now) => {
    globalThis.devTools.time.setNow(now);
    globalThis.devTools.lifecycle.enterForeground();
  }, parseInstant(dateTime));
}

/** A string `name` matches exactly. */
export function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Types `text` into the `TimeField` whose label is `label`. */
export async function enterTime(page: Page, label: string, text: string) {
  await press(page, new RegExp(`^${label}, `));
  await page.getByRole('textbox', { name: 'Time', exact: true }).fill(text);
  await press(page, 'Done');
}

/** Scrolls the first element that matches `text` to the top. A string `text` matches exactly. */
export function scrollToText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
}
