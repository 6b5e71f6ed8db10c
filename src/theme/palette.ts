export type Hue =
  'primary' | 'teal' | 'accent' | 'secondary' | 'success' | 'warning' | 'danger' | 'slate';

type Shades = {
  /** For arcs, bars and dashes, never text. */
  graphic: string;
  /** For text, icons and solid fills. */
  ink: string;
  /** 12% graphic mixed into surface. Opaque, since a translucent one muddies on warm paper. */
  tint: string;
};

export type Palette = Record<Hue, Shades> & {
  isDark: boolean;
  background: string;
  surface: string;
  /** Tracks and disabled controls. */
  sunken: string;
  border: string;
  /** The edge of a field. */
  outline: string;
  text: string;
  muted: string;
  onFill: string;
  scrim: string;
  shadow: string;
};

export const LIGHT: Palette = {
  isDark: false,
  background: '#f8f5f2',
  surface: '#ffffff',
  sunken: '#f1eeea',
  border: '#e2e2e2',
  outline: '#828da1',
  text: '#3d405b',
  muted: '#5a677e',
  onFill: '#ffffff',
  scrim: '#0f111780',
  shadow: '0 2px 8px #0f11170f',
  primary: { graphic: '#5d8bf4', ink: '#2a5cd6', tint: '#ecf1fe' },
  teal: { graphic: '#14a08f', ink: '#0b7065', tint: '#e3f4f2' },
  accent: { graphic: '#ec6809', ink: '#a84804', tint: '#fdede1' },
  secondary: { graphic: '#8a70d6', ink: '#6e4ecc', tint: '#f1eefa' },
  success: { graphic: '#34d399', ink: '#197352', tint: '#e7faf3' },
  warning: { graphic: '#f4b740', ink: '#895d08', tint: '#fef6e8' },
  danger: { graphic: '#e57373', ink: '#c12424', tint: '#fceeee' },
  slate: { graphic: '#828da1', ink: '#5a677e', tint: '#f0f1f4' },
};

export const DARK: Palette = {
  isDark: true,
  background: '#0f1117',
  surface: '#181b24',
  sunken: '#222631',
  border: '#2a2d36',
  outline: '#6b7385',
  text: '#f8f9fa',
  muted: '#b0b7c3',
  onFill: '#0f1117',
  scrim: '#000000b3',
  shadow: '0 0 0 #00000000',
  primary: { graphic: '#6ea8fe', ink: '#6ea8fe', tint: '#222c3e' },
  teal: { graphic: '#3fd6c0', ink: '#3fd6c0', tint: '#1d3137' },
  accent: { graphic: '#ff8b3d', ink: '#ff8b3d', tint: '#342827' },
  secondary: { graphic: '#a58cff', ink: '#a58cff', tint: '#29293e' },
  success: { graphic: '#3ddc97', ink: '#3ddc97', tint: '#1c3232' },
  warning: { graphic: '#f4c04e', ink: '#f4c04e', tint: '#322f29' },
  danger: { graphic: '#f05b59', ink: '#f05b59', tint: '#32232a' },
  slate: { graphic: '#b0b7c3', ink: '#b0b7c3', tint: '#2a2e37' },
};

/** A colour that text or an icon may take. */
export type Tone = Hue | 'text' | 'muted' | 'onFill';

export function inkOf(palette: Palette, tone: Tone): string {
  const colour = palette[tone];
  return typeof colour === 'string' ? colour : colour.ink;
}
