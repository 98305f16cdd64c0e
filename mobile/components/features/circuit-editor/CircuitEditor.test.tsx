import { describeBoardPins, type PartType, type Schematic } from '@blinkbench/engine/circuit';
import { measureCanvas } from '@blinkbench/mobile/testing/measure-canvas';
import { pressControl, renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Text } from 'react-native';

import { CircuitEditor, type CircuitEditorProps } from './CircuitEditor';

function createSchematic(types: PartType[], wiring: string[] = []): Schematic {
  return {
    components: types.map((type, index) => ({ id: `p${index}`, type, x: 100, y: -100 * index, props: {} })),
    wires: wiring.map((pair, index) => ({ id: `w${index}`, fromPin: pair.split('-')[0], toPin: pair.split('-')[1] })),
  };
}

const BLINK = createSchematic(['uno', 'resistor', 'led'], ['p0:13-p1:1', 'p1:2-p2:anode', 'p2:cathode-p0:GND1']);

/** Renders the editor in a host with an undo history, and returns a spy on its edits. */
function renderEditor(initial: Schematic, props: Partial<CircuitEditorProps> = {}) {
  const onChange = jest.fn<void, [Schematic]>();
  function Host() {
    const [history, setHistory] = useState([initial]);
    const [isPaletteOpen, setIsPaletteOpen] = useState(props.isPaletteOpen ?? false);
    return (
      <CircuitEditor
        {...props}
        schematic={history[0]}
        onChange={(schematic) => {
          onChange(schematic);
          setHistory([schematic, ...history]);
        }}
        onUndo={() => setHistory(history.slice(1))}
        isPaletteOpen={isPaletteOpen}
        onPaletteOpenChange={setIsPaletteOpen}
      />
    );
  }
  renderWithProviders(<Host />);
  measureCanvas();
  return onChange;
}

function activatePart(name: string) {
  fireEvent(within(screen.getByLabelText('Circuit')).getByLabelText(name), 'accessibilityTap');
}

it('starts an empty canvas with a board', async () => {
  const onChange = renderEditor(createSchematic([]));
  await pressControl('Start with a board');
  expect(onChange.mock.lastCall?.[0].components).toMatchObject([{ id: 'uno', type: 'uno' }]);
});

it('offers only the allowed parts', async () => {
  renderEditor(createSchematic([]), { allowedParts: ['resistor', 'led'] });
  expect(screen.queryByText('Start with a board')).toBeNull();
  await pressControl('Browse the kit');
  const tiles = within(screen.getByLabelText('Add a part')).getAllByText(/./);
  expect(tiles.map((tile) => tile.props.children)).toEqual(['LED', 'Resistor']);
});

