import { newWebSocketRpcSession } from 'capnweb';
import { Fault } from '@/core/api/faults';
import type { Unsubscribe } from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import { knock } from '@/hosts/shared/admission';
import type { Calls, Dispatch, PageCalls } from '@/hosts/shared/protocol';
import { remoteCalls } from '@/hosts/shared/remote-calls';
import { loadPasses, takeKeyFromAddress } from './passes';

const RETRY_MS = 1000;

/** A call connects if need be, and a lost launcher is sought until it is back. */
export interface Connection {
  calls: Calls;
  isLost(): boolean;
  /** The launcher was lost, or is back. */
  onChange(listener: (isLost: boolean) => void): Unsubscribe;
}

export function createConnection(page: PageCalls): Connection {
  const key = takeKeyFromAddress();
  const changes = createSignal<boolean>();
  let ownPass: CryptoKey | undefined;
  let session: Promise<Dispatch> | undefined;
  let lost = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function socketAddress(): Promise<string> {
    // Once let in, the page stays with its library. What was typed for it must not reach another.
    const passes = ownPass ? [ownPass] : await loadPasses(key);
    const { pass, address } = await knock(location.origin, passes).catch((cause: unknown) => {
      throw ownPass ? new Fault('launcher_stopped', { cause }) : cause;
    });
    ownPass = pass;
    return address;
  }

  function report(isLost: boolean): void {
    if (isLost !== lost) changes.send((lost = isLost));
  }

  function lose(): void {
    session = undefined;
    report(true);
    clearTimeout(timer);
    timer = setTimeout(connected, RETRY_MS);
  }

  function connected(): Promise<Dispatch> {
    if (session) return session;
    session = socketAddress().then((address) => {
      const launcher = newWebSocketRpcSession(address, page);
      launcher.onRpcBroken(lose);
      return launcher as unknown as Dispatch;
    });
    session.then(() => report(false), lose);
    return session;
  }

  return {
    calls: remoteCalls(async (...call) => (await connected())(...call)),
    isLost: () => lost,
    onChange: changes.listen,
  };
}
