import { Refusal } from '../libraries/refusal';

/** What would move the cursor, change the terminal's state, or reverse the text around it. */
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Writes each control character as `\u001b`, which is also what it means in JSON. */
export function harmless(text: string): string {
  return text.replace(CONTROLS, (one) => `\\u${one.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export type Tell = (line: string) => void;

export const say: Tell = (line) => console.log(harmless(line));
export const warn: Tell = (line) => console.error(harmless(line));

/** "1 screenshot", "2 screenshots". */
export function counted(count: number, noun = 'screenshot'): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** For results, which must not be lost in silence. But `head` closes the pipe once it has enough. */
export function printResults(text: string): Promise<void> {
  return new Promise((resolve, reject) =>
    process.stdout.write(text, (error?: NodeJS.ErrnoException | null) => {
      if (!error || error.code === 'EPIPE') resolve();
      else reject(new Refusal(`The output could not be written (${error.code}).`));
    }),
  );
}

/** A message that nobody reads any more is no reason to stop working. */
export function tolerateClosedPipes(): void {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
}

/** Ends the process once a slow reader has taken all of its output. */
export async function exit(code: number): Promise<never> {
  for (const stream of [process.stdout, process.stderr])
    await new Promise((resolve) => stream.write('', resolve));
  process.exit(code);
}
