import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const TOKEN_BYTE_COUNT = 32;

/** Argon2id is the library's default algorithm. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Normalises first, since keyboards differ in whether they type an accented letter as one code point or two. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Without a `passwordHash` it does the same work, so that the response time does not reveal an unknown e-mail. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export function generateToken(byteCount = TOKEN_BYTE_COUNT): string {
  return randomBytes(byteCount).toString('base64url');
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
