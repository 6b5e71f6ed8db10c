import { entryOn } from '../../../test/helpers/records';
import { reportOf } from '../../../test/helpers/report';

const WENT_HOME_SICK = {
  entries: [entryOn('2026-09-14', 'office', { otherHalf: 'leave', kind: 'sick' })],
};

test('the kind of leave in a day’s other half is left out by default', async () => {
  expect(await reportOf(WENT_HOME_SICK)).not.toMatch(/sick/i);
});

test('that kind is printed once the user includes it', async () => {
  const report = await reportOf(WENT_HOME_SICK, '2026-09', { showsLeaveKinds: true });

  expect(report).toContain('½ Office, ½ Leave (Sick)');
});
