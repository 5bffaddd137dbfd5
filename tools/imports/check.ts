import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { ICruiseResult } from 'dependency-cruiser';
import { findFolderCycles, type Import } from './folder-cycles';

const ROOT = join(__dirname, '../..');
const CRUISER = join(ROOT, 'node_modules/dependency-cruiser/bin/dependency-cruise.mjs');
const RULES = join(ROOT, '.dependency-cruiser.js');

const complaint = (rule: string, imports: readonly Import[]): string =>
  [`${rule}:`, ...imports.map(([from, to]) => `  ${from} → ${to}`)].join('\n');

/** What is wrong with the imports in these folders of a project. */
export function checkImports(project: string, folders: readonly string[]): string[] {
  const { modules, summary }: ICruiseResult = JSON.parse(
    execFileSync(
      process.execPath,
      [CRUISER, '--config', RULES, '--output-type', 'json', ...folders],
      {
        cwd: project,
        encoding: 'utf8',
        maxBuffer: Infinity,
      },
    ),
  );
  const imports = modules.flatMap(({ source, dependencies }) =>
    dependencies
      .filter(({ followable }) => followable)
      .map(({ resolved }): Import => [source, resolved]),
  );
  return [
    ...summary.violations.map(({ rule, from, to }) => complaint(rule.name, [[from, to]])),
    ...findFolderCycles(imports).map((cycle) => complaint('No cycle between folders', cycle)),
  ];
}
