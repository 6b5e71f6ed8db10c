import { daysIn, lines, questionsOn } from '../../../../test/helpers/dayFiles';

const TEAM = lines('Name,Date,Status', 'Sam,2026-03-16,Office', 'Alex,2026-03-17,WFH');

test('a sheet with several people asks which rows are yours', () => {
  expect(questionsOn(TEAM)).toEqual(['Which rows are yours?']);
});

test('only the chosen person’s days are read', () => {
  expect(daysIn(TEAM, { person: 'alex' })).toEqual(['2026-03-17 wfh']);
});

test('all the rows can be yours', () => {
  expect(daysIn(TEAM, { person: '*' })).toHaveLength(2);
});

test('a row with no name belongs to the person above it', () => {
  expect(daysIn(lines(TEAM, ',2026-03-18,Leave'), { person: 'alex' })).toContain(
    '2026-03-18 leave',
  );
});

test('one person’s sheet asks nothing, whatever the case of the name', () => {
  expect(questionsOn(TEAM.replace('Alex', 'SAM'))).toEqual([]);
});

test('the names of holidays are not people', () => {
  const text = lines(
    'Name,Date,Type',
    'Good Friday,2026-04-03,Bank holiday',
    'Easter Monday,2026-04-06,Bank holiday',
  );

  expect(questionsOn(text)).toEqual([]);
});
