import type { Driver } from './driver';

export async function onboard(app: Driver, answer: 'allow' | 'deny' = 'allow'): Promise<void> {
  await app.start();
  for (const panel of [
    'Your screenshots stay yours',
    'Find one by any word in it',
    'Get it back at the right time',
  ]) {
    await app.seeText(panel);
    await app.press('Continue');
  }
  await app.answerAccess(answer);
}

export async function expectInbox(app: Driver, count: number): Promise<void> {
  await app.press('Inbox', 'tab');
  await app.seeText(`${count} to review`);
}

/** Ends on the Library, with these screenshots indexed. */
export async function startWith(app: Driver, ...texts: string[]): Promise<void> {
  for (const text of texts) await app.takeScreenshot(text);
  await onboard(app);
  await expectInbox(app, texts.length);
  await app.press('Library', 'tab');
}

export async function search(app: Driver, query: string): Promise<void> {
  await app.press('Search', 'tab');
  await app.type('Search your screenshots', query);
}

/** `because` is what the screen gives as the reason, where that is not the lack of a match. */
export async function findNothing(app: Driver, query: string, because?: string): Promise<void> {
  await search(app, query);
  await app.seeText(because ?? `No screenshots contain '${query}'.`);
}

export async function remind(app: Driver, title: string, note: string): Promise<void> {
  await app.press(title);
  await app.press('Add reminder');
  await app.pickTime(2);
  await app.type('Note (optional)', note);
  await app.press('Save');
  await app.seeText(note);
  await app.press('Back');
}

/** From a screenshot's own screen. */
export async function setCategory(app: Driver, category: string): Promise<void> {
  await app.press('Category');
  await app.press(category, 'radio');
  await app.seeControl(`Category, ${category}`);
}

/** From the Library to the Settings. */
export async function upgrade(app: Driver): Promise<void> {
  await app.press('Settings');
  await app.press('Upgrade');
  await app.press('Subscribe');
  await app.seeControl('Premium is active');
}

/** From the Settings. */
export async function deleteAll(app: Driver): Promise<void> {
  await app.press('Delete all indexed data');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.press('Delete all');
  await app.seeText('All indexed data was deleted');
}

export async function exceedFreeLimit(app: Driver, text: string): Promise<void> {
  await app.takeBlankScreenshots(200);
  await onboard(app);
  await expectInbox(app, 200);
  await app.press('Library', 'tab');
  await app.takeScreenshot(text);
  await app.seeText('Free limit reached');
}
