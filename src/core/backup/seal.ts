import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { z } from 'zod';
import type { OnProgress } from '../api';
import type { Core } from '../core';
import { toText, toUtf8 } from '../text/bytes';
import { FORMAT, VERSION } from './format';

/** Fixed by the format's version, so that no file can ask for more memory or time. */
const SCRYPT = { N: 2 ** 16, r: 8, p: 1, dkLen: 32 };

const sealedSchema = z.object({ salt: z.string(), chunks: z.array(z.string()).min(2) });

interface Sealing {
  passphrase: string;
  onProgress?: OnProgress;
}

type CipherOf = (index: number, count: number) => ReturnType<typeof chacha20poly1305>;

/** A chunk's nonce holds its place and whether it is the last, so none can be moved or dropped. */
async function ciphersFor(passphrase: string, salt: Uint8Array): Promise<CipherOf> {
  const key = await scryptAsync(toUtf8(passphrase.normalize('NFKC')), salt, SCRYPT);
  return (index, count) => {
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setUint32(7, index);
    nonce[11] = Number(index === count - 1);
    return chacha20poly1305(key, nonce);
  };
}

export async function seal(
  core: Core,
  plain: readonly Uint8Array[],
  { passphrase, onProgress }: Sealing,
): Promise<Uint8Array[]> {
  const salt = core.ports.device.randomBytes(16);
  const cipherOf = await ciphersFor(passphrase, salt);
  // The first chunk is empty. It tells a wrong passphrase from damage.
  const chunks = [new Uint8Array(), ...plain];
  const file = [
    toUtf8(
      `{"format":"${FORMAT}","version":${VERSION},"sealed":{"salt":"${toBase64(salt)}","chunks":[`,
    ),
  ];
  for (const [index, chunk] of chunks.entries()) {
    const sealed = toBase64(cipherOf(index, chunks.length).encrypt(chunk));
    file.push(toUtf8(`${index > 0 ? ',' : ''}\n"${sealed}"`));
    onProgress?.(index + 1, chunks.length);
    await core.breathe();
  }
  return [...file, toUtf8('\n]}}\n')];
}

/** The JSON inside, or null for a wrong passphrase. Throws where the file is damaged. */
export async function unseal(
  core: Core,
  sealed: unknown,
  { passphrase, onProgress }: Sealing,
): Promise<string | null> {
  const { salt, chunks } = sealedSchema.parse(sealed);
  const cipherOf = await ciphersFor(passphrase, fromBase64(salt));
  const texts: string[] = [];
  for (const [index, chunk] of chunks.entries()) {
    try {
      texts.push(toText(cipherOf(index, chunks.length).decrypt(fromBase64(chunk))));
    } catch (error) {
      if (index === 0) return null;
      throw error;
    }
    onProgress?.(index + 1, chunks.length);
    await core.breathe();
  }
  return texts.join('');
}
