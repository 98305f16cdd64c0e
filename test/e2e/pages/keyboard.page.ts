import { expect, type Locator, type Page } from '@playwright/test';

const MAX_KEY_COUNT = 30;

/** Runs in the page. Returns the key that moves the focus toward `target`, or null once it is there. */
function getNextKey(target: Element) {
  const focused = document.activeElement ?? document.body;
  if (focused === target) return null;
  const isAhead = focused.compareDocumentPosition(target) & Node.DOCUMENT_POSITION_FOLLOWING;
  if (target.closest('[data-focus-group]')?.contains(focused)) return isAhead ? 'ArrowRight' : 'ArrowLeft';
  return isAhead ? 'Tab' : 'Shift+Tab';
}

/** Operates controls by key presses alone. */
export class KeyboardPage {
  /** How many presses of Tab each control took to reach. */
  readonly tabCounts: number[] = [];

  constructor(private readonly page: Page) {}

  async activate(control: Locator) {
    await expect(control).toBeVisible();
    const keys: string[] = [];
    for (let key = await control.evaluate(getNextKey); key; key = await control.evaluate(getNextKey)) {
      if (keys.push(key) > MAX_KEY_COUNT) throw new Error(`control ${control} was not reached by ${keys.join(', ')}`);
      await this.page.keyboard.press(key);
    }
    this.tabCounts.push(keys.filter((key) => key.endsWith('Tab')).length);
    await this.page.keyboard.press('Enter');
  }
}
