import type { Locator, Page } from '@playwright/test';

import type { Pointer } from '../support/pointer';
import { AppPage } from './app.page';
import { BlockEditorPage } from './block-editor.page';
import { CircuitEditorPage } from './circuit-editor.page';
import { WorkbenchPage } from './workbench.page';

/** Operates the workbench's code editor, debugger, instruments and problem panel, in English. */
export class DebuggerPage extends AppPage {
  readonly workbench: WorkbenchPage;
  readonly circuit: CircuitEditorPage;
  readonly blocks: BlockEditorPage;
  readonly codeEditor: Locator;
  readonly currentLine: Locator;
  readonly probe: Locator;
  readonly plotter: Locator;

  constructor(page: Page, pointer: Pointer) {
    super(page, pointer);
    this.workbench = new WorkbenchPage(page, pointer);
    this.circuit = new CircuitEditorPage(page, pointer);
    this.blocks = new BlockEditorPage(page, pointer);
    this.codeEditor = page.getByRole('textbox', { name: 'Code editor' });
    this.currentLine = this.blocks.code.locator('[aria-current]');
    this.probe = this.circuit.canvas.getByRole('status');
    this.plotter = page.getByRole('figure', { name: 'Plotter' });
  }

  /** A variable or pin, by a name such as "Pin 13: HIGH, just changed". */
  getValue(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Types `keys` into the code editor, where `[label]` is a tap on that suggestion. Returns the number of taps. */
  async typeCode(keys: string) {
    const suggestions = this.page.getByRole('toolbar', { name: 'Suggestions' });
    const taps = [...keys.matchAll(/\[([^\]]+)\]|[^]/g)];
    for (const [key, name] of taps) {
      // The suggestions follow an edit by a frame, and the previous ones may have the same name elsewhere.
      if (name) await this.page.evaluate(() => new Promise((resolve) => setTimeout(requestIdleCallback, 20, resolve)));
      if (name) await this.pointer.tap(suggestions.getByRole('button', { name, exact: true }));
      else await this.page.keyboard.type(key);
    }
    return taps.length;
  }

  async openExample(title: string) {
    await this.workbench.openBuildTab();
    await this.tapButtons(`Open example ${title}`);
  }

  async editAsC() {
    await this.workbench.showCode();
    await this.workbench.selectTab('C view');
    await this.tapButtons('Edit as C');
  }

  async toggleTool(name: string) {
    await this.tapButtons('Debug tools');
    await this.pointer.tap(this.page.getByRole('switch', { name }));
    await this.closeSheet();
  }

  async closeSheet() {
    await this.pointer.tap(this.workbench.getButton('Close').last());
  }
}
