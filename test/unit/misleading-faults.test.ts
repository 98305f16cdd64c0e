import { translateMessage } from '@blinkbench/cli/messages';
import {
  addWire,
  buildNetlist,
  CircuitSolver,
  getConnectivityKey,
  moveComponent,
  PinDrive,
} from '@blinkbench/engine/circuit';
import { runTask } from '@blinkbench/engine/grading';
import { findProblemFixes } from '@blinkbench/engine/simulation';
import { expect, it } from 'vitest';
import { createExampleContent } from '../../mobile/components/features/build/examples';
import { buildSchematic, unwrapEdit } from '../../packages/engine/src/circuit/testing';
import { writeSketch } from '../../packages/engine/src/simulation/testing/run-sketch';
import { collectDiagnostics } from './collect-diagnostics';

/** Moves the wire ends at each key of `destinations` to its value, or removes the wire for null. */
const rewire = (destinations) => (circuit) => ({
  wires: circuit.wires
    .filter(({ fromPin, toPin }) => destinations[fromPin] !== null && destinations[toPin] !== null)
    .map((wire) => ({
      ...wire,
      fromPin: destinations[wire.fromPin] ?? wire.fromPin,
      toPin: destinations[wire.toPin] ?? wire.toPin,
    })),
});

it.each([
  {
    name: 'a deleted wire from GND to the rail',
    exampleId: 'trafficLight',
    injectFault: rewire({ 'uno:GND1': null }),
    text: 'The − rail has no ground',
    label: 'Add a wire from GND to the − rail',
  },
  {
    name: 'the GND wire on the + rail',
    exampleId: 'nightLight',
    injectFault: rewire({ 'breadboard1:bn10': 'breadboard1:bp10' }),
    text: 'Nothing limits the current between 5V and GND',
    label: 'Move the wire from the + rail to the − rail',
  },
  {
    name: 'a bypassed resistor',
    exampleId: 'nightLight',
    injectFault: (circuit) => unwrapEdit(addWire(circuit, 'breadboard1:i9', 'breadboard1:i13')),
    text: 'Both legs of the resistor are joined',
    label: 'Remove the wire between hole i9 and hole i13',
  },
  {
    name: 'a wire on the wrong leg of a resistor',
    exampleId: 'nightLight',
    injectFault: rewire({ 'breadboard1:j13': 'breadboard1:j9' }),
    text: 'One leg of the resistor leads nowhere',
    label: 'Move the wire from hole j9 to hole j13',
  },
  {
    name: 'a resistor that is one hole off',
    exampleId: 'nightLight',
    injectFault: (circuit) => unwrapEdit(moveComponent(circuit, 'resistor1', { x: 90, y: -110 })),
    text: 'the resistor has a loose leg one hole away',
    label: 'Move the resistor by one hole',
  },
  {
    name: 'swapped power wires on a breadboard',
    exampleId: 'nightLight',
    injectFault: rewire({ 'breadboard1:j21': 'breadboard1:j23', 'breadboard1:j23': 'breadboard1:j21' }),
    text: 'The power wires are swapped',
    label: 'Swap the power wires',
  },
  {
    name: 'an LED that returns to AREF',
    exampleId: 'blink',
    injectFault: rewire({ 'uno:GND1': 'uno:AREF' }),
    text: 'ends at AREF',
    label: 'Move the wire from AREF to GND',
  },
  {
    name: 'an LED that returns to an input pin',
    exampleId: 'blink',
    injectFault: rewire({ 'uno:GND1': 'uno:7' }),
    text: 'ends at pin 7, which is an input',
    label: 'Move the wire from pin 7 to GND',
  },
])('names $name, and restores the original connections', ({ exampleId, injectFault, text, label }) => {
  const original = createExampleContent(exampleId, (key) => key.replace(/.*\./, ''));
  const circuit = { ...original, ...injectFault(original) };
  const diagnostics = collectDiagnostics(circuit);
  expect(translateMessage(diagnostics[0])).toContain(text);
  expect(diagnostics.map(({ code }) => code)).not.toContain('led-reversed');

  const fixes = runTask(findProblemFixes(circuit, diagnostics[0]));
  expect(fixes.map((fix) => [translateMessage(fix.label), fix.isComplete])).toEqual([
    [expect.stringContaining(label), true],
  ]);
  expect(fixes[0].circuit.components).toHaveLength(original.components.length);
  const [fixedKey, originalKey] = [fixes[0].circuit, original].map((each) => getConnectivityKey(buildNetlist(each)));
  expect(fixedKey).toBe(originalKey);
});

it('fixes several independent faults one by one, each at its own cause', () => {
  const schematic = buildSchematic(
    { r: 100, d: 'led', e: 'led', s: 'pushButton' },
    'uno:8-r:1 r:2-d:cathode d:anode-uno:GND1 uno:5V-e:anode e:cathode-uno:GND2 uno:2-s:1a s:2b-uno:GND3',
  );
  let circuit = { ...schematic, program: createExampleContent('blink', String).program };
  for (const [code, expectedLabel] of [
    ['led-no-resistor', /^Add a 220\sΩ resistor/],
    ['led-reversed', /^Turn the LED around/],
    ['led-overcurrent', /^Change the resistor to 220/],
    ['pin-not-connected', /^Use pin 8 in the program/],
  ]) {
    const diagnostic = collectDiagnostics(circuit).find((finding) => finding.code === code);
    const [fix] = runTask(findProblemFixes(circuit, diagnostic));
    expect(translateMessage(fix.label)).toMatch(expectedLabel);
    expect(fix.isComplete).toBe(code === 'pin-not-connected');
    circuit = fix.circuit;
  }
});

it('does not mark a wire to 5V as complete when the LED could belong on any pin', () => {
  const schematic = buildSchematic({ r: 220, d: 'led' }, 'r:2-d:anode d:cathode-uno:GND1');
  const circuit = { ...schematic, program: writeSketch('', 'delay(100);') };
  const fixes = runTask(findProblemFixes(circuit, collectDiagnostics(circuit)[0]));
  expect(fixes).toMatchObject([{ label: { params: { from: '5V' } }, isComplete: false }]);
});

it.each(['lightSensor', 'temperatureSensor'])('keeps every leg of a miswired %s between 0 V and 5 V', (type) => {
  const boardPins = ['5V', 'GND1', 'A0', '7', '8'];
  const wirings = boardPins.flatMap((vcc) =>
    boardPins.flatMap((out) => boardPins.map((gnd) => `uno:${vcc}-s:vcc uno:${out}-s:out uno:${gnd}-s:gnd`)),
  );
  const outOfRangeWirings = wirings.filter((wiring) => {
    const solver = new CircuitSolver(buildSchematic({ s: type }, wiring), {});
    solver.setPinDrive(7, PinDrive.High);
    solver.setPinDrive(8, PinDrive.PullUp);
    return ['s:vcc', 's:out', 's:gnd'].some((pinId) => Math.abs(solver.getVoltage(pinId) - 2.5) > 2.501);
  });
  expect(outOfRangeWirings).toEqual([]);
});
