import { isCircuitStep, type Lesson } from '@blinkbench/contracts/content';
import { BUNDLED_COURSES, loadBundledLessons } from '@blinkbench/mobile/src/services/content/bundled-content';
import { CONTENT_CACHE, getContentCacheId } from '@blinkbench/mobile/src/services/content.service';
import { saveDocument } from '@blinkbench/mobile/src/services/documents.service';
import { getRecord } from '@blinkbench/mobile/src/services/records.service';
import { useAchievementsStore } from '@blinkbench/mobile/src/stores/achievements.store';
import { pressButtons, pressControl, renderApp, renderWithProviders } from '@blinkbench/mobile/testing/render';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { LessonPlayer } from './LessonPlayer';
import { LessonScreen } from './LessonScreen';

// Jest's CommonJS runtime has no dynamic import.
jest.mock('@blinkbench/mobile/src/services/content/bundled-content', () => ({
  ...jest.requireActual('@blinkbench/mobile/src/services/content/bundled-content'),
  loadBundledLessons: async () => require('@blinkbench/mobile/src/services/content/bundle/lessons.json'),
}));

const handlers = { onClose: jest.fn(), onOpenLearn: jest.fn(), onOpenLesson: jest.fn(), onOpenCircuit: jest.fn() };

const getButton = (name: string) => screen.getByRole('button', { name });

async function startAsGuest() {
  const app = await renderApp();
  await pressControl('Continue as guest');
  return app;
}

async function loadLesson(title: string): Promise<Lesson> {
  return Object.values((await loadBundledLessons()).en).find((lesson) => lesson?.title === title)!;
}

async function checkProgram(statements: string) {
  const source = `#include <stdio.h>\nint main(void) {\n${statements}\n}`;
  await fireEventAsync.changeText(screen.getByLabelText('Code editor'), source);
  await pressControl('Check');
}

it('grades a C exercise, unlocks its solution, and resumes it after a restart', async () => {
  const { unmount } = await startAsGuest();
  await pressControl('Say hello, Level 1, 0% complete');
  await pressControl('Next');
  await pressControl('Write the code');

  await checkProgram('printf("hello");');
  expect(await screen.findByText('One letter is different')).toBeOnTheScreen();
  await fireEventAsync.changeText(screen.getByLabelText('Code editor'), 'int main(void) {}');
  expect(screen.getByText('Earlier')).toBeOnTheScreen();
  expect(screen.queryByText('Failed')).toBeNull();
  await checkProgram('printf("Hello")');
  expect(await screen.findByLabelText('Error on line 3')).toBeOnTheScreen();
  await pressControl('Hint');
  expect(getButton('Show a solution')).toBeDisabled();
  await pressControl('Close');
  await checkProgram('while (1) printf("%999d", 1);');
  expect(await screen.findByText(/a loop that never ends/)).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
  unmount();

  await renderApp();
  await pressControl('Continue');
  expect(await screen.findByLabelText('Code editor')).toHaveDisplayValue(/while \(1\)/);
  await pressButtons('Hint', 'Show a solution', 'Use this solution', 'Check');
  expect(await screen.findByText('Passed')).toBeOnTheScreen();
  expect(getButton('Next')).toBeEnabled();

  await pressButtons('Hint', 'Reset step', 'Reset step');
  expect(screen.getByLabelText('Code editor')).toHaveDisplayValue(/printf\(""\)/);
  expect(getButton('Next')).toBeDisabled();
});

