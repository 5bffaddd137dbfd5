import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

export { utf8fromStringLoose as toUtf8 } from '@exodus/bytes/utf8.js';

/** UTF-8, or what a byte-order mark names. Throws on bytes that are no such text. */
export function toText(bytes: Uint8Array): string {
  return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
}
