import { pressButtons, pressControl, renderApp } from '@blinkbench/mobile/testing/render';
import { screen } from '@testing-library/react-native';

it('plays a loop level from the map to its celebration, and opens the next one', async () => {
  await renderApp();
  await pressControl('Continue as guest');
  await pressControl('Play', 'tab');
  await pressButtons('Loops, 0 of 30 stars', 'Level 1: The long road, 0 stars');
  await pressButtons('Speed 1×', 'Speed 2×', 'Add repeat', 'Add forward', 'Step', 'Step');
  expect(screen.getByLabelText(/^The robot is in row 1, column 2, facing right/)).toBeOnTheScreen();

  await pressButtons('Run');
  expect(await screen.findByLabelText('Get a hint')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^The robot is in row 1, column 4/)).toBeOnTheScreen();

  await pressControl(/^Times/);
  await pressButtons('7', 'Run');
  expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
  await pressButtons('Next level');
  expect(await screen.findByText('2. Battery row')).toBeOnTheScreen();
});
