import { get, update } from 'idb-keyval';
import { Fault } from '@/core/api/faults';
import { passFor, prove } from '@/hosts/shared/admission';

const PASSES = 'passes';
/** Where version 1.1 and earlier kept the keys themselves. */
const READABLE_KEYS = 'launcher-keys';

type Passes = Record<string, CryptoKey>;

/** Takes the key out of the address, before the router or the user sees it. */
export function takeKeyFromAddress(): string | undefined {
  // Pasting the launcher's address over this page changes only its fragment, which loads nothing.
  window.onhashchange = () => location.hash.startsWith('#key=') && location.reload();
  const key = /^#key=(\w+)$/.exec(location.hash)?.[1];
  if (key) history.replaceState(history.state, '', location.pathname + location.search);
  return key;
}

async function keep(key: string): Promise<void> {
  const pass = await passFor(key, location.origin);
  // The same key gives the same name, and so is kept once.
  const name = await prove(pass, 'page', '');
  await update<Passes>(PASSES, (kept) => ({ ...kept, [name]: pass }));
}

/** One pass for each library that this browser was let into at this address. */
export async function loadPasses(newKey: string | undefined): Promise<CryptoKey[]> {
  try {
    const readable = localStorage.getItem(READABLE_KEYS)?.split(' ') ?? [];
    for (const key of [...readable, newKey]) if (key) await keep(key);
    localStorage.removeItem(READABLE_KEYS);
    return Object.values((await get<Passes>(PASSES)) ?? {});
  } catch (cause) {
    throw new Fault('storage_unavailable', { cause });
  }
}
