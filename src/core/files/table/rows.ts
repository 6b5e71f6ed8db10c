import { readDate, type DateReadings } from '../dates';
import { loadPapa } from '../libraries';
import { Refusal } from '../refusals';

/** A row that is not empty. `dates` holds each cell read as a date. */
export type Row = { line: number; cells: string[]; dates: (DateReadings | null)[] };

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROWS = 50;

function parse(text: string, delimiter: string, preview = 0): { rows: Row[]; brokenLine?: number } {
  // papaparse takes a quotation mark for text if a space stands between it and the separator.
  const tight = text.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  const { data, errors } = loadPapa().parse<string[]>(tight, { delimiter, newline: '\n', preview });

  const rows: Row[] = [];
  const brokenRow = errors[0]?.row;
  let line = 1;
  for (const untrimmed of data.slice(0, brokenRow)) {
    const cells = untrimmed.map((cell) => cell.trim());
    if (cells.some(Boolean)) rows.push({ line, cells, dates: cells.map(readDate) });
    line += untrimmed.join('').split('\n').length;
  }
  return { rows, brokenLine: brokenRow === undefined ? undefined : line };
}

export function hasDate({ dates }: Row): boolean {
  return dates.some(Boolean);
}

// papaparse's own guess fails on a short file with a title, so this takes the separator that
// leaves the most dates whole, and then the one that splits the most rows.
function findSeparator(text: string): string {
  const scores = SEPARATORS.map((separator) => {
    const { rows } = parse(text.slice(0, SAMPLE_LENGTH), separator, SAMPLE_ROWS);
    const dated = rows.filter(hasDate).length;
    const split = rows.filter(({ cells }) => cells.length > 1).length;
    return { separator, score: dated * (SAMPLE_ROWS + 1) + split };
  });
  return scores.reduce((best, next) => (next.score > best.score ? next : best)).separator;
}

export function splitRows(text: string): Row[] {
  const { rows, brokenLine } = parse(text.trimEnd(), findSeparator(text.trim()));
  // Reading on would swallow the rows below into one cell.
  if (brokenLine !== undefined)
    throw new Refusal(`line ${brokenLine} has a stray quotation mark`, 'Remove it, and try again');
  return rows;
}
