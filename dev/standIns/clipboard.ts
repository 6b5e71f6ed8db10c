import type { Clock } from '../../src/core/time/clock';
import type { Clipboard } from '../../src/device/clipboard';

export type ClipboardStandIn = Clipboard & { text: string; hasFocus: boolean };

/** iOS drops a secret at its expiry. Android never expires anything. */
export function createClipboard(clock: Clock, os: 'ios' | 'android'): ClipboardStandIn {
  let held = { text: '', expiresAt: Infinity };

  const clipboard: ClipboardStandIn = {
    get text() {
      return clock.now().getTime() < held.expiresAt ? held.text : '';
    },
    set text(text) {
      held = { text, expiresAt: Infinity };
    },
    hasFocus: true,
    expiresByItself: os === 'ios',
    async copySecret(text, expiresAt) {
      held = { text, expiresAt: os === 'ios' ? expiresAt.getTime() : Infinity };
    },
    async read() {
      if (os === 'ios') throw new Error('iOS would ask the user to allow a paste.');
      return clipboard.hasFocus ? clipboard.text : '';
    },
    async clear() {
      clipboard.text = '';
    },
  };
  return clipboard;
}
