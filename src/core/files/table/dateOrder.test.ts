import { daysIn, lines, questionsOn, readFile, skippedIn } from '../../../../test/helpers/dayFiles';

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
