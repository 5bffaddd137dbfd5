import japaneseToTraditional from 'opencc-js/dict/JPShinjitaiCharacters';
import traditionalToSimplified from 'opencc-js/dict/TSCharacters';

/** Japanese short forms that are unrelated characters in Chinese, and so must stay apart. */
const FALSE_FRIENDS = '予欠芸弁缶糸沪';

let table: Map<string, string> | undefined;

function pairsOf(dictionary: string): [string, string][] {
  return dictionary.split('|').map((entry) => entry.split(' ', 2) as [string, string]);
}

function buildTable(): Map<string, string> {
  const forms = new Map(pairsOf(traditionalToSimplified));
  for (const [japanese, traditional] of pairsOf(japaneseToTraditional)) {
    if (FALSE_FRIENDS.includes(japanese)) continue;
    const simplified = forms.get(japanese) ?? forms.get(traditional) ?? japanese;
    forms.set(japanese, simplified).set(traditional, simplified);
  }
  return forms;
}

/** The one form that a character's traditional, simplified and Japanese forms share. */
export function commonHanForm(character: string): string {
  table ??= buildTable();
  const form = table.get(character);
  // A few simplified forms are the traditional form of yet another character.
  return form === undefined ? character : (table.get(form) ?? form);
}
