import { buildBackup } from '../../src/actions/backup';
import { parseBackup } from '../../src/core/backup/parse';

export function fileWith(parts = {}) {
  return JSON.stringify({
    app: 'lanyard',
    schemaVersion: 2,
    exportedAt: '2026-09-16T08:00:00.000Z',
    settings: { mode: 'manual', weekendDays: [0, 6] },
    ...parts,
  });
}

export function bytesOf(text: string) {
  return new TextEncoder().encode(text);
}

export const exportOf = async (phone) => parseBackup(bytesOf(await buildBackup(phone, true)));
