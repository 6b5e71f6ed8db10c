import { NOT_SAVED, useBusyTask, useRunAsync } from './mutation';
import { createQueryHook } from './query';
import { useSnackbarStore } from './stores';
import { NO_SECURE_STORE } from './stores/pin';
import { copySecret } from '../actions/secrets/clipboard';
import { openSecret, removeSecret, saveSecret } from '../actions/secrets/vault';
import type { OpenSecret } from '../core/tools/types';
import { listSecrets, type Secret } from '../db/secrets';

export type { Secret };

/** Labels only. A value goes straight to the component that asked for it. */
export const useSecrets = createQueryHook(['secrets'], ({ db }) => listSecrets(db));

type SecretActions = {
  isBusy: boolean;
  reveal: (secret: Secret, onRevealed: (value: string) => void) => Promise<boolean>;
  copy: (secret: Secret) => Promise<boolean>;
  save: (secret: Omit<OpenSecret, 'id'> & { id?: string }) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
};

export function useSecretActions(): SecretActions {
  const runAsync = useRunAsync();
  const { isBusy, run } = useBusyTask();
  const show = useSnackbarStore((state) => state.show);

  return {
    isBusy,
    reveal: (secret, onRevealed) =>
      runAsync(NO_SECURE_STORE, async (services) =>
        onRevealed((await openSecret(services, secret)).value),
      ),
    copy: (secret) =>
      runAsync(NO_SECURE_STORE, async (services) => {
        await copySecret(services, (await openSecret(services, secret)).value);
        const orLater = services.clipboard.expiresByItself ? '' : ', or when you next return here';
        show({ message: `Copied. It clears in 30 s${orLater}.`, tone: 'done' });
      }),
    save: ({ id, label, value }) =>
      run(NOT_SAVED, (services) =>
        saveSecret(services, { id: id ?? services.crypto.newId(), label, value }),
      ),
    remove: (id) => run(NOT_SAVED, (services) => removeSecret(services, id)),
  };
}
