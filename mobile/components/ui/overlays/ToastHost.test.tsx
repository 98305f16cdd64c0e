import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { BottomSheet } from './BottomSheet';

it('shows a toast once, above an open sheet, and keeps it when the sheet closes', () => {
  const createSheet = (isOpen) => <BottomSheet isOpen={isOpen} title="Export" onClose={jest.fn()} />;
  renderWithProviders(createSheet(false));
  screen.rerender(createSheet(true));
  act(() => showToast({ message: 'Not saved', tone: 'danger' }));
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();

  screen.rerender(createSheet(false));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
