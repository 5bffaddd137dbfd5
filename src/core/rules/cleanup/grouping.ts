import type { Pair } from './candidates';
import { areSameFile, mayBeCopies, type ComparedPicture } from './likeness';
import { isSameFormat } from './picture-format';

export type HaveSamePixels = (one: ComparedPicture, other: ComparedPicture) => Promise<boolean>;

interface Group {
  members: number[];
  /** One member of each format. Copies in one format have equal pixels, so one speaks for them all. */
  witnesses: number[];
}

/** Only `refused` has cost pixels in vain. */
export type JoinOutcome = 'joined' | 'refused' | 'passed_over';

export interface Grouping {
  /** The screenshots whose pictures `join` needs for this pair. */
  keysNeededFor(pair: Pair): number[];
  join(pair: Pair, pictures: ReadonlyMap<number, ComparedPicture>): Promise<JoinOutcome>;
  /** The keys of each group, the newest group first. */
  groups(): number[][];
}

/**
 * Two groups become one only when all their members are copies of each other. A blurred copy may
 * pass for either of two documents, and must not bring the two together.
 */
export function createGrouping(haveSamePixels: HaveSamePixels): Grouping {
  const joined = new Map<number, Group>();
  const groupOf = (key: number): Group => joined.get(key) ?? { members: [key], witnesses: [key] };

  async function judge(
    ones: readonly ComparedPicture[],
    others: readonly ComparedPicture[],
  ): Promise<JoinOutcome> {
    for (const one of ones)
      for (const other of others) {
        if (areSameFile(one, other)) continue;
        if (!mayBeCopies(one, other)) return 'passed_over';
        if (!(await haveSamePixels(one, other))) return 'refused';
      }
    return 'joined';
  }

  return {
    keysNeededFor: ({ newer, older }) => [newer, older].flatMap((key) => groupOf(key).witnesses),
    async join({ newer, older }, pictures) {
      const [group, joining] = [groupOf(newer), groupOf(older)];
      // One that was removed meanwhile is not among the pictures.
      const allHere = [...group.witnesses, ...joining.witnesses].every((key) => pictures.has(key));
      if (group === joining || !allHere) return 'passed_over';

      const picturesOf = ({ witnesses }: Group): ComparedPicture[] =>
        witnesses.flatMap((key) => pictures.get(key) ?? []);
      const [ones, others] = [picturesOf(group), picturesOf(joining)];
      const outcome = await judge(ones, others);
      if (outcome !== 'joined') return outcome;

      for (const other of others)
        if (!ones.some((one) => isSameFormat(one, other))) group.witnesses.push(other.key);
      for (const key of joining.members) {
        group.members.push(key);
        joined.set(key, group);
      }
      joined.set(newer, group);
      return outcome;
    },
    groups() {
      const newestFirst = [...joined.keys()].sort((one, other) => other - one);
      return [...new Set(newestFirst.map(groupOf))].map(({ members }) => members);
    },
  };
}
