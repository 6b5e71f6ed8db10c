import { syncGeofence } from './autoMode';
import { buildBackup, importBackup, shareBackup } from './backup';
import { eraseAll } from './erase';
import { answerCheckIn } from './logDays';
import { syncNotifications } from './notifications';
import { copySecret } from './secrets/clipboard';
import { readPinStatus, setPin } from './secrets/pin';
import { SAMPLE } from '../../dev/sample';
import { phoneWith, rowsOf } from '../../test/helpers/phone';
import { parseBackup } from '../core/backup/parse';

let phone;

beforeEach(async () => {
  phone = await phoneWith({ ...SAMPLE, settings: { mode: 'auto' } });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function slowDown(part, method: string) {
  const original = part[method];
  jest.spyOn(part, method).mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return original(...args);
  });
}

async function finish(...work) {
  await Promise.all([...work, jest.advanceTimersByTimeAsync(60_000)]);
}

async function eraseDuring(work) {
  await jest.advanceTimersByTimeAsync(50);
  await finish(work, eraseAll(phone));
}

test('an import that is still running leaves no records', async () => {
  const backup = parseBackup(new TextEncoder().encode(await buildBackup(phone, false)));
  const secrets = [{ id: 'door', label: 'Door', value: '4821' }];
  await readPinStatus(phone);
  await setPin(phone, '1234');
  slowDown(phone.secureStore, 'set');

  await eraseDuring(importBackup(phone, { ...backup, secrets }, 'replace'));

  expect([...rowsOf(phone, 'entries'), ...phone.secureStore.stored]).toEqual([]);
});

test('an export that is still being written leaves no file', async () => {
  slowDown(phone.files, 'write');

  await eraseDuring(shareBackup(phone, false));

  expect(phone.files.cache.size).toBe(0);
});

test('a geofence that is slow to start is not left registered', async () => {
  slowDown(phone.geofence, 'start');

  await eraseDuring(syncGeofence(phone));

  expect(phone.geofence.start).toHaveBeenCalled();
  expect(phone.geofence.region).toBeNull();
});

test('notifications that are slow to schedule are not left pending', async () => {
  slowDown(phone.notifier, 'schedule');

  await eraseDuring(syncNotifications(phone));

  expect(await phone.notifier.pending()).toEqual([]);
});

test('a check-in answered meanwhile leaves no entry', async () => {
  slowDown(phone.notifier, 'clearAll');
  const erasing = eraseAll(phone);
  await jest.advanceTimersByTimeAsync(50);

  answerCheckIn(phone, '2026-09-14', 'office');
  await finish(erasing);

  expect(rowsOf(phone, 'entries')).toEqual([]);
});

test('a second try clears a clipboard that the first could not', async () => {
  await copySecret(phone, '4821');
  jest.spyOn(phone.clipboard, 'clear').mockRejectedValueOnce(new Error('Clipboard busy'));
  await expect(eraseAll(phone)).rejects.toThrow('Clipboard busy');

  await eraseAll(phone);

  expect(phone.clipboard.text).toBe('');
});
