import type { ReactElement } from 'react';

import { SelectRow } from '../../../components/UI/forms/SelectRow';
import type { Settings } from '../../../core/settings/settings';

const THEMES = [
  { value: 'system', label: 'System', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

type Props = { theme: Settings['theme']; onChange: (theme: Settings['theme']) => void };

export function ThemeRow({ theme, onChange }: Props): ReactElement {
  return (
    <SelectRow
      icon="contrast"
      hue="secondary"
      label="Theme"
      options={THEMES}
      value={theme}
      onChange={onChange}
    />
  );
}
