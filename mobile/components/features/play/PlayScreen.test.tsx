import BUNDLED_CHALLENGES from '@blinkbench/mobile/src/services/content/bundle/challenges.json';
import { CONTENT_CACHE, getContentCacheId } from '@blinkbench/mobile/src/services/content.service';
import { saveDocument } from '@blinkbench/mobile/src/services/documents.service';
import { pressButtons, pressControl, renderApp } from '@blinkbench/mobile/testing/render';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

async function openPlayTab() {
  const app = await renderApp();
  await pressControl('Continue as guest');
  await pressControl('Play', 'tab');
  return app;
}

async function openSketchEditor() {
  await pressControl('Start');
  await pressControl('C view', 'tab');
  await pressControl('Edit as C');
}

async function submitLoop(statements: string) {
  const source = `void setup() { pinMode(13, OUTPUT); pinMode(2, INPUT_PULLUP); }\nvoid loop() { ${statements} delay(10); }`;
  await fireEventAsync.changeText(await screen.findByLabelText('Code editor'), source);
  await pressControl('Submit');
}

it('grades a challenge, keeps its work across a restart, and resets it', async () => {
  const { unmount } = await openPlayTab();
  await pressButtons('See all: Challenges', /^Street lamp/);
  await openSketchEditor();
  await submitLoop('if (analogRead(A0) < 300) digitalWrite(13, HIGH);');
  expect(await screen.findByLabelText('Not passed yet, 75 of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Turns off at sunrise')).toHaveTextContent(
    /InputLight 10%Light 80%ExpectedOnOffObservedOnOn/,
  );
  unmount();

  await renderApp();
  await pressControl('Play', 'tab');
  await pressButtons('See all: Challenges', /^Street lamp.*best score 75/, 'Keep working');
  expect(await screen.findByLabelText('Code editor')).toHaveDisplayValue(/analogRead/);
  await submitLoop('digitalWrite(13, analogRead(A0) < 300);');
  expect(await screen.findByLabelText('Passed!, 100 of 100')).toBeOnTheScreen();

  await pressButtons('Start over', 'Erase my work');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.getByText('100')).toBeOnTheScreen();
});

it('starts each competition attempt from the starters, and keeps the personal best', async () => {
  await openPlayTab();
  for (const name of [/^Competition set/, 'Start the competition', 'Start', /^Stairwell timer/]) {
    await pressControl(name);
  }
  await openSketchEditor();
  await submitLoop('digitalWrite(13, !digitalRead(2));');
  await screen.findByLabelText('Not passed yet, 25 of 100');
  await pressButtons('Back', 'Finish and see my result', 'Finish');
  expect(await screen.findByText('Personal best')).toBeOnTheScreen();

  await pressButtons('Start a new attempt', 'Start');
  expect(await screen.findByLabelText('Total score: 0 of 800')).toBeOnTheScreen();
  expect(screen.getByText('Your best: 25 of 800')).toBeOnTheScreen();
  await pressControl('Stairwell timer, Code it · Hard');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('asks for an update for a challenge with an unknown test type, and lists the others', async () => {
  await openPlayTab();
  const challenge = BUNDLED_CHALLENGES.en.find(({ title }) => title === 'Doorbell');
  const futureChallenge = {
    ...challenge,
    id: '7d0c6a0e-6f0e-4a53-9d0b-0f6f3f1f7a11',
    tests: [{ type: 'oscilloscope' }],
  };
  await act(() => saveDocument(CONTENT_CACHE, getContentCacheId('challenges', 'en'), [futureChallenge]));
  expect(await screen.findByText('Update Blinkbench to play them.')).toBeOnTheScreen();
  expect(screen.getByText('0 of 32 passed')).toBeOnTheScreen();
});
