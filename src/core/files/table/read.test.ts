import { daysIn, lines, questionsOn, readFile, skippedIn } from '../../../../test/helpers/dayFiles';

const TWO_DAYS = ['2026-03-16 office', '2026-03-17 wfh'];

const contentOf = (text, answers) => readFile(text, answers).file.days[0].content;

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

describe('the order of day and month', () => {
  const EITHER = lines('Date,Status', '03/04/2026,Office', '04/05/2026,WFH');

  test('one date at the end settles it for all', () => {
    expect(daysIn(`${EITHER}\n04/13/2026,Leave`)).toEqual([
      '2026-03-04 office',
      '2026-04-05 wfh',
      '2026-04-13 leave',
    ]);
  });

  test('if no date settles it, one is shown both ways', () => {
    expect(readFile(EITHER).open).toMatchObject([
      {
        text: 'Which date is “03/04/2026”?',
        options: [{ label: '3 April 2026' }, { label: '4 March 2026' }],
      },
    ]);
  });

  test('a first date that reads the same both ways doesn’t settle it', () => {
    const table = 'Date,Status\n03/03/2026,Office\n04/03/2026,Office';

    expect(questionsOn(table)).toEqual(['Which date is “04/03/2026”?']);
  });

  test('the answer holds for every row', () => {
    expect(daysIn(EITHER, { order: 'dmy' })).toEqual(['2026-04-03 office', '2026-05-04 wfh']);
  });

  test('dates that read the same both ways need no question', () => {
    expect(daysIn('03/03/2026,Office')).toEqual(['2026-03-03 office']);
  });

  test('a To column can settle it', () => {
    expect(daysIn('From,To,Type\n12/03/2026,13/03/2026,PTO')).toEqual([
      '2026-03-12 leave',
      '2026-03-13 leave',
    ]);
  });

  test('a file with both orders is asked about', () => {
    expect(questionsOn('16/03/2026,Office\n03/17/2026,WFH')).toEqual([
      '“16/03/2026” has the day first, and “03/17/2026” the month. Which is right?',
    ]);
  });

  test('its rows in the other order are then skipped', () => {
    expect(skippedIn('16/03/2026,Office\n03/17/2026,WFH', { order: 'dmy' })).toEqual([
      '2 notADate',
    ]);
  });

  test('a two-digit year that may stand first is asked about', () => {
    const [{ options }] = readFile('26-03-16,Office\n26-03-17,WFH\n26-03-18,WFH').open;

    expect(options.map(({ label }) => label)).toEqual(['26 March 2016', '16 March 2026']);
  });
});

describe('words', () => {
  test.each([
    ['office', ['Office', 'IN', 'on site', 'On-site', 'In office.']],
    ['wfh', ['home', 'WFH', 'w.f.h.', 'Remote', 'Home office']],
    ['leave', ['Leave', 'annual  leave', 'Vacation', 'PTO', 'AL', 'A/L', 'Sick']],
    ['holiday', ['Bank holiday', 'PUBLIC HOLIDAY']],
  ])('the usual words for %s are known', (status, words) => {
    for (const word of words)
      expect(daysIn(`2026-03-16,${word}`)).toEqual([`2026-03-16 ${status}`]);
  });

  test.each(['Holiday', 'Off', 'Out of office', 'Not in', 'Office?', 'Office/WFH', 'constructor'])(
    '%j is asked about',
    (word) => {
      expect(questionsOn(`Date,Status\n2026-03-16,Office\n2026-03-17,${word}`)).toEqual([
        `What does “${word}” mean?`,
      ]);
    },
  );

  test('a word is asked about once, however it is typed', () => {
    expect(questionsOn('Date,Status\n2026-03-16,Büro\n2026-03-17, BÜRO')).toEqual([
      'What does “Büro” mean?',
    ]);
  });

  test('the rows of a skipped word are listed', () => {
    expect(skippedIn('Date,Status\n2026-03-16,Course', { 'word:course': 'skip' })).toEqual([
      '2 skippedWord',
    ]);
  });

  test('a sheet with a column for each person asks which', () => {
    const text = 'Date,Me,Colleague\n2026-03-16,Office,WFH';

    expect(questionsOn(text)).toEqual(['Which column says where you were?']);
    expect(daysIn(text, { statusColumn: '2' })).toEqual(['2026-03-16 wfh']);
  });

  test('AM and PM columns are the day’s halves', () => {
    expect(daysIn('Date,AM,PM\n2026-03-16,Office,WFH\n2026-03-17,WFH,WFH')).toEqual([
      '2026-03-16 office+wfh',
      '2026-03-17 wfh',
    ]);
  });
});

