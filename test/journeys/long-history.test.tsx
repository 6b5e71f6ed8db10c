import { longHistory } from '../../dev/sample/longHistory';
import { store } from '../../dev/sample/store';
import { createPhone } from '../../dev/standIns';
import { kill, launch } from '../helpers/app';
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
