import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useId, useMemo } from 'react';
import type { OnProgress, Undo } from '@/core/api';
import { faultCodeOf } from '@/core/api/faults';
import { useI18n } from '@/i18n';
import { guardLastTap } from '@/ui/tap-guard';
import { useDevice } from '../data/app-context';
import { screensRefreshed } from '../data/query-client';
import { useBoard, useBoardState } from './board-context';
import { isRunning, type Notice } from './command-board';

export interface CommandOptions {
  /**
   * While a command runs, a second of the same name is ignored. Without a name it is the calling
   * component's own. Name it where it may outlive that component, or be started from another.
   */
  name?: string;
  /** What to call the work if it takes long. Null where it waits for the user, in a system dialog. */
  label?: string | null;
  /** It stores a value, so that every run must go through: the last one is the one that counts. */
  repeatable?: boolean;
}

/** How a running command speaks to the user. */
export interface Job {
  onProgress: OnProgress;
  /** Says that it is done, and offers to undo it where that is possible. */
  confirm(message: string, undo?: Undo): void;
  tell(notice: Notice): void;
}

export interface Command {
  busy: boolean;
  /** Shows the user any fault. True when the work ran and went through. */
  run(work: (job: Job) => Promise<unknown>): Promise<boolean>;
  /** `run`, for work that answers with its undo. */
  undoable(message: string, work: (onProgress: OnProgress) => Promise<Undo>): Promise<boolean>;
}

let repeats = 0;
const nameOfItsOwn = (name: string): string => `${name} ${++repeats}`;

/** The one way for a screen to change anything: once, in view of the user, and with its undo kept. */
export function useCommand(options: CommandOptions = {}): Command {
  const { t } = useI18n();
  const device = useDevice();
  const board = useBoard();
  const client = useQueryClient();
  const ownName = useId();
  const { name = ownName, label = t('command.working'), repeatable } = options;
  const busy = useBoardState((state) => isRunning(state, name));

  const ways = useMemo((): Omit<Command, 'busy'> => {
    function showFault(error: unknown): void {
      const code = faultCodeOf(error);
      if (code === 'premium_required') return router.push('/paywall');
      board.setNotice({
        kind: 'fault',
        message: t(`fault.${code}`),
        hint: t(`fault.${code}.hint`),
      });
    }

    const run: Command['run'] = async (work) => {
      const runName = repeatable ? nameOfItsOwn(name) : name;
      if (!board.begin(runName, label)) return false;
      const { era } = board.state();
      let confirmed = false;
      const job: Job = {
        onProgress: (done, total) => board.setProgress(runName, { done, total }),
        tell: board.setNotice,
        confirm(message, undo) {
          if (undo) board.offerUndo({ message, undo }, era);
          else board.setNotice({ kind: 'brief', message });
          confirmed = true;
          device.haptic('success');
        },
      };
      // Until the screens show the change, the old row is still there to be pressed again. Then
      // another takes its place under the finger.
      const endOnceShown = async (): Promise<void> => {
        await screensRefreshed(client);
        guardLastTap();
        board.end(runName);
      };
      try {
        await work(job);
        return true;
      } catch (error) {
        showFault(error);
        return false;
      } finally {
        if (confirmed) void endOnceShown();
        else board.end(runName);
      }
    };

    return {
      run,
      undoable: (message, work) =>
        run(async ({ confirm, onProgress }) => confirm(message, await work(onProgress))),
    };
  }, [board, client, device, label, name, repeatable, t]);

  return { busy, ...ways };
}
