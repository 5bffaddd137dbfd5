import { SCENARIOS } from '@test/acceptance/scenarios';
import { test } from './fixtures';

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(name, async ({ app, page }) => {
    await page.clock.install();
    await scenario(app);
  });
}
