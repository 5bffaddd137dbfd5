import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

export { utf8fromStringLoose as toUtf8, utf8toString as toText } from '@exodus/bytes/utf8.js';

/** Decodes UTF-8, or what a byte-order mark names. Throws on bytes that are no such text. */
export async function* toTexts(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for await (const chunk of chunks) {
    decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8', { fatal: true });
    yield decoder.decode(chunk, { stream: true });
  }
  if (decoder) yield decoder.decode();
}
