import { act } from '@testing-library/react-native';

import { noteOn } from '../../dev/sample/tools';
import { awayUntil, openApp, wait } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { choosePin, DOOR_CODE, enterPin, keepDoorCode } from '../helpers/secrets';
import { control, labelled, openTool, tap, text, type } from '../helpers/user';

describe('a secret’s form', () => {
  let phone;
  const switchApps = () => awayUntil(phone, '2026-09-16T12:00+01:00');

  beforeEach(async () => {
    phone = await openApp();
    await keepDoorCode();
  });

  async function startLocker() {
    await tap('Add a secret');
    await type('Label', 'Locker');
  }

  test('waits behind the PIN while the user is in another app', async () => {
    await startLocker();

    await switchApps();
    expect(labelled('Label')).toBeNull();

    await enterPin();
    expect(labelled('Label')).toHaveDisplayValue('Locker');
  });

  test('keeps an edit in the same way', async () => {
    await tap('Edit Door');
    await type('Label', 'Side door');

    await switchApps();
    await enterPin();
    await tap('Save secret', 'Side door, hidden');

    expect(text(DOOR_CODE)).toBeOnTheScreen();
  });

  test('is gone for whoever resets the PIN', async () => {
    await tap('Edit Door');
    await switchApps();

    await tap('Forgot PIN?', 'Erase');
    await choosePin('9999');

    expect(text('No secrets yet')).toBeOnTheScreen();
  });

  test('stays locked if the PIN’s check ends only after the user has been away', async () => {
    await tap('Edit Door');
    await switchApps();
    const { sha256 } = phone.crypto;
    const slow = Promise.withResolvers();
    jest
      .spyOn(phone.crypto, 'sha256')
      .mockImplementationOnce((pin) => slow.promise.then(() => sha256(pin)));

    await enterPin();
    await switchApps();
    await act(slow.resolve);
    await wait(0);

    expect(text('Enter your PIN')).toBeOnTheScreen();
  });

  test('goes back to the list', async () => {
    await tap('Add a secret', 'Back');

    expect(control('Edit Door')).toBeOnTheScreen();
  });

  test.each(['Back', 'Cancel'])('asks before %s drops its changes', async (way) => {
    await startLocker();

    await tap(way, 'Discard');

    expect(control('Edit Door')).toBeOnTheScreen();
  });

  test('is not dropped unasked from the PIN prompt', async () => {
    await startLocker();
    await switchApps();

    await tap('Back');

    expect(text('Discard your changes?')).toBeOnTheScreen();
  });
});

describe.each([
  ['a day’s sheet', [/^Friday 18 September/, 'Mark as holiday']],
  ['“Add a holiday”', ['Settings', /^Public holidays/, 'Add a holiday']],
])('after trying to close %s, a holiday’s name', (_sheet, path) => {
  let phone;

  beforeEach(async () => {
    phone = await openApp();
    await tap(...path);
    await type('Holiday name', 'Diwali');
    await tap('Close');
  });

  test('can still be saved', async () => {
    await tap('Save holiday');

    expect(rowsOf(phone, 'holidays')).toMatchObject([{ name: 'Diwali' }]);
    expect(labelled('Close')).toBeNull();
  });

  test('can be discarded', async () => {
    await tap('Discard name');

    expect(rowsOf(phone, 'holidays')).toEqual([]);
    expect(labelled('Close')).toBeNull();
  });
});

test.each([
  [/^Monday 14 September/, 'WFH'],
  [/^Friday 18 September/, 'Book leave'],
])('a holiday’s name in the sheet of %s outlasts “%s”', async (day, button) => {
  await openApp();
  await tap(day, 'Mark as holiday');
  await type('Holiday name', 'Diwali');

  await tap(button);

  expect(labelled('Holiday name')).toHaveDisplayValue('Diwali');
});

test('clearing an untitled note’s text doesn’t delete the note', async () => {
  const phone = await openApp({ notes: [noteOn('2026-09-10', '', { linkedDate: null })] });
  await openTool('Notes');
  await tap(/^Untitled/);

  await type('Text', '');
  await wait(50);

  expect(rowsOf(phone, 'notes')).toMatchObject([{ bodyHtml: '' }]);
});

test('a report’s name that is too long to save is not dropped unasked', async () => {
  await openApp();
  await tap('Office', 'Insights', 'Export PDF');
  await type('What name goes on the report?', 'x'.repeat(121));

  await tap('Back');

  expect(text('Discard your changes?')).toBeOnTheScreen();
});
