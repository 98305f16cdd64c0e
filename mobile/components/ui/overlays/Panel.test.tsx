import { renderWithProviders } from '@blinkbench/mobile/testing/render';
import { screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { BackHandler } from 'react-native';

import { Panel } from './Panel';

it('takes the back button only while it is shown and closable', () => {
  const backHandlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  const pressBack = () => [...backHandlers].reverse().some((handler) => handler());
  const createPanel = (mode, onClose) => (
    <Activity mode={mode}>
      <Panel title="Parts" onClose={onClose} />
    </Activity>
  );
  const onClose = jest.fn();

  renderWithProviders(createPanel('hidden', onClose));
  expect(pressBack()).toBe(false);
  screen.rerender(createPanel('visible', onClose));
  expect(pressBack()).toBe(true);
  screen.rerender(createPanel('visible', undefined));
  expect(pressBack()).toBe(false);
  expect(onClose).toHaveBeenCalledTimes(1);
});
