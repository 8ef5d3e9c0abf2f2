import { chromium } from '@playwright/test';
import { HERO_COLORS, LIGHT_COLORS } from '../../src/ui/theme/colors';
import { findChromium } from '../node/findChromium';

interface IconStyle {
  fileName: string;
  /** The mark's size relative to the canvas. Android masks an adaptive icon to its middle 61%. */
  scale: number;
  background?: string;
  monochromeColor?: string;
}

const CANVAS_SIZE = 1024;

const ICONS: IconStyle[] = [
  { fileName: 'icon.png', scale: 1, background: LIGHT_COLORS.heroSurface },
  { fileName: 'adaptive-icon.png', scale: 0.7 },
  { fileName: 'monochrome-icon.png', scale: 0.7, monochromeColor: HERO_COLORS.text },
];

/** Home's progress ring, with clock hands that form a check mark. */
function createSvg({ scale, background = 'none', monochromeColor }: IconStyle): string {
  const arc = 'M-219 239A310 310 0 1 1 219 239';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="92">
      <path d="${arc}" stroke="${monochromeColor ?? HERO_COLORS.surfaceRaised}"/>
      <path d="${arc}" stroke="${monochromeColor ?? HERO_COLORS.statusRunning}" pathLength="100" stroke-dasharray="74 100"/>
      <path d="M-112 12L-24 100L124 -72" stroke="${HERO_COLORS.text}" stroke-width="76"/>
    </g>
  </svg>`;
}

async function generateAppIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(`<body style="margin: 0; line-height: 0">${createSvg(icon)}</body>`);
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void generateAppIcons();
