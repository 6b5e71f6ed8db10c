import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export type FileKind = keyof typeof KINDS;

/** Nothing has been read from it yet. `discard` removes the picker's copy, if it made one. */
export type PickedFile = {
  size: number;
  read: () => Promise<Uint8Array>;
  discard: () => Promise<void>;
};

/** Files on their way in or out of the app. They live in its cache. */
export type Files = {
  /** Resolves when the sheet closes, whether or not anything was sent. */
  share: (uri: string, kind: FileKind) => Promise<void>;
  /** Opens the same sheet with a message in place of a file. */
  shareText: (message: string) => Promise<void>;
  /** A PDF's content is base64. */
  write: (name: string, content: string, kind: FileKind) => Promise<{ uri: string; size: number }>;
  /** Null if the user cancels. */
  pick: () => Promise<PickedFile | null>;
  clearCache: () => Promise<void>;
};

const KINDS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};

const OUTBOX = 'Exports';
const CACHE_FOLDERS = [OUTBOX, 'Print', 'DocumentPicker'];

export const phoneFiles: Files = {
  share: (uri, kind) => shareAsync(uri, KINDS[kind]),
  async shareText(message) {
    await Share.share({ message });
  },
  async write(name, content, kind) {
    const file = new File(Paths.cache, OUTBOX, name);
    file.create({ overwrite: true, intermediates: true });
    await file.write(content, { encoding: kind === 'pdf' ? 'base64' : 'utf8' });
    return { uri: file.uri, size: file.size };
  },
  async pick() {
    // Android reads the original, because Expo Go puts a copy out of the app's reach.
    const isCopy = Platform.OS === 'ios';
    // Any type, because Android often gives JSON, CSV and ICS the wrong one.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
    if (!assets?.[0]) return null;

    const file = new File(assets[0].uri);
    return {
      size: assets[0].size ?? file.size,
      read: () => file.bytes(),
      async discard() {
        if (isCopy) file.delete();
      },
    };
  },
  async clearCache() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
