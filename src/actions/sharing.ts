import { enqueue } from './queue';
import type { Services } from './services';
import type { FileKind, Files } from '../device/files';

// Not removed as the sheet closes, since the receiving app may read its file later.
const KEPT_MS = 10 * 60_000;

// The time needn't be stored, because each launch empties the cache.
const lastWrittenAt = new WeakMap<Files, number>();

/** Returns the file's size in bytes. */
export async function shareFile(
  { db, files, clock }: Services,
  name: string,
  buildContent: () => Promise<string>,
  kind: FileKind,
): Promise<number> {
  const { uri, size } = await enqueue(db, async () => {
    lastWrittenAt.set(files, clock.now().getTime());
    return files.write(name, await buildContent(), kind);
  });
  await files.share(uri, kind);
  return size;
}

export async function clearSharedFilesWhenDue({ files, clock }: Services): Promise<void> {
  const writtenAt = lastWrittenAt.get(files);
  if (writtenAt === undefined) return;
  // The age is negative once the clock has been set back.
  const age = clock.now().getTime() - writtenAt;
  if (age >= 0 && age < KEPT_MS) return;
  await files.clearCache();
  lastWrittenAt.delete(files);
}
