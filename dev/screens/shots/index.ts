import { AUTO_SHOTS } from './auto';
import { CALENDAR_SHOTS } from './calendar';
import type { Shot } from './common';
import { FILE_SHOTS } from './files';
import { HOLIDAY_SHOTS } from './holidays';
import { INSIGHTS_SHOTS } from './insights';
import { REPORT_SHOTS } from './report';
import { SETTINGS_SHOTS } from './settings';
import { TARGET_SHOTS } from './targets';
import { TODAY_SHOTS } from './today';
import { TOOL_SHOTS } from './tools';

export const SHOTS: Shot[] = [
  ...TODAY_SHOTS,
  ...CALENDAR_SHOTS,
  ...TARGET_SHOTS,
  ...INSIGHTS_SHOTS,
  ...REPORT_SHOTS,
  ...TOOL_SHOTS,
  ...SETTINGS_SHOTS,
  ...AUTO_SHOTS,
  ...HOLIDAY_SHOTS,
  ...FILE_SHOTS,
];
