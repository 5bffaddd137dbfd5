import { globSync } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { ENGINE_FILES, loadFromPackages } from '@/hosts/node/reader/engine-files';
import { dependencies } from '../../package.json';
import { drawSamples } from '../samples';
import { expo } from './expo';
import { sourcesInMap, writeLicenses } from './licenses';
import { step } from './step';

const WEB = 'dist/web';

async function buildWeb(): Promise<void> {
  await expo(['export', '--platform', 'web', '--source-maps', '--output-dir', WEB]);
  // Metro cannot bundle SQLite or ONNX Runtime.
  const { metafile } = await build({
    metafile: true,
    entryPoints: {
      'workers/reader': 'src/hosts/browser/adapters/reader.worker.ts',
      'workers/sqlite': 'src/hosts/browser/adapters/sqlite.worker.ts',
      notifications: 'src/hosts/browser/adapters/notifications.worker.ts',
    },
    outdir: WEB,
    bundle: true,
    minify: true,
    format: 'esm',
    external: ['fs', 'path', 'crypto', 'node:*'],
    logLevel: 'error',
  });
  await copyFile(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    `${WEB}/workers/sqlite3.wasm`,
  );
  const maps = globSync(`${WEB}/**/*.js.map`);
  writeLicenses(
    [...Object.keys(metafile.inputs), ...maps.flatMap(sourcesInMap)],
    `${WEB}/licenses.txt`,
  );
  for (const map of maps) await rm(map);
  await copyFile('assets/icon.png', `${WEB}/icon.png`);
  await mkdir(`${WEB}/engine`);
  for (const name of ENGINE_FILES)
    await writeFile(`${WEB}/engine/${name}`, await loadFromPackages(name));
}

async function buildLauncher(): Promise<void> {
  const { metafile } = await build({
    metafile: true,
    entryPoints: ['src/hosts/node/cli/main.ts'],
    outfile: 'dist/launcher.mjs',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
  writeLicenses(Object.keys(metafile.inputs), 'dist/launcher-licenses.txt');
}

void Promise.all([
  step(
    WEB,
    ['{src,assets,public,tools/build}/**/*.*', '{app,metro}.config.*', 'package-lock.json'],
    buildWeb,
  ),
  step('dist/launcher.mjs', ['{src,tools/build}/**/*.ts', 'package*.json'], buildLauncher),
  step('dist/samples', ['tools/samples/*.ts'], () => drawSamples('dist/samples')),
]);
