import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { COMPOUNDING_INPUTS } from '../test/support/calculatorChecks';
import { expect, serveBuildCopy, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

// One string from each development module that could reach a bundle.
const DEVELOPMENT_MARKERS = {
  'dev/DevApp.tsx': 'Load sample records',
  'dev/devServices.ts': 'sample-key',
  'dev/namespacedStorage.ts': 'development:',
  'dev/sampleRecords.ts': 'sample-closed-',
  'test/standIns/standInPriceSource.ts': 'SAMPLE DATA, not a real price',
};

function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

test('the production build holds nothing from dev/ or test/', async ({ build }) => {
  const paths = (await readdir(build.directory, { recursive: true })).filter((path) =>
    /\.(js|html|json)$/.test(path),
  );
  const buildText = (
    await Promise.all(paths.map((path) => readFile(join(build.directory, path), 'utf8')))
  ).join();
  expect(buildText.includes('api.twelvedata.com')).toBe(true);
  for (const [sourcePath, marker] of Object.entries(DEVELOPMENT_MARKERS)) {
    expect(await readFile(sourcePath, 'utf8')).toContain(marker);
    expect(buildText.includes(marker), sourcePath).toBe(false);
  }
});

test('the manifest describes an installable app', async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Stopline', display: 'standalone', start_url: '/' });
  for (const { src } of manifest.icons) {
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  }
});

test('after one visit, every screen works with the server gone', async ({ app, page }) => {
  const { origin, dispose } = await serveBuildCopy();
  await app.openWithRecords(`${origin}/`);
  await waitForServiceWorker(page);
  await dispose();

  for (const [path, text] of [
    ['/saved', 'XYZ pullback'],
    ['/plans', '200 shares'],
    ['/plans/sample-active-3', 'Close trade'],
    ['/review', '4R'],
    ['/settings', 'Clear all data'],
  ]) {
    await page.goto(origin + path);
    await app.expectText(text);
  }
  await page.goto(`${origin}/calculators/compounding`);
  await app.fillFields(COMPOUNDING_INPUTS);
  await app.expectText('15k');
  expect(await page.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual([
    'loaded',
    'loaded',
  ]);
});

test('an update takes effect on a later launch and keeps the data', async ({ app, page }) => {
  const { directory, origin, dispose } = await serveBuildCopy();
  await app.openWithRecords(`${origin}/`);
  await waitForServiceWorker(page);
  const expected = await app.readStorage();

  const replaceInFile = async (name, pattern, replacement) => {
    const path = join(directory, name);
    await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
  };
  await replaceInFile('index.html', '<body>', '<body data-version="next">');
  await replaceInFile('service-worker.js', 'url:"index.html",revision:"', '$&next');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));

  await expect(async () => {
    await page.goto('about:blank');
    await page.goto(origin);
    expect(await page.locator('body').getAttribute('data-version')).toBe('next');
  }).toPass();
  await app.expectText('4 open');
  expect(await app.readStorage()).toEqual(expected);
  await dispose();
});
