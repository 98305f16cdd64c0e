import type { Locator, Page } from '@playwright/test';
import type { Point, Pointer } from '../support/pointer';

type Category = 'Control' | 'Pins' | 'Math' | 'Variables' | 'Serial' | 'Servo' | 'Displays' | 'Lights';

const DRAG_HOLD_MS = 600;

function matchPrefix(prefix: string) {
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')}`);
}

/** Blocks are named as they read, such as "digitalWrite 13 HIGH". */
export class BlockEditorPage {
  readonly program: Locator;
  readonly palette: Locator;
  readonly picker: Locator;
  readonly runningBlock: Locator;
  readonly code: Locator;

  constructor(
    private readonly page: Page,
    private readonly pointer: Pointer,
  ) {
    this.program = page.getByRole('region', { name: 'Block program' });
    this.palette = page.getByRole('region', { name: 'Add a block' });
    this.picker = page.getByRole('region', { name: 'Slot picker' });
    this.runningBlock = this.program.locator('[aria-current]');
    this.code = page.getByRole('region', { name: 'C code' });
  }

  getBlock(name: string) {
    return this.program.getByRole('group', { name, exact: true });
  }

  /** The part of a block that selects or drags it. */
  getBlockHandle(name: string) {
    return this.program.getByRole('button', { name, exact: true });
  }

  getPaletteItem(panel: Locator, namePrefix: string) {
    return panel.getByRole('button', { name: matchPrefix(`Add ${namePrefix}`) }).first();
  }

  listBlockNames() {
    return this.program.getByRole('group').evaluateAll((groups) => groups.map((group) => group.ariaLabel));
  }

  async addRoot(name: 'setup' | 'loop') {
    await this.pointer.tap(this.program.getByRole('button', { name: `Add ${name}`, exact: true }));
  }

  /** Opens the palette at the end of a root, or inside an empty C-shape. It stays open until `closePalette`. */
  async openPalette(parentName = 'loop') {
    await this.pointer.tap(this.program.getByRole('button', { name: `Add block to ${parentName}`, exact: true }));
  }

  async closePalette() {
    await this.pointer.tap(this.palette.getByRole('button', { name: 'Close' }));
  }

  async selectCategory(category: Category) {
    await this.pointer.tap(this.palette.getByRole('tab', { name: category }));
  }

  /** A value block goes into the statement that was added just before it. */
  async addBlock(category: Category, namePrefix: string) {
    await this.selectCategory(category);
    await this.pointer.tap(this.getPaletteItem(this.palette, namePrefix));
  }

  /** In an empty program, builds loop { HIGH; wait 500; LOW; wait 500 } on the LED's pin. */
  async buildBlink() {
    await this.addRoot('loop');
    await this.openPalette();
    for (let index = 0; index < 2; index++) {
      await this.addBlock('Pins', 'digitalWrite');
      await this.addBlock('Control', 'wait 500 ms');
    }
    await this.closePalette();
  }

  /** `slotLabel` is the start of the slot's name, such as "Pin" or "Milliseconds". */
  async openSlot(blockName: string, slotLabel: string) {
    await this.pointer.tap(
      this.getBlock(blockName)
        .getByRole('button', { name: matchPrefix(slotLabel) })
        .first(),
    );
  }

  async selectPickerTab(name: 'Number' | 'Text' | 'Block') {
    await this.pointer.tap(this.picker.getByRole('tab', { name }));
  }

  /** Picks an option such as "Pin 7", "LOW" or "Add analogRead" in the open picker. */
  async pickOption(namePrefix: string) {
    await this.pointer.tap(this.picker.getByRole('button', { name: matchPrefix(namePrefix) }).first());
  }

  async enterDigits(digits: string) {
    for (const name of [...digits, 'Done']) {
      await this.pointer.tap(this.picker.getByRole('button', { name, exact: true }));
    }
  }

  async tapAction(name: string) {
    await this.pointer.tap(
      this.page.getByRole('toolbar', { name: 'Block actions' }).getByRole('button', { name, exact: true }),
    );
  }

  async getGapBelow(blockName: string): Promise<Point> {
    const box = await this.getBlock(blockName).boundingBox();
    if (!box) throw new Error(`block "${blockName}" is not visible`);
    return { x: box.x + 60, y: box.y + box.height };
  }

  /** Holds `source` until it lifts. The caller moves and releases the pointer. */
  async liftBlock(source: Locator) {
    await this.pointer.pressDown(source);
    await this.page.waitForTimeout(DRAG_HOLD_MS);
  }
}
