// Behaviour that only a phone has, so that the browser tests cannot cover it.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { encodeChanges } from '../../src/persistence/recordCodec';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { BASE_TRADE, buildPlan, createCloseCommand, MARK_OPEN } from '../support/plans';
import {
  expectResults,
  fillFields,
  launchApp,
  launchWithNewPlan,
  pressControl,
} from '../support/renderApp';

function showKeyboard() {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 544, height: 300 } }));
}

function getStoredRecords({ storage }) {
  return [...storage.entries.values()].map((json) => JSON.parse(json));
}

afterEach(() => {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  jest.clearAllMocks();
});

test('number fields ask for the decimal keypad', async () => {
  await launchApp('calculators/fixed-dollar-risk');
  expect(screen.getByLabelText('Entry price')).toHaveProp('inputMode', 'decimal');
});

test('Next, above the keyboard, focuses the following field', async () => {
  await launchApp('calculators/fixed-dollar-risk');
  const focusedLabels = [];
  for (const { instance, props } of screen.UNSAFE_getAllByType(TextInput)) {
    instance.isFocused = () => props['aria-label'] === 'Entry price';
    instance.focus = () => focusedLabels.push(props['aria-label']);
  }
  showKeyboard();
  await pressControl('Next');
  expect(focusedLabels).toEqual(['Stop price']);
});

test('the separators of the phone’s region decide how a number is read', async () => {
  const getDeviceLocale = () => ({
    languageTag: 'en-DE',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  });
  await launchApp('calculators/fixed-shares', { getDeviceLocale });
  fillFields({ Shares: '2.000', 'Entry price': '1,250' });
  expectResults({ 'Position cost': '2.500,00' });
});

test('Mark open includes an edit whose field never lost focus', async () => {
  const services = await launchWithNewPlan();
  fillFields({ 'Stop price': 49 });
  await pressControl('Mark open');
  expect(getStoredRecords(services)).toMatchObject([
    { plannedRisk: 100, opening: { initialStop: 49 } },
  ]);
});

test('a fill that needs a new stop comes before the dialog that was pressed for', async () => {
  await launchWithNewPlan();
  await pressControl('Mark open');
  fillFields({ 'Entry price': 47 });
  await pressControl('Close trade');
  expect(screen.getByLabelText('New stop')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Exit price')).toBeNull();
});

test('a double tap on Make trade plan makes one plan', async () => {
  const services = await launchWithNewPlan();
  await act(async () =>
    fireEvent.press(screen.getByText('Make trade plan', { includeHiddenElements: true })),
  );
  expect(getStoredRecords(services)).toHaveLength(1);
});

test('an edit is stored when the app goes to the background', async () => {
  const services = await launchApp('settings');
  fillFields({ 'Account size': '25,000' });
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(getStoredRecords(services)).toMatchObject([{ accountSize: 25000 }]);
});

test('Mark open, Close trade and Save each give one haptic tap', async () => {
  const { playHaptic } = await launchWithNewPlan();
  await pressControl('Mark open');
  expect(playHaptic).toHaveBeenCalledTimes(1);

  await pressControl('Close trade');
  fillFields({ 'Exit price': 54 });
  await pressControl('Confirm');
  expect(playHaptic).toHaveBeenCalledTimes(2);

  await pressControl('Back');
  await pressControl('Save');
  await pressControl('Save');
  expect(playHaptic).toHaveBeenCalledTimes(3);
});

test('the system date picker sets the exit date', async () => {
  const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const services = await launchWithNewPlan();
  await pressControl('Mark open');
  await pressControl('Close trade');
  fillFields({ 'Exit price': 54 });
  await pressControl('Exit date');

  const pickerProps =
    Platform.OS === 'android'
      ? openAndroidPicker.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => pickerProps.onValueChange({}, new Date(2027, 0, 5, 23, 30)));
  await pressControl('Confirm');
  expect(getStoredRecords(services)).toMatchObject([{ exitDate: '2027-01-05' }]);
});

test('Review draws its charts with the native components', async () => {
  const plans = [buildPlan(BASE_TRADE, [MARK_OPEN, createCloseCommand(54)])];
  await launchApp('review', {
    storage: createMemoryStorage(Object.fromEntries(encodeChanges({ plans }))),
  });
  await screen.findByText('Discipline');
  await act(async () => undefined);
  const tickLabels = screen.UNSAFE_getAllByType('RNSVGTSpan').map(({ props }) => props.content);
  expect(tickLabels).toEqual(expect.arrayContaining(['400', '2R']));
});
