import type { Lesson, Step } from '@blinkbench/contracts/content';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Pointer } from '../support/pointer';
import { AppPage } from './app.page';

const SOLUTION_UNLOCK_BUTTONS = [...Array(3).fill('Check my work'), 'Hint', 'Show a solution', 'Use this solution'];

/** Operates the Learn tab and the lesson player, in English. */
export class LessonPage extends AppPage {
  readonly nextButton: Locator;
  readonly goals: Locator;
  readonly codeEditor: Locator;
  readonly result: Locator;

  constructor(page: Page, pointer: Pointer) {
    super(page, pointer);
    this.nextButton = page.getByRole('button', { name: /^(Next|Finish)$/ });
    this.goals = page.getByRole('region', { name: 'Goals' });
    this.codeEditor = page.getByRole('textbox', { name: 'Code editor' });
    this.result = page.getByRole('status', { name: 'Result' });
  }

  /** A card's accessible name ends with its progress, as in "Say hello, Level 1, 50% complete". */
  getCard(title: string) {
    return this.page.getByRole('button', { name: `${title}, Level` });
  }

  async openCard(title: string) {
    await this.pointer.tap(this.getCard(title));
  }

  async checkSource(source: string) {
    await this.codeEditor.fill(source);
    await this.tapButtons('Check');
  }

  /** Passes `step` with its reference answer. */
  async solveStep(step: Step) {
    if (step.type === 'quiz') {
      await this.pointer.tap(this.page.getByRole('radio').nth(step.options!.findIndex(({ isCorrect }) => isCorrect)));
      if (step.isPrediction) await this.tapButtons('Run it');
    } else if (step.type === 'cExercise') {
      if (!(await this.codeEditor.isVisible())) await this.tapButtons('Write the code');
      await this.checkSource(step.solution);
    } else if (step.type !== 'info') {
      await this.tapButtons(...SOLUTION_UNLOCK_BUTTONS);
    }
  }

  /** Goes from the first step to the celebration, and checks that each graded step locks Next until it is solved. */
  async completeLesson({ steps, outcome }: Lesson, solveStep = (step: Step) => this.solveStep(step)) {
    for (const [index, step] of steps.entries()) {
      await expect(this.page.getByRole('progressbar', { name: `Step ${index + 1} of` })).toBeVisible();
      await expect(this.nextButton).toBeEnabled({ enabled: step.type === 'info' });
      await solveStep(step);
      await this.pointer.tap(this.nextButton);
    }
    await expect(this.page.getByText(outcome)).toBeVisible();
  }
}
