import type { TextStyle, ViewStyle } from 'react-native';

// Android finds an embedded font by its file's name and iOS by its PostScript name. These are both.
export const DISPLAY_FONT = 'Fredoka-Medium';
export const ICON_FONT = 'Ionicons';

export const TYPE = {
  wordmark: { fontFamily: DISPLAY_FONT, fontSize: 42, lineHeight: 50 },
  screenTitle: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 30 },
  sheetTitle: { fontFamily: DISPLAY_FONT, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: DISPLAY_FONT, fontSize: 18, lineHeight: 24 },
  hero: { fontSize: 42, lineHeight: 46, fontWeight: '700', fontVariant: ['tabular-nums'] },
  stat: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const RADIUS = { chip: 8, field: 12, button: 16, card: 20, sheet: 24, pill: 999 };

export const GUTTER = 20;
export const CARD_PADDING = 16;
export const TOUCH_TARGET = 44;

/** How far text may grow where its box can't: in a day cell, a ring or the tab bar. */
export const TIGHT_TEXT_SCALE = 1.3;

/** How long a finger rests before it starts a drag instead of a tap. */
export const HOLD_MS = 300;

/** Two taps on one spot within this time are a double tap. */
export const DOUBLE_TAP_MS = 350;

export const DURATION_MS = { control: 200, sheet: 250, progress: 600 };

/** On a day or a chart a dash means "not yet"; on a control, chosen or tappable. */
export function dashed(color: string): ViewStyle {
  return { borderWidth: 1.5, borderStyle: 'dashed', borderColor: color };
}

/** For an edge that is sometimes dashed: Android keeps the dashes unless it is told otherwise. */
export function solid(color: string): ViewStyle {
  return { ...dashed(color), borderStyle: 'solid' };
}

export function tabBarHeight(bottomInset: number): number {
  return Math.max(80, 60 + bottomInset);
}
