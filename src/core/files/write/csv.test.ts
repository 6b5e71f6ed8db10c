import { csvText } from './csv';
import { entryOn, planOn } from '../../../../test/helpers/records';
import { summaryOf } from '../../../../test/helpers/targets';
import { DEFAULT_CHOICES } from '../../report/choices';

const DAY = '2026-09-14';

function csvOf(records, choices = {}, date = DAY) {
  const { days } = summaryOf({ first: date, last: date }, records, '2026-09-16');
  return csvText(days, { ...DEFAULT_CHOICES, ...choices }, { dayFirst: true });
}

const entry = (status, fields) => ({
  entries: [{ ...entryOn(DAY, status), recordedOn: DAY, ...fields }],
});
const rowOf = (...args) => csvOf(...args).split('\r\n')[1];

test('the file has a byte order mark, a header and CRLF line ends', () => {
  expect(csvOf(entry('office'))).toBe(
    '\ufeffDate,Weekday,Status,Other half,Kind,Home hours,Office,Arrived,Left,Recorded,Note\r\n' +
      '2026-09-14,Monday,Office,,,,,,,Same day,\r\n',
  );
});

test('a day’s details each have their column', () => {
  const details = { otherHalf: 'wfh', kind: 'travel', homeHours: 3.75 };
  const visit = { source: 'auto', officeName: 'HQ', arrivedAt: '08:47', leftAt: '12:10' };

  expect(rowOf(entry('office', { ...details, ...visit }))).toBe(
    '2026-09-14,Monday,Office,WFH,Travel,3.75,HQ,08:47,12:10,Auto,',
  );
});

test('notes and kinds of leave are left out by default', () => {
  expect(rowOf(entry('leave', { kind: 'sick', note: 'Migraine' }))).toBe(
    '2026-09-14,Monday,Leave,,,,,,,Same day,',
  );
});

test('they are written when chosen', () => {
  const choices = { noteDates: [DAY], showsLeaveKinds: true };

  expect(rowOf(entry('leave', { kind: 'sick', note: 'Migraine' }), choices)).toBe(
    '2026-09-14,Monday,Leave,,Sick,,,,,Same day,Migraine',
  );
});

test('ticking another day’s note leaves this one out', () => {
  const csv = csvOf(entry('leave', { note: 'Migraine' }), { noteDates: ['2026-09-15'] });

  expect(csv).not.toContain('Migraine');
});

test.each(['=1+1', '+44 20', '-late', '@desk', '=A1\nsecond line'])('%j stays text', (note) => {
  expect(csvOf(entry('office', { note }), { noteDates: [DAY] })).toContain(`,"'${note}"\r\n`);
});

test('a plan is not written as an office day', () => {
  const plans = [planOn('2026-09-17', 'office')];

  expect(rowOf({ plans }, {}, '2026-09-17')).toBe('2026-09-17,Thursday,Planned office,,,,,,,,');
});
