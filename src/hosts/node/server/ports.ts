import { once } from 'node:events';
import type { Server } from 'node:http';
import { Refusal } from '../libraries/refusal';

/** Earlier versions kept the library in the browser under this port, and it can be fetched only there. */
export const DEFAULT_PORT = 4747;
const LAST_USUAL_PORT = 4756;
const ANY_FREE_PORT = 0;

/** With no port chosen, the usual ones are tried in order, so that a second library tends to keep its address. */
export async function listenOn(
  chosen: number | undefined,
  start: (port: number) => Server,
): Promise<Server> {
  let port = chosen ?? DEFAULT_PORT;
  for (;;) {
    try {
      const server = start(port);
      await once(server, 'listening');
      return server;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      const cause = code === 'EADDRINUSE' ? 'is in use' : `cannot be used (${code})`;
      if (port === chosen || port === ANY_FREE_PORT)
        throw new Refusal(`Port ${port} ${cause}. Choose another with --port.`);
      port = port < LAST_USUAL_PORT ? port + 1 : ANY_FREE_PORT;
    }
  }
}
