import { useEffect, useState } from 'react';
import type { Progress } from '@/ui/progress-bar';
import { useBoardState } from './board-context';

/** Work that ends sooner would only make its sign flicker. */
const SLOW_MS = 300;

/** The oldest running command, once it has taken long enough for the user to wonder. */
export function useSlowCommand(): { label: string; progress: Progress } | null {
  const command = useBoardState(({ running }) => running.find(({ label }) => label !== null));
  const name = command?.name;
  const [slowName, setSlowName] = useState<string>();
  useEffect(() => {
    if (name === undefined) return;
    const timer = setTimeout(() => setSlowName(name), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setSlowName(undefined);
    };
  }, [name]);
  if (!command?.label || name !== slowName) return null;
  return { label: command.label, progress: command.progress };
}
