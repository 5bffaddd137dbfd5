// npm run test:safeguards -- [part of a name]
// Switches each safeguard off in a copy of the project, and expects its test to notice.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { SAFEGUARDS } from './list';

const project = mkdtempSync(join(tmpdir(), 'screenshot-search-safeguards-'));

function failuresIn(tests: readonly string[]): number {
  const files = tests.map((test) => `test/unit/core/${test}.test.ts`);
  const { stdout } = spawnSync(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      '--json',
      '--selectProjects=unit',
      '--runTestsByPath',
      ...files,
    ],
    { cwd: project, encoding: 'utf8', maxBuffer: 2 ** 26 },
  );
  return JSON.parse(stdout).numFailedTests;
}

try {
  for (const path of ['src', 'test', 'tools', 'assets', 'package.json', 'jest.config.js'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));

  const chosen = SAFEGUARDS.filter(({ name }) => name.includes(process.argv[2] ?? ''));
  if (failuresIn([...new Set(chosen.map(({ test }) => test))]) > 0)
    throw new Error('Tests fail with every safeguard on.');
  for (const { name, file, on, off, test } of chosen) {
    const path = join(project, `src/core/${file}.ts`);
    const source = readFileSync(path, 'utf8');
    writeFileSync(path, source.split(on).join(off));
    const failures = failuresIn([test]);
    writeFileSync(path, source);
    console.log(`${name.padEnd(60)}${failures > 0 ? `${failures} fail without it` : 'UNNOTICED'}`);
    if (failures === 0) process.exitCode = 1;
  }
} finally {
  rmSync(project, { recursive: true });
}
