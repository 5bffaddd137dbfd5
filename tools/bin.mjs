#!/usr/bin/env node
// The installed command.
import { existsSync } from 'node:fs';

const launcher = new URL('../dist/launcher.mjs', import.meta.url);

if (!existsSync(launcher)) await import('./build-installed.mjs');
await import(launcher);
