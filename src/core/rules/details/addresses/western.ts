import type { Span } from '@/core/api/model';
import { lazy, oneOf, VOCABULARIES } from '@/core/rules/languages';
import { wordsFor, type Scan } from '@/core/rules/languages/scan';
import { lineBefore, matchAt, spanOf } from '@/core/rules/text/spans';

const WORD = "[A-ZÀ-Þ][A-Za-zÀ-ÿ'-]{0,24}";
const PARTICLE =
  "(?:de|del|dell'|della|delle|dei|degli|di|da|do|das|dos|du|des|la|las|los|le|les|d'|l'|y|e|am|an der|im|sur|en|upon)";
const NAME = `(?:${PARTICLE} ?){0,2}(?:\\d{1,2} (?:de )?)?${WORD}(?:\\.? (?:${PARTICLE} ?){0,2}${WORD}){0,4}`;
const TOWN = `${WORD}(?:\\.? (?:${PARTICLE} )?(?!Tel|Fax|Phone|CEP)${WORD}){0,2}`;
const HOUSE =
  "\\d{1,5}(?: ?[A-Za-z](?![A-Za-zÀ-ÿ' ])|[A-Za-z](?= ))?(?:[/-]\\d{1,3}[A-Za-z]?)?(?![\\dA-Za-z%]|[:.,/]\\d| ?(?:[€%]|min\\b|km\\b|m\\b))";
const BREAK = '(?: ?[,·-] ?\\n?| ?\\n| )';
const UNIT =
  ',? ?(?:(?:Apt|Apartment|Suite|Ste|Unit|Floor|Fl|Flat|[Aa]pto|[Ss]ala|[Pp]iso|[Ll]oja)\\.? ?#?|#)[A-Z\\d]{1,5}\\b|,? \\d{1,2}\\.?[ºª°](?: ?(?:[A-Z]\\b|andar|izq\\w*|dcha))?';
const ZIP =
  '[A-Z]{2,3},? (?:\\d{5}(?:-\\d{4})?|\\d{4}|[A-Z]\\d[A-Z] ?\\d[A-Z]\\d)|[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[A-Z]{2}';

