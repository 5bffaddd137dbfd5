// Takes a picture of every screen: npm run pictures -- [--wide] [--dark] [--locale de-DE]
import { parseArgs } from 'node:util';
import { preferredLanguage } from '@/core/rules/locale';
import { openDesk, PHONE, WIDE } from '@test/desk/desk';
import { tour } from './tour';

const { wide, dark, locale } = parseArgs({
  options: {
    wide: { type: 'boolean' },
    dark: { type: 'boolean' },
    locale: { type: 'string', default: 'en-US' },
  },
}).values;

async function main(): Promise<void> {
  const colorScheme = dark ? 'dark' : 'light';
  const directory = `.cache/pictures/${wide ? 'wide' : 'phone'}-${colorScheme}-${locale}`;
  const desk = await openDesk({
    viewport: wide ? WIDE : PHONE,
    colorScheme,
    locale,
    deviceScaleFactor: 2,
  });
  let count = 10;
  await tour(desk, preferredLanguage([locale]), async (name) => {
    await desk.page.waitForTimeout(700);
    await desk.page.screenshot({
      path: `${directory}/${count++}-${name}.png`,
      style: '[role=status] { display: none }',
    });
  }).finally(desk.close);
  console.log(directory);
}

void main();
