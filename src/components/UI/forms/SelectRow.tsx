import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import type { IconName } from '../Icon';
import { CheckRow, LinkRow } from '../layout/Row';
import { Sheet } from '../overlays/Sheet';

type Option<Value> = { value: Value; label: string; hint?: string; icon?: IconName };

type Props<Value> = {
  label: string;
  icon: IconName;
  hue?: Hue;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A row that shows the chosen option, and opens a sheet with all of them. */
export function SelectRow<Value>({ options, value, onChange, ...row }: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);

  function handleChoose(chosen: Value): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <LinkRow
        {...row}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={row.label} onClose={() => setOpen(false)}>
          <View role="radiogroup">
            {options.map(({ value: own, ...content }) => (
              <CheckRow
                key={content.label}
                role="radio"
                hue={row.hue}
                {...content}
                checked={own === value}
                onPress={() => handleChoose(own)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
