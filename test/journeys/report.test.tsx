import { TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SAMPLE } from '../../dev/sample';
import { DETAILED } from '../../dev/sample/detailed';
import { openApp, relaunch, wait } from '../helpers/app';
import { expectLoggedErrors } from '../helpers/phone';
import { sharedReport } from '../helpers/report';
import { control, controls, labelled, pick, tap, text, type } from '../helpers/user';

async function openReport(options = {}) {
  const phone = await openApp(SAMPLE, options);
  await tap('Insights', 'Export PDF');
  return phone;
}

async function openDetailedReport() {
  const phone = await openApp(DETAILED);
  await tap('Insights', 'Export PDF');
  return phone;
}

test('Report opens on the period that Insights shows', async () => {
  await openApp(SAMPLE);

  await tap('Insights', 'Quarter', 'Previous quarter', 'Export PDF');

  expect(text('Q2 2026')).toBeOnTheScreen();
});

test('from Today it opens on the target’s running period', async () => {
  await openApp(DETAILED);

  await tap('PDF');

  expect(text('14 to 20 Sep 2026')).toBeOnTheScreen();
});

test('the preview shows the result, the totals, the percentages and the days', async () => {
  await openReport();

  expect(text(/^50% a month: in progress, with 6 office days/)).toBeOnTheScreen();
  for (const line of ['Office: 6', 'Office, so far: 60.0%', 'Office, whole month: 30.0%']) {
    expect(labelled(line)).toBeOnTheScreen();
  }
  expect(text('Wed 16 Sep')).toBeOnTheScreen();
});

describe('the period', () => {
  test('can be one of the target’s own', async () => {
    const phone = await openDetailedReport();

    await tap('Target', 'Previous period', 'Export');

    expect(phone.files.shared).toMatchObject([{ name: 'lanyard-2026-09-07-to-2026-09-13.pdf' }]);
  });

  test('has no such choice under a monthly target', async () => {
    await openReport();

    expect(controls('Target')).toEqual([]);
  });

  test('can be any two dates', async () => {
    const phone = await openReport();

    await tap('Dates');
    await pick('First day', '2026-08-24');
    await pick('Last day', '2026-09-04');
    await tap('Export');

    expect(sharedReport(phone)).toMatch(/report 24 Aug to 4 Sep 2026 .* Working days 10 /);
  });

  test.each([
    ['2026-10-01', 'Choose a last day on or after the first day.'],
    ['2021-09-01', 'Choose two dates at most 5 years apart.'],
  ])('can’t run from %s to the end of September', async (first, error) => {
    await openReport();

    await tap('Dates');
    await pick('First day', first);

    expect(text(error)).toBeOnTheScreen();
    expect(control('Export')).toBeDisabled();
  });

  test('can be a year from July', async () => {
    const phone = await openReport();

    await tap('Dates', /^A year from/, 'July to June', 'Previous year', 'Export');

    expect(phone.files.shared).toMatchObject([{ name: 'lanyard-2025-07-01-to-2026-06-30.pdf' }]);
  });

  test('can lie ahead, and is then a plan', async () => {
    const phone = await openDetailedReport();

    await tap('Next month', 'Export');

    expect(sharedReport(phone)).toContain('Attendance plan October 2026');
  });

  test('shows six weeks at a time, however long it is', async () => {
    await openDetailedReport();
    await tap('Dates');
    await pick('First day', '2021-10-01');
    expect(text('Mon 14 Jul')).toBeNull();

    await tap('Show more weeks');

    expect(text('Mon 14 Jul')).toBeOnTheScreen();
  });
});

describe.each(['Export', 'Spreadsheet'])('%s', (button) => {
  async function exportAugust(...choices) {
    const phone = await openDetailedReport();
    await tap('Previous month', ...choices, button);
    return phone.files.shared[0].content;
  }

  test('leaves out notes and kinds of leave by default', async () => {
    expect(await exportAugust()).not.toMatch(/badge|migraine|sick/i);
  });

  test('includes only the notes that are ticked', async () => {
    const file = await exportAugust('Forgot badge, visitor pass 114');

    expect(file).toContain('Forgot badge, visitor pass 114');
    expect(file).not.toContain('migraine');
  });

  test('can include every note', async () => {
    expect(await exportAugust('All 3 notes')).toMatch(/badge.*migraine.*depot/s);
  });

  test('includes kinds of leave when they are turned on', async () => {
    expect(await exportAugust('Include kinds of leave')).toContain('Sick');
  });

  test('forgets those choices when the period changes', async () => {
    const file = await exportAugust('All 3 notes', 'Include kinds of leave', 'Quarter');

    expect(file).not.toMatch(/badge|migraine|sick/i);
  });
});

