export type Script = 'latin' | 'japanese' | 'chinese' | 'korean';

type Repair = [RegExp, string | ((match: string) => string)];

const asDigits = (run: string): string => run.replace(/[Oo]/g, '0').replace(/[Il|]/g, '1');

const EVERYWHERE: Repair[] = [
  // Links that were read with gaps.
  [/\b(https?) ?: ?[/Il|] ?[/Il|] ?(?=[\w-]+\.\w)/g, '$1://'],
  [/\b(https?):\/(?=[\w-]+\.\w)/g, '$1://'],
  [/\bwww ?\. (?=\w)/gi, 'www.'],
  [/(?<=^https?:\/\/\S{1,200}\/) (?=[a-z\d]\S*$)/g, ''],
  [/(?<=\w) (?=_[a-z\d]\w*[@.]\w)/g, ''],
  // A capital I, which many typefaces draw like a small l.
  [/(?<=^|[.!?] )l(?=[lnft]? [a-z])/g, 'I'],
  // A sharp s, read by a model that has none.
  [/(?<=[a-z](?:a|ö|ü|eu|ei|ie))B(?=e[nr]?\b)/g, 'ß'],
  // A date and a time that lost the gap between them.
  [/(?<=\b20\d\d[./-]\d\d[./-]\d\d|\d[./]\d\d?[./]\d{2,4},)(?=\d\d?:\d\d\b)/g, ' '],
  // A speck before a line, taken for a quotation mark that never closes.
  [/^[‘‚](?!.*[’‘'])/g, ''],
  [/(?<=(?:www\.|:\/\/)[\w.-]{1,60})(?:\. | \.)(?=(?:com|org|net|io|de|fr|es|it)\b)/g, '.'],
  [/(?<![\w$])S(?=\d{1,3}(?:,\d{3})*\.[\dOo]{2}\b(?!\.))/g, '$$'],
  // Letters that stand where only a digit can.
  [/(?<=[$€£¥₩] ?)[\dOoIl]{1,7}[.,][\dOo]{2,3}\b/g, asDigits],
  [/\b\d[\dOo]{0,3}[.,:][\dOo]{2}\b/g, asDigits],
  [/(?<=\b\d{2,9})[Oo]+(?=\d{2,9}\b)/g, asDigits],

  [/\bR[S5§](?= ?\d{1,3}(?:\.\d{3})*,\d\d\b)/g, 'R$$'],
  [/(?<=[$€£¥₩] ?\d{1,3}[.,]) (?=\d{2,3}\b(?![.,]\d\d\b))/g, ''],
  // A back arrow, taken for a euro sign.
  [/^€ (?=\D*$)/g, ''],
  // Chevrons, bullets and other icons at a line's ends.
  [/^(?:[<>‹›«»|=®©@°•·*~_^¢§■□●○◎◆▶►▼]{1,2} )+|(?: [<>‹›«»|=®©@°•·~_^¢§■□●○◎◆▶►▼]{1,2})+$/g, ''],
];

const UNSPACED: Repair = [
  /(?<=[\u3001-\u30ff\u3400-\u9fff]) (?=[\u3001-\u30ff\u3400-\u9fff](?: |$))/g,
  '',
];

/** Fonts for these languages draw the backslash as their currency's sign, and engines learnt it so. */
const BY_SCRIPT: Record<Script, Repair[]> = {
  latin: [],
  chinese: [UNSPACED, [/(?<!\w)[Y羊半](?=\d+\.\d\d\b)/g, '¥']],
  japanese: [
    UNSPACED,
    [/\\ ?(?=\d)|(?<!\w)[Y羊半](?=\d{1,3},\d{3}\b)/g, '¥'],
    [/(?<=[ァ-ヶ])[一—-](?=[ァ-ヶ])/g, 'ー'],
  ],
  korean: [
    [/\\ ?(?=\d)|(?<!\w)[Ww#]{1,2} ?(?=\d{1,3}, ?\d{3}\b)/g, '₩'],
    [/(?<=\d,) (?=\d{3} ?원)/g, ''],
  ],
};

/** The script that a text is mainly in, where Latin letters count for little. */
export function scriptOf(text: string): Script {
  if (!/[\u3041-\ud7a3]/.test(text)) return 'latin';
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const [hangul, kana, han] = [
    count(/[가-힣]/g),
    count(/[ぁ-ゖァ-ヺ]/g),
    count(/[\u3400-\u9fff]/g),
  ];
  if (hangul > kana + han) return 'korean';
  return kana * 12 > han || text.includes('円') ? 'japanese' : 'chinese';
}

/** Mends what engines commonly misread, where the context leaves no doubt. */
export function repairLine(line: string, script: Script): string {
  let text = line.replace(/[\s\0-\x1f]+/g, ' ').trim();
  if (/^[A-Za-z ,']*$/.test(text) && !/[a-z]B|^l/.test(text)) return text;
  for (const [pattern, replacement] of [...BY_SCRIPT[script], ...EVERYWHERE])
    text = text.replace(pattern, replacement as string);
  return text;
}

/** An icon comes out as a sign or a lone letter. Arrows, currency signs and digits mean something. */
export function isNoise(text: string, confidence = 1): boolean {
  if (text.length > 3) return !/[\p{L}\p{N}]/u.test(text);
  if (/^[→✈$€£¥₩]$/.test(text)) return false;
  const characters = text.replace(/[^\p{L}\p{N}]/gu, '');
  if (characters.length === 1 && /[OoQqvV口〇ロ三くへ回]/.test(characters)) return true;
  return characters === '' || (characters.length <= 2 && confidence < 0.6);
}
