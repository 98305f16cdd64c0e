import { loadSettings, useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { pressButtons, pressControl, renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { SimulationController } from '../run/simulation-controller';
import { SerialInput } from './SerialInput';

it.each([
  ['No line ending', 'on'],
  ['Carriage return (\\r)', 'on\r'],
  ['Both (\\r\\n)', 'on\r\n'],
  ['New line (\\n)', 'on\n'],
])('sends with %s, also after a restart', async (name, expected) => {
  const controller = new SimulationController();
  const sendSerialText = jest.spyOn(controller, 'sendSerialText');
  renderWithProviders(<SerialInput controller={controller} />);
  await pressButtons(/^Line ending: /);
  await pressControl(name, 'radio');
  await act(() => {
    useSettingsStore.setState(useSettingsStore.getInitialState());
    return loadSettings();
  });
  await fireEventAsync.changeText(screen.getByLabelText('Type a line to send'), 'on');
  await pressButtons('Send');
  expect(sendSerialText.mock.calls).toEqual([[expected]]);
});
