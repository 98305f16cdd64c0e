import { pressButtons, pressControl, renderApp } from '@blinkbench/mobile/testing/render';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Returns a function that presses Android's back button, which calls the handlers from the newest until one consumes it. */
function mockBackButton() {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => void [...handlers].reverse().some((handler) => handler()));
}

it('goes back from the program to the circuit, the overview and the list', async () => {
  const pressBack = mockBackButton();
  await renderApp();
  await pressControl('Continue as guest');
  await pressControl('Play', 'tab');
  await pressButtons('See all: Challenges', /^Lighthouse signal/, 'Start');
  expect(await screen.findByRole('button', { name: 'Write in C instead' })).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByRole('button', { name: 'Write in C instead' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Parts' })).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText('Tests to pass')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByRole('button', { name: 'Find the fault' })).toBeOnTheScreen();
});
