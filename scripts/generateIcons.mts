// Draws the app icons and splash images from the brand mark.
import { chromium } from '@playwright/test';

import mark from '../src/components/brandMark.json';
import tokens from '../src/primitives/tokens.json';
import { getLaunchOptions } from './chromium';

const { dark, light } = tokens.colors;

// `markScale` keeps the mark inside the area that each platform's mask leaves visible.
const IMAGES = [
  { path: 'assets/icon.png', size: 1024, markScale: 0.64, cornerRadius: 0 },
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.46 },
  { path: 'assets/splash-dark.png', size: 1024, markScale: 0.8 },
  { path: 'assets/splash-light.png', size: 1024, markScale: 0.8, colors: light },
  { path: 'public/icons/icon-192.png', size: 192, markScale: 0.72, cornerRadius: 22 },
  { path: 'public/icons/icon-512.png', size: 512, markScale: 0.72, cornerRadius: 22 },
  { path: 'public/icons/icon-maskable-512.png', size: 512, markScale: 0.58, cornerRadius: 0 },
];

const browser = await chromium.launch(getLaunchOptions());
for (const { path, size, markScale, cornerRadius, colors = dark } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const offset = 50 * (1 - markScale);
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.page}"/>`;
  await page.setContent(`
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${background}
      <g transform="translate(${offset} ${offset}) scale(${(100 * markScale) / 24})" fill="none"
         stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
        <path d="${mark.priceLine}" stroke="${colors.ink}"/>
        <path d="${mark.stopLine}" stroke="${colors.focus}"/>
      </g>
    </svg>`);
  await page.screenshot({ path, omitBackground: cornerRadius !== 0 });
}
await browser.close();
