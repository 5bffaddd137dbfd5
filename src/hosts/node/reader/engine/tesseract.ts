import createCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import { isEastAsian, type LoadFile, type Model } from './files';
import { pad, resize, toFile, type Gray } from './gray';
import { confidenceOf, type Reading, type Word } from './reading';

export type ReadLine = (ink: Gray) => Reading;

/** How a line is laid out for a model. The time goes with the width, and narrow type still reads well. */
const LATIN = { height: 30, margin: 3, stretch: 0.8 };
const EAST_ASIAN = { height: 36, margin: 6, stretch: 0.85 };
const SIDES = 6;
const LSTM_ONLY = 1;
const WORD_LEVEL = '5';
const SETTINGS = {
  // One raw line: no layout analysis.
  tessedit_pageseg_mode: '13',
  tessedit_do_invert: '0',
  preserve_interword_spaces: '1',
  user_defined_dpi: '300',
};

/** The table parts East Asian text where it has no spaces. The line shows where the real ones are. */
function wordsOf(line: string, table: string): Reading {
  const words: Word[][] = [];
  let at = 0;
  for (const row of table.split('\n')) {
    const [confidence, text = ''] = row.split('\t').slice(-2);
    if (!row.startsWith(WORD_LEVEL) || !text.trim()) continue;
    const start = line.indexOf(text, at);
    if (start > at || words.length === 0) words.push([]);
    words.at(-1)?.push({ text, confidence: Number(confidence) / 100 });
    at = start + text.length;
  }
  return words.map((parts) => ({
    text: parts.map(({ text }) => text).join(''),
    confidence: confidenceOf(parts),
  }));
}

export async function loadTesseract(load: LoadFile): Promise<(model: Model) => Promise<ReadLine>> {
  const core = await createCore({
    wasmBinary: await load('tesseract.wasm'),
    printErr: () => undefined,
  });

  return async (model) => {
    const api = new core.TessBaseAPI();
    const file = `${model}.traineddata` as const;
    core.FS.writeFile(file, await load(file));
    if (api.Init(null, model, LSTM_ONLY) !== 0) throw new Error(`${file} does not load.`);
    core.FS.unlink(file);
    for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);
    const { height, margin, stretch } = isEastAsian(model) ? EAST_ASIAN : LATIN;

    return (ink) => {
      const scale = (stretch * height) / ink.height;
      core.FS.writeFile(
        '/input',
        toFile(pad(resize(ink, ink.width * scale, height), SIDES, margin)),
      );
      api.SetImageFile(1, 0);
      return wordsOf(api.GetUTF8Text(), api.GetTSVText(0));
    };
  };
}
