import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../App';
import { createStandInServices } from '../standIns/standInServices';

/** Launches the whole app from a stopline:// link, and returns its services. */
export async function launchApp(path = '', overrides = {}) {
  const services = createStandInServices(overrides);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`stopline://${path}`);
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

/** Presses the last match, which is the one in a dialog if a dialog is open. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), String(value));
  }
}

export function expectResults(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    expect(screen.getByTestId(`result:${label}`)).toHaveTextContent(text);
  }
}

export async function launchWithNewPlan() {
  const services = await launchApp('calculators/fixed-dollar-risk');
  fillFields({ Ticker: 'XYZ', 'Risk amount': 200, 'Entry price': 50, 'Stop price': 48 });
  await pressControl('Make trade plan');
  await screen.findByText('Mark open');
  return services;
}
