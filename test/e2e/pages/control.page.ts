import { expect, type Locator, type Page } from '@playwright/test';

import type { Pointer } from '../support/pointer';
import { WorkbenchPage } from './workbench.page';

/** Operates the Control tab and the simulation's Controller pane, in English. */
export class ControlPage extends WorkbenchPage {
  readonly log: Locator;
  private readonly connectedLabel: Locator;

  constructor(page: Page, pointer: Pointer) {
    super(page, pointer);
    this.log = page.getByRole('log', { name: 'Log', exact: true });
    this.connectedLabel = page.getByText('Connected', { exact: true });
  }

  async expectConnected() {
    await expect(this.connectedLabel).toBeVisible();
  }

  async expectLogged(line: string) {
    await expect(this.log.getByText(line, { exact: true }).first()).toBeVisible();
  }
}
