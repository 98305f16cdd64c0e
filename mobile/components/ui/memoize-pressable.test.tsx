import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { memoizePressable } from './memoize-pressable';

it('calls the latest onPress, and renders again only when another prop changes', async () => {
  const renderControl = jest.fn(({ label, onPress }: { label: string; onPress: () => void }) => (
    <Pressable aria-label={label} onPress={onPress} />
  ));
  const Control = memoizePressable(renderControl);
  const [staleHandler, latestHandler] = [jest.fn(), jest.fn()];

  await render(<Control label="Run" onPress={staleHandler} />);
  await screen.rerender(<Control label="Run" onPress={latestHandler} />);
  await fireEvent.press(screen.getByLabelText('Run'));
  expect(renderControl).toHaveBeenCalledTimes(1);
  expect(staleHandler).not.toHaveBeenCalled();
  expect(latestHandler).toHaveBeenCalledTimes(1);

  await screen.rerender(<Control label="Stop" onPress={latestHandler} />);
  expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
});
