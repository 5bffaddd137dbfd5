import { existsSync, readFileSync } from 'node:fs';
import { SAFEGUARDS } from './list';

test('each safeguard names code and a test that exist', () => {
  const outdated = SAFEGUARDS.filter(
    ({ file, on, test }) =>
      !readFileSync(`src/core/${file}.ts`, 'utf8').includes(on) ||
      !existsSync(`test/unit/core/${test}.test.ts`),
  );
  expect(outdated).toEqual([]);
});
