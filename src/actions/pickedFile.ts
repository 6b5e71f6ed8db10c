import type { Services } from './services';
import type { Backup } from '../core/backup/format';
import { assertImportSize, notRecognized, parseBackup } from '../core/backup/parse';
import { decodeText, isJson } from '../core/files/decode';
import { parseSource, type DaySource } from '../core/files/source';
import type { PickedFile } from '../device/files';

type FileContent = { backup: Backup; source?: never } | { backup?: never; source: DaySource };

export async function readBytes({ logError }: Services, file: PickedFile): Promise<Uint8Array> {
  try {
    assertImportSize(file.size);
    return await file.read().catch((error: unknown) => {
      logError(error);
      throw notRecognized('it could not be read');
    });
  } finally {
    await file.discard().catch(logError);
  }
}

/** A backup, a table or a calendar. Anything else is refused. */
export async function readPickedFile(services: Services, file: PickedFile): Promise<FileContent> {
  const bytes = await readBytes(services, file);
  return isJson(bytes)
    ? { backup: parseBackup(bytes) }
    : { source: parseSource(decodeText(bytes), services.clock) };
}
