import { hashOf, matchesHash, type SaltedHash } from './hash';
import { readJson } from './readJson';
import { enqueue } from '../queue';
import type { Services } from '../services';

const KEPT_MS = 30_000;
const COPY_KEY = 'clipboard';
const EXPIRY_KEY = 'clipboard.expiry';

/** Kept in the secure store, because a timer dies with the app and a hash can give a value away. */
type Copy = SaltedHash & { expiresAt: number };

async function readCopy(services: Services): Promise<Copy | null> {
  return services.clipboard.expiresByItself ? null : readJson<Copy>(services, COPY_KEY);
}

async function clearIfHeld(services: Services, copy: Copy, clipboardText: string): Promise<void> {
  const { clipboard, secureStore } = services;
  if (await matchesHash(services, clipboardText, copy)) await clipboard.clear();
  await secureStore.remove(COPY_KEY);
}

export function copySecret(services: Services, value: string): Promise<void> {
  const { clipboard, clock, secureStore } = services;
  return enqueue(clipboard, async () => {
    const expiresAt = clock.now().getTime() + KEPT_MS;
    if (clipboard.expiresByItself) {
      await secureStore.set(EXPIRY_KEY, String(expiresAt));
    } else {
      const copy: Copy = { expiresAt, ...(await hashOf(services, value)) };
      await secureStore.set(COPY_KEY, JSON.stringify(copy));
    }
    await clipboard.copySecret(value, new Date(expiresAt));
    services.changes.announce('clipboard');
  });
}

/** iOS prompts on a read, so a secret is taken to be there until its expiry. */
async function clearIfUnexpired({ clipboard, clock, secureStore }: Services): Promise<void> {
  const expiresAt = Number(await secureStore.get(EXPIRY_KEY));
  if (clock.now().getTime() < expiresAt) await clipboard.clear();
  await secureStore.remove(EXPIRY_KEY);
}

/** Leaves alone whatever the user has copied since, where the phone can tell. */
export function clearCopiedSecret(services: Services): Promise<void> {
  const { clipboard } = services;
  return enqueue(clipboard, async () => {
    if (clipboard.expiresByItself) return clearIfUnexpired(services);
    const copy = await readCopy(services);
    if (copy) await clearIfHeld(services, copy, await clipboard.read());
  });
}

type Outcome = { state: 'gone' } | { state: 'unreadable' } | { state: 'kept'; leftMs: number };

export function clearCopiedSecretWhenDue(services: Services): Promise<Outcome> {
  const { clipboard, clock } = services;
  return enqueue<Outcome>(clipboard, async () => {
    const copy = await readCopy(services);
    if (!copy) return { state: 'gone' };
    // More than the whole time is left once the clock has been set back.
    const leftMs = copy.expiresAt - clock.now().getTime();
    if (leftMs > 0 && leftMs <= KEPT_MS) return { state: 'kept', leftMs };

    const text = await clipboard.read();
    if (text === '') return { state: 'unreadable' };
    await clearIfHeld(services, copy, text);
    return { state: 'gone' };
  });
}
