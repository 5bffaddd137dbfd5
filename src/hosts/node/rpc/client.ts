import { newWebSocketRpcSession } from 'capnweb';
import { WebSocket as NodeWebSocket } from 'ws';
import { knock, passFor } from '@/hosts/shared/admission';
import type { Calls, Dispatch, PageCalls } from '@/hosts/shared/protocol';
import { remoteCalls } from '@/hosts/shared/remote-calls';
import './global-web-socket';

export interface LauncherClient {
  calls: Calls;
  close(): void;
}

/** Calls a running launcher from another process. `page` is needed only by one that attaches. */
export async function connectToLauncher(
  origin: string,
  key: string,
  page?: Partial<PageCalls>,
): Promise<LauncherClient> {
  const { address } = await knock(origin, [await passFor(key, origin)]);
  const socket = new NodeWebSocket(address, { origin });
  const dispatch = newWebSocketRpcSession(socket as unknown as WebSocket, page);
  return { calls: remoteCalls(dispatch as unknown as Dispatch), close: () => socket.close() };
}
