import { act } from '@testing-library/react-native';

import { SAMPLE } from '../../dev/sample';
import { eraseVault } from '../../src/actions/secrets/vault';
import { awayUntil, openApp } from '../helpers/app';
import { exportData, tapAndFinish } from '../helpers/backup';
import { expectLoggedErrors } from '../helpers/phone';
import { DOOR_CODE, enterPin, keepDoorCode, reopenSecrets } from '../helpers/secrets';
import { control, tap, text, type } from '../helpers/user';

let phone;

beforeEach(async () => {
  phone = await openApp(SAMPLE);
  await keepDoorCode();
});

const askForSecrets = () => tap('Back', 'Settings', /^Export data/, 'Export with secrets');

test('the file goes to the share sheet under today’s date', async () => {
  await tap('Back');

  await exportData(phone);

  expect(phone.files.shared).toMatchObject([
    { name: 'lanyard-backup-2026-09-16.json', kind: 'json' },
  ]);
});

test('a default export holds no secret', async () => {
  await tap('Back');

  expect(await exportData(phone)).not.toMatch(new RegExp(`${DOOR_CODE}|secrets`));
});

test('an export holds nothing that belongs to this phone', async () => {
  await askForSecrets();
  await enterPin();

  await tapAndFinish('Include secrets');

  expect(phone.files.shared[0].content).not.toMatch(/secureKey|notificationId|salt|hash/);
});

test('the PIN leads to a warning that the secrets will be readable', async () => {
  await askForSecrets();

  await enterPin();

  expect(text(/^They will be readable/)).toBeOnTheScreen();
});

test('secrets are included after the PIN and a confirmation', async () => {
  await askForSecrets();
  await enterPin();

  await tapAndFinish('Include secrets');

  expect(JSON.parse(phone.files.shared[0].content).secrets).toEqual([
    { id: expect.any(String), label: 'Door', value: DOOR_CODE },
  ]);
});

test('the export’s PIN prompt shares the lockout', async () => {
  await reopenSecrets();
  await enterPin('0000', 5);

  await askForSecrets();

  expect(control('Unlock')).toBeDisabled();
});

describe('in the frame after a tap on Export', () => {
  beforeEach(async () => {
    await tap('Back', 'Settings', /^Export data/);
    jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
    phone.sqlite.statements = [];
    await tap('Export');
  });

  test('the button shows as busy', () => {
    expect(control('Export')).toBeBusy();
  });

  test('no work has started', () => {
    expect(phone.sqlite.statements).toEqual([]);
  });
});

test('an entered PIN doesn’t outlast a trip to the background', async () => {
  await askForSecrets();
  await enterPin();

  await awayUntil(phone, '2026-09-16T09:45+01:00');

  expect(text('Include your secrets?')).toBeNull();
});

test.each([
  ['09:45', 1],
  ['10:00', 0],
])('on a return at %s, the cache holds %i export', async (time, count) => {
  await tap('Back');
  await exportData(phone);

  await awayUntil(phone, `2026-09-16T${time}+01:00`);

  expect(phone.files.cache.size).toBe(count);
});

test('setting the clock back doesn’t keep an export in the cache', async () => {
  await tap('Back');
  await exportData(phone);

  await awayUntil(phone, '2025-09-16T10:00+01:00');

  expect(phone.files.cache.size).toBe(0);
});

describe('an export with secrets leaves the cache', () => {
  beforeEach(async () => {
    await askForSecrets();
    await enterPin();
    await tapAndFinish('Include secrets');
    await reopenSecrets();
    await enterPin();
    await tap('Edit Door');
  });

  test('when a secret is deleted', async () => {
    await tap('Delete secret', 'Delete');

    expect(phone.files.cache.size).toBe(0);
  });

  test('when a secret gets a new value', async () => {
    await type('Value', 'new-code');
    await tap('Save secret');

    expect(phone.files.cache.size).toBe(0);
  });
});

test('a failed write shows an error', async () => {
  jest.spyOn(phone.files, 'write').mockRejectedValue(new Error('Out of space'));
  expectLoggedErrors();

  await tapAndFinish('Back', 'Settings', /^Export data/, 'Export');

  expect(text('Couldn’t export. Your records are unchanged.')).toBeOnTheScreen();
});

test('with no secrets stored, none are mentioned', async () => {
  await act(() => eraseVault(phone));

  await tap('Back', 'Settings', /^Export data/);

  expect(text(/secret/i)).toBeNull();
});
