import type { Settings } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';

export function useUpdateSettings(): (change: Partial<Settings>) => Promise<boolean> {
  const { settings } = useApp();
  const { run } = useCommand({ repeatable: true });
  return (change) => run(() => settings.update(change));
}
