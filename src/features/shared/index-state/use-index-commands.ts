import { useCommand } from '../commands/use-command';
import { useApp } from '../data/app-context';

export type IndexCommands = Record<'pause' | 'resume' | 'widenAccess', () => Promise<boolean>>;

export function useIndexCommands(): IndexCommands {
  const { indexing } = useApp();
  const pausing = useCommand({ name: 'pause' });
  const resuming = useCommand({ name: 'resume' });
  const widening = useCommand({ label: null });
  return {
    pause: () => pausing.run(() => indexing.pause()),
    resume: () => resuming.run(() => indexing.resume()),
    widenAccess: () => widening.run(() => indexing.widenAccess()),
  };
}
