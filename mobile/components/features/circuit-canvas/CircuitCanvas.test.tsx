import { moveComponent, PART_TYPES, type Schematic } from '@blinkbench/engine/circuit';
import type { PartState } from '@blinkbench/engine/simulation';
import { measureCanvas } from '@blinkbench/mobile/testing/measure-canvas';
import { renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { LinearGradient, Rect } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';
import { createStore } from 'zustand/vanilla';

import { CircuitCanvas } from './CircuitCanvas';
import { CircuitThumbnail } from './CircuitThumbnail';
import { BAND_MATERIALS } from './drawings/materials';
import { MeasuredView } from './MeasuredView';
import { PartIcon } from './PartIcon';
import { SvgLayer } from './scene/SvgLayer';
import { PartSprites } from './sprites/PartSprites';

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
  const live = {
    subscribe: store.subscribe,
    getPartState: (id: string) => store.getState()[id],
    getPartReadout: (id: string) => store.getState()[id],
    getTimeMs: jest.fn(() => 0),
    setInput: jest.fn(),
  };
  renderWithProviders(<CircuitCanvas schematic={EVERY_PART} live={live} />);
  measureCanvas();
  return { store, live };
}

it('names each part with its live state', () => {
  renderLiveCanvas();
  expect(screen.getAllByRole('img').map((part) => part.props['aria-label'])).toEqual(
    expect.arrayContaining([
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
    ]),
  );
});

function listShapeProps(root: ReactTestInstance = screen.UNSAFE_root) {
  return root.findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG')).map(({ props }) => props);
}

function listSpriteStyles(componentId: string) {
  return screen
    .UNSAFE_getByType(PartSprites)
    .findAll(({ props }) => props.component?.id === componentId, { deep: false })
    .flatMap((sprite) => sprite.findAll(({ type, props }) => type === 'View' && props.jestAnimatedStyle))
    .map(getAnimatedStyle);
}

it('mounts the light of an LED when it is first lit, and keeps it', () => {
  const { store } = renderLiveCanvas();
  expect(listSpriteStyles('led')).toEqual([]);
  act(() => store.setState({ led: { type: 'led', brightness: 0.25, currentMa: 5 } }));
  expect(listSpriteStyles('led')).toMatchObject([{ opacity: 0.5 }]);
  act(() => store.setState({ led: { type: 'led', brightness: 0, currentMa: 0 } }));
  act(() => jest.advanceTimersByTime(100));
  expect(listSpriteStyles('led')).toMatchObject([{ opacity: 0 }]);
});

it('lights an LED and turns a servo and a motor with view styles, and redraws no Svg', () => {
  const { store, live } = renderLiveCanvas();
  act(() => store.setState({ led: { type: 'led', brightness: 1, currentMa: 20 } }));
  const previousShapeProps = new Set(listShapeProps());
  live.getTimeMs.mockReturnValue(125);
  act(() =>
    store.setState({
      led: { type: 'led', brightness: 0.25, currentMa: 5 },
      servo: { type: 'servo', angleDegrees: 180, isPowered: true },
      dcMotor: { type: 'dcMotor', rpm: 3000 },
    }),
  );
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByLabelText('Red LED, on')).toBeOnTheScreen();
  expect(listSpriteStyles('led')[0].opacity).toBe(0.5);
  expect(listSpriteStyles('servo')[0].transform).toContainEqual({ rotate: '-90.00deg' });
  expect(listSpriteStyles('dcMotor')[0].transform).toContainEqual({ rotate: '90.00deg' });
  expect(listShapeProps().filter((props) => !previousShapeProps.has(props))).toHaveLength(0);
});

it('redraws only a small Svg for a step of a drag', () => {
  const schematic = {
    components: EVERY_PART.components.filter(({ type }) => ['uno', 'led'].includes(type)),
    wires: EVERY_PART.wires,
  };
  const createPreview = (x: number) => ({
    preview: {
      schematic: moveComponent(schematic, 'led', { x, y: -100 }).schematic,
      highlight: { tone: 'selection', componentIds: ['led'] },
    },
  });
  const previewStore = createStore(() => createPreview(100));
  renderWithProviders(<CircuitCanvas schematic={schematic} previewStore={previewStore} />);
  measureCanvas();
  const previousShapeProps = new Set(listShapeProps());
  act(() => previewStore.setState(createPreview(110)));
  const redrawnLayers = screen
    .UNSAFE_getAllByType(SvgLayer)
    .filter((layer) => listShapeProps(layer).some((props) => !previousShapeProps.has(props)));
  expect(redrawnLayers.map(({ props: { size } }) => size.width * size.height < 20_000)).toEqual([true]);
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
  expect(ids.length).toBeGreaterThan(10);
  expect(new Set(ids).size).toBe(ids.length);
});

it('draws 4.7 kΩ as yellow, violet, red and gold', () => {
  renderWithProviders(<PartIcon type="resistor" props={{ resistanceOhms: 4700 }} width={60} height={40} />);
  const { yellow, violet, red, gold } = BAND_MATERIALS;
  expect(screen.UNSAFE_getAllByType(Rect).map((band) => band.props.fill)).toEqual([yellow, violet, red, gold]);
});
