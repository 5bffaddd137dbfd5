import { describeRestore } from '@/features/settings/describe-restore';
import { createTranslate } from '@/i18n/translate';

test.each([
  [{ matched: 9, unread: 0 }, /^$/],
  [{ matched: 7, unread: 2 }, /^2 more follow [^\n]+$/],
  [{ matched: 8, unread: 0 }, /^1 more is kept[^\n]+$/],
  [{ matched: 2, unread: 3 }, /^3 more follow .+\n4 more are kept/],
])('of 9 with %j, says what becomes of the others', (counts, hint) => {
  const outcome = { ok: true, value: { total: 9, reminders: 0, ...counts } };
  expect(describeRestore(outcome, 'backup.json', createTranslate('en')).hint).toMatch(hint);
});
