import type { Clock } from '@/core/api/ports';

/** Timers stand still while the computer sleeps, so a long wait looks at the time this often. */
const LONGEST_TIMER_MS = 2000;

export const wallClock: Clock = {
  now: () => Date.now(),
  after(milliseconds, callback) {
    if (milliseconds <= 0) {
      const immediate = setImmediate(callback);
      return () => clearImmediate(immediate);
    }
    const due = Date.now() + milliseconds;
    let timer = setTimeout(look, Math.min(milliseconds, LONGEST_TIMER_MS));
    function look(): void {
      const left = due - Date.now();
      if (left > 0) timer = setTimeout(look, Math.min(left, LONGEST_TIMER_MS));
      else callback();
    }
    return () => clearTimeout(timer);
  },
};
