import type { Paper } from '../../src/core/report/paper';
import type { Files } from '../../src/device/files';
import type { Printer } from '../../src/device/printer';

const PICKED = 'DocumentPicker/copy';

/** A printed file keeps the HTML that it was made from. */
type CachedFile = { content: string; paper?: Paper };

export type FilesStandIn = Files & {
  cache: Map<string, CachedFile>;
  /** The text or the bytes of the file that the user picks. Null cancels the picker. */
  toPick: string | Uint8Array | null;
  sharedTexts: string[];
  shared: (CachedFile & { name: string; kind: string })[];
};

export function createFiles(): FilesStandIn {
  const cache = new Map<string, CachedFile>();
  const shared: FilesStandIn['shared'] = [];

  function read(uri: string): CachedFile {
    const file = cache.get(uri);
    if (!file) throw new Error(`No such file: ${uri}`);
    return file;
  }

  const files: FilesStandIn = {
    cache,
    shared,
    sharedTexts: [],
    toPick: null,
    async write(name, content, kind) {
      cache.set(name, kind === 'pdf' ? read(atob(content)) : { content });
      return { uri: name, size: new TextEncoder().encode(content).length };
    },
    async pick() {
      if (files.toPick === null) return null;
      const bytes =
        typeof files.toPick === 'string' ? new TextEncoder().encode(files.toPick) : files.toPick;
      cache.set(PICKED, { content: new TextDecoder().decode(bytes) });
      return {
        size: bytes.length,
        read: async () => bytes,
        discard: async () => void cache.delete(PICKED),
      };
    },
    async share(uri, kind) {
      shared.push({ ...read(uri), name: uri, kind });
    },
    async shareText(message) {
      files.sharedTexts.push(message);
    },
    clearCache: async () => cache.clear(),
  };
  return files;
}

export function createPrinter({ cache }: FilesStandIn, os: 'ios' | 'android'): Printer {
  let printed = 0;
  return {
    needsCssPaper: os === 'android',
    scale: os === 'ios' ? 16 / 15 : 1,
    async print(content, paper) {
      printed += 1;
      const uri = `Print/${printed}.pdf`;
      cache.set(uri, { content, paper });
      // Stands for the PDF's bytes: `write` follows it back to the HTML.
      return btoa(uri);
    },
  };
}
