import { build, type BuildOptions } from 'esbuild';
import { dependencies } from '../../package.json';
import { writeLicenses } from './licenses';

/** The CommonJS libraries in the bundle expect these names. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createRequireForBundle } from 'node:module';
const require = createRequireForBundle(import.meta.url);
const __dirname = require('node:url').fileURLToPath(new URL('.', import.meta.url));`;

/** Answers with the files that went into it. */
async function bundle(options: BuildOptions): Promise<string[]> {
  const { metafile } = await build({
    ...options,
    metafile: true,
    outdir: 'dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: BANNER },
  });
  return Object.keys(metafile.inputs);
}

void Promise.all([
  // Split where it imports lazily, so that a search loads neither the server nor sharp.
  bundle({
    entryPoints: { launcher: 'src/hosts/node/cli/main.ts' },
    splitting: true,
    chunkNames: 'launcher-[name]-[hash]',
    // Parsing is most of a search's time. Names stay, for the sake of stacks.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
  }),
  bundle({ entryPoints: { reader: 'src/hosts/node/reader/main.ts' } }),
]).then((inputs) => writeLicenses(inputs.flat(), 'dist/launcher-licenses.txt'));