/** What follows the street, with a postcode. It proves an address whatever the street is called. */
const POSTAL = new RegExp(
  `(?:${UNIT})?(?:(?:${BREAK}${TOWN}){1,2}?${BREAK}(?:${ZIP})` +
    `|${BREAK}(?:[A-Z]{1,2}-)?(?:\\d{5}|\\d{4}-\\d{3}|(?!19|20)\\d{4}),? ${TOWN}(?: \\([A-Z]{2}\\))?` +
    `|(?:${BREAK}${TOWN}){1,3}${BREAK}(?:CEP:? )?\\d{5}-\\d{3})(?![\\dA-Za-z]|-\\d)`,
  'y',
);
const LOCALITY = new RegExp(
  `(?:${UNIT})?(?:(?:, | - )(?!Tel|Fax|Phone)${TOWN}(?![A-Za-zÀ-ÿ:]| ?\\d)){0,2}`,
  'y',
);
const NUMBER_AND_NAME = new RegExp(
  `(?<![\\w$€£#:./-]|\\d,)\\d{1,5}[A-Za-z]?(?:-\\d{1,4})?,? (?:(?:${WORD}\\.?|\\d{1,3}(?:st|nd|rd|th|ST|ND|RD|TH)) ){0,4}$`,
);
const NAME_AND_NUMBER = new RegExp(
  `\\.? ?${NAME},? (?:[Nn]\\.?[º°o]?\\.? ?|#)?(?:${HOUSE}|s/n)| \\d{1,3}[A-Z]? ?(?:#|No\\.) ?\\d{1,3}[A-Z]? ?- ?\\d{1,3}`,
  'y',
);
const STREET_NAME = new RegExp(`\\.? ${NAME}`, 'y');
const NUMBER_BEFORE = /(?<![\w$€£#:./-]|\d,)\d{1,4}(?: ?(?:bis|ter|[A-Da-d]))?,? $/;
const ANY_STREET = new RegExp(
  `(?<![A-Za-zÀ-ÿ])(?:(?:Am|Im|An de[rn]|Auf de[mr]|In de[nr]|Unter den|Zu[mr]) )?${WORD} ${HOUSE}(?=,?\\s(?:\\d{5}) [A-ZÀ-Þ])`,
  'g',
);
/** Kinds of street that are more often something else: "2 Google Drive", "via Zoom 3". */
const DOUBTFUL =
  /^(?:drive|dr|way|court|ct|place|pl|close|row|loop|trail|circle|square|sq|c\.|r\.|largo|corso|camino|ronda|carrera|route|cours|passage)$/;

const afterName = wordsFor((words) => words.streets.afterName);
const afterNumber = wordsFor((words) => words.streets.afterNumber);
const beforeName = wordsFor((words) => words.streets.beforeName);
const compounds = lazy(() => {
  const endings = Object.values(VOCABULARIES).flatMap(
    ({ streets }) => streets.endOfName?.split(', ') ?? [],
  );
  const spellings = endings.flatMap((ending) => [ending, ending.replace('ß', 'ss')]);
  const capitalised = spellings.map((ending) => ending.charAt(0).toUpperCase() + ending.slice(1));
  const joined = oneOf([...spellings, ...spellings.map((ending) => ending.toUpperCase())]);
  return {
    sign: new RegExp(`${oneOf(spellings)} ?\\d`),
    street: new RegExp(
      `(?<![A-Za-zÀ-ÿ])(?:(?:Alte|Neue|Große|Kleine|Obere|Untere)r? )?(?:${WORD}${joined}|${WORD}(?:er |e |-)${oneOf(capitalised)}) ?${HOUSE}`,
      'g',
    ),
  };
});

/** A doubtful street needs a town or a postcode after it. */
function withLocality({ plain }: Scan, street: Span, doubtful: boolean): Span[] {
  const tail =
    matchAt(POSTAL, plain, street.end)?.[0] ?? matchAt(LOCALITY, plain, street.end)?.[0] ?? '';
  return doubtful && !tail ? [] : [{ start: street.start, end: street.end + tail.length }];
}

const isCapital = (plain: string, at: number): boolean => /[A-Z]/.test(plain.charAt(at));

/** "22 Orchard Lane" */
function english(scan: Scan): Span[] {
  const { plain } = scan;
  return afterName()
    .all(scan.lower)
    .flatMap((kind) => {
      const before = lineBefore(plain, kind.start, 70);
      const lead = isCapital(plain, kind.start) && NUMBER_AND_NAME.exec(before)?.[0];
      if (!lead || (!/ ./.test(lead) && kind.value !== 'broadway')) return [];
      const trail =
        matchAt(
          /(?:\.(?=,| [A-Z#]))?(?: (?:[NS][EW]|North|South|East|West)\b)?/y,
          plain,
          kind.end,
        )?.[0] ?? '';
      const announced = /(?:\bat|\bto|address:?) $/i.test(before.slice(0, -lead.length));
      const street = { start: kind.start - lead.length, end: kind.end + trail.length };
      return withLocality(scan, street, DOUBTFUL.test(kind.value) && !announced);
    });
}

/** "12 rue de la Paix" */
function french(scan: Scan): Span[] {
  return afterNumber()
    .all(scan.lower)
    .flatMap((kind) => {
      const lead = NUMBER_BEFORE.exec(lineBefore(scan.plain, kind.start, 14))?.[0];
      const name = lead && matchAt(STREET_NAME, scan.plain, kind.end)?.[0];
      if (!lead || !name) return [];
      const street = { start: kind.start - lead.length, end: kind.end + name.length };
      return withLocality(scan, street, DOUBTFUL.test(kind.value) && scan.language !== 'fr');
    });
}

/** "Calle Mayor 5", "Via Roma 10", "Rua Augusta, 1508" */
function southern(scan: Scan): Span[] {
  return beforeName()
    .all(scan.lower)
    .flatMap((kind) => {
      const rest = matchAt(NAME_AND_NUMBER, scan.plain, kind.end)?.[0];
      const doubtful =
        DOUBTFUL.test(kind.value) || (kind.value === 'via' && scan.language !== 'it');
      return rest
        ? withLocality(scan, { start: kind.start, end: kind.end + rest.length }, doubtful)
        : [];
    });
}

/** "Hauptstraße 5", and any name with a number before a postcode. */
function german(scan: Scan): Span[] {
  const { plain, lower } = scan;
  const named = compounds().sign.test(lower) ? [...plain.matchAll(compounds().street)] : [];
  const unnamed = /\d,?\s\d{5} /.test(plain) ? [...plain.matchAll(ANY_STREET)] : [];
  return [...named, ...unnamed].flatMap((match) => {
    // "Sitzplatz 45" and "Spring 2" end like streets.
    const sure =
      /str(?:a(?:ß|ss)e|\.)|allee|gasse|damm|ufer/i.test(match[0]) ||
      (scan.language === 'de' &&
        !/(?:sitz|park|stell|steh|fenster|gang|speicher|arbeits|fuß|rad|um|super)(?:platz|weg|markt)|ring/i.test(
          match[0],
        ));
    const postal = matchAt(POSTAL, plain, spanOf(match).end);
    return sure || postal ? withLocality(scan, spanOf(match), false) : [];
  });
}

export function westernAddresses(scan: Scan): Span[] {
  return [english, french, southern, german].flatMap((shape) => shape(scan));
}
