import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Diagnostic } from '../../diagnostics';
import { runTask } from '../../task';
import {
  areRectsOverlapping,
  checkCircuit,
  CircuitSolver,
  estimateLedCurrents,
  findCircuitFixes,
  findLegContacts,
  findPluggedComponentIds,
  getComponentBounds,
  PinDrive,
  rotateComponent,
  validateSchematic,
  type Schematic,
} from '..';
import { applyEdits, buildSchematic, editSequenceArbitrary, schematicArbitrary, unwrapEdit } from '../testing';
import { FAULTY_CIRCUITS } from '../testing/faulty-circuits';

function listFixes(schematic: Schematic, diagnostic: Diagnostic) {
  return runTask(findCircuitFixes(schematic, diagnostic));
}

function applyFirstFix(schematic: Schematic) {
  return listFixes(schematic, checkCircuit(schematic)[0])[0].schematic;
}

function collectRunDiagnostics(schematic: Schematic) {
  const diagnostics: Diagnostic[] = [];
  const solver = new CircuitSolver(schematic, {
    inputs: { p: { position: 0 } },
    onDiagnostic: (diagnostic) => diagnostics.push(diagnostic),
  });
  solver.setPinDrive(13, PinDrive.High);
  return diagnostics;
}

describe('findCircuitFixes', () => {
  it.each(Object.entries(FAULTY_CIRCUITS))('offers only a certain fix: %s', (_name, { schematic, expectedFix }) => {
    const labelKeys = listFixes(schematic, checkCircuit(schematic)[0]).map((fix) => fix.label.messageKey);
    expect(labelKeys).toEqual(expectedFix ? [`circuit:fixes.${expectedFix}`] : []);
  });

  it.each([
    'LED from a pin to ground',
    'plugged LED with no resistor',
    'LED across the rails',
    'reversed LED with no resistor',
    '149 Ω',
    'reversed plugged LED',
    'reversed LED beside a plugged resistor',
    'reversed sinking LED',
    'unbridged centre gap',
    'ground on the other rail',
  ])('leaves the LED at 13.6 mA: %s', (caseName) => {
    const fixed = applyFirstFix(FAULTY_CIRCUITS[caseName].schematic);
    expect(checkCircuit(fixed)).toEqual([]);
    expect(estimateLedCurrents(fixed)[0].currentMa).toBeCloseTo(13.636, 3);
  });

  it('plugs the resistor into free holes of a breadboard at any rotation', () => {
    let { schematic } = FAULTY_CIRCUITS['plugged LED with no resistor'];
    for (let turnCount = 0; turnCount < 4; turnCount++) {
      schematic = unwrapEdit(rotateComponent(schematic, 'b'));
      const fixed = applyFirstFix(schematic);
      const usedPinIds = [
        ...findLegContacts(fixed).map((contact) => contact.holePinId),
        ...fixed.wires.flatMap((wire) => [wire.fromPin, wire.toPin]),
      ];
      const [ledBounds, resistorBounds] = fixed.components.slice(2).map(getComponentBounds);
      expect(findPluggedComponentIds(fixed, 'b')).toEqual(['d', 'r1']);
      expect(new Set(usedPinIds).size).toBe(8);
      expect(areRectsOverlapping(ledBounds, resistorBounds)).toBe(false);
    }
  });

  it('leaves an LED plugged in when its wires end on its legs', () => {
    const fixed = applyFirstFix(FAULTY_CIRCUITS['plugged LED wired at its legs'].schematic);
    expect(findPluggedComponentIds(fixed, 'b')).toEqual(['d', 'r1']);
    expect(checkCircuit(fixed)).toEqual([]);
  });

  it('offers no wire removal when an output pin drives the output of a sensor', () => {
    const schematic = buildSchematic({ s: 'lightSensor' }, 'uno:5V-s:vcc uno:GND1-s:gnd uno:13-s:out');
    const [diagnostic] = collectRunDiagnostics(schematic);
    expect(diagnostic.messageKey).toBe('circuit:short.partOutput');
    expect(listFixes(schematic, diagnostic)).toEqual([]);
  });

  it('takes power from a rail that carries it', () => {
    const fixed = applyFirstFix(FAULTY_CIRCUITS['plugged sensor without supply'].schematic);
    expect(fixed.wires.at(-1)).toMatchObject({ fromPin: 'b:bp4', toPin: 'b:e5' });
  });

  it('moves the wire that contradicts the rail marking', () => {
    expect(applyFirstFix(FAULTY_CIRCUITS['ground wired to a + rail'].schematic).wires).toMatchObject([
      { fromPin: 'uno:5V', toPin: 'b:tp1' },
      { fromPin: 'uno:GND1', toPin: 'b:tn9' },
    ]);
  });

  it('tries no more edits for a missing ground when more parts share it', () => {
    const countSteps = (ledCount: number): number => {
      const indexes = Array.from({ length: ledCount }, (_, index) => index);
      const parts = indexes.flatMap((index) => [[`r${index}`, 1000] as const, [`d${index}`, 'led'] as const]);
      const wires = indexes.map((index) => `uno:${index + 2}-r${index}:1 r${index}:2-d${index}:anode`);
      wires.push(...indexes.slice(1).map((index) => `d${index}:cathode-d${index - 1}:cathode`));
      const schematic = buildSchematic(Object.fromEntries(parts), wires.join(' '));
      return [...findCircuitFixes(schematic, checkCircuit(schematic)[0])].length;
    };
    expect(countSteps(10)).toBe(countSteps(2));
  });

  it('adds a board clear of the other parts', () => {
    const { components } = applyFirstFix({
      components: buildSchematic({ b: 'breadboard' }).components.slice(1),
      wires: [],
    });
    expect(components[1]).toMatchObject({ id: 'uno', type: 'uno' });
    expect(areRectsOverlapping(getComponentBounds(components[0]), getComponentBounds(components[1]))).toBe(false);
  });

  it.each([
    [
      'led-no-resistor',
      buildSchematic({ p: 'potentiometer', d: 'led' }, 'uno:13-p:1 p:wiper-d:anode d:cathode-uno:GND1'),
    ],
    ['pin-overcurrent', buildSchematic({ r: 47 }, 'uno:13-r:1 r:2-uno:GND1')],
    ['short-circuit', buildSchematic({}, 'uno:13-uno:GND1')],
  ])('fixes a %s that arises during a run', (code, schematic) => {
    const [diagnostic] = collectRunDiagnostics(schematic);
    expect(diagnostic.code).toBe(code);
    expect(collectRunDiagnostics(listFixes(schematic, diagnostic)[0].schematic)).toEqual([]);
  });

  it('offers no resistor at the component limit, or for a diagnostic about a deleted part', () => {
    const spares = Object.fromEntries(Array.from({ length: 58 }, (_, index) => [`spare${index}`, 220]));
    const schematic = buildSchematic({ d: 'led', ...spares }, 'uno:13-d:anode d:cathode-uno:GND1');
    const [diagnostic] = checkCircuit(schematic);
    expect(listFixes(schematic, diagnostic)).toEqual([]);
    expect(listFixes(buildSchematic(), diagnostic)).toEqual([]);
  });

  it('removes its diagnostic and keeps the schematic valid, on random circuits', () => {
    const editedSchematics = editSequenceArbitrary.map((edits) =>
      applyEdits(edits, FAULTY_CIRCUITS['plugged LED with no resistor'].schematic),
    );
    let fixCount = 0;
    const property = fc.property(fc.oneof(schematicArbitrary, editedSchematics), (schematic) => {
      const original = structuredClone(schematic);
      for (const diagnostic of checkCircuit(schematic).slice(0, 1)) {
        for (const fix of listFixes(schematic, diagnostic)) {
          fixCount++;
          expect(checkCircuit(fix.schematic)).not.toContainEqual(diagnostic);
          expect(validateSchematic(fix.schematic)).toEqual([]);
        }
      }
      expect(schematic).toEqual(original);
    });
    fc.assert(property, { seed: 8, numRuns: 20, endOnFailure: true });
    expect(fixCount).toBeGreaterThan(8);
  });
});
