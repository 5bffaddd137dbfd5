import { isSameFormat } from './format';
import { areCopies, type Look } from './likeness';

/** A screenshot, and the keys of a few that it may be a copy of, the likeliest first. */
export interface Suspect {
  key: number;
  candidates: number[];
}

interface Group {
  members: number[];
  /** One member of each format. Copies in one format read exactly alike, so one speaks for them all. */
  witnesses: number[];
}

export interface Grouping {
  /** The screenshots whose looks `place` needs for this suspect. */
  keysNeededFor(suspect: Suspect): number[];
  place(suspect: Suspect, looks: ReadonlyMap<number, Look>): void;
  /** The keys of each group. */
  groups(): number[][];
}

/** Bounds the comparisons for one screenshot. Further sizes of a picture start a group of their own. */
const MOST_WITNESSES = 8;

/**
 * A screenshot joins a group only as a copy of all its members. A blurred copy may pass for either
 * of two documents, and must not bring the two together.
 */
export function createGrouping(): Grouping {
  const joined = new Map<number, Group>();
  const groupOf = (key: number): Group => joined.get(key) ?? { members: [key], witnesses: [key] };

  function tryToJoin(key: number, group: Group, looks: ReadonlyMap<number, Look>): boolean {
    // One that was removed meanwhile has no look.
    const look = looks.get(key);
    const witnesses = group.witnesses.map((witness) => looks.get(witness));
    if (!look || !witnesses.every((witness) => witness && areCopies(look, witness))) return false;
    if (!witnesses.some((witness) => witness && isSameFormat(look, witness))) {
      if (witnesses.length === MOST_WITNESSES) return false;
      group.witnesses.push(key);
    }
    group.members.push(key);
    return true;
  }

  return {
    keysNeededFor: ({ key, candidates }) => [
      key,
      ...candidates.flatMap((candidate) => groupOf(candidate).witnesses),
    ],
    place({ key, candidates }, looks) {
      for (const candidate of candidates) {
        const group = groupOf(candidate);
        if (!tryToJoin(key, group, looks)) continue;
        joined.set(key, group).set(candidate, group);
        return;
      }
    },
    groups: () => [...new Set(joined.values())].map(({ members }) => members),
  };
}
