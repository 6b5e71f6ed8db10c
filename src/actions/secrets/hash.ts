import type { Services } from '../services';

export type SaltedHash = { salt: string; hash: string };

export async function hashOf(
  { crypto }: Services,
  text: string,
  salt = crypto.newSalt(),
): Promise<SaltedHash> {
  return { salt, hash: await crypto.sha256(`${salt}:${text}`) };
}

export async function matchesHash(
  services: Services,
  text: string,
  { salt, hash }: SaltedHash,
): Promise<boolean> {
  return (await hashOf(services, text, salt)).hash === hash;
}
