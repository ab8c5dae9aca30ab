// Compiles the classes for a phone, as the bundler does, and renders the app with the result.
import { execFileSync } from 'node:child_process';

import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { launchApp, launchWithNewPlan, pressControl } from '../support/renderApp';

const NATIVE_CSS = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(NATIVE_CSS, { inlineRem: 16 });
});

test('a result has the mono font, its size and the theme’s colour', async () => {
  await launchWithNewPlan();
  expect(screen.getByTestId('result:Planned risk')).toHaveStyle({
    fontFamily: 'JetBrainsMono_700Bold',
    fontSize: 32,
    lineHeight: 38,
    color: 'rgba(16, 23, 34, 1)',
  });
});

test('a number field has the bundled mono font', async () => {
  await launchWithNewPlan();
  expect(screen.getByLabelText('Entry price')).toHaveStyle({
    fontFamily: 'JetBrainsMono_500Medium',
  });
});

test('a button is at least 44 points high', async () => {
  await launchWithNewPlan();
  expect(screen.getByRole('button', { name: 'Mark open' })).toHaveStyle({ minHeight: 44 });
});

test('choosing a theme changes the colours', async () => {
  await launchApp('settings');
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: 'rgba(238, 242, 247, 1)',
  });
});

test('no style keeps a value that only a browser understands', async () => {
  await launchWithNewPlan();
  await pressControl('Mark open');
  await pressControl('Close trade');
  const hostElements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const declarations = hostElements.flatMap(({ props }) =>
    Object.entries(StyleSheet.flatten(props.style) ?? {}),
  );
  expect(declarations).toContainEqual([
    'backgroundColor',
    expect.stringMatching(/^rgba\(16, 23, 34, 0\.6/),
  ]);
  expect(declarations.filter(([, value]) => /\d(rem|px)|var\(|NaN/.test(String(value)))).toEqual(
    [],
  );
});
