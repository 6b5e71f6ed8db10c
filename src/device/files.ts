import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Files on their way out of the app. They live in its cache. */
export type Files = {
  /** Gives a file the name that its receiver will see, and returns its new address. */
  rename: (uri: string, name: string) => Promise<string>;
  /** Resolves when the sheet closes, whether or not anything was sent. */
  share: (uri: string, kind: keyof typeof KINDS) => Promise<void>;
  clearCache: () => Promise<void>;
};

const KINDS = { pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' } };

const OUTBOX = 'Exports';
const CACHE_FOLDERS = [OUTBOX, 'Print'];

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
  async clearCache() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
