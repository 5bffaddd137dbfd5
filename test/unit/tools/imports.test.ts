import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { checkImports } from '@tools/imports/check';

/** Each file, and what it imports a type from. */
const PROJECT = {
  'src/core/api/model.ts': [],
  'src/core/store/rows.ts': ['kysely', '../api/model'],
  'src/core/services/search.ts': ['@/core/store/rows', 'kysely', 'node:fs', 'react'],
  'src/features/home/screen.ts': ['../../core/store/rows'],
  'src/hosts/node/server.ts': ['@/core/services/search'],
  'src/hosts/browser/page.ts': ['@/hosts/node/server'],
  'src/i18n/hen.ts': ['./egg'],
  'src/i18n/egg.ts': ['./hen'],
  'src/features/one/deep/a.ts': ['@/features/two/b'],
  'src/features/one/d.ts': [],
  'src/features/two/b.ts': [],
  'src/features/two/c.ts': ['../one/d'],
  'src/ui/button.ts': ['./theme/colors'],
  'src/ui/theme/colors.ts': ['../platform'],
  'src/ui/platform.ts': [],
};

test('imports against the directions and cycles are refused, and nothing else', () => {
  const project = mkdtempSync(join(tmpdir(), 'screenshot-search-imports-'));
  try {
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    const compilerOptions = { paths: { '@/*': ['./src/*'] } };
    writeFileSync(join(project, 'tsconfig.json'), JSON.stringify({ compilerOptions }));
    for (const [file, imports] of Object.entries(PROJECT)) {
      const lines = imports.map((path, at) => `import type { T${at} } from '${path}';\n`);
      mkdirSync(dirname(join(project, file)), { recursive: true });
      writeFileSync(join(project, file), lines.join(''));
    }
    expect(checkImports(project, ['src']).sort()).toEqual(
      [
        /^No cycle between files:.*hen/s,
        /^No cycle between folders:.*deep.a.ts.*two.c.ts/s,
        /^No cycle between folders:.*ui.button.ts.*ui.platform.ts/s,
        /^Only the store writes SQL:.*search.ts/s,
        /^The core needs no Node:/,
        /^The core needs no React or Expo:/,
        /^src.features imports only.*screen.ts → src.core.store.rows.ts/s,
        /^src.hosts.browser imports only.*page.ts → src.hosts.node.server.ts/s,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
  } finally {
    rmSync(project, { recursive: true });
  }
});
