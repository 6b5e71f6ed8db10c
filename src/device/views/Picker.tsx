import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { PickerProps } from './types';

const RANGE = { minimumDate: new Date('1971-01-01'), maximumDate: new Date('2099-12-31') };

// The picker speaks in Dates. Pinning both sides to UTC keeps the wall-clock value from moving.
export default function Picker({
  mode,
  label,
  value,
  locale,
  onChange,
  renderButton,
}: PickerProps): ReactElement {
  const shared = {
    mode,
    timeZoneName: 'UTC',
    ...RANGE,
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_event: unknown, picked: Date): void {
      const text = picked.toISOString();
      onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
    },
  };

  if (Platform.OS === 'ios')
    return <DateTimePicker {...shared} display="compact" accessibilityLabel={label} />;
  return renderButton(() =>
    DateTimePickerAndroid.open({ ...shared, is24Hour: locale.uses24HourClock }),
  );
}
