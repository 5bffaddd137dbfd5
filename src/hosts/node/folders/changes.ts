import { setImmediate as nextTurn } from 'node:timers/promises';

/** Gathers the places that have changed, until a listing takes them. A place is a file's or a folder's id. */
export interface Changes {
  note(place: string, how: 'written' | 'renamed'): void;
  noteEverything(): void;
  /** Of every event, also those of no interest. */
  countEvent(): void;
  /** An event that takes a look at the disk before it is noted or dropped. */
  hearOut(sorting: Promise<void>): void;
  /** Resolves when all that has happened so far is noted. */
  caughtUp(): Promise<void>;
  /** Whether only a whole listing will do. */
  isEverything(): boolean;
  /** A file that is still being written stays behind, unless it may be one end of a rename. */
  take(): Set<string>;
  /** A whole listing begins. */
  clear(): void;
  close(): void;
}

/** The steps of a renumbering or a save come closer together than this, and are listed as one. */
const QUIET_MS = 200;
/** A picture that never rests holds up the others no longer than this. */
const LONGEST_WAIT_MS = 1_000;
/** A file that is being written changes more often than this. */
const WRITING_MS = 150;
/** Linux queues 16,384 events and drops the rest. Node keeps that to itself, but hands over a queue in one turn. */
const FULL_QUEUE = 16_000;

export function gatherChanges(onDue: () => void): Changes {
  /** Each place, and from when on it is at rest. */
  const places = new Map<string, number>();
  // Until the first whole listing, nothing is watched.
  let everything = true;
  let eventsThisTurn = 0;
  const sortings = new Set<Promise<void>>();
  const renamed = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let deadline: number | undefined;

  function atRest(): string[] {
    const now = performance.now();
    return [...places].flatMap(([place, from]) => (from <= now ? [place] : []));
  }

  function announce(): void {
    deadline = undefined;
    const ready = atRest().length;
    if (ready < places.size) announceSoon();
    if (ready > 0 || everything) onDue();
  }

  // Libraries debounce by the wall clock, and would wait an hour when it is set back by one.
  function announceSoon(): void {
    const now = performance.now();
    deadline ??= now + LONGEST_WAIT_MS;
    if (deadline <= now) return;
    clearTimeout(timer);
    timer = setTimeout(announce, Math.min(QUIET_MS, deadline - now));
  }

  function noteEverything(): void {
    everything = true;
    announceSoon();
  }

  return {
    note(place, how) {
      places.set(place, how === 'written' ? performance.now() + WRITING_MS : 0);
      if (how === 'renamed') renamed.add(place);
      announceSoon();
    },
    noteEverything,
    countEvent() {
      if (eventsThisTurn === 0) setImmediate(() => (eventsThisTurn = 0));
      if (++eventsThisTurn === FULL_QUEUE) noteEverything();
    },
    hearOut(sorting) {
      sortings.add(sorting);
      void sorting.then(() => sortings.delete(sorting));
    },
    async caughtUp() {
      // Events are fetched once a turn, and this turn's fetch may be over.
      await nextTurn().then(nextTurn);
      await Promise.all(sortings);
    },
    isEverything: () => everything,
    take() {
      const taken = new Set([...atRest(), ...renamed]);
      renamed.clear();
      for (const place of taken) places.delete(place);
      return taken;
    },
    clear() {
      everything = false;
      places.clear();
      renamed.clear();
    },
    close: () => clearTimeout(timer),
  };
}
