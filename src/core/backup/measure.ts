const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const COMMA = 0x2c;
const [OPEN_LIST, CLOSE_LIST] = [0x5b, 0x5d];
const [OPEN_RECORD, CLOSE_RECORD] = [0x7b, 0x7d];

/** Where the string that opens at `start` closes. */
function endOfString(bytes: Uint8Array, start: number): number {
  let end = start;
  while ((end = bytes.indexOf(QUOTE, end + 1)) !== -1) {
    let backslashes = 0;
    while (bytes[end - backslashes - 1] === BACKSLASH) backslashes += 1;
    if (backslashes % 2 === 0) return end;
  }
  return bytes.length;
}

/**
 * How deep the JSON nests, and about how many values it holds, without building any of them.
 * Once parsed, a file of empty records takes twenty times its size in memory.
 */
export function measureJson(bytes: Uint8Array): { depth: number; values: number } {
  const { length } = bytes;
  let level = 0;
  let depth = 0;
  let values = 0;
  for (let at = 0; at < length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      at = endOfString(bytes, at);
    } else if (byte === COMMA) {
      values += 1;
    } else if (byte === OPEN_LIST || byte === OPEN_RECORD) {
      values += 1;
      level += 1;
      depth = Math.max(depth, level);
    } else if (byte === CLOSE_LIST || byte === CLOSE_RECORD) {
      level -= 1;
    }
  }
  return { depth, values };
}
