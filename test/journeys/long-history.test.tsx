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
  const scans = searches.filter((source) =>
    /SCAN/.test(JSON.stringify(engine.exec(`EXPLAIN QUERY PLAN ${source}`))),
  );

  expect(searches).not.toEqual([]);
  expect(scans).toEqual([]);
});

test('logging a planned day under a prompt runs at most 20 statements', async () => {
  const phone = await openApp({ ...missedWeek('rolling', false), plans: [planOn('2026-09-16')] });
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
