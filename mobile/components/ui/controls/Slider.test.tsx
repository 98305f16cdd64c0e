import { renderWithProviders } from '@blinkbench/mobile/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { Slider } from './Slider';

it.each([
  { value: 20, actionName: 'increment', expectedValue: 29 },
  { value: 20, actionName: 'decrement', expectedValue: 11 },
  { value: -38, actionName: 'decrement', expectedValue: -40 },
])("changes $value to $expectedValue for a screen reader's $actionName", ({ value, actionName, expectedValue }) => {
  const onChange = jest.fn();
  renderWithProviders(<Slider label="Temperature" value={value} min={-40} max={125} onChange={onChange} />);
  const slider = screen.getByRole('adjustable', { name: 'Temperature', value: { now: value } });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});
