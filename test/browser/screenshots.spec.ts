import { expect, test } from '@playwright/test';
import { listScenes } from '../scenes/scene';
import { emulateDevice, openScene, PHONE, waitForIdle, type Device } from './preview';

const TABLET_INSETS = { top: 24, bottom: 20 };

/** Each group shares one page load. A variant's name ends the file name. */
const VARIANT_GROUPS: Record<string, Record<string, Device>> = {
  phone: {
    '390': PHONE,
    '320': {
      ...PHONE,
      width: 320,
      height: 640,
      insets: { top: 20, bottom: 0 },
      uses24HourClock: false,
    },
    '430': { ...PHONE, width: 430, height: 932, uses24HourClock: false },
    'large-text': { ...PHONE, textScale: 2 },
  },
  tablet: {
    'tablet-landscape': { ...PHONE, width: 1180, height: 820, insets: TABLET_INSETS },
    'tablet-portrait': { ...PHONE, width: 820, height: 1180, insets: TABLET_INSETS },
  },
};

/** `VARIANTS` is a regular expression over names such as `dark-390`. */
const variantPattern = new RegExp(process.env.VARIANTS ?? '');

for (const scene of listScenes()) {
  for (const [groupName, devices] of Object.entries(VARIANT_GROUPS)) {
    const variants = Object.entries(devices)
      .flatMap(([deviceName, device]) =>
        (['light', 'dark'] as const).map((colorScheme) => ({
          name: `${colorScheme}-${deviceName}`,
          colorScheme,
          device,
        })),
      )
      .filter(({ name }) => variantPattern.test(name));
    if (variants.length === 0) continue;

    test(`${scene.name} on a ${groupName}`, async ({ page }) => {
      const pageErrors = await openScene(page, scene, Object.values(devices)[0]);
      await page.mouse.move(0, 0);
      for (const { name, colorScheme, device } of variants) {
        await page.emulateMedia({ colorScheme });
        await emulateDevice(page, device);
        await waitForIdle(page);
        await page.screenshot({ path: `screenshots/${scene.name}-${name}.png` });
      }
      expect(pageErrors).toEqual([]);
    });
  }
}
