import { resize, type Gray } from './gray';
import type { Network } from './onnx';
import type { Word } from './reading';

/** Takes a line with a margin around it, in any shades. */
export type AskPaddle = (line: Gray) => Promise<Word>;

const HEIGHT = 48;
const STRETCH = 0.8;
/** It hardly ever ranks a space first, even between plain words. */
const SPACE_ODDS = 0.1;

/** Several times slower than Tesseract. Surer of Chinese, digits and unusual type; blind to most accents. */
export function createPaddle(network: Network, alphabet: string): AskPaddle {
  const characters = ['', ...alphabet.split('\n')];

  return async (line) => {
    const { data: odds, dims } = await network(
      resize(line, Math.max(16, (line.width * STRETCH * HEIGHT) / line.height), HEIGHT),
    );
    const space = dims[2]! - 1;
    let [text, sum, count, previous, spaced] = ['', 0, 0, 0, false];
    for (let step = 0; step < odds.length; step += space + 1) {
      let best = 0;
      for (let at = 1; at <= space && odds[step + best]! < 0.5; at++)
        if (odds[step + at]! > odds[step + best]!) best = at;
      if (best !== 0 && best !== space && best !== previous) {
        text += (spaced ? ' ' : '') + characters[best];
        [sum, count, spaced] = [sum + odds[step + best]!, count + 1, false];
      } else spaced ||= odds[step + space]! > SPACE_ODDS;
      previous = best;
    }
    return { text: text.trim(), confidence: sum / (count || 1) };
  };
}
