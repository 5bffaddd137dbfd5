import type { Language } from '@/core/api/model';
import { detectLanguage } from '@/core/rules/languages/detect-language';
import { languageOf, regionOf } from '@/core/rules/locale';
import { lengthOf } from './cut-out';
import { isEastAsian, type Model } from './files';
import { cropOf, type Gray } from './gray';
import type { Models } from './models';
import { confidenceOf, countEastAsian, textOf, type Reading } from './reading';

const MODELS: Record<Language, Model> = {
  en: 'eng',
  es: 'spa',
  fr: 'fra',
  de: 'deu',
  it: 'ita',
  pt: 'por',
  ja: 'jpn',
  zh: 'chi_sim',
  ko: 'kor',
};
const [SURE, LOST] = [0.75, 0.55];
/** A picture gets this many trials of other scripts that come to nothing. */
const VAIN_TRIALS = 2;
/** A trial reads this many line heights. */
const TRIAL_LENGTH = 8;
/** The language is judged after this many letters, and ever more seldom from then on. */
const LETTERS_A_VERDICT = 25;

export interface Attempt {
  by: Model;
  reading: Reading;
  confidence: number;
}

/** `clear` says that the line is surely text, so that failing to read it hints at another script. */
export type PageReader = (ink: Gray, clear: boolean) => Promise<Attempt>;

export function ownModel(locale: string): Model {
  const model = MODELS[languageOf(locale) ?? 'en'];
  const traditional =
    /Hant/.test(locale) || (!/Hans/.test(locale) && /TW|HK|MO/.test(regionOf(locale)));
  return model === 'chi_sim' && traditional ? 'chi_tra' : model;
}

/** Reads the lines of one picture. It starts in the device's language, and learns the picture's as it goes. */
export function createPageReader(locale: string, models: Models): PageReader {
  const own = ownModel(locale);
  let latin = isEastAsian(own) ? MODELS.en : own;
  /** The scripts seen so far, each with how much of the picture it has read. */
  const scripts = new Map<Model | 'latin', number>([[isEastAsian(own) ? own : 'latin', 1]]);
  if (isEastAsian(own)) scripts.set('latin', 0);
  const readings = new Map<Gray, Partial<Record<Model, Reading>>>();
  let [vainTrials, letters, judged] = [0, '', 0];

  async function attempt(ink: Gray, by: Model): Promise<Attempt> {
    const known = readings.get(ink) ?? {};
    readings.set(ink, known);
    const reading = (known[by] ??= (await models.tesseract(by))(ink));
    // The East Asian models know Latin letters too, but less well than they believe.
    const astray = isEastAsian(by) && countEastAsian(textOf(reading)) === 0;
    return { by, reading, confidence: Math.min(confidenceOf(reading), astray ? LOST : 1) };
  }

  async function findScript(ink: Gray, toBeat: number): Promise<Model | undefined> {
    const sample = cropOf(ink, {
      left: 0,
      top: 0,
      right: TRIAL_LENGTH * ink.height,
      bottom: ink.height,
    });
    let best: Attempt | undefined;
    let mayBeHan = true;
    for (const model of ['jpn', 'kor', 'chi_sim', 'chi_tra'] as const) {
      if (scripts.has(model) || (model.startsWith('chi') && !mayBeHan)) continue;
      const trial = await attempt(sample, model);
      // The Japanese model reads enough of any Chinese to tell.
      if (model === 'jpn') mayBeHan = trial.confidence > 0.3;
      const fits = countEastAsian(textOf(trial.reading)) >= 2;
      if (fits && trial.confidence > (best?.confidence ?? toBeat)) best = trial;
      if (best && best.confidence > 0.88 && /[ぁ-ヿ가-힣]{2}/.test(textOf(best.reading))) break;
    }
    if (!best) vainTrials++;
    return best?.by;
  }

  function learn({ by, reading }: Attempt, length: number): void {
    const script = isEastAsian(by) ? by : 'latin';
    // A Latin model passes over a few foreign characters in silence, so the other goes first.
    scripts.set(script, (scripts.get(script) ?? 0) + (script === 'latin' ? length : 5 * length));
    if (script !== 'latin') return;
    letters += ` ${textOf(reading)}`;
    if (letters.length < 1.2 * judged + LETTERS_A_VERDICT) return;
    judged = letters.length;
    const language = detectLanguage(letters, letters.toLowerCase(), languageOf(locale));
    // Every Latin model reads English, and the English one loses accents.
    if (language !== 'en') latin = MODELS[language];
  }

  return async (ink, clear) => {
    const length = lengthOf({ ink });
    let best: Attempt = { by: latin, reading: [], confidence: -1 };
    for (const [script] of [...scripts].sort((a, b) => b[1] - a[1])) {
      const next = await attempt(ink, script === 'latin' ? latin : script);
      if (next.confidence > best.confidence) best = next;
      if (best.confidence >= SURE) break;
    }
    const lost = best.confidence < (isEastAsian(best.by) ? SURE : LOST);
    if (lost && clear && vainTrials < VAIN_TRIALS) {
      const found = await findScript(ink, Math.max(SURE, best.confidence + 0.1));
      if (found) learn((best = await attempt(ink, found)), length);
    } else if (best.confidence >= SURE) learn(best, length);
    return best;
  };
}
