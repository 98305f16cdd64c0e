import { expect, type Locator, type Page } from '@playwright/test';

import type { Pointer } from '../support/pointer';
import { AppPage } from './app.page';

/** Operates the Build tab and the frame of the workbench, in English. */
export class WorkbenchPage extends AppPage {
  readonly serialMonitor: Locator;

  constructor(page: Page, pointer: Pointer) {
    super(page, pointer);
    this.serialMonitor = page.getByRole('log', { name: 'Serial monitor' });
  }

  /** Loads a fresh install, and goes to the Build tab as a guest. */
  async openBuildTab() {
    await this.startAsGuest();
    await this.selectTab('Build');
  }

  async openNewCircuit() {
    await this.openBuildTab();
    await this.tapButton('New circuit');
  }

  /** The wide layout shows the program from the start. */
  async showCode() {
    if ((await this.getButton('Code').getAttribute('aria-pressed')) !== 'true') await this.tapButton('Code');
    await expect(this.page.getByRole('tab', { name: 'C view' })).toBeVisible();
  }

  /** Drags a slider from its middle to `fraction` of its range. */
  async dragSlider(name: string, fraction: number) {
    const slider = this.page.getByRole('slider', { name });
    const box = await slider.boundingBox();
    if (!box) throw new Error(`slider "${name}" is not visible`);
    await this.pointer.drag(slider, { x: box.x + box.width * fraction, y: box.y + box.height / 2 });
  }
}
