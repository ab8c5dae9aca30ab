// Visits every screen and dialog. Each scenario calls `inspect` with the name of each view.
import { createSampleRecords } from '../../dev/sampleRecords';
import { serializeBackup } from '../../src/persistence/backup/backupFile';

/** `scale` multiplies every amount and share count. */
function listCalculatorInputs(scale) {
  const levels = { 'Entry price': 50, 'Stop price': 48, 'Target price': 56 };
  const edge = { 'Win rate': 40, 'Average win': 300 * scale, 'Average loss': 100 * scale };
  return {
    'fixed-shares': { Shares: 100 * scale, ...levels },
    'fixed-dollar': { Amount: 5030 * scale, ...levels },
    'fixed-dollar-risk': { Ticker: 'XYZ', 'Risk amount': 200 * scale, ...levels },
    'portfolio-percentage': { ...levels, 'Stop price': 52 },
    'fixed-fractional': { 'Entry price': 50, 'Stop %': 0.5 },
    'atr-stop': { 'Entry price': 187.32, ATR: 3.41, 'Target price': 188 },
    'risk-reward': levels,
    'profit-loss': { Shares: 100 * scale, 'Entry price': 50, 'Exit price': 46 },
    expectancy: edge,
    'average-down': { 'Lot 1 shares': 100 * scale, 'Lot 1 price': 40 },
  };
}

function createScaledRecords(scale) {
  const records = createSampleRecords(new Date());
  const scaleAmounts = (key, value) =>
    ['shares', 'accountSize', 'reward'].includes(key) ? value * scale : value;
  return JSON.parse(JSON.stringify(records), scaleAmounts);
}

async function inspectDialog({ app, inspect }, buttonName) {
  await app.pressRow(buttonName);
  await app.page.getByRole('dialog').waitFor();
  await inspect(`${buttonName} dialog`);
  await app.page.keyboard.press('Escape');
}

async function waitForChart(page) {
  await page.getByRole('img').locator('svg path').last().waitFor({ state: 'attached' });
}

const SCENARIOS = {
  async 'empty screens'({ app, inspect }) {
    await app.page.evaluate(() => localStorage.clear());
    for (const [path, text] of [
      ['/saved', 'No saved calculations yet.'],
      ['/plans', 'No planned trades'],
      ['/review', 'No closed trades yet'],
      ['/unknown', 'Nothing is at this link'],
    ]) {
      await app.page.goto(path);
      await app.expectText(text);
      await inspect(path);
    }
    await app.page.route(/recordScreens-/, (route) => route.abort());
    await app.openWithRecords('/plans', {
      unreadableRecords: [{ key: 'stopline/v1/plan/a', value: '{' }],
    });
    await app.expectText('This screen could not be shown');
    await inspect('recovery');
  },

  async calculators(scenario) {
    for (const [calculatorId, inputs] of Object.entries(listCalculatorInputs(scenario.scale))) {
      await scenario.app.openCalculator(calculatorId);
      await scenario.app.editFields(inputs);
      await scenario.inspect(calculatorId);
    }
    await inspectDialog(scenario, 'Help');
    await inspectDialog(scenario, 'Save');
  },

  async 'calculators with charts'({ app, inspect, scale }) {
    const call = { 'Stock price': 50, 'Strike price': 55, Premium: 2, Contracts: scale };
    for (const [calculatorId, inputs, section, sectionInputs = {}] of [
      ['covered-call', call, 'Before expiry', { 'Days to expiry': 30 }],
      ['long-call', { ...call, 'Target price': 62 }, 'Before expiry', { 'Days to expiry': 30 }],
      [
        'kelly',
        {
          'Win rate': 40,
          'Average win': 2,
          'Average loss': 1,
          'Entry price': 50,
          'Stop price': 48,
        },
        'The next 100 trades',
      ],
      ['compounding', { 'Starting balance': 10000 * scale, 'Annual return': 8, Years: 30 }],
    ]) {
      await app.openCalculator(calculatorId, inputs);
      if (section) await app.pressButtons(section);
      await app.fillFields(sectionInputs);
      await app.page.getByRole('cell').first().waitFor();
      await waitForChart(app.page);
      await inspect(calculatorId);
    }
  },

  async 'Home, Saved and Settings'(scenario) {
    const { app, inspect } = scenario;
    await app.expectText('4 open');
    await inspect('Home');
    await inspectDialog(scenario, 'Search');

    await app.selectTab('Saved');
    await app.expectText('XYZ pullback');
    await inspect('Saved');
    await inspectDialog(scenario, 'Rename');
    await inspectDialog(scenario, 'Delete');

    await app.selectTab('Settings');
    await app.editFields({ 'Price provider key': 'test-key' });
    await app.expectText('Remove key');
    await inspect('Settings');
    await inspectDialog(scenario, 'Clear all data');
    await app.pickBackup(serializeBackup(createScaledRecords(1), new Date()));
    await app.expectText('Restore this backup?');
    await inspect('Restore dialog');

    await app.openCalculator('atr-stop');
    await app.pressButtons('Fetch price');
    await inspect('fetch buttons');
  },

  async 'trade plans'(scenario) {
    const { app, inspect } = scenario;
    await app.selectTab('Trade plans');
    for (const status of ['Planned', 'Open', 'Closed']) {
      await app.selectTab(status);
      await inspect(`${status} list`);
    }
    for (const [planId, dialogNames] of [
      ['sample-active-4', ['Delete']],
      ['sample-active-3', ['Partial exit', 'Correct initial stop']],
      ['sample-active-0', ['Close trade', 'Roll call']],
      ['sample-closed-1', []],
    ]) {
      await app.page.goto(`/plans/${planId}`);
      await app.expectText('Notes');
      await inspect(planId);
      for (const dialogName of dialogNames) await inspectDialog(scenario, dialogName);
    }
  },

  async Review(scenario) {
    await scenario.app.page.goto('/review');
    await scenario.app.expectText('By setup');
    await waitForChart(scenario.app.page);
    await scenario.inspect('Review');
    await inspectDialog(scenario, 'Instrument');
    await inspectDialog(scenario, 'Breakout');
  },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export async function runScenario(scenarioName, { app, inspect, scale = 1 }) {
  await app.openWithRecords('/', createScaledRecords(scale));
  await SCENARIOS[scenarioName]({ app, inspect, scale });
}
