import { calendarOf, lines, readFile } from '../../../test/helpers/dayFiles';
import { datesIn } from '../time/ranges';

const SHEET = 'Date,Status,Note\n2026-03-16,Office,Café';
const NOT_UTF8 = 'it is not UTF-8 text. Save it as CSV UTF-8, or paste the rows.';
const WORKBOOK = 'it is an Excel workbook or a zip file. Save it as CSV UTF-8, or paste the rows.';
const NO_DATES = 'it has no column of dates';
const TOO_MANY = 'it covers over 50,000 days';

test.each([
  ['an .xlsx workbook', Buffer.from('PK\x03\x04\x14\0'), WORKBOOK],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), WORKBOOK],
  ['Windows-1252', Buffer.from(SHEET, 'latin1'), NOT_UTF8],
  ['UTF-16', Buffer.from(`\ufeff${SHEET}`, 'utf16le'), NOT_UTF8],
  ['UTF-16 with no byte order mark', Buffer.from('2026-03-16,Office', 'utf16le'), NOT_UTF8],
  ['an empty file', ' \n', 'it is empty'],
  ['a file over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 'it is over 5 MB'],
  ['a grid of months and days', 'Month,1,2,3\nMarch,Office,WFH,WFH', NO_DATES],
  ['a grid of weeks', 'Week of,Mon,Tue\n2026-03-16,Office,WFH', NO_DATES],
  ['a count for each week', 'Week starting,Office days\n2026-03-16,3', NO_DATES],
  [
    'an event with endless parameters',
    calendarOf(`SUMMARY${';a=b'.repeat(1e6)}:Closed`),
    'it is a calendar file that is damaged',
  ],
  [
    'two months side by side',
    'Date,Status,,Date,Status\n2026-03-16,Office,,2026-04-16,WFH',
    'it has several tables side by side',
  ],
  [
    'a whole company’s days',
    lines('Employee,Date', ...Array.from({ length: 51 }, (_, id) => `E${id},2026-03-16`)),
    'it has the days of over 50 people',
  ],
  ['dates across the top', 'Name,2026-03-16,2026-03-17\nMe,Office,WFH', NO_DATES],
  ['dates as serial numbers', 'Date,Status\n46097,Office', `${NO_DATES} (“46097” is not a date)`],
  ['dates with no year', 'Date,Status\n16 Mar,Office', `${NO_DATES} (“16 Mar” is not a date)`],
  [
    'a quotation mark that would swallow rows',
    lines(SHEET, '2026-03-17,WFH,"Boiler', '2026-03-18,WFH,'),
    'line 3 has a stray quotation mark',
  ],
  ['a run of centuries', 'From,To\n2026-03-16,2226-03-16', TOO_MANY],
  [
    'a daily event since 1900, twice',
    calendarOf(...Array(2).fill('DTSTART:19000101 RRULE:FREQ=DAILY')),
    TOO_MANY,
  ],
  [
    'a calendar cut short',
    calendarOf('DTSTART:20260316').slice(0, -20),
    'it is a calendar file that is damaged or was cut short',
  ],
])('%s is refused', (_, content, cause) => {
  expect(refusalOf(content)).toContain(`File not recognized: ${cause}`);
});

function refusalOf(content) {
  try {
    return readFile(content).refusal;
  } catch (error) {
    return error.message;
  }
}

test('the limit is 50,000 days, however many rows each has', () => {
  const dates = datesIn({ first: '1900-01-01', last: '2040-01-01' }).map(({ date }) => date);

  expect(refusalOf([dates[0], ...dates.slice(0, 50_000)].join('\n'))).toBeUndefined();
  expect(refusalOf(dates.slice(0, 50_001).join('\n'))).toContain(TOO_MANY);
});
