// A team's sheet holds other people's days too.
import { cellOf, columnWith, isMostly, type Column, type Table } from './columns';
import { knownMeaning, wordKey } from './words';
import type { Ask } from '../questions';
import { Refusal } from '../refusals';
import { shorten } from '../text';
import { isStatus } from '../types';

const MAX_PEOPLE = 50;
const EVERYONE = { value: '*', label: 'All of them' };

/** "Name" may head a list of holidays, so it means people only beside days of work or leave. */
function peopleColumn(table: Table): Column | undefined {
  const name = table.columns.find(({ heading }) => wordKey(heading) === 'name');
  const namesPeople =
    name &&
    name.tally.size <= MAX_PEOPLE &&
    table.columns.some((column) => column !== name && isMostly(column, isOwnDay));
  return columnWith(table, 'person') ?? (namesPeople ? name : undefined);
}

function isOwnDay(cell: string): boolean {
  const meaning = knownMeaning(cell);
  return typeof meaning === 'object' && isStatus(meaning.status);
}

/** The table without other people's rows. Undefined until the user has picked their name. */
export function ownRows(table: Table, ask: Ask): Table | undefined {
  const column = peopleColumn(table);
  // "Sam" and "SAM" are one person.
  const names = new Map([...(column?.tally.keys() ?? [])].map((name) => [wordKey(name), name]));
  if (names.size < 2) return table;
  if (names.size > MAX_PEOPLE)
    throw new Refusal(`it has the days of over ${MAX_PEOPLE} people`, 'Keep only your own rows');

  const people = [...names].map(([value, name]) => ({ value, label: shorten(name, 40) }));
  const answer = ask({
    id: 'person',
    text: 'Which rows are yours?',
    options: [...people, EVERYONE],
  });
  if (answer === undefined) return undefined;
  if (answer === EVERYONE.value) return table;

  // A report that is grouped by person names each one only on their first row.
  let owner = '';
  const body = table.body.filter((row) => {
    owner = wordKey(cellOf(row, column)) || owner;
    return owner === answer;
  });
  return { ...table, body };
}
