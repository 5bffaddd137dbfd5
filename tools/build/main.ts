import { globSync } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { ENGINE_FILES, loadFromPackages } from '../reader/engine-files';
import { drawSamples } from '../samples';
import { expo } from './expo';
import { sourcesInMap, writeLicenses } from './licenses';
import { step } from './step';

const WEB = 'dist/web';

async function buildWeb(): Promise<void> {
  await expo(['export', '--platform', 'web', '--source-maps', '--output-dir', WEB]);
  // Metro cannot bundle a service worker.
  const { metafile } = await build({
    metafile: true,
    entryPoints: { notifications: 'src/hosts/browser/adapters/notifications.worker.ts' },
    outdir: WEB,
    bundle: true,
    minify: true,
  });
  const maps = globSync(`${WEB}/**/*.js.map`);
  writeLicenses(
    [...Object.keys(metafile.inputs), ...maps.flatMap(sourcesInMap)],
    `${WEB}/licenses.txt`,
  );
  for (const map of maps) await rm(map);
  await copyFile('assets/icon.png', `${WEB}/icon.png`);
}

async function copyEngine(): Promise<void> {
  await mkdir('dist/engine', { recursive: true });
  for (const name of ENGINE_FILES)
    await writeFile(`dist/engine/${name}`, await loadFromPackages(name));
}

/** The CommonJS libraries in the bundle expect these names. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createRequireForBundle } from 'node:module';
const require = createRequireForBundle(import.meta.url);
const __dirname = require('node:url').fileURLToPath(new URL('.', import.meta.url));`;

async function buildLauncher(): Promise<void> {
  const { metafile } = await build({
    metafile: true,
    entryPoints: {
      launcher: 'src/hosts/node/cli/main.ts',
      reader: 'src/hosts/node/reader/main.ts',
    },
    outdir: 'dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: BANNER },
  });
  writeLicenses(Object.keys(metafile.inputs), 'dist/launcher-licenses.txt');
}

void Promise.all([
  step(
    WEB,
    [
      '{src/{app,core,features,i18n,ui},src/hosts/{browser,shared},assets,public,tools/build}/**/*.*',
      'src/hosts/*.tsx',
      '{app,metro}.config.*',
      'package-lock.json',
    ],
    buildWeb,
  ),
  step('dist/launcher.mjs', ['{src,tools/build}/**/*.ts', 'package*.json'], buildLauncher),
  step('dist/engine', ['tools/reader/*.ts', 'package-lock.json'], copyEngine),
  step('dist/samples', ['tools/samples/*.ts'], () => drawSamples('dist/samples')),
]);
