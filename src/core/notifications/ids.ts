import type { AppNotification } from './types';
import type { WallTime } from '../time/wallTime';

export const SALARY_OWNER = 'salary';
export const FOCUS_OWNER = 'focus';
export const CHECK_IN_OWNER = 'checkIn';

export function reminderOwner(id: string): string {
  return `reminder:${id}`;
}

export function datedId(owner: string, at: WallTime): string {
  return `${owner}:${at}`;
}

/** The time that a notification with a dated id is for, whichever zone it was set in. */
export function wallTimeOf({ id, owner }: AppNotification): WallTime {
  return id.slice(owner.length + 1);
}
