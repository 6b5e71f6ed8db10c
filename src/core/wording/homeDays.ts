import { countOf } from './amounts';
import type { HomeDayUse } from '../attendance/homeDayLimit';
import { hoursText } from '../attendance/homeHours';

/** "29 of 34 home days used", and then what is over the limit or planned. */
export function homeDaysUsedText({ used, planned, limit }: HomeDayUse): string {
  const parts = [
    `${used} of ${countOf(limit, 'home day')} used`,
    used > limit && `${used - limit} over`,
    planned > 0 && `${planned} planned`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function overLimitText({ year, used, planned, limit }: HomeDayUse): string {
  const lead = planned > 0 ? `With ${planned} planned, that makes` : 'That makes';
  return `${lead} ${used + planned} home days in ${year}, over your limit of ${limit}.`;
}

export function homeHoursText(hours: number): string {
  return `${hoursText(hours)} home ${hours === 1 ? 'hour' : 'hours'}`;
}
