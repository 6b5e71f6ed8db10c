import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CheckRow, LinkRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import type { Settings } from '../../../core/settings/settings';

const THEMES = [
  { value: 'system', label: 'System', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

type Props = { theme: Settings['theme']; onChange: (theme: Settings['theme']) => boolean };

export function ThemeRow({ theme, onChange }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);

  function choose(value: Settings['theme']): void {
    if (onChange(value)) setOpen(false);
  }

  return (
    <>
      <LinkRow
        icon="contrast"
        hue="secondary"
        label="Theme"
        value={THEMES.find(({ value }) => value === theme)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Theme" onClose={() => setOpen(false)}>
          <View role="radiogroup">
            {THEMES.map(({ value, label, icon }) => (
              <CheckRow
                key={value}
                role="radio"
                icon={icon}
                hue="secondary"
                label={label}
                checked={value === theme}
                onPress={() => choose(value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
