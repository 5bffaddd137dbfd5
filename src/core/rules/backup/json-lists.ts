/** An entry of a list, and the name that the list has in its object. */
export interface ListEntry {
  /** Null for the outline. */
  list: string | null;
  value: unknown;
}

/** In characters. They keep memory bounded on a foreign file, and lie far above what an export writes. */
const MOST = { outline: 100_000, entry: 100_000_000 };
const NAME_OF_LIST = /"(\w*)"\s*:\s*$/;
const MARK = /["[\]{},]/g;
const MARK_IN_ENTRY = /["[\]{}]/g;

/** The offset after the string that opens at `start`, or 0 if the text ends first. */
function endOfString(text: string, start: number): number {
  for (let quote = text.indexOf('"', start + 1); quote > 0; quote = text.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (text[quote - 1 - backslashes] === '\\') backslashes++;
    if (backslashes % 2 === 0) return quote + 1;
  }
  return 0;
}

/**
 * Reads JSON of any length whose bulk is in lists. It hands over the lists' entries piece by piece,
 * and last the outline: for `{"a":1,"b":[2,3]}` that is `{a: 1, b: []}`.
 *
 * It only finds where an entry ends, and leaves the rest to `JSON.parse`. Without a JIT, that is a
 * hundred times as fast as a parser that is written in JavaScript.
 */
export async function* readLists(pieces: AsyncIterable<string>): AsyncGenerator<ListEntry[]> {
  let [outline, list, text] = ['', '', ''];
  /** How many brackets are open, from the list's own on. */
  let depth = 0;
  let scanned = 0;

  function cut(): ListEntry[] {
    const entries: ListEntry[] = [];
    let from = 0;
    for (;;) {
      const marks = depth > 1 ? MARK_IN_ENTRY : MARK;
      marks.lastIndex = scanned;
      if (!marks.test(text)) break;
      const at = marks.lastIndex - 1;
      const mark = text[at];
      const next = mark === '"' ? endOfString(text, at) : at + 1;
      if (next === 0) break;
      scanned = next;
      if (depth === 0) {
        if (mark !== '[') continue;
        list = NAME_OF_LIST.exec(text.slice(from, at))?.[1] ?? '';
        outline += text.slice(from, next);
        [from, depth] = [next, 1];
      } else if (mark === '[' || mark === '{') depth++;
      else if (mark !== '"' && depth > 1) depth--;
      else if (mark !== '"') {
        const entry = text.slice(from, at);
        if (mark === ',' || entry.trim()) entries.push({ list, value: JSON.parse(entry) });
        [from, depth] = mark === ',' ? [next, 1] : [at, 0];
      }
    }
    [text, scanned] = [text.slice(from), scanned - from];
    return entries;
  }

  for await (const piece of pieces) {
    text += piece;
    yield cut();
    if (outline.length > MOST.outline || text.length > MOST[depth === 0 ? 'outline' : 'entry'])
      throw new SyntaxError('Too much text outside any entry, or in one.');
  }
  yield [{ list: null, value: JSON.parse(outline + text) }];
}