test('the spreadsheet has a row for each day of the period', async () => {
  const phone = await openReport();

  await tap('Spreadsheet');

  const [file] = phone.files.shared;
  expect(file).toMatchObject({ name: 'lanyard-2026-09.csv', kind: 'csv' });
  expect(file.content.match(/^2026-09-/gm)).toHaveLength(22);
});

describe('the name', () => {
  const QUESTION = 'What name goes on the report?';

  test('is asked for at the first export, and prints as typed', async () => {
    const phone = await openReport();

    await type(QUESTION, '<b>R&D</b>');
    await tap('Export');

    expect(sharedReport(phone)).toContain('September 2026 · <b>R&D</b>');
  });

  test('is not asked for again after an export without one', async () => {
    const phone = await openReport();
    await tap('Export');

    await relaunch(phone);
    await tap('Export PDF');

    expect(labelled(QUESTION)).toBeNull();
  });

  test('is kept on leaving the screen', async () => {
    await openReport();
    await type(QUESTION, 'A. User');

    await tap('Back', 'Export PDF');

    expect(labelled('Name on the report')).toHaveDisplayValue('A. User');
  });

  test('stops the export when it is too long', async () => {
    const phone = await openDetailedReport();
    await type('Name on the report', 'x'.repeat(121));

    await tap('Export');

    expect(text('Keep the name to 120 characters.')).toBeOnTheScreen();
    expect(phone.files.shared).toEqual([]);
  });

  test('is then scrolled to', async () => {
    const scrollTo = jest.spyOn(KeyboardAwareScrollView.prototype, 'scrollTo');
    jest
      .spyOn(TextInput.prototype, 'measureLayout')
      .mockImplementationOnce((_content, report) => report(0, 900, 300, 46));
    await openDetailedReport();
    await type('Name on the report', 'x'.repeat(121));

    await tap('Export');

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 740 });
  });
});

test.each([
  ['US', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('in region %s the paper is %i by %i points', async (region, width, height) => {
  const phone = await openReport({ locale: { region } });

  await tap('Export');

  expect(phone.files.shared[0].paper).toMatchObject({ width, height });
});

test.each([
  ['printer', 'print'],
  ['files', 'share'],
])('a failure in %s.%s shows an error and frees the button', async (service, call) => {
  const phone = await openReport();
  jest.spyOn(phone[service], call).mockRejectedValue(new Error('Out of space'));
  expectLoggedErrors();

  await tap('Export');

  expect(text('Couldn’t export the PDF. Your records are unchanged.')).toBeOnTheScreen();
  expect(control('Export')).toBeEnabled();
});

test('the button shows progress and can’t be pressed twice', async () => {
  const phone = await openReport();
  const print = jest.spyOn(phone.printer, 'print').mockReturnValue(new Promise(() => {}));

  await tap('Export', 'Export');

  expect(control('Export')).toBeBusy();
  expect(print).toHaveBeenCalledTimes(1);
});

describe('a printer that hangs', () => {
  async function exportAndWait() {
    const phone = await openReport();
    jest.spyOn(phone.printer, 'print').mockReturnValueOnce(new Promise(() => {}));
    await tap('Export');
    await wait(60_000);
    return phone;
  }

  test('ends in an error', async () => {
    await exportAndWait();

    expect(text('The PDF took too long to make. Try again.')).toBeOnTheScreen();
  });

  test('does not hold up the next export', async () => {
    const phone = await exportAndWait();

    await tap('Export');

    expect(phone.files.shared).toHaveLength(1);
  });
});

test('old PDFs are gone after the next launch', async () => {
  const phone = await openReport();
  await tap('Export');

  await relaunch(phone);

  expect(phone.files.cache.size).toBe(0);
});

test('a quarter’s preview gives each month’s own result', async () => {
  await openReport();

  await tap('Quarter');

  expect(labelled('September 2026, 6 counted, 10 required: In progress')).toBeOnTheScreen();
});
