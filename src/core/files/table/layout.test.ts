import { daysIn, skippedIn } from '../../../../test/helpers/dayFiles';

const TWO_DAYS = ['2026-03-16 office', '2026-03-17 wfh'];

describe('layout', () => {
  test.each([
    ['commas', 'Date,Status\n2026-03-16,Office\n2026-03-17,WFH'],
    ['tabs', 'Date\tStatus\nMar 16, 2026\tOffice\nMar 17, 2026\tWFH\n'],
    ['semicolons and a title', 'Days, 2026\n\nDate;Status\n16.3.2026;Office\n17.3.2026;WFH'],
    ['bars', '| Date | Status |\n| 2026-03-16 | Office |\n| 2026-03-17 | WFH |'],
    ['a byte order mark and mixed line ends', '\ufeff2026-03-16,Office\r\r\n2026-03-17,WFH\n'],
    ['no header', '2026-03-16,Office\n2026-03-17,WFH'],
    ['a title and no header', 'My log\n2026-03-16,Office\n2026-03-17,WFH'],
    ['other columns first', 'WHERE,Desk,DATE\noffice,12,2026-03-16\nwfh,,2026-03-17'],
    ['spaces before quoted cells', 'Status, Date\nOffice, "Mar 16, 2026"\nWFH, "Mar 17, 2026"'],
    ['headings that it doesn’t know', 'Datum;Ort\n16.03.2026;Office\n17.03.2026;Home office'],
    ['an export date above', 'Exported,2026-04-01\nStatus,Date\nOffice,2026-03-16\nWFH,2026-03-17'],
    ['totals at the side', 'Date,Status,,,\n2026-03-16,Office,,WFH,1\n2026-03-17,WFH,,Office,1'],
    ['totals below', 'Date,Status\n2026-03-16,Office\n2026-03-17,WFH\nOffice,1\nWFH,1'],
    ['a header that repeats', 'Date,Status\n2026-03-16,Office\nDate,Status\n2026-03-17,WFH'],
  ])('a table with %s is read with no question', (_, text) => {
    expect(daysIn(text)).toEqual(TWO_DAYS);
  });

  test('a first row with a bad date is listed, not taken for a header', () => {
    expect(skippedIn('tbc,Office\n2026-03-17,WFH')).toEqual(['1 notADate']);
  });

  test('lines are counted through empty rows and notes of two lines', () => {
    const text = 'Date,Status,Note\n\n2026-03-16,Office,"One\nTwo"\n2026-03-17,,';

    expect(skippedIn(text)).toEqual(['5 noStatus']);
  });
});
