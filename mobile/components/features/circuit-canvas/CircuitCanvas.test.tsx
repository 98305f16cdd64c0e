import { PART_TYPES, type Schematic } from '@blinkbench/engine/circuit';
import type { PartState } from '@blinkbench/engine/simulation';
import { measureCanvas } from '@blinkbench/mobile/testing/measure-canvas';
import { renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';
import { LinearGradient, Rect } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';
import { createStore } from 'zustand/vanilla';

import { CircuitCanvas } from './CircuitCanvas';
import { CircuitThumbnail } from './CircuitThumbnail';
import { BAND_MATERIALS } from './drawings/materials';
import { LIGHT_STYLES } from './lights/light-styles';
import { MeasuredView } from './MeasuredView';
import { PartIcon } from './PartIcon';

const EVERY_PART: Schematic = {
  components: PART_TYPES.map((type, index) => ({ id: type, type, x: 0, y: 250 * index, props: {} })),
  wires: [{ id: 'w1', fromPin: 'uno:13', toPin: 'led:anode' }],
};

function renderLiveCanvas() {
  const store = createStore<Record<string, PartState>>(() => ({
    uno: { type: 'uno', builtInLedBrightness: 1 },
    led: { type: 'led', brightness: 0, currentMa: 0 },
    pushButton: { type: 'pushButton', pressed: 0 },
    potentiometer: { type: 'potentiometer', position: 0.5 },
    buzzer: { type: 'buzzer', frequencyHz: 440 },
    servo: { type: 'servo', angleDegrees: 45, isPowered: true },
    lightSensor: { type: 'lightSensor', level: 0.18, isPowered: true, outputVoltage: 0.9 },
    temperatureSensor: { type: 'temperatureSensor', temperatureC: 20, isPowered: false },
  }));
  const live = { subscribe: store.subscribe, getPartState: (id: string) => store.getState()[id], setInput: jest.fn() };
  const onRender = jest.fn();
  renderWithProviders(
    <Profiler id="canvas" onRender={onRender}>
      <CircuitCanvas schematic={EVERY_PART} live={live} />
    </Profiler>,
  );
  measureCanvas();
  return { store, live, onRender };
}

/** Returns the latest value that `setNativeProps` gave to a prop of the mocked view behind `element`. */
function getNativeProp(element: ReactTestInstance, propName: string) {
  const view = element.parent!.instance;
  const { calls, contexts } = jest.mocked(view.setNativeProps).mock;
  return calls.findLast((call, index) => contexts[index] === view && propName in call[0])?.[0][propName];
}

function getAccessibleName(element: ReactTestInstance) {
  return getNativeProp(element, 'accessibilityLabel') ?? element.props['aria-label'];
}

it('names each part with its live state', () => {
  renderLiveCanvas();
  expect(screen.getAllByRole('img').map(getAccessibleName)).toEqual([
    'Uno board, pin 13 light on',
    'Breadboard',
    'Red LED, off',
    '220\u00a0Ω resistor',
    'Buzzer, 440 Hz',
    'Servo, 45°',
    'Distance sensor',
    'Light sensor, 0.90 V',
    'Temperature sensor, no power',
    'Bluetooth module',
  ]);
});

it('lights and renames an LED without a render', () => {
  const { store, onRender } = renderLiveCanvas();
  const led = screen.getByLabelText('Red LED');
  const setNativeProps = jest.mocked(led.parent!.instance.setNativeProps).mockClear();
  onRender.mockClear();
  act(() => store.setState({ led: { type: 'led', brightness: 0.25, currentMa: 5 } }));
  expect(setNativeProps.mock.calls).toEqual([[{ style: { opacity: 0.5 } }], [{ accessibilityLabel: 'Red LED, on' }]]);
  expect(onRender).not.toHaveBeenCalled();
});

it('writes the gradients of a light in syntax that React Native parses', () => {
  const layerCounts = Object.values(LIGHT_STYLES.red).map(
    (style) => processBackgroundImage(style.experimental_backgroundImage).length,
  );
  expect(layerCounts).toEqual([1, 3, 1]);
});

it('lets a screen reader turn a potentiometer and press a button', async () => {
  const { live } = renderLiveCanvas();
  const performAction = (label: string, actionName: string) =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  performAction('Potentiometer, 50%', 'increment');
  performAction('Push button, released', 'activate');
  await waitFor(() =>
    expect(live.setInput.mock.calls).toEqual([
      ['potentiometer', 0.55],
      ['pushButton', 1],
      ['pushButton', 0],
    ]),
  );
});

it('gives each gradient on the screen its own id', () => {
  renderWithProviders(
    <>
      <CircuitThumbnail schematic={EVERY_PART} />
      <PartIcon type="uno" width={60} height={40} />
    </>,
  );
  fireEvent(screen.UNSAFE_getByType(MeasuredView).children[0], 'layout', {
    nativeEvent: { layout: { width: 160, height: 110 } },
  });
  const ids = screen.UNSAFE_getAllByType(LinearGradient).map((gradient) => gradient.props.id);
  expect(ids.length).toBeGreaterThan(PART_TYPES.length);
  expect(new Set(ids).size).toBe(ids.length);
});

it('draws 4.7 kΩ as yellow, violet, red and gold', () => {
  renderWithProviders(<PartIcon type="resistor" props={{ resistanceOhms: 4700 }} width={60} height={40} />);
  const { yellow, violet, red, gold } = BAND_MATERIALS;
  expect(screen.UNSAFE_getAllByType(Rect).map((band) => band.props.fill)).toEqual([yellow, violet, red, gold]);
});
