import { addCups, cupsOn } from './coffee';
import { phoneWith } from '../../test/helpers/phone';

test('the count never goes below 0', async () => {
  const { db } = await phoneWith();

  addCups(db, '2026-09-16', -1);

  expect(cupsOn(db, '2026-09-16')).toBe(0);
});
