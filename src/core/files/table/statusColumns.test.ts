import {
  contentOf,
  daysIn,
  lines,
  questionsOn,
  skippedIn,
} from '../../../../test/helpers/dayFiles';

const TWO_DAYS = ['2026-03-16 office', '2026-03-17 wfh'];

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
