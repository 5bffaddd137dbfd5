import { isUtf8 } from 'node:buffer';

// On Linux a name is any bytes, while an id must be text. In a name that is not UTF-8, each byte
// beyond ASCII stands as a private character: the byte E9 as U+10FEE9.

const FIRST_ESCAPE = 0x10fe00;
const ESCAPE = /[\u{10FE80}-\u{10FEFF}]/u;

const byteOf = (escape: string): number => escape.codePointAt(0)! - FIRST_ESCAPE;

export function nameFromBytes(bytes: Buffer): string {
  const name = bytes.toString();
  // A name that really holds such characters is escaped too, so that no two names become one.
  if (isUtf8(bytes) && !ESCAPE.test(name)) return name;
  return String.fromCodePoint(
    ...Array.from(bytes, (byte) => (byte < 0x80 ? byte : FIRST_ESCAPE + byte)),
  );
}

/** What the file system calls a path. */
export function onDisk(path: string): string | Buffer {
  if (!ESCAPE.test(path)) return path;
  return Buffer.concat(
    Array.from(path, (one) => (ESCAPE.test(one) ? Buffer.of(byteOf(one)) : Buffer.from(one))),
  );
}

/** For the user to read. The name's encoding is unknown, and Latin-1 is the likeliest. */
export function legible(path: string): string {
  if (!ESCAPE.test(path)) return path;
  return path.replace(new RegExp(ESCAPE, 'gu'), (one) => String.fromCharCode(byteOf(one)));
}
