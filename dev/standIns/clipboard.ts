import type { Clipboard } from '../../src/device/clipboard';

export type ClipboardStandIn = Clipboard & { text: string };

/** Android's clipboard, the stricter of the two: it never expires anything. */
export function createClipboard(): ClipboardStandIn {
  const clipboard: ClipboardStandIn = {
    text: '',
    expiresByItself: false,
    async copySecret(text) {
      clipboard.text = text;
    },
    async clear() {
      clipboard.text = '';
    },
  };
  return clipboard;
}