describe('a column for each status', () => {
  test.each([
    ['x', ''],
    ['1', '0'],
    ['TRUE', 'FALSE'],
    ['7,5', '0,0'],
    ['7:30', '0:00'],
    ['✓', '-'],
  ])('%j is a mark, and %j is none', (on, off) => {
    expect(daysIn(`Date;Office;Home\n2026-03-16;${on};${off}\n2026-03-17;${off};${on}`)).toEqual(
      TWO_DAYS,
    );
  });

  test('two marks are two halves, in column order', () => {
    expect(contentOf('Date,Sick hours,Home hours\n2026-03-16,4,3.5')).toMatchObject({
      status: 'leave',
      kind: 'sick',
      otherHalf: 'wfh',
      homeHours: 3.5,
    });
  });

  test('a 1 under Home is a day, not an hour', () => {
    expect(contentOf('Date,Office,Home\n2026-03-16,0,1').homeHours).toBeNull();
  });

  test.each([
    ['x,x,x', 'tooManyMarks'],
    ['#REF!,x,', 'notAMark'],
    ['0,0,7,5', 'extraCells'],
    ['0,0,0.5', 'partDay'],
    ['0,0,0', 'noStatus'],
  ])('the row %j is skipped as %s', (cells, cause) => {
    expect(skippedIn(`Date,Office,Home,Leave\n2026-03-16,x,,\n2026-03-17,${cells}`)).toEqual([
      `3 ${cause}`,
    ]);
  });

  test('a marked column with another heading is asked about', () => {
    expect(questionsOn('Date,Office,Training\n2026-03-16,x,\n2026-03-17,,x')).toEqual([
      'What does “Training” mean?',
    ]);
  });

  test('marks with no header are asked about', () => {
    expect(questionsOn('2026-03-16,1\n2026-03-17,0')).toEqual(['What does “Column 2” mean?']);
  });

  test('only their marked days then count', () => {
    expect(daysIn('2026-03-16,1\n2026-03-17,0', { 'word:column2': 'office' })).toEqual([
      '2026-03-16 office',
    ]);
  });

  test('a running total is no mark', () => {
    expect(daysIn('Date,Office,WFH,Office days\n2026-03-16,1,,7\n2026-03-17,,1,7')).toEqual(
      TWO_DAYS,
    );
  });

  test('week numbers and totals are no marks', () => {
    const text = lines(
      'Week,Date,Office,Home,Total',
      '12,2026-03-16,8,0,8',
      '12,2026-03-17,0,8,8',
      '12,2026-03-18,0,0,0',
    );

    expect(daysIn(text)).toEqual(TWO_DAYS);
  });

  test('a column that names only the sort of leave doesn’t hide the marks', () => {
    expect(daysIn('Date,Office,Leave,Leave type\n2026-03-16,x,,\n2026-03-17,,x,Sick')).toEqual([
      '2026-03-16 office',
      '2026-03-17 leave',
    ]);
  });
});

