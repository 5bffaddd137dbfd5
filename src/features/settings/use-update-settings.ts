import type { Settings } from '@/core/api';
import { useApp } from '../shell/app-context';
import { useRun } from '../shell/use-run';

export function useUpdateSettings(): (change: Partial<Settings>) => Promise<boolean> {
  const { settings } = useApp();
  const { run } = useRun();
  return (change) => run(() => settings.update(change));
}
