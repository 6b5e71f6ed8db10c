import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { OFFICE, SAMPLE, VISITED } from '../sample';
import { DETAILED } from '../sample/detailed';
import { SAMPLE_FILES } from '../sample/files';
import { OLD_HOLIDAYS } from '../sample/holidays';
import { missedWeek } from '../sample/missedWeek';
import { PART_TIMER } from '../sample/partTimer';
import { store } from '../sample/store';
import { SAMPLE_TARGETS } from '../sample/targets';
import { focusAt } from '../sample/tools';
import { createPhone, type Phone } from '../standIns';

async function fetchDatabase(file: string): Promise<Uint8Array> {
  const start = performance.now();
  const bytes = await (await fetch(`/${encodeURIComponent(file)}`)).bytes();
  await initSqlJs();
  // A phone neither reads the whole file nor compiles SQLite, so the benchmark leaves this out.
  performance.measure('sqlite', { start });
  return bytes;
}

async function storedPhone(query: URLSearchParams): Promise<Phone> {
  const file = query.get('database');
  if (file) return createPhone({ database: await fetchDatabase(file) });

  const phone = await createPhone({ now: query.get('now') ?? undefined });
  const data = query.get('data') ?? 'sample';
  if (data === 'sample')
    store(phone, {
      ...SAMPLE,
      targets: SAMPLE_TARGETS[query.get('target') ?? ''] ?? SAMPLE.targets,
      metadata: [{ key: 'lastBackupAt', value: '2026-08-28T16:30:00.000Z' }],
    });
  if (data === 'neglected') {
    const running = focusAt('2026-09-16T08:30Z', {
      state: 'running',
      plannedMin: 180,
      actualSec: 0,
    });
    store(phone, { ...SAMPLE, focusSessions: [running, ...(SAMPLE.focusSessions ?? [])] });
    phone.notifier.permission = 'denied';
  }
  if (data === 'part-time') store(phone, PART_TIMER);
  if (data === 'detailed') store(phone, DETAILED);
  if (data === 'empty') store(phone, {});
  if (data === 'old-holidays') store(phone, OLD_HOLIDAYS);
  if (data === 'arrived' || data === 'revoked') {
    store(phone, { settings: { mode: 'auto' }, offices: [OFFICE] });
    phone.locator.fix = { ...OFFICE, accuracyM: 20 };
    phone.locator.permission = data === 'arrived' ? 'granted' : 'whileInUse';
  }
  if (data === 'missed' || data === 'missed-auto') {
    store(phone, missedWeek(query.get('target'), data === 'missed-auto'));
    phone.locator.fix = { ...OFFICE, accuracyM: 20 };
  }
  if (data === 'visited') {
    store(phone, VISITED);
    phone.locator.fix = { ...OFFICE, accuracyM: 20 };
  }
  return phone;
}

/** Builds the phone that the preview's address asks for. docs/development.md lists the options. */
export async function phoneFor(query: URLSearchParams): Promise<Phone> {
  const phone = await storedPhone(query);
  const { pick } = phone.files;
  // The picker gives back the sample file that was asked for, or whatever was shared last.
  phone.files.pick = () => {
    phone.files.toPick =
      SAMPLE_FILES[query.get('pick') ?? ''] ?? phone.files.shared.at(-1)?.content ?? '';
    return pick();
  };
  return phone;
}
