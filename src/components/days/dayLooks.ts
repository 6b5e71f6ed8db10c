import type { ViewStyle } from 'react-native';

import type { DayKind } from '../../core/attendance/calendar';
import type { Status } from '../../core/attendance/types';
import type { Hue, Palette, Tone } from '../../theme/palette';
import { dashed, solid } from '../../theme/tokens';
import type { IconName } from '../UI/Icon';

export const STATUS_LOOKS: Record<Status, { icon: IconName; hue: Hue }> = {
  office: { icon: 'business', hue: 'primary' },
  wfh: { icon: 'home', hue: 'teal' },
  leave: { icon: 'airplane', hue: 'accent' },
};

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

/** Today is filled once it is logged, and outlined until then. */
export function todayLook(kind: DayKind, status: Status | undefined, palette: Palette): DayLook {
  const look = dayLook(kind, palette);
  if (status) {
    return {
      ...look,
      box: { backgroundColor: palette[STATUS_LOOKS[status].hue].ink },
      tone: 'onFill',
    };
  }
  return {
    ...look,
    box: { ...look.box, ...solid(palette.text), borderWidth: 2 },
  };
}

export function selectedLook(palette: Palette): DayLook {
  return { box: { backgroundColor: palette.text }, tone: 'onFill', icon: 'checkmark-circle' };
}
