import { mapValues } from 'es-toolkit/object/mapValues';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import type { Undo } from '@/core/api';
import { Fault, type FaultCode } from '@/core/api/faults';
import type { Calls, Dispatch } from './protocol';

/** An undo holds erased text in the launcher's memory, until this side lets go of it. */
const forgotten = new FinalizationRegistry<Disposable>((stub) => stub[Symbol.dispose]());

/** Errors cross without their class. The launcher gives each a code, so one without is the connection's own. */
function throwAsFault(cause: Error & { code?: unknown }): never {
  if (cause instanceof Fault) throw cause;
  const code = typeof cause.code === 'string' ? (cause.code as FaultCode) : 'launcher_stopped';
  throw new Fault(code, { cause });
}

function ownUndo(stub: Undo): Undo {
  const undo: Undo = (onProgress) => Promise.resolve(stub(onProgress)).catch(throwAsFault);
  forgotten.register(undo, stub as Undo & Disposable);
  return undo;
}

/**
 * Copies an answer, and wraps each function in it, all of which are undos. The copy is made of
 * ordinary objects: SQLite's rows have no prototype, and could not be sent.
 */
export function withUndos(answer: unknown, wrap: (undo: Undo) => Undo): unknown {
  const copy = (part: unknown): unknown => withUndos(part, wrap);
  if (typeof answer === 'function') return wrap(answer as Undo);
  if (Array.isArray(answer)) return Array.from(answer, copy);
  return isPlainObject(answer) ? mapValues(answer, copy) : answer;
}

/** An object with a member of any name. It has no `then`, so that it does not pass for a promise. */
function withAnyMember(make: (name: string) => unknown): object {
  return new Proxy(
    {},
    {
      get: (_, name) => (typeof name === 'string' && name !== 'then' ? make(name) : undefined),
    },
  );
}

/** Turns `calls.library.get(id)` into `dispatch('library', 'get', [id])`. */
export function remoteCalls(dispatch: Dispatch): Calls {
  const call: Dispatch = async (service, method, args) =>
    withUndos(await dispatch(service, method, args), ownUndo);
  return withAnyMember((service) =>
    withAnyMember(
      (method) =>
        (...args: unknown[]) =>
          call(service, method, args).catch(throwAsFault),
    ),
  ) as Calls;
}
