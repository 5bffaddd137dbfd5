import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { toUtf8 } from '../text/bytes';
import { FORMAT, VERSION } from './backup-format';

/** Fixed by the format's version, so that no file can ask for more memory or time. */
const SCRYPT = { N: 2 ** 16, r: 8, p: 1, dkLen: 32 };

export interface Key {
  salt: Uint8Array;
  bytes: Uint8Array;
}

export async function keyFrom(passphrase: string, salt: Uint8Array): Promise<Key> {
  return { salt, bytes: await scryptAsync(toUtf8(passphrase.normalize('NFKC')), salt, SCRYPT) };
}

/** A chunk's nonce holds its place and whether it is the last, so none can be moved or dropped. */
function cipherOf(key: Key, index: number, isLast: boolean): ReturnType<typeof chacha20poly1305> {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(7, index);
  nonce[11] = Number(isLast);
  return chacha20poly1305(key.bytes, nonce);
}

/** Stays one item behind, to know which is the last. */
async function* numbered<Item>(
  items: AsyncIterable<Item>,
): AsyncGenerator<{ item: Item; index: number; isLast: boolean }> {
  let held: { item: Item; index: number } | undefined;
  for await (const item of items) {
    if (held) yield { ...held, isLast: false };
    held = { item, index: held ? held.index + 1 : 0 };
  }
  if (held) yield { ...held, isLast: true };
}

export async function* seal(
  plain: AsyncIterable<Uint8Array>,
  key: Key,
): AsyncGenerator<Uint8Array> {
  // The first chunk is empty. It tells a wrong passphrase from damage.
  const first = toBase64(cipherOf(key, 0, false).encrypt(new Uint8Array()));
  const head = `"format":"${FORMAT}","version":${VERSION}`;
  yield toUtf8(`{${head},"sealed":{"salt":"${toBase64(key.salt)}","chunks":[\n"${first}"`);
  for await (const { item, index, isLast } of numbered(plain))
    yield toUtf8(`,\n"${toBase64(cipherOf(key, index + 1, isLast).encrypt(item))}"`);
  yield toUtf8('\n]}}\n');
}

export function opens(key: Key, firstChunk: string): boolean {
  const sealed = fromBase64(firstChunk);
  try {
    cipherOf(key, 0, false).decrypt(sealed);
    return true;
  } catch {
    return false;
  }
}

/** Throws where a chunk is damaged, missing or out of place. */
export async function* unseal(chunks: AsyncIterable<string>, key: Key): AsyncGenerator<Uint8Array> {
  for await (const { item, index, isLast } of numbered(chunks))
    yield cipherOf(key, index, isLast).decrypt(fromBase64(item));
}
