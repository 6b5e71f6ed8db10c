import type { Paper } from '../../src/core/report/paper';
import type { Files } from '../../src/device/files';
import type { Printer } from '../../src/device/printer';

/** A printed file keeps the HTML that it was made from. */
type CachedFile = { content: string; paper?: Paper };

export type FilesStandIn = Files & {
  cache: Map<string, CachedFile>;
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

  return {
    cache,
    shared,
    async rename(uri, name) {
      cache.set(name, read(uri));
      cache.delete(uri);
      return name;
    },
    async share(uri, kind) {
      shared.push({ ...read(uri), name: uri, kind });
    },
    clearCache: async () => cache.clear(),
  };
}

export function createPrinter({ cache }: FilesStandIn): Printer {
  let printed = 0;
  return {
    needsCssPaper: true,
    async print(content, paper) {
      printed += 1;
      const uri = `Print/${printed}.pdf`;
      cache.set(uri, { content, paper });
      return uri;
    },
  };
}
