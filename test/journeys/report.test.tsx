import { SAMPLE } from '../../dev/sample';
import { openApp, relaunch } from '../helpers/app';
import { expectLoggedErrors } from '../helpers/phone';
import { sharedReport } from '../helpers/report';
import { control, labelled, tap, text, type } from '../helpers/user';

async function openReport(options = {}) {
  const phone = await openApp(SAMPLE, options);
  await tap('Insights', 'Export PDF');
  return phone;
}

test('Report opens on the period that Insights shows', async () => {
  await openApp(SAMPLE);

  await tap('Insights', 'Quarter', 'Previous quarter', 'Export PDF');

  expect(text('Q2 2026')).toBeOnTheScreen();
});

test('the preview shows totals, the percentage, the verdict and the days', async () => {
  await openReport();

  for (const line of ['Office: 6', 'Office, whole month: 30.0%', 'Target: In progress']) {
    expect(labelled(line)).toBeOnTheScreen();
  }
  expect(text('Wed 30 Sep')).toBeOnTheScreen();
});

test('day notes are left out unless they are turned on', async () => {
  const phone = await openReport();

  await tap('Export');
  expect(sharedReport(phone)).not.toContain('Train strike');

  await tap('Include day notes', 'Export');
  expect(sharedReport(phone)).toContain('Train strike');
});

test('the name is remembered, and prints as typed', async () => {
  const phone = await openReport();
  await type('Name on the report', '<b>R&D</b>');
  await tap('Back');

  await relaunch(phone);
  await tap('Export PDF', 'Export');

  expect(sharedReport(phone)).toContain('September 2026 · <b>R&D</b>');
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

test('old PDFs are gone after the next launch', async () => {
  const phone = await openReport();
  await tap('Export');

  await relaunch(phone);

  expect(phone.files.cache.size).toBe(0);
});

test('a quarter’s preview gives each month’s own result', async () => {
  await openReport();

  await tap('Quarter');

  expect(labelled('Sep · 6 of 10 office days: In progress')).toBeOnTheScreen();
});
