import { newWebSocketRpcSession } from 'capnweb';
import { Fault, faultCodeOf, type FaultCode } from '@/core/api/faults';
import { knock } from '@/hosts/shared/admission';
import type { Calls, Dispatch, Page } from '@/hosts/shared/protocol';
import { remoteCalls } from '@/hosts/shared/remote-calls';
import { loadPasses, takeKeyFromAddress } from './passes';

const RETRY_MS = 1000;

interface Options {
  page: Page;
  /** The launcher was lost for this reason, or is back. */
  onFault(fault: FaultCode | null): void;
}

/** Calls the launcher. A call connects if need be, and a lost launcher is sought until it is back. */
export function createConnection({ page, onFault }: Options): Calls {
  const key = takeKeyFromAddress();
  let passes: CryptoKey[] | undefined;
  let session: Promise<Dispatch> | undefined;
  let fault: FaultCode | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function report(next: FaultCode | null): void {
    if (next !== fault) onFault((fault = next));
  }

  function lose(error: unknown): void {
    session = undefined;
    report(faultCodeOf(error));
    clearTimeout(timer);
    timer = setTimeout(connected, RETRY_MS);
  }

  async function connect(): Promise<Dispatch> {
    // Another tab may have been given the key since.
    if (!passes || fault === 'not_admitted') passes = await loadPasses(key);
    const launcher = newWebSocketRpcSession(await knock(location.origin, passes), page);
    launcher.onRpcBroken((cause) => lose(new Fault('launcher_stopped', { cause })));
    return launcher as unknown as Dispatch;
  }

  function connected(): Promise<Dispatch> {
    if (!session) {
      session = connect();
      session.then(() => report(null), lose);
    }
    return session;
  }

  return remoteCalls(async (...call) => (await connected())(...call));
}
