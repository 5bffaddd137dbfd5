import { Fault, RecognitionFailure, type FailureCode } from '@/core/api/faults';
import type { LoadFile } from '@/hosts/node/reader/engine/files';

/** Asks the launcher, which is the only host that the page may reach. */
export async function request(path: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(path, options).catch(stopped);
  // A launcher on another folder has taken this one's place, or this browser was never let in.
  if (response.status === 401) throw new Fault('not_admitted');
  if (response.status === 503) throw new Fault('library_unavailable');
  return response;
}

function stopped(cause: unknown): never {
  throw new Fault('launcher_stopped', { cause });
}

const FAILURES: Record<number, FailureCode> = { 403: 'not_permitted', 413: 'too_large' };

export async function fetchPicture(path: string): Promise<Blob> {
  const response = await request(path);
  if (!response.ok) throw new RecognitionFailure(FAILURES[response.status] ?? 'unreadable');
  return response.blob().catch(stopped);
}

/** Null when the launcher refuses. */
export async function fetchBytes(path: string): Promise<Uint8Array | null> {
  const response = await request(path);
  return response.ok ? new Uint8Array(await response.arrayBuffer().catch(stopped)) : null;
}

export const fetchEngineFile: LoadFile = async (name) =>
  new Uint8Array(await (await request(`/engine/${name}`)).arrayBuffer().catch(stopped));
