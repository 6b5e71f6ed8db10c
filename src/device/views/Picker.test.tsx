import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import Picker from './Picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function nativePropsFor(props) {
  await render(
    <Picker {...props} locale={{}} renderButton={(open) => <Text onPress={open}>Open</Text>} />,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall[0];
  await fireEvent.press(screen.getByText('Open'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test.each([
  ['date', '2026-03-29'],
  ['time', '00:30'],
])('a %s goes to the platform’s picker and comes back as %s', async (mode, value) => {
  const onChange = jest.fn();
  const native = await nativePropsFor({ mode, value, onChange });

  native.onValueChange({}, native.value);

  expect(native.timeZoneName).toBe('UTC');
  expect(onChange).toHaveBeenCalledWith(value);
});