describe('runs of days', () => {
  const RUN = ['2026-03-16 leave', '2026-03-17 leave'];

  test.each([
    'Start date,End date,Leave type\n2026-03-16,2026-03-17,Vacation',
    'Type,To,From,Requested\nVacation,2026-03-17,2026-03-16,2026-01-05',
    '2026-03-16,2026-03-17,Vacation',
    'From,To (inclusive),Reason\n2026-03-16,2026-03-17,Vacation',
    'Subject,Start Date,End Date,All day event\nVacation,3/16/2026,3/18/2026,True',
  ])('%j covers both days', (text) => {
    expect(daysIn(text)).toEqual(RUN);
  });

  test('a row with no end is one day', () => {
    expect(daysIn('From,To,Type\n2026-03-16,,PTO\n2026-03-17,2026-03-17,PTO')).toEqual(RUN);
  });

  test.each([
    ['2026-04-07,2026-04-08,PTO,Rejected,2', 'notApproved'],
    ['2026-04-08,2026-04-07,PTO,Approved,2', 'endsBeforeStart'],
    ['2026-04-07,2026-04-08,PTO,Superseded,2', 'notApproved'],
    ['2026-04-07,2026-04-07,PTO,Approved,4 hours', 'partDay'],
    ['2026-04-07,2026-04-07,PTO,Approved,Half day', 'partDay'],
    ['2026-04-07,open,PTO,Approved,2', 'notADate'],
    ['2026-04-07,2026-04-07,PTO,Approved,0.5', 'partDay'],
  ])('the request %j is skipped as %s', (row, cause) => {
    const text = lines('From,To,Type,Status,Days', '2026-03-16,2026-03-17,PTO,Approved,2.0', row);

    expect(skippedIn(text)).toEqual([`3 ${cause}`]);
  });

  test('two columns of dates with other headings are asked about', () => {
    expect(questionsOn('Von;Bis;Type\n16.03.2026;17.03.2026;Leave')).toEqual([
      'Which column holds the days?',
    ]);
  });

  test('a run goes round a holiday in the same file', () => {
    const text = 'From,To,Type\n2026-04-02,2026-04-03,Leave\n2026-04-03,,Bank holiday';

    expect(daysIn(text)).toEqual(['2026-04-02 leave', '2026-04-03 holiday']);
  });
});

describe('dates alone', () => {
  const LOG = lines(
    'Badge,Timestamp,Direction',
    '40117,2026-03-16 08:52,In',
    '40117,2026-03-16 17:10,Out',
  );

  test('it asks what the days are', () => {
    expect(questionsOn(LOG)).toEqual(['What are these days?']);
  });

  test('many rows of one day are that day', () => {
    expect(daysIn(LOG, { status: 'office' })).toEqual(['2026-03-16 office']);
  });

  test('a person named Al is not annual leave', () => {
    expect(questionsOn('Employee,Time\nAl,2026-03-16 08:52')).toEqual(['What are these days?']);
  });

  test('a timesheet’s “In” is no office day', () => {
    expect(questionsOn('Date,In,Out\n2026-03-16,08:52,17:10')).toEqual(['What are these days?']);
  });

  test('nor is one whose times are written with a full stop', () => {
    const text = 'Date,In,Out,Location\n2026-03-16,9.00,17.30,Home\n2026-03-17,9.00,17.00,';

    expect(daysIn(text)).toEqual(['2026-03-16 wfh']);
  });

  test('a column of unknown words can be chosen as the status', () => {
    expect(questionsOn('Datum;Ort\n16.03.2026;Büro\n17.03.2026;Zuhause', { status: '1' })).toEqual([
      'What does “Büro” mean?',
      'What does “Zuhause” mean?',
    ]);
  });

  test('a list of holidays keeps their names', () => {
    expect(contentOf('Date,Holiday\n2026-04-03,Good Friday', { status: 'holiday' }).note).toBe(
      'Good Friday',
    );
  });
});

describe('two rows for one date', () => {
  test('if they disagree, both are skipped', () => {
    expect(skippedIn('2026-03-16,Office\n2026-03-17,WFH\n2026-03-16,WFH')).toEqual([
      '1 disagrees',
      '3 disagrees',
    ]);
  });

  test('if they agree, the day has both notes', () => {
    expect(contentOf('Date,Status,Comment\n2026-03-16,Office,Early\n2026-03-16,In,Late').note).toBe(
      'Early; Late',
    );
  });
});

test('a last note keeps commas that were typed without quotes', () => {
  expect(contentOf('Date,Status,Note\n2026-03-16,Office,Lunch, then a demo').note).toBe(
    'Lunch, then a demo',
  );
});
