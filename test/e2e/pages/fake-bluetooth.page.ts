import { expect, type Locator, type Page } from '@playwright/test';

import type { Pointer } from '../support/pointer';

/** Operates the dev entry's panel for the fake radio. */
export class FakeBluetoothPage {
  readonly panel: Locator;

  constructor(
    page: Page,
    private readonly pointer: Pointer,
  ) {
    this.panel = page.getByRole('complementary', { name: 'Development tools' });
  }

  async tapButton(name: string) {
    await this.pointer.tap(this.panel.getByRole('button', { name }));
  }

  async selectMode(name: string) {
    await this.pointer.tap(this.panel.getByRole('radio', { name }));
  }

  /** The panel writes a line feed as a backslash and an n. */
  async expectReceived(expectedText: string | RegExp) {
    await expect(this.panel.getByRole('group', { name: 'Bytes that the module received' })).toHaveText(expectedText);
  }
}
