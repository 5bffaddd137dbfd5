import { SingleBar } from 'cli-progress';
import { throttle } from 'es-toolkit';
import { warn } from './terminal';

export interface Progress {
  show(done: number, total: number): void;
  stop(): void;
}

const PLAIN_LINE_MS = 5_000;

function createBar(): Progress {
  // Left to itself it turns the terminal's wrapping off, which stays so if the process is killed.
  const bar = new SingleBar({ format: 'Reading [{bar}] {value}/{total}', linewrap: true });
  return {
    show(done, total) {
      if (!bar.isActive) bar.start(total, done);
      bar.setTotal(total);
      bar.update(done);
    },
    stop: () => bar.stop(),
  };
}

function createPlainLines(): Progress {
  const line: Progress['show'] = (done, total) => warn(`Reading ${done}/${total}`);
  const show = throttle(line, PLAIN_LINE_MS);
  return { show, stop: show.flush };
}

/** On stderr: a bar on a terminal, and now and then a plain line elsewhere. */
export function createProgress(): Progress {
  return process.stderr.isTTY ? createBar() : createPlainLines();
}
