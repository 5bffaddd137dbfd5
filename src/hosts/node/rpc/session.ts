import { newWebSocketRpcSession } from 'capnweb';
import type { z } from 'zod';
import type { Undo } from '@/core/api';
import { Fault } from '@/core/api/faults';
import type { Calls, Dispatch, PageCalls, ServiceName } from '@/hosts/shared/protocol';
import { withUndos } from '@/hosts/shared/remote-calls';
import { snapshotOf } from '../desktop/app-keeper';
import type { Desktop } from '../desktop/desktop';
import './global-web-socket';
import { SCHEMAS } from './schemas';
import { onProgress } from './values';

type Method = (...args: unknown[]) => Promise<unknown>;

const SCHEMAS_BY_NAME = new Map<string, z.ZodType[]>(
  Object.entries(SCHEMAS).flatMap(([service, methods]) =>
    Object.entries<z.ZodType[]>(methods).map(([method, schemas]) => [
      `${service}.${method}`,
      schemas,
    ]),
  ),
);

const refusal = (reason: string, cause?: unknown): Fault =>
  new Fault('unexpected', { cause: new Error(reason, { cause }) });

function checked(name: string, schemas: z.ZodType[] | undefined, args: unknown): unknown[] {
  if (!schemas) throw refusal(`There is no call named ${name}.`);
  if (!Array.isArray(args)) throw refusal(`The arguments of ${name} are no list.`);
  return schemas.map((schema, at) => {
    const { success, data, error } = schema.safeParse(args[at]);
    if (!success) throw refusal(`Argument ${at + 1} of ${name} is not valid.`, error.message);
    return data;
  });
}

/** Every error crosses with a code. One that nobody expected leaves its stack in the terminal. */
function explain(error: unknown): never {
  if (error instanceof Fault) throw error;
  console.error(error);
  throw new Fault('unexpected', { cause: error });
}

function guardUndo(undo: Undo): Undo {
  const run: Method = async (...args) => (undo as Method)(...checked('undo', [onProgress], args));
  return (report) => run(report).then(() => undefined, explain);
}

/** Answers the calls of one admitted page or command line, until its socket closes. */
export function serveSession(
  socket: WebSocket,
  desktop: Desktop,
  { pictureToken, commandLine }: { pictureToken: string } & Pick<Calls, 'commandLine'>,
): void {
  const launcher: Calls['launcher'] = {
    async attach(shown) {
      desktop.notifications.noteShown(shown);
      // Also where the app does not open, so that this page hears when another has mended that.
      if (socket.readyState === socket.OPEN) desktop.pages.add(page);
      return { snapshot: snapshotOf(await desktop.app()), pictureToken };
    },
    describe: desktop.visitor.describe,
    systemCanNotify: desktop.notifications.systemCanNotify,
    respond: async (response) => desktop.notifications.respond(response),
    deleteAll: desktop.carryOver.deleteAll,
    setDatabaseAside: desktop.setDatabaseAside,
  };
  /** The services that are not the core's. */
  const own: Omit<Calls, ServiceName> = { launcher, commandLine, carryOver: desktop.carryOver };

  const run: Dispatch = async (service, method, args) => {
    const name = `${service}.${method}`;
    const values = checked(name, SCHEMAS_BY_NAME.get(name), args);
    const owner: object = service in own ? own : await desktop.app();
    const methods = Reflect.get(owner, service) as Record<string, Method>;
    return withUndos(await methods[method]?.(...values), guardUndo);
  };
  const dispatch: Dispatch = (...call) => run(...call).catch(explain);

  const page = newWebSocketRpcSession(socket, dispatch) as unknown as PageCalls;
  socket.addEventListener('close', () => {
    // A note may have been typed up to the last moment.
    if (desktop.pages.delete(page))
      void Promise.allSettled([desktop.app().then((app) => app.adoptDrafts())]);
  });
}
