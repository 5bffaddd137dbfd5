import { cp, readdir } from 'node:fs/promises';
import type { Language } from '@/core/api/model';
import { createTranslate } from '@/i18n/translate';
import { createBrowserDriver, onScreen } from '@test/acceptance/browser-driver';
import { namePattern } from '@test/acceptance/driver';
import type { Desk } from '@test/desk/desk';

/** Walks through every screen on the samples, and stops at each. The browser's locale must speak `language`. */
export async function tour(
  desk: Desk,
  language: Language,
  stop: (name: string) => Promise<unknown>,
): Promise<void> {
  const { page } = desk;
  const t = createTranslate(language);
  const app = createBrowserDriver(desk);
  const visit = async (
    name: string,
    control: string,
    leave?: 'common.back' | 'common.close',
  ): Promise<void> => {
    const named = { name: namePattern(control) };
    await onScreen(page.getByRole('tab', named).or(page.getByRole('button', named)))
      .last()
      .click();
    await stop(name);
    if (leave) await app.press(t(leave));
  };

  await cp('dist/samples', desk.folder, { recursive: true, preserveTimestamps: true });
  await app.start();
  await app.seeText(t('welcome.privacy.title'));
  await stop('welcome');
  for (const panel of ['search', 'reminders', 'access'])
    await visit(`welcome-${panel}`, t('welcome.next'));
  await visit('permission', t('access.notNow'));
  await visit('indexing', t('access.allow'));
  await app.press(t('tab.inbox'), 'tab');
  await app.seeText(t('inbox.count', { count: 12 }));
  await stop('inbox');
  await visit('keep-many', t('inbox.keepMany'), 'common.close');
  await visit('review', t('review.title'));
  await visit('backlog', t('review.clear'), 'common.back');
  await app.press(t('common.back'));

  await visit('collections-locked', t('tab.collections'));
  await visit('paywall', t('collections.travelPlans'));
  await visit('collections', t('premium.buy'));
  await visit('spending', t('collections.receiptsThisMonth'), 'common.back');
  await visit('archived', t('shelf.archived'), 'common.back');

  await visit('search-empty', t('tab.search'));
  await visit('dates', t('filter.date'), 'common.close');
  await app.type(t('search.field'), 'new york');
  await stop('search');
  await page
    .getByTestId('shot')
    .filter({ hasText: 'London', has: page.getByTestId('match') })
    .click();
  await stop('shot');
  await visit('reminder-sheet', t('reminder.add'));
  await app.press(t('common.save'));
  await visit('category-sheet', t('category.title'), 'common.close');
  await stop('shot-organize');
  if (await page.getByLabel(t('shot.enlarge')).count())
    await visit('picture', t('shot.enlarge'), 'common.back');
  await app.press(t('common.back'));

  await visit('library', t('tab.library'));
  await visit('reminders', t('reminder.list'), 'common.back');
  await app.press(t('select.start'));
  await visit('selection', t('select.all'));
  await app.press(t('common.more'));
  await app.press(t('command.remove'));
  await app.seeText(t('erasure.intro'));
  await stop('remove');
  await app.press(t('common.close'));
  await app.press(t('common.cancel'));
  await visit('settings', t('settings.title'));
  await visit('export', t('backup.export'), 'common.close');
  await visit('erase', t('erase.title'), 'common.close');
  await app.press(t('common.back'));

  const [sample] = await readdir(desk.folder);
  await cp(`${desk.folder}/${sample}`, `${desk.folder}/Copy of ${sample}`);
  await app.press(t('tab.collections'), 'tab');
  await app.press(t('cleanup.title'));
  await app.seeText(t('cleanup.duplicates'));
  await stop('cleanup');
}
