import { createHmac } from 'node:crypto';
import { compactDecrypt, CompactEncrypt, errors } from 'jose';
import type { Settings } from '../settings';
import type { Texts } from './forms';

// A form that arrives after its session has ended goes back to the browser, and travels through
// the sign-in pages in a hidden field. It is sealed, since someone else may sign in there.

function keyOf({ tokenSecret }: Settings) {
  return createHmac('sha256', tokenSecret).update('held form').digest();
}

export function sealForm(settings: Settings, typed: Texts) {
  return new CompactEncrypt(Buffer.from(JSON.stringify(typed)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', zip: 'DEF' })
    .encrypt(keyOf(settings));
}

/** What this server did not seal holds nothing. */
export async function unsealForm(settings: Settings, held: string): Promise<Texts> {
  try {
    // Its size was limited before it was sealed.
    const options = { maxDecompressedLength: Infinity };
    const { plaintext } = await compactDecrypt(held, keyOf(settings), options);
    return JSON.parse(Buffer.from(plaintext).toString()) as Texts;
  } catch (error) {
    if (error instanceof errors.JOSEError) return {};
    throw error;
  }
}
