import type { ViewStyle } from 'react-native';

import type { CalendarDay, DayKind } from '../../core/attendance/calendar';
import { entryKindFor } from '../../core/attendance/details';
import type { DayEntry, EntryKind, Status } from '../../core/attendance/types';
import type { Hue, Palette, Tone } from '../../theme/palette';
import { dashed, solid } from '../../theme/tokens';
import type { IconName } from '../UI/Icon';

export const STATUS_LOOKS: Record<Status, { icon: IconName; hue: Hue }> = {
  office: { icon: 'business', hue: 'primary' },
  wfh: { icon: 'home', hue: 'teal' },
  leave: { icon: 'airplane', hue: 'accent' },
};

export const ENTRY_KIND_ICONS: Record<EntryKind, IconName> = {
  otherSite: 'location',
  travel: 'train',
  sick: 'medkit',
  other: 'ellipsis-horizontal-circle',
};

/** The status's icon, or that of the kind that the entry gives it. */
export function statusIcon(status: Status, entry: DayEntry | undefined): IconName {
  const kind = entry && entryKindFor(entry, status);
  return kind ? ENTRY_KIND_ICONS[kind] : STATUS_LOOKS[status].icon;
}

type DayLook = { box: ViewStyle; tone: Tone; icon?: IconName };

/** Every kind that means something has an icon, so that colour is never the only sign. */
export function dayLook(kind: DayKind, palette: Palette): DayLook {
  const edged = { ...solid(palette.border), borderWidth: 1 };
  const resting = { backgroundColor: palette.background };
  switch (kind) {
    case 'planned':
      return { box: dashed(palette.primary.graphic), tone: 'primary', icon: 'business-outline' };
    case 'plannedWfh':
      return { box: dashed(palette.teal.graphic), tone: 'teal', icon: 'home-outline' };
    case 'bookedLeave':
      return { box: dashed(palette.accent.graphic), tone: 'accent', icon: 'airplane-outline' };
    case 'unlogged':
      return { box: edged, tone: 'warning', icon: 'help-circle-outline' };
    case 'open':
      return { box: edged, tone: 'text' };
    case 'weekend':
      return { box: resting, tone: 'muted' };
    case 'dayOff':
      return { box: resting, tone: 'muted', icon: 'moon' };
    case 'holiday':
      return { box: resting, tone: 'muted', icon: 'flag' };
    default: {
      const { icon, hue } = STATUS_LOOKS[kind];
      return { box: { backgroundColor: palette[hue].tint }, tone: hue, icon };
    }
  }
}

/** A half day's cell has a second look, for its right side. */
type CellLook = DayLook & { otherHalf?: DayLook };

/** Today is filled once it is logged, and outlined until then. */
export function cellLook(
  { kind, entry }: CalendarDay,
  isToday: boolean,
  palette: Palette,
): CellLook {
  if (!entry) {
    const look = dayLook(kind, palette);
    return isToday
      ? { ...look, box: { ...look.box, ...solid(palette.text), borderWidth: 2 } }
      : look;
  }

  function lookOf(status: Status): DayLook {
    const icon = statusIcon(status, entry);
    if (!isToday) return { ...dayLook(status, palette), icon };
    return {
      box: { backgroundColor: palette[STATUS_LOOKS[status].hue].ink },
      tone: 'onFill',
      icon,
    };
  }
  return {
    ...lookOf(entry.status),
    otherHalf: entry.otherHalf ? lookOf(entry.otherHalf) : undefined,
  };
}

export function selectedLook(palette: Palette): CellLook {
  return { box: { backgroundColor: palette.text }, tone: 'onFill', icon: 'checkmark-circle' };
}
