import { LinkifyIt } from 'linkify-it';
import tlds from 'tlds';
import { lazy } from '../languages';
import type { Finding, Scan } from '../languages/scan';

/** With these endings, and with most countries', a bare name is a link. Others need "www." or a path. */
const PLAIN_ENDING =
  /^(?:com|org|net|edu|gov|mil|int|info|biz|app|dev|xyz|tech|online|site|shop|store|blog|news|cloud|wiki|social|travel|museum|cat|[a-z]{2})$/i;
/** Countries' endings that are also short words or file types. */
const DOUBTFUL_ENDING =
  /^(?:al|am|as|by|do|id|im|in|is|la|my|no|se|si|so|su|to|cc|md|mk|ml|mm|pl|pm|ps|py|rs|sh|tf)$/i;
const FILE_TYPE = /\.(?:pdf|png|jpe?g|docx?|xlsx?|txt|zip|java|kt|js|ts)$/i;
/** Chinese and Japanese put no space around a link. Deeper in a path, their letters belong to it. */
const CJK_RUN = /(?<!\w\/\w{1,20}\/|=|[\u2e80-\ud7ff])[\u2e80-\ud7ff]+|[、。「」]/g;
const CANDIDATE = /\S*[a-z\d](?:\.[a-z]|:\/\/)\S*/iy;

const linkify = lazy(() => new LinkifyIt({ fuzzyLink: true, fuzzyEmail: true }).tlds(tlds));

function isBareLink(raw: string, following: string, amongSites: boolean): boolean {
  if (/^www\./i.test(raw)) return true;
  const [host = '', ...path] = raw.split(/[/?#]/);
  const ending = host.replace(/:\d+$/, '').split('.').at(-1) ?? '';
  // A call in code, a package's name, or two sentences that lost the space between them.
  if (/^[(@=_]/.test(following) || /^(?:com|org|java|javax|android|system)\./i.test(host))
    return false;
  if (/^[A-Z][a-z]/.test(ending) || /^(?:asp|vb|ado)\.net$/i.test(host) || FILE_TYPE.test(host))
    return false;
  return (
    path.join('') !== '' ||
    ((amongSites || PLAIN_ENDING.test(ending)) &&
      !DOUBTFUL_ENDING.test(ending) &&
      /[a-z].*\.|\d{3}\./i.test(host))
  );
}

/** Web addresses. Mail addresses and other schemes are found too, and dropped. */
export function findLinks({ plain }: Scan): Finding[] {
  const links: Finding[] = [];
  let next = 0;
  // After a link on a line of its own, another such line is a link whatever its ending.
  let isListOfSites = false;
  for (const word of plain.split(/\s/)) {
    const offset = next;
    next += word.length + 1;
    CANDIDATE.lastIndex = 0;
    if (word.length < 4 || word.length > 2_000 || !CANDIDATE.test(word)) continue;
    const spaced = word
      .replace(CJK_RUN, (run) => ' '.repeat(run.length))
      .replace(/^([^/]*?):(?=[a-z])/i, '$1 ');
    for (const { schema, raw, index, lastIndex } of linkify().match(spaced) ?? []) {
      const standsAlone =
        raw === word && (plain[offset - 1] ?? '\n') + (plain[next - 1] ?? '\n') === '\n\n';
      // A link that the screen cut short leads nowhere.
      if (/…|\.{3}/.test(spaced.slice(index, lastIndex + 3)) && /[^/]\/[^/]/.test(raw)) continue;
      if (
        schema === ''
          ? !isBareLink(raw, spaced.slice(lastIndex), isListOfSites && standsAlone)
          : !/^https?:$/.test(schema)
      )
        continue;
      isListOfSites ||= standsAlone && schema === '';
      const url = schema === '' ? `https://${raw}` : raw;
      const normalized = url.replace(/^\w+:\/\/[^/?#]+/, (origin) => origin.toLowerCase());
      links.push({ kind: 'link', start: offset + index, end: offset + lastIndex, normalized });
    }
  }
  return links;
}