it('leads through a quiz and a build step, and saves the finished project to Build', async () => {
  (await startAsGuest()).unmount();
  const { steps, ...lesson } = await loadLesson('Make it blink');
  const quiz = steps.find((step) => step.type === 'quiz')!;
  const build = steps.filter(isCircuitStep).find(({ id }) => id === 'wire-pin-13')!;
  const course = { ...BUNDLED_COURSES.en[0], kind: 'project' as const };
  renderWithProviders(<LessonPlayer lesson={{ ...lesson, steps: [quiz, build] }} course={course} {...handlers} />);

  await pressControl(quiz.options.find(({ isCorrect }) => !isCorrect)!.text, 'radio');
  expect(screen.getByText('Not quite. Try again!')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
  await pressControl(quiz.options.find(({ isCorrect }) => isCorrect)!.text, 'radio');
  await pressControl('Next');

  await pressControl('Check my work');
  expect(await screen.findByText(/should lead to pin 13, but they aren't connected/)).toBeOnTheScreen();
  expect(getButton('Finish')).toBeDisabled();
  await pressButtons('Check my work', 'Check my work', 'Hint');
  expect(screen.queryByText(/^Hint 2 of/)).toBeNull();
  await pressControl('Another hint');
  expect(screen.getByText(/^Hint 2 of/)).toBeOnTheScreen();
  await pressButtons('Show a solution', 'Use this solution');
  await screen.findByText(build.success);
  await pressButtons('Previous', 'Next');
  expect(await screen.findByLabelText('Goals')).toHaveTextContent(build.success, { exact: false });
  await pressButtons('Show the task', 'Hint', 'Show a solution', 'Use this solution');
  expect(getButton('Finish')).toBeEnabled();

  await pressButtons('Finish', 'Save to Build', 'Open in Build');
  expect(getRecord('progress', lesson.id)?.status).toBe('done');
  const savedCircuit = getRecord('circuits', handlers.onOpenCircuit.mock.calls[0][0]);
  expect(savedCircuit).toMatchObject({ title: 'Make it blink', wires: build.solution.wires });
});

it('answers quizzes on a picture, on a program, by predicting and by ordering', async () => {
  (await startAsGuest()).unmount();
  const lessons = Object.values((await loadBundledLessons()).en);
  const steps = ['which-hole', 'what-is-missing', 'division', 'copy'].map((stepId) =>
    lessons.flatMap((lesson) => lesson!.steps).find(({ id }) => id === stepId)!,
  );
  renderWithProviders(<LessonPlayer lesson={{ ...lessons[0]!, steps }} course={undefined} {...handlers} />);

  const layout = { width: 320, height: 320 };
  await fireEventAsync(screen.getAllByLabelText(steps[0].title).at(-1)!, 'layout', { nativeEvent: { layout } });
  await pressControl('g3', 'radio');
  expect(screen.getByText(/the gap in the middle/)).toBeOnTheScreen();
  await pressControl('e3', 'radio');

  await pressButtons('Next', 'digitalWrite(9, HIGH);');
  expect(screen.getByText(/That line is fine/)).toBeOnTheScreen();
  await pressButtons('pinMode(9, INPUT);', 'Next');

  await pressControl('4', 'radio');
  expect(getButton('Next')).toBeDisabled();
  await pressControl('Run it');
  expect(screen.getByLabelText('It prints')).toHaveTextContent('4');

  await pressButtons('Next', /^int main/);
  expect(screen.getByText('That line stays put. Tap another.')).toBeOnTheScreen();
  await pressButtons('int b = a;', /^printf/, 'Run it');
  expect(await screen.findByLabelText('Your output')).toHaveTextContent('7 7');
  await pressButtons('int b = a;', 'a = 7;', 'Run it');
  await waitFor(() => expect(getButton('Finish')).toBeEnabled());
});

it('shows the task while the block palette or a slot picker is open, and names a missing wait', async () => {
  (await startAsGuest()).unmount();
  const { steps, ...lesson } = await loadLesson('Make it blink');
  const [wiring, step] = steps.filter(isCircuitStep);
  const [course] = BUNDLED_COURSES.en;
  const blocksLesson = { ...lesson, steps: [{ ...step, starter: wiring.solution }] };
  renderWithProviders(<LessonPlayer lesson={blocksLesson} course={course} {...handlers} />);

  await pressControl('Add');
  expect(screen.getByLabelText('Task')).toHaveTextContent(/sets pin 13 to HIGH/);
  await pressButtons('Add digitalWrite 13 HIGH', 'Close');
  expect(getButton('Finish')).toBeDisabled();
  await pressControl('Level: HIGH');
  expect(screen.getByLabelText('Task')).toHaveTextContent(/sets pin 13 to HIGH/);

  await pressButtons('Close', 'Show the task', 'Check my work');
  expect(await screen.findByText('Your loop never pauses')).toBeOnTheScreen();
  expect(screen.queryByText(/a problem stopped it/)).toBeNull();
});

it('shows the success message while the block palette covers the goals', async () => {
  (await startAsGuest()).unmount();
  const { steps, ...lesson } = await loadLesson('A real screen');
  const step = steps.filter(isCircuitStep).find(({ id }) => id === 'game-paddle')!;
  renderWithProviders(<LessonPlayer lesson={{ ...lesson, steps: [step] }} course={undefined} {...handlers} />);

  await pressButtons('Add', 'Add clear OLED');
  expect(await screen.findByText(step.success)).toBeOnTheScreen();
  expect(screen.getByText('Press Run to see it work')).toBeOnTheScreen();
  expect(getButton('Add clear OLED')).toBeOnTheScreen();
});

it('collapses the task at the start of each run, even if it was expanded during the previous one', async () => {
  (await startAsGuest()).unmount();
  const { steps, ...lesson } = await loadLesson('Words on a screen');
  const ownLesson = { ...lesson, steps: steps.filter(isCircuitStep) };
  renderWithProviders(<LessonPlayer lesson={ownLesson} course={undefined} {...handlers} />);

  await pressButtons('Run', 'Show the task');
  expect(getButton('Hide the task')).toBeOnTheScreen();
  await pressButtons('Stop', 'Run');
  expect(await screen.findByRole('button', { name: 'Show the task' })).toBeOnTheScreen();
});

it('announces a badge only with the lesson that earned it', async () => {
  (await startAsGuest()).unmount();
  useAchievementsStore.setState(useAchievementsStore.getInitialState(), true);
  const quiz = (await loadLesson('Make it blink')).steps.find((step) => step.type === 'quiz')!;
  async function finishLesson(title: string) {
    const lesson = await loadLesson(title);
    const player = renderWithProviders(
      <LessonPlayer lesson={{ ...lesson, steps: [quiz] }} course={undefined} {...handlers} />,
    );
    await pressControl(quiz.options!.find(({ isCorrect }) => isCorrect)!.text, 'radio');
    await pressControl('Finish');
    await screen.findByText('Lesson complete!');
    return player;
  }

  const { unmount } = await finishLesson('Mix any colour');
  expect(await screen.findByText(/^New badge/)).toBeOnTheScreen();
  unmount();
  await finishLesson('A ring of pixels');
  expect(screen.queryByText(/^New badge/)).toBeNull();
});

it("keeps the learner's wiring through a solution and into the parts list, and starts afresh", async () => {
  (await startAsGuest()).unmount();
  const { steps, ...lesson } = await loadLesson('Make it blink');
  const step = steps.filter(isCircuitStep)[1];
  const components = step.solution.components.map((part) =>
    part.type === 'resistor' ? { ...part, props: { ...part.props, resistanceOhms: 470 } } : part,
  );
  const starter = { ...steps.find(isCircuitStep)!.solution, components };
  const partsStep = { ...steps[0], figure: { kind: 'partsList' as const, circuit: step.solution } };
  const ownLesson = { ...lesson, steps: [{ ...step, starter }, partsStep] };
  renderWithProviders(<LessonPlayer lesson={ownLesson} course={undefined} {...handlers} />);

  await pressButtons('Check my work', 'Check my work', 'Check my work', 'Hint', 'Show a solution', 'Use this solution');
  await screen.findByText(step.success);
  await pressControl('Undo');
  expect(getButton('Next')).toBeDisabled();
  await pressControl('Redo');
  await waitFor(() => expect(getButton('Next')).toBeEnabled());
  await pressControl('Next');
  expect(screen.getAllByText(/470\sΩ/)).not.toHaveLength(0);

  await pressButtons('Outline', 'Start afresh');
  await screen.findByText('Start this lesson afresh?');
  await pressControl('Start afresh');
  await screen.findByText('Check my work');
  expect(getButton('Next')).toBeDisabled();
  expect(getRecord('progress', lesson.id)?.stepIndex).toBe(1);
});

it("lists a course's lessons on Learn, and continues the lesson last edited", async () => {
  await startAsGuest();
  await pressButtons('Say hello, Level 1, 0% complete', 'Next', 'Back', 'Lessons: First circuits');
  await pressControl(/^2\. Meet the resistor/);
  await pressButtons('Next', 'Close lesson');
  expect(screen.getByLabelText('Up next')).toHaveTextContent(/Meet the resistor/);

  await pressControl(/^Say hello, Level 1/);
  await pressControl('Write the code');
  await fireEventAsync.changeText(screen.getByLabelText('Code editor'), 'int main(void) {}');
  await pressControl('Back');
  expect(screen.getByLabelText('Up next')).toHaveTextContent(/Say hello/);
});

it('asks for an update when a published lesson has an unknown step type', async () => {
  (await startAsGuest()).unmount();
  const lesson = await loadLesson('Say hello');
  const futureLesson = { ...lesson, steps: [{ ...lesson.steps[0], type: 'video' }] };
  await saveDocument(CONTENT_CACHE, getContentCacheId(lesson.id, 'en'), [futureLesson]);
  renderWithProviders(<LessonScreen lessonId={lesson.id} {...handlers} />);
  expect(await screen.findByText('Update Blinkbench')).toBeOnTheScreen();
});
