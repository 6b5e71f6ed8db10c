import { daysIn, lines, skippedIn } from '../../../../test/helpers/dayFiles';

test.each([
  ['No. of Days', '0.5'],
  ['Days/Hours Taken', '0.5'],
  ['Quantity', '0.5'],
  ['Days', '-0.5'],
  ['Days', 'about 0.5'],
  ['Amount', '-4.00 hours'],
  ['Requested,Unit of Time', '4,Hours'],
  ['Half day start,Half day end', 'No,Yes'],
])('leave with %s of %s is a half day, and is skipped', (headings, cells) => {
  expect(skippedIn(`Date,Type,${headings}\n2026-03-16,Vacation,${cells}`)).toEqual(['2 partDay']);
});

test.each([
  ['Days/Hours Taken', '1'],
  ['Amount', '-8.00 hours'],
  ['Requested,Unit of Time', '7.5,Hours'],
  ['Full or half day', 'Full'],
  ['Days,Days remaining', '1,12.5'],
  ['Date requested', '13.02.2026'],
])('leave with %s of %s is a whole day', (headings, cells) => {
  expect(daysIn(`Date,Type,${headings}\n2026-03-16,Vacation,${cells}`)).toEqual([
    '2026-03-16 leave',
  ]);
});

test('half a day in the office is not stored as a whole one', () => {
  expect(skippedIn('Date,Type,Days\n2026-03-16,Office,0.5')).toEqual(['2 partDay']);
});

test('four hours in the office are an office day', () => {
  expect(daysIn('Date,Type,Hours\n2026-03-16,Office,4')).toEqual(['2026-03-16 office']);
});

test('leave that a later row takes back is not stored', () => {
  const text = lines('Date,Type,Hours', '2026-03-16,Vacation,8', '2026-03-16,Vacation,-8');

  expect(skippedIn(text)).toEqual(['2 disagrees', '3 disagrees']);
});
