import { readFileSync } from 'node:fs';
import {
  getComponentBounds,
  getPartDefinition,
  getPinPosition,
  type Component,
  type PartType,
  type Rotation,
} from '@blinkbench/engine/circuit';
import { getBodyBounds, getRectCenter } from '@blinkbench/engine/layout';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Point, Pointer } from '../support/pointer';

/** A part by its type, or the `index`-th of its type in the order in which they were added. */
export type PartReference = PartType | { type: PartType; index?: number; rotation?: Rotation };
export type PinReference = [part: PartReference, pinName: string];

const PART_TEXTS: Record<PartType, { name: string }> = JSON.parse(
  readFileSync(new URL('../../../packages/engine/locales/en/circuit.json', import.meta.url), 'utf8'),
).parts;
const TILE_HOLD_MS = 350;
/** A panel is measured a frame after it opens, and the view starts to move a frame after that. */
const STABLE_FRAME_COUNT = 6;

function createComponent(part: PartReference): Component {
  const { type, rotation } = typeof part === 'string' ? { type: part, rotation: undefined } : part;
  return { id: type, type, x: 0, y: 0, props: { rotation } };
}

/** Returns the box of `locator` once the view has stopped moving. */
function waitForStableBox(locator: Locator) {
  return locator.evaluate(async (element, stableFrameCount) => {
    let box = element.getBoundingClientRect();
    for (let frameCount = 0; frameCount < stableFrameCount;) {
      await new Promise(requestAnimationFrame);
      // Layout events come from timers, which Chromium can postpone for several frames after a touch.
      await new Promise((resolve) => setTimeout(resolve));
      const nextBox = element.getBoundingClientRect();
      frameCount = JSON.stringify(nextBox) === JSON.stringify(box) ? frameCount + 1 : 0;
      box = nextBox;
    }
    return { x: box.x, y: box.y, width: box.width, height: box.height };
  }, STABLE_FRAME_COUNT);
}

/** Operates the circuit editor, in English, at the on-screen positions of its parts and pins. */
export class CircuitEditorPage {
  readonly canvas: Locator;
  readonly palette: Locator;

  constructor(
    private readonly page: Page,
    private readonly pointer: Pointer,
  ) {
    this.canvas = page.getByRole('group', { name: 'Circuit', exact: true });
    this.palette = page.getByRole('group', { name: 'Add a part' });
  }

  /** During a run, a part's accessible name ends with its state, as in "Red LED, on". */
  getParts(type: PartType) {
    return this.canvas.getByLabel(new RegExp(`\\b${PART_TEXTS[type].name}(,|$)`, 'i'));
  }

  getPart(part: PartReference) {
    return typeof part === 'string' ? this.getParts(part).first() : this.getParts(part.type).nth(part.index ?? 0);
  }

  getPartBox(part: PartReference) {
    return waitForStableBox(this.getPart(part));
  }

  getPinPoint([part, pinName]: PinReference) {
    return this.convertToScreenPoint(part, getPinPosition(createComponent(part), pinName));
  }

  getBodyPoint(part: PartReference) {
    return this.convertToScreenPoint(part, getRectCenter(getBodyBounds(createComponent(part))));
  }

  getAnchorPoint(type: PartType, anchorName: string) {
    return this.convertToScreenPoint(type, getPartDefinition(type).anchors[anchorName]);
  }

  async openPalette() {
    await expect(this.canvas).toBeVisible();
    if (await this.palette.isVisible()) return;
    await this.pointer.tap(this.page.getByRole('button', { name: 'Parts', exact: true }));
    await waitForStableBox(this.palette);
  }

  /** Closes the palette, the inspector or a wire's panel. */
  async closePanel() {
    await this.pointer.tap(this.page.getByRole('button', { name: 'Close', exact: true }));
  }

  /** Adds parts by tapping their palette tiles, and closes the palette. */
  async addParts(...types: PartType[]) {
    await this.openPalette();
    for (const type of types) {
      const count = await this.getParts(type).count();
      await this.pointer.tap(this.getTile(type));
      await expect(this.getParts(type)).toHaveCount(count + 1);
    }
    await this.closePanel();
  }

  /** Drags a part out of the palette, so that its centre lands on `destination`. The palette stays open. */
  async dragPartFromPalette(type: PartType, destination: Point) {
    await this.openPalette();
    await this.pointer.drag(this.getTile(type), destination, { holdMs: TILE_HOLD_MS });
  }

  /** Drags a part until its pin `leg` lies on `hole`. */
  async plugPart(leg: PinReference, hole: PinReference) {
    const start = await this.getBodyPoint(leg[0]);
    const legPoint = await this.getPinPoint(leg);
    const holePoint = await this.getPinPoint(hole);
    await this.pointer.drag(start, { x: start.x + holePoint.x - legPoint.x, y: start.y + holePoint.y - legPoint.y });
  }

  async selectPart(part: PartReference) {
    await this.tapCanvas(await this.getBodyPoint(part));
    await expect(this.page.getByRole('button', { name: 'Rotate' })).toBeVisible();
  }

  async tapPin(pin: PinReference) {
    await this.tapCanvas(await this.getPinPoint(pin));
  }

  async startWire(pin: PinReference) {
    await this.tapPin(pin);
    await expect(this.page.getByRole('heading', { name: /^Wire from/ })).toBeVisible();
  }

  /** Taps one pin and then the other: `addWire(['uno', '13'], ['resistor', '1'])`. */
  async addWire(fromPin: PinReference, toPin: PinReference) {
    await this.startWire(fromPin);
    await this.tapPin(toPin);
    await expect(this.page.getByRole('heading', { name: 'Wire added' })).toBeVisible();
  }

  getTile(type: PartType) {
    return this.palette.getByRole('button', { name: PART_TEXTS[type].name, exact: true });
  }

  /** Waits for the shield against a double tap to uncover `point`. */
  private async tapCanvas(point: Point) {
    await expect
      .poll(() => this.canvas.evaluate((canvas, { x, y }) => canvas.contains(document.elementFromPoint(x, y)), point))
      .toBe(true);
    await this.pointer.tap(point);
  }

  private async convertToScreenPoint(part: PartReference, localPoint: Point): Promise<Point> {
    const box = await this.getPartBox(part);
    const scale = box.width / getComponentBounds(createComponent(part)).width;
    return { x: box.x + localPoint.x * scale, y: box.y + localPoint.y * scale };
  }
}
