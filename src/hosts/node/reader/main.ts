// The entry of a reader in the built app, where the engine's files lie beside it.
import { readFile } from 'node:fs/promises';
import { serveReadings } from './serve';

serveReadings(
  async (name) => new Uint8Array(await readFile(new URL(`engine/${name}`, import.meta.url))),
);
