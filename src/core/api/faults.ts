/** Something that stops the work at hand and that the interface can explain. */
export type FaultCode =
  | 'disk_full'
  | 'database_damaged'
  | 'database_newer'
  | 'storage_unavailable'
  | 'launcher_stopped'
  | 'not_admitted'
  | 'library_unavailable'
  | 'recognizer_unavailable'
  | 'premium_required'
  | 'not_found'
  | 'unexpected';

export class Fault extends Error {
  constructor(
    readonly code: FaultCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'Fault';
  }
}

export function faultCodeOf(error: unknown): FaultCode {
  return error instanceof Fault ? error.code : 'unexpected';
}

/** Any other error becomes the cause of an `unexpected` fault, and so keeps its stack. */
export function asFault(error: unknown): Fault {
  return error instanceof Fault ? error : new Fault('unexpected', { cause: error });
}

/** Why one picture was not read. `in_cloud` uses no retry. */
export type FailureCode =
  'empty_file' | 'unreadable' | 'not_permitted' | 'too_large' | 'in_cloud' | 'timeout' | 'crashed';

/** One picture's failure. A `Fault` from a recogniser stops all reading and blames no picture. */
export class RecognitionFailure extends Error {
  constructor(
    readonly code: FailureCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'RecognitionFailure';
  }
}

/** The outcome of a command that the user can be refused. */
export type Result<Value, Refusal extends string> =
  { ok: true; value: Value } | { ok: false; error: Refusal };

/** An error that crossed from a worker keeps only its name and message. Throws it as what it was. */
export function revive(error: Error): never {
  if (error.name === 'Fault') throw new Fault(error.message as FaultCode);
  throw error.name === 'RecognitionFailure'
    ? new RecognitionFailure(error.message as FailureCode)
    : error;
}
