import { useEffect, useEffectEvent, useState } from 'react';
import type { CarryRefusal, CarryReport, CarryWay, EarlierLibrary } from '@/core/api';
import { faultCodeOf, type FaultCode } from '@/core/api/faults';
import type { Progress } from '@/ui/progress-bar';

export type Action = CarryWay | 'erase';
export type Obstacle = CarryRefusal | FaultCode;

interface CarryOver {
  /** The one that is running, or that met the obstacle. */
  action: Action;
  obstacle: Obstacle | null;
  progress: Progress;
  start(action: Action): void;
}

const NOT_BEGUN: Progress = { done: 0, total: 0 };

/** Starts to bring a library along at once. `onDone` gets no report where it was erased instead. */
export function useCarryOver(
  library: EarlierLibrary,
  onDone: (report: CarryReport | null) => void,
): CarryOver {
  // An object, so that trying the same action again is a change.
  const [attempt, setAttempt] = useState<{ action: Action }>({ action: 'bring' });
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const [progress, setProgress] = useState(NOT_BEGUN);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    const work =
      attempt.action === 'erase'
        ? library.erase()
        : library.carry(attempt.action, (done, total) => setProgress({ done, total }));
    work.then(
      (outcome) => (outcome.ok ? finish(outcome.value) : setObstacle(outcome.error)),
      (error: unknown) => setObstacle(faultCodeOf(error)),
    );
  }, [attempt, library]);

  return {
    action: attempt.action,
    obstacle,
    progress,
    start(action) {
      setObstacle(null);
      setProgress(NOT_BEGUN);
      setAttempt({ action });
    },
  };
}
