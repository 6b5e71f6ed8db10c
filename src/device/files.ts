import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The picker's copy of a file. Nothing has been read from it yet. */
export type PickedFile = {
  size: number;
  read: () => Promise<Uint8Array>;
  discard: () => Promise<void>;
};

/** Files on their way in or out of the app. They live in its cache. */
export type Files = {
  /** Gives a file the name that its receiver will see, and returns its new address. */
  rename: (uri: string, name: string) => Promise<string>;
  /** Resolves when the sheet closes, whether or not anything was sent. */
  share: (uri: string, kind: keyof typeof KINDS) => Promise<void>;
  write: (name: string, text: string) => Promise<{ uri: string; size: number }>;
  /** Null if the user cancels. */
  pick: () => Promise<PickedFile | null>;
  clearCache: () => Promise<void>;
};

const KINDS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

const OUTBOX = 'Exports';
const CACHE_FOLDERS = [OUTBOX, 'Print', 'DocumentPicker'];

function inOutbox(name: string): File {
  const folder = new Directory(Paths.cache, OUTBOX);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const phoneFiles: Files = {
  async rename(uri, name) {
    const target = inOutbox(name);
    await new File(uri).move(target, { overwrite: true });
    return target.uri;
  },
  share: (uri, kind) => shareAsync(uri, KINDS[kind]),
  async write(name, text) {
    const file = inOutbox(name);
    file.create({ overwrite: true });
    await file.write(text);
    return { uri: file.uri, size: file.size };
  },
  async pick() {
    // Any type, because Android often gives JSON the wrong one.
    const [asset] =
      (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { size: copy.size, read: () => copy.bytes(), discard: async () => copy.delete() };
  },
  async clearCache() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
