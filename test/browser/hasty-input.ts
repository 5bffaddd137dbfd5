import { onScreen } from '@test/acceptance/browser-driver';
import { namePattern } from '@test/acceptance/driver';

export const button = (page, name) =>
  onScreen(page.getByRole('button', { name: namePattern(name) }));

/** By the page's own timers, so that all which were set before have fired, however slow the machine. */
export const pause = (page, ms) =>
  page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), ms);

export async function middleOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * A double click at its worst: the second half lands just after `change`, which the first caused.
 * The two carry times 150 ms apart, as a mouse's would, however long the machine takes between them.
 */
export async function doubleClick(page, point, change) {
  const browser = await page.context().newCDPSession(page);
  const seconds = Date.now() / 1000;
  async function click(clickCount, timestamp) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await browser.send('Input.dispatchMouseEvent', {
        type,
        ...point,
        button: 'left',
        clickCount,
        timestamp,
      });
  }
  await click(1, seconds);
  await change();
  await click(2, seconds + 0.15);
  await pause(page, 500);
}

/** The same by keyboard, on the control that has the focus. */
export async function doubleEnter(page, change) {
  const browser = await page.context().newCDPSession(page);
  const seconds = Date.now() / 1000;
  const enter = { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 };
  async function strike(timestamp) {
    for (const type of ['keyDown', 'keyUp'])
      await browser.send('Input.dispatchKeyEvent', { type, ...enter, timestamp });
  }
  await strike(seconds);
  await change();
  await strike(seconds + 0.15);
  await pause(page, 500);
}

/** For about a second, with the repeats that a keyboard sends. */
export async function holdKey(page, key) {
  for (let repeat = 0; repeat < 20; repeat++) {
    await page.keyboard.down(key);
    await pause(page, 40);
  }
  await page.keyboard.up(key);
}

/** Runs in every page before the app, so that `holdAnswers` can step in later. */
export function tapSockets() {
  window.WebSocket = class extends WebSocket {
    constructor(address) {
      super(address);
      this.addEventListener('message', (event) => {
        if (!window.held || !event.isTrusted) return;
        event.stopImmediatePropagation();
        window.held.push(() =>
          this.dispatchEvent(new MessageEvent('message', { data: event.data })),
        );
      });
    }
  };
}

/** Makes every command slow: the page hears nothing more but what `step` and `release` let through. */
export async function holdAnswers(page) {
  await page.evaluate(() => (window.held = []));
  return {
    step: () => page.evaluate(() => window.held.shift()?.()),
    release: () =>
      page.evaluate(() => {
        for (const deliver of window.held) deliver();
        window.held = null;
      }),
  };
}
