// To prepare a git package, npm runs `npm install` in a temporary clone. Under `--global` that inner
// run is global too: it sets aside the directory that the outer one is filling, and links the clone in
// its place. The clone is then deleted, and the install with it. So the directory is put back here.
import { execSync } from 'node:child_process';
import { lstatSync, readdirSync, renameSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const name = process.env.npm_package_name;
const root = execSync('npm root --global', { encoding: 'utf8' }).trim();
const installed = join(root, name);
const setAside = readdirSync(root).find((entry) => entry.startsWith(`.${name}-`));

if (setAside && lstatSync(installed).isSymbolicLink()) {
  unlinkSync(installed);
  renameSync(join(root, setAside), installed);
}
