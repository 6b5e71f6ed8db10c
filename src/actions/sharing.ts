import type { Services } from './services';
import { readMemo, writeMemo } from '../db/memos';
import type { FileKind } from '../device/files';

// Not removed as the sheet closes, since the receiving app may read its file later.
const KEPT_MS = 10 * 60_000;

/** Returns the file's size in bytes. */
export async function shareFile(
  { db, files, clock }: Services,
  name: string,
  content: string,
  kind: FileKind,
): Promise<number> {
  writeMemo(db, 'cacheDeadline', clock.now().getTime() + KEPT_MS);
  const { uri, size } = await files.write(name, content, kind);
  await files.share(uri, kind);
  return size;
}

export async function clearSharedFilesWhenDue({ db, files, clock }: Services): Promise<void> {
  const deadline = readMemo(db, 'cacheDeadline');
  if (deadline === null || deadline > clock.now().getTime()) return;
  await files.clearCache();
  writeMemo(db, 'cacheDeadline', null);
}
