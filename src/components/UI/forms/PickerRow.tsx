import { Suspense, type ReactElement, type ReactNode } from 'react';

import { fullDate, timeText } from '../../../core/wording/dates';
import type { PickerProps } from '../../../device/views/types';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { useLocale } from '../../../state/stores';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { Text } from '../Text';

type Props = Pick<PickerProps, 'mode' | 'label' | 'value' | 'onChange'> & { children?: ReactNode };

/** A row that holds the platform's own date or time picker. */
export function PickerRow({ children, ...picker }: Props): ReactElement {
  const { Picker } = useNativeViews();
  const locale = useLocale();
  const { mode, label, value } = picker;
  const text = mode === 'date' ? fullDate(value, locale, 'abbreviated') : timeText(value, locale);

  const renderButton = (open: () => void): ReactElement => (
    <Touchable aria-label={`${label}, ${text}`} hitSlop={{ left: 16 }} onPress={open}>
      <Text variant="row" tone="primary" strong tight>
        {text}
      </Text>
    </Touchable>
  );

  return (
    <Row icon={mode === 'date' ? 'calendar' : 'time'} label={label}>
      <Suspense>
        <Picker {...picker} locale={locale} renderButton={renderButton} />
      </Suspense>
      {children}
    </Row>
  );
}
