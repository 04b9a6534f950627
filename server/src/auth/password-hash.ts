import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: argon2id with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Computes one hash even without a `passwordHash`, so the duration does not reveal an unknown address. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
