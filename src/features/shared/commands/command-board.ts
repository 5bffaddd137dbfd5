import type { Undo } from '@/core/api';
import type { Unsubscribe } from '@/core/api/ports';
import type { Progress } from '@/ui/progress-bar';

/** Older steps are forgotten: a removal's undo holds all that it erased in memory. */
const MOST_UNDO_STEPS = 100;

export interface RunningCommand {
  name: string;
  /** What to call the work if it takes long. Null shows nothing. */
  label: string | null;
  progress: Progress;
}

export interface UndoStep {
  /** What was done. */
  message: string;
  undo: Undo;
}

export interface Notice {
  /** `brief` needs only a glance. A `report` and a `fault` must be read. */
  kind: 'brief' | 'report' | 'fault';
  message: string;
  hint?: string;
}

/** Each part has its own place, so that no message can push an Undo aside. */
export interface BoardState {
  running: readonly RunningCommand[];
  /** The newest is last. */
  undoSteps: readonly UndoStep[];
  /** Rises when all data is deleted. An undo from an earlier era would bring some of it back. */
  era: number;
  notice: Notice | null;
  openSheets: number;
}

/** What the commands are doing and have done. It outlives the screens and sheets that began them. */
export interface CommandBoard {
  state(): BoardState;
  subscribe(listener: () => void): Unsubscribe;
  /** False when a command of this name is running already. */
  begin(name: string, label: string | null): boolean;
  setProgress(name: string, progress: Progress): void;
  end(name: string): void;
  /** `era` is the one in which its command began. */
  offerUndo(step: UndoStep, era: number): void;
  dropUndo(steps: readonly UndoStep[]): void;
  /** Drops every undo, also those of commands that are still running. */
  beginNewEra(): void;
  setNotice(notice: Notice | null): void;
  countOpenSheet(): Unsubscribe;
}

export function isRunning({ running }: BoardState, name: string): boolean {
  return running.some((command) => command.name === name);
}

export function createCommandBoard(): CommandBoard {
  const listeners = new Set<() => void>();
  let state: BoardState = { running: [], undoSteps: [], era: 0, notice: null, openSheets: 0 };

  function change(part: Partial<BoardState>): void {
    state = { ...state, ...part };
    for (const listener of listeners) listener();
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    begin(name, label) {
      if (isRunning(state, name)) return false;
      change({ running: [...state.running, { name, label, progress: { done: 0, total: 0 } }] });
      return true;
    },
    setProgress(name, progress) {
      change({
        running: state.running.map((one) => (one.name === name ? { ...one, progress } : one)),
      });
    },
    end: (name) => change({ running: state.running.filter((one) => one.name !== name) }),
    offerUndo(step, era) {
      if (era === state.era)
        change({ undoSteps: [...state.undoSteps, step].slice(-MOST_UNDO_STEPS) });
    },
    dropUndo: (steps) =>
      change({ undoSteps: state.undoSteps.filter((step) => !steps.includes(step)) }),
    beginNewEra: () => change({ undoSteps: [], era: state.era + 1 }),
    setNotice: (notice) => change({ notice }),
    countOpenSheet() {
      change({ openSheets: state.openSheets + 1 });
      return () => change({ openSheets: state.openSheets - 1 });
    },
  };
}