it('refuses a 61st part with the reason', async () => {
  const onChange = renderEditor(createSchematic(Array(60).fill('resistor')), {
    isPaletteOpen: true,
    allowedParts: ['led'],
  });
  await pressControl('LED');
  expect(screen.getByText(/can hold 60 parts/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

it('wires from chips alone, corrects either end, and refuses a duplicate', async () => {
  const onChange = renderEditor(createSchematic(['led', 'buzzer']));
  const wireLegs = async () => {
    activatePart('Red LED');
    await pressControl(/^Long leg \(\+\),/);
    fireEvent.press(within(screen.getByLabelText('Or pick a part')).getByText('Buzzer'));
    await pressControl(/^\+ leg/);
  };
  await wireLegs();
  expect(onChange.mock.lastCall?.[0].wires).toMatchObject([{ fromPin: 'p0:anode', toPin: 'p1:positive' }]);
  await pressControl('− leg');
  await pressControl('LED long leg (+)', 'tab');
  await pressControl('Short leg (−)');
  expect(onChange.mock.lastCall?.[0].wires).toMatchObject([{ fromPin: 'p0:cathode', toPin: 'p1:negative' }]);

  await wireLegs();
  await wireLegs();
  expect(screen.getByText(/already have a wire/)).toBeOnTheScreen();
  expect(onChange.mock.lastCall?.[0].wires).toHaveLength(2);
});

it("shows the LED's current, and takes a typed resistance", async () => {
  const onChange = renderEditor(BLINK);
  activatePart('220 Ω resistor');
  expect(screen.getByText('The LED gets 13.6 mA. Up to 20 mA is safe.')).toBeOnTheScreen();
  await pressControl('Other');
  fireEvent.changeText(screen.getByLabelText('Resistance'), '20M');
  await pressControl('Done');
  expect(screen.getByText('The largest resistance is 10 MΩ.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.changeText(screen.getByLabelText('Resistance'), '0,1k');
  await pressControl('Done');
  expect(await screen.findByText(/gets 30.0 mA, more than the safe 20 mA/)).toBeOnTheScreen();
});

it('undoes a deletion from its toast, and withdraws the toast after another edit', async () => {
  const onChange = renderEditor(BLINK);
  activatePart('Red LED');
  await pressControl('Delete');
  expect(onChange.mock.lastCall?.[0].wires).toHaveLength(1);
  await pressControl('Undo');
  activatePart('Red LED');
  await pressControl('Delete');
  expect(screen.getByText('Red LED deleted')).toBeOnTheScreen();
  activatePart('220 Ω resistor');
  await pressControl('Rotate');
  expect(screen.queryByText('Red LED deleted')).toBeNull();
});

it('probes instead of editing while read-only', () => {
  const onProbe = jest.fn();
  renderEditor(BLINK, { isReadOnly: true, isPaletteOpen: true, onProbe });
  activatePart('Red LED');
  expect(onProbe).toHaveBeenCalledWith({ kind: 'component', componentId: 'p2' });
  expect(screen.queryAllByRole('heading')).toEqual([]);
});

it("selects a wire from its part's inspector", async () => {
  const onChange = renderEditor(BLINK);
  activatePart('220 Ω resistor');
  await pressControl('Leg 1 to pin 13');
  await pressControl('Delete');
  expect(onChange.mock.lastCall?.[0].wires.map(({ id }) => id)).toEqual(['w1', 'w2']);
});

it('cancels a wire on a hardware back press, and leaves the next press to the screen', async () => {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => [...listeners].reverse().some((listener) => listener());
  renderEditor(BLINK);
  activatePart('Red LED');
  await pressControl(/^Long leg \(\+\),/);
  act(() => expect(pressBack()).toBe(true));
  expect(screen.queryAllByRole('heading')).toEqual([]);
  expect(pressBack()).toBe(false);
});

it('keeps the instructions in view above the palette and the inspector', () => {
  renderEditor(BLINK, { isPaletteOpen: true, instructions: <Text>Add a buzzer</Text> });
  expect(screen.getByText('Add a buzzer')).toBeOnTheScreen();
  activatePart('Red LED');
  expect(screen.getByText('Colour: red')).toBeOnTheScreen();
  expect(screen.getByText('Add a buzzer')).toBeOnTheScreen();
});

it('connects a part to the chosen pin in one edit, and moves on to the next part', async () => {
  const onChange = renderEditor(createSchematic(['uno', 'led', 'buzzer']), { hasWiringHelp: true });
  activatePart('Red LED');
  expect(screen.getByText(/^Also adds: 220.Ω resistor$/)).toBeOnTheScreen();
  await pressControl('Pin 12');
  await pressControl('Connect for me');
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(describeBoardPins(onChange.mock.calls[0][0])[12].connections[0]).toMatchObject({
    pinName: 'anode',
    seriesOhms: 220,
  });
  expect(screen.getByRole('heading', { name: 'Buzzer' })).toBeOnTheScreen();
});

it('offers no wiring help unless the host allows it', () => {
  renderEditor(createSchematic(['uno', 'led', 'buzzer'], ['p0:13-p2:positive']));
  expect(screen.queryByText('Tidy')).toBeNull();
  activatePart('Red LED');
  expect(screen.queryByText(/Connect for me|Help me wire it/)).toBeNull();
});

it('names a part by its label, which stays plain text', async () => {
  renderEditor(BLINK);
  activatePart('Red LED');
  await pressControl('Label this part');
  fireEvent.changeText(screen.getByLabelText('Label'), ' $t(wiringTip) ');
  await pressControl('Done');
  activatePart('220 Ω resistor');
  expect(await screen.findByText('Leg 2 to $t(wiringTip) long leg (+)')).toBeOnTheScreen();
});

it('copies, pastes and deletes several parts', async () => {
  const onChange = renderEditor(BLINK);
  activatePart('Red LED');
  await pressControl('Select more');
  activatePart('220 Ω resistor');
  await pressControl('Copy');
  await pressControl('Paste 2');
  expect(onChange.mock.lastCall?.[0].wires).toHaveLength(4);
  await pressControl('Delete');
  expect(onChange.mock.lastCall?.[0]).toEqual(BLINK);
});
