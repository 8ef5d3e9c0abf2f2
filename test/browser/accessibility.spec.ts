import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { listScenes } from '../scenes/scene';
import { openScene, waitForIdle } from './preview';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** These rules concern a browser's keyboard focus, which the phone app does not have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

async function listViolations(builder: AxeBuilder) {
  const { violations } = await builder.include('#root').setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}

async function listDarkViolations(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForIdle(page);
  return listViolations(new AxeBuilder({ page }).withRules(['color-contrast']));
}

for (const scene of listScenes()) {
  test(`${scene.name} has no page error and no WCAG violation`, async ({ page }) => {
    const pageErrors = await openScene(page, scene);
    const lightViolations = await listViolations(
      new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES),
    );
    expect([...pageErrors, ...lightViolations, ...(await listDarkViolations(page))]).toEqual([]);
  });
}
