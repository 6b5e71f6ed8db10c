import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { is } from 'valibot';

import { inspectDays } from './inspectDays';
import { parsePeriodKey } from './periodKey';
import { createPhone, type Phone } from './standIns';
import { readAttendance, readStanding } from '../src/actions/attendance';
import { buildBackup, importBackup } from '../src/actions/backup';
import { readBytes } from '../src/actions/pickedFile';
import { buildReportCsv, buildReportHtml } from '../src/actions/report';
import { readNextPayday } from '../src/actions/salary';
import { buildPlanIcs } from '../src/actions/sharePlan';
import { soFarPct } from '../src/core/attendance/counts';
import { day } from '../src/core/backup/fields';
import { parseBackup } from '../src/core/backup/parse';
import { UserError } from '../src/core/input/errors';
import { checkPeriod, reportRange, type ReportPeriod } from '../src/core/report/period';
import { summarize } from '../src/core/targets/summary';
import { readClock } from '../src/core/time/clock';
import type { DayRange } from '../src/core/time/ranges';
import { prepareDatabase } from '../src/db/database';

// Answers "what would the app show for this file?" with the app's own code.
const USAGE = `Usage: npm run -s inspect -- figures|report|csv|ics FILE PERIOD [--today YYYY-MM-DD]
       npm run -s inspect -- standing|export FILE [--today YYYY-MM-DD]
       npm run -s inspect -- days FILE [--order dmy|mdy] [--as office|leave|holiday] [--today YYYY-MM-DD]
PERIOD is written 2026-09, 2026-Q3, 2026 or 2026-07-01..2027-06-30.`;

async function emptyPhone(today: string | undefined): Promise<Phone> {
  const phone = await createPhone(
    today
      ? { now: `${today}T12:00Z`, zone: 'UTC' }
      : { now: new Date().toISOString(), zone: Intl.DateTimeFormat().resolvedOptions().timeZone },
  );
  prepareDatabase(phone.db);
  return phone;
}

async function bytesOf(phone: Phone, file: string): Promise<Uint8Array> {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const location = path.resolve(process.env.INIT_CWD ?? '', file);
  const { size } = await stat(location);
  return readBytes(phone, { size, read: () => readFile(location), discard: async () => {} });
}

/** A month, a quarter, a year, or two dates in order. */
function parsePeriod(key: string): ReportPeriod | null {
  const [first, last, ...rest] = key.split('..');
  return is(day, first) && is(day, last) && first <= last && rest.length === 0
    ? { type: 'dates', first, last }
    : parsePeriodKey(key);
}

function figuresText(phone: Phone, range: DayRange): string {
  const { today } = readClock(phone.clock);
  const attendance = readAttendance(phone.db, range, today);
  const summary = summarize(attendance, range);
  const { workingDays, office, wfh, leave, plannedOffice, daysLeft, officePct } = summary.counts;
  const { total } = summary;
  return JSON.stringify({
    workingDays,
    office,
    wfh,
    leave,
    plannedOffice,
    daysLeft,
    officePct,
    soFarPct: soFarPct(summary.days, attendance.firstEntry),
    homeDays: summary.counts.homeDays,
    homeHours: summary.counts.homeHours,
    required: total && total.required,
    met: total && total.verdict === 'met',
    nextPayday: readNextPayday(phone.db, today),
  });
}

function standingText({ db, clock }: Phone): string {
  const { period, firstShortfall, backBy } = readStanding(db, readClock(clock).today);
  return JSON.stringify(
    period && {
      ...period.range,
      required: period.required,
      done: period.done,
      planned: period.planned,
      met: period.verdict && period.verdict === 'met',
      firstShortfall: firstShortfall && firstShortfall.range.last,
      backBy,
    },
  );
}

async function inspect(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string' }, order: { type: 'string' }, as: { type: 'string' } },
  });
  const [command, file, key = ''] = positionals;
  const period = parsePeriod(key);
  if (!file || (values.today !== undefined && !is(day, values.today))) throw new UserError(USAGE);

  const phone = await emptyPhone(values.today);
  const bytes = await bytesOf(phone, file);
  if (command === 'days') return inspectDays(phone, bytes, values);

  await importBackup(phone, { ...parseBackup(bytes), secrets: [] }, 'replace');
  if (command === 'export') return buildBackup(phone, false);
  if (command === 'standing') return standingText(phone);
  if (!period) throw new UserError(USAGE);
  if (command === 'figures') return figuresText(phone, reportRange(period));
  if (command === 'ics') return buildPlanIcs(phone, reportRange(period));

  const { error } = checkPeriod(period);
  if (error) throw new UserError(error);
  if (command === 'report') return buildReportHtml(phone, period);
  if (command === 'csv') return buildReportCsv(phone, period);
  throw new UserError(USAGE);
}

/** A CSV or ICS file comes with its own line end. */
function print(output: string): void {
  process.stdout.write(output === '' || output.endsWith('\n') ? output : `${output}\n`);
}

inspect().then(print, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
