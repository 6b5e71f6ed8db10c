import { recordedLegend, recordedWithVisitText } from './recorded';
import { entryOn } from '../../../test/helpers/records';

const DATE = '2026-09-03';
const VISIT = { source: 'auto', arrivedAt: '08:47', leftAt: '17:12', officeName: 'Head office' };

const dayWith = (fields) => ({
  date: DATE,
  kind: 'office',
  entry: entryOn(DATE, 'office', fields),
});
const textOf = (fields) =>
  recordedWithVisitText(dayWith(fields), { dayFirst: true, uses24HourClock: true });

test.each([
  ['Auto, 08:47 to 17:12, Head office', VISIT],
  ['Auto, arrived 08:47, Head office', { ...VISIT, leftAt: null }],
  ['Auto, left 17:12, Head office', { ...VISIT, arrivedAt: null }],
  ['Same day', { recordedOn: DATE }],
  ['Added 16 Sep', { recordedOn: '2026-09-16' }],
  ['Added 4 Jan 2027', { recordedOn: '2027-01-04' }],
  ['Imported', { source: 'import', recordedOn: '2026-09-16' }],
  [
    'Same day; detected: 08:47 to 17:12, Head office',
    { ...VISIT, source: 'manual', recordedOn: DATE },
  ],
])('a day reads “%s”', (words, fields) => {
  expect(textOf(fields)).toBe(words);
});

describe('an entry from version 1', () => {
  test('that was detected has no time or place', () => {
    expect(textOf({ source: 'auto' })).toBe('Auto');
  });

  test('is never “Same day”, since its status may have changed later', () => {
    expect(textOf({ createdAt: '2026-09-03T12:00:00.000Z' })).toBe('Manual');
  });

  test('is not called late while its day was still running somewhere', () => {
    expect(textOf({ createdAt: '2026-09-04T11:59:00.000Z' })).toBe('Manual');
  });

  test('that was surely added later gives the stored UTC date', () => {
    expect(textOf({ createdAt: '2026-09-15T23:30:00.000Z' })).toBe('Added 15 Sep (UTC)');
  });
});

test('the legend explains only the words in use', () => {
  expect(recordedLegend([dayWith({ source: 'import' })])).toBe('Imported: read from a file.');
});
