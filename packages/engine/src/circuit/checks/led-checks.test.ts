import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isErrorDiagnostic } from '../../diagnostics';
import { getPartDefinition } from '../../parts';
import { CircuitSolver } from '../solver/circuit-solver';
import { PinDrive } from '../solver/pin-drive';
import { buildSchematic } from '../testing';
import { schematicArbitrary } from '../testing/arbitraries';
import { checkCircuit } from './check-circuit';

const DRIVES = [PinDrive.Floating, PinDrive.Low, PinDrive.High];

function listReversedLedIds(schematic) {
  return checkCircuit(schematic)
    .filter(({ code }) => code === 'led-reversed')
    .map(({ componentIds }) => componentIds[0]);
}

/** Tries every drive of the pins 2 to 4 that does not stop the run, with all part inputs at `inputLimit`. */
function findMaxCurrentMa(schematic, ledId, inputLimit) {
  const inputs = Object.fromEntries(
    schematic.components.map(({ id, type }) => [id, getPartDefinition(type).input?.[inputLimit] ?? 0]),
  );
  return Math.max(
    ...Array.from({ length: 27 }, (_, combination) => {
      const severities = [];
      const solver = new CircuitSolver(schematic, {
        inputs,
        onDiagnostic: ({ severity }) => severities.push(severity),
      });
      [2, 3, 4].forEach((pin, index) => solver.setPinDrive(pin, DRIVES[Math.floor(combination / 3 ** index) % 3]));
      return severities.includes('error') ? 0 : solver.getPartCurrentMa(ledId);
    }),
  );
}

it('does not report an LED as reversed that is lit by current running backwards through a sensor', () => {
  const schematic = buildSchematic({ s: 'lightSensor', d: 'led' }, 'uno:2-s:gnd s:vcc-d:anode d:cathode-uno:3');
  expect(findMaxCurrentMa(schematic, 'd', 'min')).toBeCloseTo(3000 / 20_000, 3);
  expect(listReversedLedIds(schematic)).toEqual([]);
});

it('reports an LED of a runnable circuit as reversed only if no state lights it', () => {
  const runnableArbitrary = schematicArbitrary.filter((schematic) => !checkCircuit(schematic).some(isErrorDiagnostic));
  fc.assert(
    fc.property(runnableArbitrary, fc.constantFrom('min', 'max'), (schematic, inputLimit) =>
      listReversedLedIds(schematic).every((ledId) => findMaxCurrentMa(schematic, ledId, inputLimit) < 0.001),
    ),
    { seed: 8, numRuns: 300 },
  );
});

it.each([
  ['uno:5V', ['a', 'b'], []],
  ['uno:13', ['a', 'b', 'c'], [{ count: 3, requiredVoltage: 6, supplyVoltage: 5 }]],
  ['uno:3V3', ['a', 'b'], [{ count: 2, requiredVoltage: 4, supplyVoltage: 3.3 }]],
])('explains once if %s cannot light the series LEDs %j', (sourcePin, ledIds, expectedParams) => {
  const parts = { r: 'resistor', ...Object.fromEntries(ledIds.map((id) => [id, 'led'])) };
  const wires = `${sourcePin}-r:1 r:2-${ledIds.map((id) => `${id}:anode ${id}:cathode`).join('-')}-uno:GND1`;
  expect(checkCircuit(buildSchematic(parts, wires))).toMatchObject(
    expectedParams.map((params) => ({ code: 'led-undervoltage', severity: 'info', params })),
  );
});
