import type { Analysis, Page } from '@/core/api/model';
import { findDetails, withoutRepeats } from '../details';
import { codeFindings } from '../details/codes';
import { findTotal } from '../details/total';
import { scanOf, type Circumstances } from '../languages/scan';
import { findSecrets, maskSecrets } from '../secrets';
import { countWords } from '../text/words';
import { categorize } from './category';
import { summarize } from './summary';
import { chooseTitle } from './title';

const FEWEST_WORDS_SUMMARISED = 20;

/** All that the rules make of a page. It depends on nothing but its arguments and the time zone. */
export function analyze({ text, lines, codes }: Page, circumstances: Circumstances): Analysis {
  const scan = scanOf(text, circumstances);
  const found = findDetails(scan, codeFindings(codes));
  const secrets = findSecrets(scan, found);
  const category = categorize(scan, found);
  const total =
    category === 'receipt' &&
    findTotal(
      scan,
      found.filter(({ kind }) => kind === 'price'),
    );
  const details = withoutRepeats(
    found.map((detail) => (detail === total ? { ...detail, isTotal: true } : detail)),
  );
  const masked = maskSecrets(text, secrets);
  const title = chooseTitle(
    masked,
    lines.filter((line) => line.start < (codes[0]?.start ?? Infinity)),
    details,
  );
  const summary =
    countWords(text) >= FEWEST_WORDS_SUMMARISED ? summarize({ masked, title, details }) : null;
  return { language: scan.language, details, secrets, category, title, summary };
}
