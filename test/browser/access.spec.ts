import AxeBuilder from '@axe-core/playwright';
import { PHONE, WIDE } from '@test/desk/desk';
import { expect, test } from './fixtures';
import { tour } from './tour';

for (const [viewport, colorScheme] of [
  [PHONE, 'light'],
  [WIDE, 'dark'],
]) {
  test.describe(`${viewport.width} wide and ${colorScheme}`, () => {
    test.use({ viewport, colorScheme });

    test('axe-core finds no serious fault on any screen', async ({ desk, page }) => {
      test.slow();
      const faults = [];
      await tour(desk, 'en', async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, nodes } of violations.filter(({ impact }) =>
          ['serious', 'critical'].includes(impact),
        ))
          faults.push(`${screen}: ${id} ${nodes[0].html}`);
      });
      expect(faults).toEqual([]);
    });
  });
}

test('the main job needs only the keyboard', async ({ app, page }) => {
  async function activate(name, key = 'Enter') {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await page.evaluate(() => document.activeElement.ariaLabel ?? '')).toMatch(name);
    }).toPass({ intervals: [10] });
    await page.keyboard.press(key);
  }
  await app.takeScreenshot('Locker number seven');
  await app.start();
  for (const name of [/Continue/, /Continue/, /Continue/, /Allow access/]) await activate(name);
  await app.seeControl('Locker number seven');
  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('locker');
  await app.seeHighlight('Locker');
  await activate(/^Locker/);
  await activate(/^Category, /);
  await activate(/^Work/, 'Space');
  await app.seeControl('Category, Work');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('searchbox')).toHaveValue('locker');
});
