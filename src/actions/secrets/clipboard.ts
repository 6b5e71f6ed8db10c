import { enqueue } from '../queue';
import type { Services } from '../services';

const KEPT_MS = 30_000;
const COPY_KEY = 'clipboard';
const EXPIRY_KEY = 'clipboard.expiry';

/** Kept in the secure store, because a timer dies with the app and a hash can give a value away. */
type Copy = { expiresAt: number; salt: string; hash: string };

async function readCopy({ clipboard, secureStore }: Services): Promise<Copy | null> {
  if (clipboard.expiresByItself) return null;
  const stored = await secureStore.get(COPY_KEY);
  return stored === null ? null : (JSON.parse(stored) as Copy);
}

async function clearIfHeld(services: Services, copy: Copy, clipboardText: string): Promise<void> {
  const { clipboard, crypto, secureStore } = services;
  const isHeld = (await crypto.sha256(`${copy.salt}:${clipboardText}`)) === copy.hash;
  if (isHeld) await clipboard.clear();
  await secureStore.remove(COPY_KEY);
}

export function copySecret(services: Services, value: string): Promise<void> {
  const { clipboard, clock, crypto, secureStore } = services;
  return enqueue(clipboard, async () => {
    const expiresAt = clock.now().getTime() + KEPT_MS;
    if (clipboard.expiresByItself) {
      await secureStore.set(EXPIRY_KEY, String(expiresAt));
    } else {
      const salt = crypto.newSalt();
      const copy: Copy = { expiresAt, salt, hash: await crypto.sha256(`${salt}:${value}`) };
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
