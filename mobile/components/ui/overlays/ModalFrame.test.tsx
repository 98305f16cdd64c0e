import { renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { Button } from '../controls/Button';
import { blockRepeatTap } from '../controls/tap-guard';
import { BottomSheet } from './BottomSheet';
import { Dialog } from './Dialog';

beforeEach(() => advanceClock(2000));

function advanceClock(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function tapButton(name: string, pageY = 300) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn', { nativeEvent: { pageX: 100, pageY } });
  fireEvent.press(button);
}

function Menu({ onOpenCircuit = () => undefined }) {
  const [page, setPage] = useState('actions');
  const close = () => setPage('closed');
  return (
    <>
      <Button label="Open circuit" onPress={onOpenCircuit} />
      <BottomSheet isOpen={page === 'actions'} title="Actions" onClose={close}>
        <Button label="Rename" onPress={() => setPage('rename')} />
        <Button label="Duplicate" onPress={close} />
      </BottomSheet>
      <Dialog isOpen={page === 'rename'} title="New name" onClose={close} />
    </>
  );
}

it('presents a modal only after the one that it replaces has been dismissed', () => {
  renderWithProviders(<Menu />);
  tapButton('Rename');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  advanceClock(100);
  expect(screen.getByText('New name')).toBeOnTheScreen();
});

it('keeps the second tap of a double tap from the control beneath a closing sheet', () => {
  const onOpenCircuit = jest.fn();
  renderWithProviders(<Menu onOpenCircuit={onOpenCircuit} />);
  tapButton('Duplicate');
  advanceClock(200);
  tapButton('Open circuit', 310);
  expect(onOpenCircuit).not.toHaveBeenCalled();
  tapButton('Open circuit', 400);
  expect(onOpenCircuit).toHaveBeenCalledTimes(1);
  advanceClock(200);
  tapButton('Open circuit');
  expect(onOpenCircuit).toHaveBeenCalledTimes(2);
});

it.each([
  { handlePress: () => undefined, expectedCount: 2 },
  { handlePress: blockRepeatTap, expectedCount: 1 },
])('presses a mounted control $expectedCount times for a double tap', ({ handlePress, expectedCount }) => {
  const onPress = jest.fn(handlePress);
  renderWithProviders(<Button label="Next" onPress={onPress} />);
  tapButton('Next');
  tapButton('Next');
  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
