import { assertSize, Refusal } from './refusals';

const SAVE_AS_CSV = 'Save it as CSV UTF-8, or paste the rows';

// An .xlsx, .ods or .numbers file is a zip archive. The second is the older .xls.
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Goes by the content, since a picked file's name and type can't be relied on. */
export function isJson(bytes: Uint8Array): boolean {
  return /^\s*(\{|\[\s*[[\]{"\d])/.test(new TextDecoder().decode(bytes.slice(0, 1024)));
}

export function decodeText(bytes: Uint8Array): string {
  if (WORKBOOK_SIGNATURES.some((start) => start.every((byte, index) => bytes[index] === byte)))
    throw new Refusal('it is an Excel workbook or a zip file', SAVE_AS_CSV);
  assertSize(bytes.length);

  const notUtf8 = new Refusal('it is not UTF-8 text', SAVE_AS_CSV);
  // UTF-16 with no byte order mark would pass as UTF-8, with a zero beside each letter.
  if (bytes[0] === 0 || bytes[1] === 0) throw notUtf8;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8;
  }
}
