import {
  BLOCK_DEFINITIONS,
  BLOCK_TYPES,
  createBlock,
  formatBlockNotation,
  listSlotDefinitions,
  parseBlockNotation,
  type BlockProgram,
} from '@blinkbench/engine/blocks';
import { buildSchematic } from '@blinkbench/engine/circuit/testing';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { pressButtons, renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { createStore } from 'zustand';

import { BlockEditor, BlockProgramView, BlockSchematicContext, BlockTrayEditor, GeneratedCodeView } from '.';
import { getLabelPhrases } from './blocks/block-labels';

const schematic = buildSchematic({ r1: 220, d1: 'led' }, 'uno:8-r1:1 r1:2-d1:anode d1:cathode-uno:GND1');

async function renderEditor(notation: string, hasTray = false) {
  const onChange = jest.fn();
  function Host() {
    const [program, setProgram] = useState(() => parseBlockNotation(notation));
    const [selectedBlockId, onSelectBlock] = useState<string | null>(null);
    const [isPaletteOpen, onPaletteOpenChange] = useState(false);
    const changeProgram = (next: BlockProgram) => {
      onChange(formatBlockNotation(next));
      setProgram(next);
    };
    return hasTray ? (
      <BlockTrayEditor
        program={program}
        onChange={changeProgram}
        blockTypes={['forward', 'repeat']}
        maxStatementCount={3}
      />
    ) : (
      <BlockEditor
        {...{ program, schematic, selectedBlockId, onSelectBlock, isPaletteOpen, onPaletteOpenChange }}
        onChange={changeProgram}
      />
    );
  }
  renderWithProviders(<Host />);
  await act(() => jest.runOnlyPendingTimersAsync());
  return onChange;
}

describe('block editor', () => {
  it('adds blocks on the wired pin, and shows what is wired to it', async () => {
    const onChange = await renderEditor('');
    await pressButtons('Add loop', 'Add block to loop', 'Add digitalWrite 8 HIGH', 'Pin: 8');
    expect(screen.getByRole('button', { name: 'Pin 8, Red LED, through 220 Ω' })).toBeSelected();
    await pressButtons('Pin 7');
    expect(onChange).toHaveBeenLastCalledWith('loop:\n  digitalWrite(7, HIGH)');
  });

  it('keeps a typed number without Done, and moves a block with its buttons', async () => {
    const onChange = await renderEditor('loop:\n  wait(500)\n  repeat 2:');
    await pressButtons('Milliseconds: 500', '7', '5', 'wait 75 ms', 'Move down', 'Duplicate');
    expect(onChange).toHaveBeenLastCalledWith('loop:\n  repeat 2:\n    wait(75)\n    wait(75)');
  });

  it('keeps an expression when Text and Done follow each other with nothing typed', async () => {
    const onChange = await renderEditor('loop:\n  print(millis())');
    await pressButtons(/^Value: /);
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Text' }));
    await pressButtons('Done');
    expect(screen.queryByLabelText('Slot picker')).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('renames a variable everywhere, but not to a name that is taken', async () => {
    const onChange = await renderEditor('loop:\n  set a = 1\n  set b = a');
    await pressButtons('Variable: a', 'Rename a');
    await fireEventAsync.changeText(screen.getByLabelText('Name'), 'B');
    await pressButtons('Rename');
    expect(screen.getByText('“b” is already taken. Choose another name.')).toBeOnTheScreen();
    await fireEventAsync.changeText(screen.getByLabelText('Name'), ' año ');
    await pressButtons('Rename');
    expect(onChange.mock.calls).toEqual([['loop:\n  set año = 1\n  set b = año']]);
  });

  it('closes the picker, the palette and the selection on Android back, and then lets the screen close', async () => {
    const listeners = new Set<() => unknown>();
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
    const pressBack = () => [...listeners].reverse().some((listener) => listener());
    await renderEditor('loop:\n  wait(1)');
    for (const [opener, panel] of [
      ['Milliseconds: 1', 'Slot picker'],
      ['Add block to loop', 'Add a block'],
      ['wait 1 ms', 'Block actions'],
    ]) {
      await pressButtons(opener);
      expect(screen.getByLabelText(panel)).toBeOnTheScreen();
      await act(async () => expect(pressBack()).toBe(true));
      expect(screen.queryByLabelText(panel)).toBeNull();
    }
    expect(pressBack()).toBe(false);
    addListener.mockRestore();
  });

  it('appends from the tray until the block limit', async () => {
    const onChange = await renderEditor('', true);
    await pressButtons('Add repeat', 'Add forward', 'Add block', 'Add forward', 'Add forward');
    expect(onChange).toHaveBeenLastCalledWith('setup:\n  repeat 3:\n    forward()\n  forward()');
    expect(screen.getByText(/This level allows 3 blocks/)).toBeOnTheScreen();
  });

  it('marks the running block and the block with an error', async () => {
    const run = createStore(() => 'b2');
    const program = parseBlockNotation('loop:\n  wait(1)\n  wait(2)\n  wait(3)');
    renderWithProviders(
      <BlockProgramView
        program={program}
        runningBlock={{ subscribe: run.subscribe, getBlockId: run.getState }}
        errorBlockId="b4"
      />,
    );
    expect(within(await screen.findByLabelText('wait 1 ms')).getByText('Now')).toBeOnTheScreen();
    act(() => run.setState('b3'));
    expect(within(screen.getByLabelText('wait 2 ms')).getByText('Now')).toBe(screen.getByText('Now'));
    expect(await screen.findByLabelText('wait 3 ms, Problem')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('names the chosen part in the accessible name of a block', async () => {
    const sensors = buildSchematic({ light: 'lightSensor', soil: 'soilMoistureSensor' }, '');
    renderWithProviders(
      <BlockSchematicContext value={sensors}>
        <BlockProgramView program={parseBlockNotation('loop:\n  print(sensorLevel(soil))')} />
      </BlockSchematicContext>,
    );
    expect(await screen.findByLabelText('Serial print level % soil')).toBeOnTheScreen();
  });

  it('shows the generated C', async () => {
    const onEditAsC = jest.fn();
    renderWithProviders(
      <GeneratedCodeView program={parseBlockNotation('loop:\n  digitalWrite(13, LOW)')} onEditAsC={onEditAsC} />,
    );
    await fireEventAsync(screen.getByLabelText('C code'), 'layout', {
      nativeEvent: { layout: { width: 360, height: 400 } },
    });
    expect(screen.getByText('pinMode(13, OUTPUT);')).toBeOnTheScreen();
    await pressButtons('Edit as C');
    expect(onEditAsC).toHaveBeenCalledTimes(1);
  });

  it.each(['en', 'es'])('translates every block, slot and option in %s', (language) => {
    const t = i18n.getFixedT(language);
    for (const type of BLOCK_TYPES) {
      const slots = listSlotDefinitions(type);
      const labelledSlotNames = getLabelPhrases(
        createBlock(type, Object.fromEntries(slots.map(([name]) => [name, 0]))),
        t,
      )
        .flat()
        .flatMap((part) => ('slotName' in part ? [part.slotName] : []));
      expect(labelledSlotNames.sort()).toEqual(slots.map(([slotName]) => slotName).sort());
      const keys = [
        ...(BLOCK_DEFINITIONS[type].shape === 'branch' ? [] : [`hints.${type}`]),
        ...slots.map(([slotName]) => `slots.${slotName}`),
        ...slots.flatMap(([, slot]) =>
          slot.kind === 'option' && !slot.group ? slot.options.map((option) => `optionHints.${option}`) : [],
        ),
      ];
      expect(keys.filter((key) => !i18n.getResource(language, 'blockEditor', key))).toEqual([]);
    }
  });
});
