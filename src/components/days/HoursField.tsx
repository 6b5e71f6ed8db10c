import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { Field } from '../UI/forms/Field';

export function HoursField(props: ComponentProps<typeof Field>): ReactElement {
  return (
    <Field
      unit="hours"
      placeholder="Such as 7.6 or 7:36"
      // The number pads have no colon, and only iOS has a keyboard that opens on digits with one.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      {...props}
    />
  );
}
