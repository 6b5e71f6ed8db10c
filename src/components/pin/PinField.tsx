import type { ComponentProps, ReactElement } from 'react';

import { Field } from '../UI/forms/Field';

export function PinField(props: ComponentProps<typeof Field>): ReactElement {
  return (
    <Field
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      importantForAutofill="no"
      returnKeyType="done"
      {...props}
    />
  );
}
