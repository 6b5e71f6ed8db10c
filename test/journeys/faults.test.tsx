import * as advice from '../../src/core/targets/advice';
import { launch, openApp } from '../helpers/app';
import {
  breakStatements,
  expectLoggedErrors,
  mendStatements,
  phoneWith,
  rowsOf,
} from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { control, labelled, tap, text, type } from '../helpers/user';

const NOT_SAVED = 'Couldn’t save. Nothing was changed.';

test('a failed write shows a snackbar and leaves the record and the screen', async () => {
  const entry = entryOn('2026-09-16', 'wfh');
  const phone = await openApp({ entries: [entry] });
  breakStatements(phone, /^update/);

  await tap('Office');

  expect(text(NOT_SAVED)).toBeOnTheScreen();
  expect(control('WFH')).toBeSelected();
  expect(rowsOf(phone, 'entries')).toEqual([entry]);
});

test('a failed write keeps the day sheet open with its typed note', async () => {
  const phone = await openApp();
  await tap(/^Monday 14 September/);
  await type('Note', 'Dentist');
  breakStatements(phone, /^insert/);

  await tap('Leave');

  expect(text(NOT_SAVED)).toBeOnTheScreen();
  expect(labelled('Note')).toHaveDisplayValue('Dentist');
});

describe('a failed read', () => {
  async function failToReadOctober() {
    const phone = await openApp();
    await tap('Calendar');
    breakStatements(phone, /^select/);
    await tap('Next month');
    return phone;
  }

  test('keeps the last screen under an error', async () => {
    await failToReadOctober();

    expect(text('Couldn’t read your records.')).toBeOnTheScreen();
    expect(text('September 2026')).toBeOnTheScreen();
  });

  test('is made good by Retry', async () => {
    mendStatements(await failToReadOctober());

    await tap('Retry');

    expect(text('October 2026')).toBeOnTheScreen();
    expect(text('Couldn’t read your records.')).toBeNull();
  });
});

test('a database that won’t open says so, and Retry starts the app', async () => {
  const phone = await phoneWith();
  breakStatements(phone, /./);
  await launch(phone);
  expect(text('Your records could not be opened. They are unchanged.')).toBeOnTheScreen();

  mendStatements(phone);
  await tap('Retry');

  expect(text('Wednesday 16 September')).toBeOnTheScreen();
});

test('unreadable flags don’t keep the app from opening', async () => {
  const phone = await phoneWith();
  jest.spyOn(phone.flags, 'getItem').mockRejectedValue(new Error('Unreadable'));
  expectLoggedErrors();

  await launch(phone);

  expect(text('Wednesday 16 September')).toBeOnTheScreen();
});

test('a crash in one screen is caught, and the other tabs still work', async () => {
  jest.spyOn(advice, 'adviceFor').mockImplementation(() => {
    throw new Error('A bug');
  });
  expectLoggedErrors();

  await openApp();
  expect(text(/^Something went wrong on this screen/)).toBeOnTheScreen();

  await tap('Calendar');
  expect(text('September 2026')).toBeOnTheScreen();
});
