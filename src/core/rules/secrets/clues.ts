import type { Detail, Span } from '@/core/api/model';
import type { Scan } from '../languages/scan';
import type { Role } from '../languages/secrets/types';
import { groupBy } from '../lists';
import { findCues } from './cues';

/** A text, with all that speaks for or against a secret in it. Each list is in the text's order. */
export interface Clues extends Pick<Scan, 'plain' | 'lower'> {
  cues: Map<Role, Span[]>;
  details: readonly Detail[];
}

export function cluesOf({ plain, lower }: Scan, details: readonly Detail[]): Clues {
  return { plain, lower, details, cues: groupBy(findCues(lower), (cue) => cue.value) };
}

export function cuesOf({ cues }: Clues, role: Role): Span[] {
  return cues.get(role) ?? [];
}

/** How many of these spans, which are in order and apart, end by an offset. */
function countBefore(spans: readonly Span[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((spans[middle]?.end ?? Infinity) <= offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function cueBefore(clues: Clues, role: Role, offset: number): Span | undefined {
  const cues = cuesOf(clues, role);
  return cues[countBefore(cues, offset) - 1];
}

export function cueAfter(clues: Clues, role: Role, offset: number): Span | undefined {
  const cues = cuesOf(clues, role);
  return cues[countBefore(cues, offset)];
}

/** The characters between a span and the nearest cue of these roles. Infinity where there is none. */
export function distanceTo(clues: Clues, span: Span, ...roles: Role[]): number {
  let distance = Infinity;
  for (const role of roles) {
    const cues = cuesOf(clues, role);
    const place = countBefore(cues, span.start);
    const toEarlier = span.start - (cues[place - 1]?.end ?? -Infinity);
    const toLater = (cues[place]?.start ?? Infinity) - span.end;
    distance = Math.min(distance, toEarlier, Math.max(0, toLater));
  }
  return distance;
}

/** Whether a span is itself one of the words, or lies within one. */
export function isCue(clues: Clues, { start, end }: Span): boolean {
  return [...clues.cues.keys()].some((role) => {
    const cue = cueAfter(clues, role, start);
    return cue !== undefined && cue.start <= start && cue.end >= end;
  });
}

/** The detail that makes up most of a span. The "7KWD" in a long random code is no price. */
export function detailAt({ details }: Clues, span: Span): Detail | undefined {
  const detail = details[countBefore(details, span.start)];
  if (!detail) return undefined;
  const shared = Math.min(detail.end, span.end) - Math.max(detail.start, span.start);
  return shared > (span.end - span.start) / 2 ? detail : undefined;
}
