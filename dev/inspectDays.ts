import type { Phone } from './standIns';
import { importDays } from '../src/actions/importDays';
import { decodeText } from '../src/core/files/decode';
import { DEFAULT_IMPORT_CHOICES } from '../src/core/files/preview';
import type { Answers, Question } from '../src/core/files/questions';
import { parseSource, readSource, type Reading } from '../src/core/files/source';
import { UserError } from '../src/core/input/errors';
import { SKIP_REASONS, skippedPlace } from '../src/core/wording/skipped';
import { readUserData } from '../src/db/backup';

/** A line for each stored date, in order. */
export function storedDays({ db }: Phone): string[] {
  const { entries, plans, holidays } = readUserData(db);
  return [
    ...entries.map(
      ({ date, status, otherHalf }) => `${date} ${status}${otherHalf ? `+${otherHalf}` : ''}`,
    ),
    ...plans.map(({ date, plannedStatus }) => `${date} ${plannedStatus}`),
    ...holidays.map(({ date, dayOff }) => `${date} ${dayOff ? 'dayOff' : 'holiday'}`),
  ].sort();
}

function questionText({ text, options }: Question): string {
  return `${text} ${options.map(({ value, label }) => `${label} (${value})`).join(', ')}`;
}

/** Imports a table or a calendar. The rows that it skips go to standard error. */
export function inspectDays(
  phone: Phone,
  bytes: Uint8Array,
  options: { order?: string; as?: string },
): string {
  const locale = phone.readLocale();
  const source = parseSource(decodeText(bytes), phone.clock);
  const read = (answers: Answers): Reading =>
    readSource(source, { answers, untickedTitles: [] }, locale);

  const answers: Answers = { order: options.order, status: options.as };
  // It also answers for a file's one unknown word, but never for several at once.
  const [word, ...others] = read(answers).open;
  if (word?.id.startsWith('word:') && others.length === 0) answers[word.id] = options.as;

  const { file, open, refusal } = read(answers);
  if (!file) throw new UserError(refusal ?? open.map(questionText).join('\n'));

  for (const row of importDays(phone, file, DEFAULT_IMPORT_CHOICES).imported.skipped)
    console.error(`Skipped: ${skippedPlace(row, locale)}: ${SKIP_REASONS[row.cause]}`);
  return storedDays(phone).join('\n');
}
