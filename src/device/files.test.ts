import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { phoneFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// The file system here is the in-memory one that Expo ships for Jest.
async function cached(folder: string, name: string, text: string) {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, name);
  file.create();
  await file.write(text);
  return file.uri;
}

const CANCELLED = { canceled: true, assets: null };

async function pickerOptions() {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
  await phoneFiles.pick();
  return jest.mocked(getDocumentAsync).mock.lastCall[0];
}

beforeEach(() => phoneFiles.clearCache());

test('a file is written under its own name', async () => {
  const { uri } = await phoneFiles.write('report.pdf', btoa('%PDF'), 'pdf');

  expect(uri).toMatch(/\/report\.pdf$/);
});

test('a PDF is written from base64', async () => {
  const { uri } = await phoneFiles.write('report.pdf', btoa('%PDF'), 'pdf');

  expect(await new File(uri).text()).toBe('%PDF');
});

test('discarding a pick removes iOS’s copy, and never the original that Android reads', async () => {
  const uri = await cached('DocumentPicker', 'picked.json', '{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri }] });

  await (await phoneFiles.pick()).discard();

  expect(new File(uri).exists).toBe(Platform.OS === 'android');
});

test('a second backup with the same name replaces the first', async () => {
  await phoneFiles.write('backup.json', 'old', 'json');

  const { uri } = await phoneFiles.write('backup.json', 'new', 'json');

  expect(await new File(uri).text()).toBe('new');
});

test('clearing the cache removes exports, prints and picked copies', async () => {
  const uris = [
    (await phoneFiles.write('backup.json', 'a', 'json')).uri,
    await cached('Print', '1.pdf', 'b'),
    await cached('DocumentPicker', 'c.json', 'c'),
  ];

  await phoneFiles.clearCache();

  expect(uris.filter((uri) => new File(uri).exists)).toEqual([]);
});

test('a cancelled pick gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

  await expect(phoneFiles.pick()).resolves.toBeNull();
});

test('the picker takes any type of file', async () => {
  expect((await pickerOptions()).type).toBe('*/*');
});

test('only iOS copies a pick to the cache', async () => {
  expect((await pickerOptions()).copyToCacheDirectory).toBe(Platform.OS === 'ios');
});

test('a shared file carries its type for both platforms', async () => {
  await phoneFiles.share('file:///report.pdf', 'pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test.each([
  ['csv', 'text/csv'],
  ['ics', 'text/calendar'],
])('a %s file is shared as %s', async (kind, mimeType) => {
  await phoneFiles.share('file:///plan', kind);

  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///plan',
    expect.objectContaining({ mimeType }),
  );
});

test('text is shared as a message, not as a file', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await phoneFiles.shareText('In the office in May: Tue 4');

  expect(share).toHaveBeenCalledWith({ message: 'In the office in May: Tue 4' });
});
