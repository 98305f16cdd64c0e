import { parseBlockNotation, type Block } from '@blinkbench/engine/blocks';
import type { Locator, Page } from '@playwright/test';

import type { Pointer } from '../support/pointer';
import { AppPage } from './app.page';

const BLOCK_LABELS = { turnLeft: 'turn left', turnRight: 'turn right', atGoal: 'at goal', onItem: 'on a battery' };

function getValueLabel(value) {
  if (typeof value !== 'object') return String(value);
  return [BLOCK_LABELS[value.type] ?? value.type, ...Object.values(value.slots ?? {}).map(getValueLabel)].join(' ');
}

/** Operates the level map and a game level, in English. */
export class GamePage extends AppPage {
  readonly board: Locator;
  readonly program: Locator;
  readonly celebration: Locator;

  constructor(page: Page, pointer: Pointer) {
    super(page, pointer);
    this.board = page.getByRole('img', { name: 'The robot is in row' });
    this.program = page.getByRole('region', { name: 'Block program' });
    this.celebration = page.getByRole('dialog', { name: 'complete!' });
  }

  /** Enters a program in block notation by taps alone. */
  async buildProgram(notation: string) {
    await this.addStatements(parseBlockNotation(notation).roots[0].body);
  }

  private async addStatements(statements: Block[]) {
    for (const { type, slots, body, branches } of statements) {
      await this.tapButtons(`Add ${branches ? 'if / else' : (BLOCK_LABELS[type] ?? type)}`);
      if (!body) continue;
      await this.pointer.tap(this.program.getByRole('button', { name: /^(Times|Condition)/ }).last());
      await this.tapButtons(getValueLabel(slots.times ?? slots.condition));
      for (const armBody of [body, ...(branches ?? []).map((branch) => branch.body)]) {
        await this.addStatements(armBody);
        await this.selectNextGap();
      }
    }
  }

  private async selectNextGap() {
    const gaps = this.program.getByRole('button', { name: /^(Add|Next) block/ });
    const gapLabels = await gaps.allInnerTexts();
    await this.pointer.tap(gaps.nth(gapLabels.findIndex((label) => label.includes('Next block')) + 1));
  }
}
