import { longHistory } from '../../dev/sample/longHistory';
import { missedWeek } from '../../dev/sample/missedWeek';
import { store } from '../../dev/sample/store';
import { createPhone } from '../../dev/standIns';
import { buildReportHtml } from '../../src/actions/report';
import { kill, launch, openApp } from '../helpers/app';
import { planOn } from '../helpers/records';
import { swipeMonth, tap } from '../helpers/user';

async function everydayUse(months: number) {
  const phone = await createPhone();
  store(phone, longHistory(phone, months));
  phone.sqlite.statements = [];
  await launch(phone);
  await tap('Office', 'Calendar');
  await swipeMonth(120);
  await kill(phone);
  return phone.sqlite;
}

test('launch, a log tap and a swipe read no more rows with ten years than with one month', async () => {
  const short = await everydayUse(1);
  const long = await everydayUse(120);

  expect(short.rowsRead).toBeGreaterThan(0);
  expect(long.rowsRead).toBeLessThanOrEqual(short.rowsRead);
});

test('none of their searches walks a whole table', async () => {
  const { engine, statements } = await everydayUse(120);

  const searches = [...new Set(statements)].filter((source) => source.includes(' where '));
  // SQLite also calls it a scan to read the one row that holds a range's two ends.
  const tableScan = /SCAN (?!CONSTANT ROW|\(subquery)/;
  const scans = searches.filter((source) =>
    tableScan.test(JSON.stringify(engine.exec(`EXPLAIN QUERY PLAN ${source}`))),
  );

  expect(searches).not.toEqual([]);
  expect(scans).toEqual([]);
});

test('a log tap runs at most 20 statements, with every option on and every tab visited', async () => {
  const inAutoMode = missedWeek('rolling', true);
  const phone = await openApp({
    ...inAutoMode,
    settings: { ...inAutoMode.settings, checkIn: true, checkInTime: '11:00', homeDayLimit: 1 },
    plans: [planOn('2026-09-16'), planOn('2026-12-01', 'wfh')],
  });
  await tap('Calendar', 'Insights', 'Tools', 'Settings', 'Today');
  phone.clock.setTime('2026-09-16T14:00Z');
  phone.sqlite.statements = [];

  await tap('WFH');

  expect(phone.sqlite.statements).toContain('commit');
  expect(phone.sqlite.statements.length).toBeLessThanOrEqual(20);
});

test('a limit on home days adds two statements to a WFH tap: its warning and its line', async () => {
  async function statementsWith(homeDayLimit: number | null) {
    const phone = await openApp({
      settings: { homeDayLimit },
      plans: [planOn('2026-12-01', 'wfh')],
    });
    phone.sqlite.statements = [];
    await tap('WFH');
    await kill(phone);
    return phone.sqlite.statements.length;
  }

  expect(await statementsWith(34)).toBe((await statementsWith(null)) + 2);
});

test('a year’s report reads as many rows with ten years as with one', async () => {
  async function rowsRead(months: number) {
    const phone = await createPhone();
    store(phone, longHistory(phone, months));
    buildReportHtml(phone, { type: 'year', first: '2025-10' });
    return phone.sqlite.rowsRead;
  }

  expect(await rowsRead(120)).toBe(await rowsRead(12));
});

test('going back after a save reads nothing for the tabs that stay hidden', async () => {
  const phone = await openApp();
  async function statementsOfSave(days) {
    await tap('Settings', /^Target, /, days);
    phone.sqlite.statements = [];
    await tap('Save target');
    return phone.sqlite.statements.length;
  }
  const atFirst = await statementsOfSave('8');

  await tap('Calendar', 'Insights');

  expect(await statementsOfSave('12')).toBe(atFirst);
});
