import { inTurn } from '../actions/inTurn';
import { openSecret, removeSecret, storeSecrets } from '../actions/secrets/vault';
import type { OpenSecret } from '../core/records';
import { listSecrets, putSecrets, type Secret } from '../db/secrets';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { attempt, attemptAlone, NOT_SAVED } from './base/write';
import { clipboardStore } from './clipboard';
import { NO_SECURE_STORE } from './pin';

export type { Secret };

/** It holds labels only. A value goes straight to the component that asked for it. */
type SecretsState = LiveView<Secret[]> & {
  isBusy: boolean;
  reveal: (secret: Secret, show: (value: string) => void) => Promise<boolean>;
  copy: (secret: Secret) => Promise<boolean>;
  save: (secret: Omit<OpenSecret, 'id'> & { id?: string }) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
};

export const useSecrets = defineStore<SecretsState>((tools) => {
  const { services } = tools;
  const { db, crypto, changes } = services;
  const { copyBriefly } = tools.storeOf(clipboardStore).getState();

  const reveal = (secret: Secret, show: (value: string) => unknown): Promise<boolean> =>
    attempt(tools, NO_SECURE_STORE, async () => show((await openSecret(services, secret)).value));

  async function change(work: () => Promise<void>): Promise<boolean> {
    const saved = await attemptAlone(tools, NOT_SAVED, () => inTurn(db, work));
    changes.announce('secrets');

    return saved;
  }

  return {
    ...liveView(tools, ['secrets'], () => listSecrets(db)),
    isBusy: false,
    reveal,
    copy: (secret) => reveal(secret, copyBriefly),
    save: ({ id = crypto.newId(), label, value }) =>
      change(() => storeSecrets(services, [{ id, label, value }], (rows) => putSecrets(db, rows))),
    remove: (id) => change(() => removeSecret(services, id)),
  };
});
