import { daysIn, lines, questionsOn, skippedIn } from '../../../../test/helpers/dayFiles';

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
