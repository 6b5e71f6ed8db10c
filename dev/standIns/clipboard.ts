import type { Clipboard } from '../../src/device/clipboard';

export type ClipboardStandIn = Clipboard & { text: string; hasFocus: boolean };

/** Android's clipboard, the stricter of the two: it never expires anything. */
export function createClipboard(): ClipboardStandIn {
  const clipboard: ClipboardStandIn = {
    text: '',
    hasFocus: true,
    expiresByItself: false,
    async copySecret(text) {
      clipboard.text = text;
    },
    async read() {
      if (clipboard.expiresByItself) throw new Error('iOS would ask the user to allow a paste.');
      return clipboard.hasFocus ? clipboard.text : '';
    },
    async clear() {
      clipboard.text = '';
    },
  };
  return clipboard;
}
