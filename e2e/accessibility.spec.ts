import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { runScenario, SCENARIO_NAMES } from './support/screenScenarios';

test.slow();

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(
      ({ id, impact }) => impact === 'serious' || impact === 'critical' || id === 'meta-viewport',
    )
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** Runs in the page. Returns the texts that extend sideways past an ancestor, or are cut off. */
function listClippedTexts() {
  const TOLERANCE = 2;
  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (!textContent.trim() || !parentElement.checkVisibility()) continue;
    const textBox = parentElement.getBoundingClientRect();
    let isClipped =
      parentElement instanceof HTMLElement &&
      parentElement.scrollWidth > parentElement.clientWidth + TOLERANCE;
    for (let ancestor = parentElement; ancestor && !isClipped; ancestor = ancestor.parentElement) {
      const { left, right, width } = ancestor.getBoundingClientRect();
      isClipped =
        width > 0 && (textBox.left < left - TOLERANCE || textBox.right > right + TOLERANCE);
    }
    if (isClipped) clippedTexts.push(textContent);
  }
  const clippedInputs = [...document.querySelectorAll('input[inputmode="decimal"]')].filter(
    (input) => input.scrollWidth > input.clientWidth + TOLERANCE,
  );
  return [...clippedTexts, ...clippedInputs.map((input) => input.value)];
}

for (const scenarioName of SCENARIO_NAMES) {
  for (const [colorScheme, width] of [
    ['dark', 390],
    ['light', 1280],
  ]) {
    test(`${scenarioName}: no serious axe finding in ${colorScheme} at ${width} px`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await page.setViewportSize({ width, height: 844 });
      const inspect = async (viewName) =>
        expect.soft(await listSeriousViolations(page), viewName).toEqual([]);
      await runScenario(scenarioName, { app, inspect });
    });
  }

  for (const [condition, fontSize, scale] of [
    ['text at 200%', 32, 1],
    ['amounts in the billions', 16, 10_000_000],
  ]) {
    test(`${scenarioName}: nothing is clipped at 320 px with ${condition}`, async ({
      app,
      page,
      context,
    }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Page.enable');
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
      const inspect = (viewName) =>
        expect
          .configure({ soft: true })
          .poll(() => page.evaluate(listClippedTexts), { message: viewName, timeout: 3000 })
          .toEqual([]);
      await runScenario(scenarioName, { app, inspect, scale });
      await expect(page.locator('html')).toHaveCSS('font-size', `${fontSize}px`);
    });
  }
}
