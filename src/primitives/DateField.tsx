// A date field that opens the system's date picker.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { formatDate, toCalendarDate } from '../domain/calendarDate';
import { Button } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame, getFieldBorderClass } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { ColorSchemeContext } from './Theme';
import { Touchable } from './Touchable';

/** Uses local noon, which no daylight saving change moves to another day. */
function toLocalTime(date: string): Date {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function DateField({ value, maxDate, onChange, ...frameProps }: DateFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    mode: 'date' as const,
    value: value ? toLocalTime(value) : new Date(),
    maximumDate: maxDate ? toLocalTime(maxDate) : undefined,
    onValueChange(_event: unknown, time: Date) {
      onChange(toCalendarDate(time));
    },
  };

  const togglePicker = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsPickerOpen(!isPickerOpen);
  };

  const valueText = value ? formatDate(value) : 'Not set';
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={valueText}
        onPress={togglePicker}
        className={`flex-row items-center rounded-control border bg-page px-3 ${getFieldBorderClass(Boolean(frameProps.error), isPickerOpen)}`}
      >
        <Text variant="mono-sm" color={value ? 'ink' : 'faint'} className="flex-1">
          {valueText}
        </Text>
        <Icon name="calendar" color="faint" size={16} />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker {...pickerProps} display="inline" themeVariant={colorScheme} />
      )}
      {frameProps.isOptional && value !== '' && (
        <Button variant="plain" label="Clear date" onPress={() => onChange('')} />
      )}
    </FieldFrame>
  );
}
