// Takes the README's screenshots from the production build, with the sample records.
import { chromium } from '@playwright/test';

import { AppDriver, BASE_SIZER_INPUTS } from '../e2e/support/AppDriver';
import { getLaunchOptions } from './chromium';
import { serveDirectory } from './serveDirectory';

const CHART_DELAY_MS = 1500;

const SCENES = {
  async sizer(app) {
    await app.openCalculator('fixed-dollar-risk', { 'Target price': 56, ...BASE_SIZER_INPUTS });
  },
  async 'long-call'(app) {
    await app.openCalculator('long-call', {
      Ticker: 'QRS',
      'Strike price': 100,
      Premium: 3,
      'Stock price': 98,
      'Target price': 110,
    });
  },
  async plans(app) {
    await app.pressRow('Trade plans');
  },
  async review(app) {
    await app.page.emulateMedia({ colorScheme: 'light' });
    await app.page.goto('/review');
  },
};

const server = await serveDirectory('dist');
const browser = await chromium.launch(getLaunchOptions());
for (const [name, prepareScene] of Object.entries(SCENES)) {
  const page = await browser.newPage({
    baseURL: server.origin,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    locale: 'en-US',
  });
  const app = new AppDriver(page);
  await app.openWithRecords('/');
  await prepareScene(app);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(CHART_DELAY_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
await browser.close();
server.close();
