import {
  contentOf,
  daysIn,
  lines,
  questionsOn,
  skippedIn,
} from '../../../../test/helpers/dayFiles';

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
