import { daysIn, questionsOn, skippedIn } from '../../../../test/helpers/dayFiles';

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
