import fc from 'fast-check';
import { readLists } from '@/core/rules/backup/json-lists';

async function read(text, size) {
  async function* pieces() {
    for (let at = 0; at < text.length; at += size) yield text.slice(at, at + size);
  }
  return (await Array.fromAsync(readLists(pieces()))).flat();
}

test('any entries come out as they went in, wherever the text is cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.jsonValue()),
      fc.string(),
      fc.nat(40),
      fc.nat(2),
      async (values, word, size, indent) => {
        const text = JSON.stringify({ word, first: values, inner: { none: [] } }, null, indent);
        expect(await read(text, size + 1)).toEqual([
          ...JSON.parse(text).first.map((value) => ({ list: 'first', value })),
          { list: null, value: { word, first: [], inner: { none: [] } } },
        ]);
      },
    ),
    { seed: 1, numRuns: 500 },
  ));

test.each([
  '{"a":[1',
  '{"a":[1]',
  '{"a":[1}]',
  '{"a":[,1]}',
  '{"a":[1 2]}',
  '{"a":["b]}',
  '{"a":[{]}]}',
])('%s is refused', (text) => expect(read(text, 3)).rejects.toThrow());
