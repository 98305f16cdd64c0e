import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Pointer } from '../support/pointer';

/** Operates what every screen has, in English. */
export class AppPage {
  constructor(
    protected readonly page: Page,
    protected readonly pointer: Pointer,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tapButton(name: string | RegExp) {
    await this.pointer.tap(this.getButton(name));
  }

  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.tapButton(name);
  }

  async selectTab(name: string) {
    await this.pointer.tap(this.page.getByRole('tab', { name, exact: true }));
  }

  /** Loads a fresh install, and goes past Welcome. */
  async startAsGuest() {
    await this.page.goto('/');
    await this.tapButton('Continue as guest');
  }

  /** Checks the elements that match `selector` against WCAG 2 A and AA, and against axe's other serious rules. */
  async expectNoAxeViolations(selector = 'html') {
    const { violations } = await new AxeBuilder({ page: this.page }).include(selector).setLegacyMode().analyze();
    const failures = violations
      .filter(
        ({ impact, tags }) =>
          impact === 'serious' || impact === 'critical' || tags.some((tag) => /^wcag2aa?$/.test(tag)),
      )
      .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
    expect.soft(failures, this.page.url()).toEqual([]);
  }
}
