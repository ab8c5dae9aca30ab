// Operates the app through the names that users see.
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createSampleRecords } from '../../dev/sampleRecords';
import { encodeChanges } from '../../src/persistence/recordCodec';

export const BASE_SIZER_INPUTS = {
  Ticker: 'XYZ',
  'Risk amount': 200,
  'Entry price': 50,
  'Stop price': 48,
};

export class AppDriver {
  constructor(readonly page: Page) {}

  /** Stores `records` before the app's first launch, and then opens `path`. */
  async openWithRecords(path, records = createSampleRecords(new Date())) {
    await this.page.goto(
      URL.canParse(path) ? new URL('/manifest.json', path).href : '/manifest.json',
    );
    await this.page.evaluate(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      encodeChanges(records),
    );
    await this.page.goto(path);
  }

  /** Returns the last match, which is the one in a dialog if a dialog is open. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getResult(label) {
    return this.page.getByTestId(`result:${label}`).filter({ visible: true });
  }

  getPlanCards() {
    return this.page.getByTestId('plan-card').filter({ visible: true });
  }

  async pressButtons(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  /** Presses the row or tile whose text starts with `title`. */
  pressRow(title) {
    return this.getControl(new RegExp(`^${title}`)).click();
  }

  selectTab(title) {
    return this.getControl(new RegExp(`^${title}`), 'tab').click();
  }

  selectOption(name) {
    return this.getControl(name, 'radio').click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(String(value));
  }

  /** Fills the fields and then leaves the last one, as finishing an edit does. */
  async editFields(valuesByLabel) {
    await this.fillFields(valuesByLabel);
    await this.page.evaluate(() => document.activeElement.blur());
  }

  async expectFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await expect(this.getField(label)).toHaveValue(String(value));
  }

  async expectResults(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel))
      await expect(this.getResult(label)).toHaveText(text);
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  async openCalculator(calculatorId, inputs = {}) {
    await this.page.goto(`/calculators/${calculatorId}`);
    await this.fillFields(inputs);
  }

  async makePlan(calculatorId = 'fixed-dollar-risk', inputs = BASE_SIZER_INPUTS) {
    await this.openCalculator(calculatorId, inputs);
    await this.pressButtons('Make trade plan');
    await expect(this.getControl('Mark open')).toBeVisible();
  }

  async confirmDialog(buttonName, inputs) {
    await this.pressButtons(buttonName);
    await this.fillFields(inputs);
    await this.pressButtons('Confirm');
  }

  async saveCalculation(name) {
    await this.pressButtons('Save');
    await this.fillFields({ Name: name });
    await this.pressButtons('Save');
  }

  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButtons(buttonName),
    ]);
    return readFile(await download.path(), 'utf8');
  }

  async pickBackup(text) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons('Restore'),
    ]);
    await fileChooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  /** Returns the stored JSON of every key that contains `keyPart`, by key. */
  async readStorage(keyPart = '') {
    const entries = JSON.parse(
      await this.page.evaluate(() => JSON.stringify(Object.entries(localStorage))),
    );
    return Object.fromEntries(entries.filter(([key]) => key.includes(keyPart)));
  }

  async readStoredPlans() {
    return Object.values(await this.readStorage('/plan/')).map((json) => JSON.parse(json));
  }
}
