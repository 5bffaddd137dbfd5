// The entry of a reading thread in the built app, where the engine's files lie beside it.
import { readFile } from 'node:fs/promises';
import { serveReadings } from './thread';

serveReadings(
  async (name) => new Uint8Array(await readFile(new URL(`engine/${name}`, import.meta.url))),
);
