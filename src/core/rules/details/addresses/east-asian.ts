import type { Span } from '@/core/api/model';
import type { Scan } from '@/core/rules/languages/scan';
import { spanOf } from '@/core/rules/text/spans';

// These match folded text, in which every Chinese character has its simplified form.
const HAN = '[\\u3400-\\u9fff々ヶケ]';
const PLACE = '[\\u3400-\\u9fff々ぁ-んァ-ヶ]';

const JAPANESE = new RegExp(
  `(?:〒? ?\\d{3}-\\d{4}\\s{0,2})?(?:东京都|北海道|京都府|大阪府|${HAN}{2,3}县)? ?` +
    `(?:(?:${HAN}{1,5}|[ぁ-ん]{3,4})[市区町村郡] ?){1,3}${PLACE}{0,10} ?` +
    `(?:(?:\\d{1,2}条[东西南北]?)?(?:\\d{1,2}|[一二三四五六七八九十])丁目 ?(?:\\d{1,4}(?:(?:番地?|[ー-])\\d{1,4}){0,2}(?:号|番地?)?)?` +
    `|\\d{1,4}(?:(?:[ー-]\\d{1,4}){1,3}|番地?(?:\\d{1,4}号?)?))(?![\\d线:])`,
  'g',
);

const CHINESE = new RegExp(
  `(?:${HAN}{2,3}省)?(?:${HAN}{2,3}市)? ?(?:${HAN}{1,4}[区县镇乡] ?){0,2}` +
    `${HAN}{1,8}(?:路|街|大道|道|巷|胡同)(?:[一二三四五六七八九\\d]段)? ?(?:\\d{1,4} ?[巷弄] ?){0,2}[甲乙]?\\d{1,5}(?:[之-]\\d{1,3})? ?号(?![线车口])` +
    `(?:院|楼)?(?: ?[a-z\\d]{1,4}(?:号楼|[楼层室栋座]|单元)){0,3}`,
  'g',
);
/** Within a city and its district, a building and a floor may stand in for the house number. */
const CHINESE_BY_BUILDING = new RegExp(
  `(?:${HAN}{2,3}省)? ?${HAN}{2,3}市 ?${HAN}{1,4}[区县] ?${HAN}{1,12}(?:路|街|大道)${HAN}{1,10}(?:[a-z\\d]{1,4}(?:[楼层栋幢座]|单元)){1,3}(?:\\d{1,4}室?)?`,
  'g',
);
/** Chinese has no spaces, so the words that lead up to an address are matched with it. */
const CHINESE_LEAD = /^.{0,12}(?:地址[是为]?|地点[是为]?|位于|[送寄搬][到至]|前往|在|到|去)/;

const KOREAN = new RegExp(
  `(?<![가-힣])(?:(?:서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|충[북남]|전[북남]|경[북남]|제주|[가-힣]{2,7}도) )?` +
    `(?:[가-힣]{1,7}[시군구읍면] ){1,4}` +
    `(?:[가-힣\\d]{1,10}(?:로|길)(?: ?\\d{1,4}[가-힣]?길)?|[가-힣\\d]{1,6}[동리가]) ?\\d{1,5}(?:-\\d{1,4})?(?:번지)?` +
    `(?![\\d분시명개원])(?:,? \\d{1,4}[동층호]){0,2}`,
  'g',
);

export function eastAsianAddresses({ lower, language }: Scan): Span[] {
  const spans: Span[] = [];
  if (/\d ?[号楼层栋幢座单]/.test(lower) && language !== 'ja') {
    for (const match of [...lower.matchAll(CHINESE), ...lower.matchAll(CHINESE_BY_BUILDING)]) {
      const lead = CHINESE_LEAD.exec(match[0])?.[0] ?? '';
      spans.push({
        ...spanOf(match),
        start: match.index + lead.length + Number(match[0][lead.length] === ' '),
      });
    }
  }
  if (
    /[市区町村]/.test(lower) &&
    /丁目|\d(?:番|[ー-]\d)/.test(lower) &&
    (language === 'ja' || /[都府県]/.test(lower))
  ) {
    for (const match of lower.matchAll(JAPANESE))
      spans.push({ ...spanOf(match), start: match.index + Number(match[0].startsWith(' ')) });
  }
  if (/[시군구읍면] /.test(lower)) spans.push(...[...lower.matchAll(KOREAN)].map(spanOf));
  return spans;
}
