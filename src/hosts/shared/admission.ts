import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { Fault } from '@/core/api/faults';
import { toUtf8 } from '@/core/rules/text/bytes';

// A page reconnects by itself, to whatever holds the port by then. So the key is never sent: each
// side signs a random challenge of the other's, the launcher first.

type Side = 'launcher' | 'page';

/** The launcher's answer to `/api/challenge`. */
export interface Greeting {
  proof: string;
  challenge: string;
}

/** It can sign, and no script can read it back. */
const sealed = (bytes: BufferSource): Promise<CryptoKey> =>
  crypto.subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

const bytesOf = (text: string): BufferSource => toUtf8(text) as Uint8Array<ArrayBuffer>;

/** What a library's key becomes at one address. It is worthless at any other. */
export async function passFor(key: string, origin: string): Promise<CryptoKey> {
  return sealed(await crypto.subtle.sign('HMAC', await sealed(bytesOf(key)), bytesOf(origin)));
}

export async function prove(pass: CryptoKey, side: Side, challenge: string): Promise<string> {
  const signature = await crypto.subtle.sign('HMAC', pass, bytesOf(`${side} ${challenge}`));
  return toHex(new Uint8Array(signature));
}

export async function isProof(
  pass: CryptoKey,
  side: Side,
  { proof, challenge }: Greeting,
): Promise<boolean> {
  if (!/^[0-9a-f]{64}$/.test(proof)) return false;
  return crypto.subtle.verify('HMAC', pass, fromHex(proof), bytesOf(`${side} ${challenge}`));
}

/** Checks that the launcher knows one of these passes. The socket's address is good for one use. */
export async function knock(
  origin: string,
  passes: readonly CryptoKey[],
): Promise<{ pass: CryptoKey; address: string }> {
  const own = crypto.randomUUID();
  const { proof, challenge }: Greeting = await fetch(`${origin}/api/challenge?challenge=${own}`)
    .then((response) => response.json())
    .catch((cause: unknown) => {
      throw new Fault('launcher_stopped', { cause });
    });
  for (const pass of passes) {
    if (!(await isProof(pass, 'launcher', { proof, challenge: own }))) continue;
    const answer = new URLSearchParams({ challenge, proof: await prove(pass, 'page', challenge) });
    return { pass, address: `${origin.replace('http', 'ws')}/api/socket?${answer}` };
  }
  throw new Fault('not_admitted');
}
