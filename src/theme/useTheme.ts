import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from './palette';
import type { Settings } from '../core/settings/settings';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePaletteFor(theme: Settings['theme']): Palette {
  const system = useColorScheme();
  return (theme === 'system' ? system : theme) === 'dark' ? DARK : LIGHT;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes the hook for the styles at a file's foot. They are built once for each palette. */
export function themedStyles<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? build(palette);
    built.set(palette, styles);
    return styles;
  };
}
