import { LinkifyIt } from 'linkify-it';
import { lazy } from '../vocabulary';
import type { Finding, Scan } from './scan';

/** Endings that make a link of a bare name. Those that are also file types or words are not here. */
const PLAIN_ENDINGS =
  'com org net edu gov mil int info biz io co ai app dev me tv fm gg ly xyz tech online site shop ' +
  'store blog news cloud wiki social travel museum eu uk us ca au nz ie de at ch fr be nl lu es it ' +
  'pt br mx ar cl pe uy ve jp cn tw hk kr sg vn th ph se dk fi cz sk hu ro gr tr ru ua za il ae cat';
/** These need "www." or a path. */
const DOUBTFUL_ENDINGS =
  'in is no to so id my am im pl py rs sh md cc gl gd ee ms link page live life one art pro top club space world design studio email';
const FILE_TYPE = /\.(?:pdf|png|jpe?g|docx?|xlsx?|txt|zip|java|kt|js|ts)$/i;
/** Chinese and Japanese put no space around a link. Deeper in a path, their letters belong to it. */
const CJK_RUN = /(?<!\w\/\w{1,20}\/|=|[\u2e80-\ud7ff])[\u2e80-\ud7ff]+|[、。「」]/g;
const CANDIDATE = /\S*[a-z\d](?:\.[a-z]|:\/\/)\S*/iy;

const linkify = lazy(() =>
  new LinkifyIt({ fuzzyLink: true, fuzzyEmail: true }).tlds(
    `${PLAIN_ENDINGS} ${DOUBTFUL_ENDINGS}`.split(' '),
  ),
);
const plainEndings = new Set(PLAIN_ENDINGS.split(' '));

function isBareLink(raw: string, following: string): boolean {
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
    (plainEndings.has(ending.toLowerCase()) && /[a-z].*\.|\d{3}\./i.test(host))
  );
}

/** Web addresses. Mail addresses and other schemes are found too, and dropped. */
export function findLinks({ plain }: Scan): Finding[] {
  const links: Finding[] = [];
  let next = 0;
  for (const word of plain.split(/\s/)) {
    const offset = next;
    next += word.length + 1;
    CANDIDATE.lastIndex = 0;
    if (word.length < 4 || word.length > 2_000 || !CANDIDATE.test(word)) continue;
    const spaced = word
      .replace(CJK_RUN, (run) => ' '.repeat(run.length))
      .replace(/^([^/]*?):(?=[a-z])/i, '$1 ');
    for (const { schema, raw, index, lastIndex } of linkify().match(spaced) ?? []) {
      // A link that the screen cut short leads nowhere.
      if (/…|\.{3}/.test(spaced.slice(index, lastIndex + 3)) && /[^/]\/[^/]/.test(raw)) continue;
      if (schema === '' ? !isBareLink(raw, spaced.slice(lastIndex)) : !/^https?:$/.test(schema))
        continue;
      const url = schema === '' ? `https://${raw}` : raw;
      const normalized = url.replace(/^\w+:\/\/[^/?#]+/, (origin) => origin.toLowerCase());
      links.push({ kind: 'link', start: offset + index, end: offset + lastIndex, normalized });
    }
  }
  return links;
}
