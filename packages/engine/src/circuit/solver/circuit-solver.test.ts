import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Diagnostic } from '../../diagnostics';
import { CircuitProbe, CircuitSolver, PinDrive, type Schematic } from '..';
import { getFeedingPin } from '../network';
import { buildLedMatrix, buildSchematic, schematicArbitrary } from '../testing';

const BLINK = 'uno:9-r:1 r:2-d:anode d:cathode-uno:GND1';
const POWER = 'uno:5V-s:vcc uno:GND1-s:gnd';
const LED_CURRENT_MA = 3000 / 220.01;
const A0 = 14;

function startRun(schematic: Schematic) {
  const diagnostics: Diagnostic[] = [];
  const ledCurrentsMa: Record<string, number> = {};
  const solver = new CircuitSolver(schematic, { onDiagnostic: (diagnostic) => diagnostics.push(diagnostic) });
  for (const led of solver.network.branches.filter(({ element }) => element.kind === 'led')) {
    solver.watchLed(led, (currentMa) => (ledCurrentsMa[led.component.id] = currentMa));
  }
  return { solver, probe: new CircuitProbe(solver), diagnostics, ledCurrentsMa };
}

describe('operating points', () => {
  it('matches the reference values of a resistor bridge', () => {
    const { solver } = startRun(
      buildSchematic(
        { r1: 1000, r2: 2200, r3: 3300, r4: 680, r5: 470 },
        'uno:5V-r1:1 uno:5V-r3:1 r1:2-r2:1 r3:2-r4:1 r2:2-uno:GND1 r4:2-uno:GND1 r5:1-r1:2 r5:2-r3:2',
      ),
    );
    expect(solver.getVoltage('r5:1')).toBeCloseTo(2.406, 3);
    expect(solver.getPartCurrentMa('r5')).toBeCloseTo(1.501, 3);
  });

  it.each([
    [PinDrive.High, 13.636],
    [PinDrive.PullUp, 0.085],
    [PinDrive.Low, 0],
    [PinDrive.Floating, 0],
  ])('gives an LED on a pin with drive %i a current of %f mA', (drive, expectedMa) => {
    const { solver } = startRun(buildSchematic({ r: 220, d: 'led' }, BLINK));
    solver.setPinDrive(9, drive);
    expect(solver.getPartCurrentMa('d')).toBeCloseTo(expectedMa, 3);
  });

  it.each([100, 10_000, 10_000_000])('halves 5 V exactly with two %i Ω resistors behind a button', (resistanceOhms) => {
    const { solver } = startRun(
      buildSchematic(
        { s: 'pushButton', r: resistanceOhms, q: resistanceOhms },
        'uno:5V-r:1 r:2-s:1a s:2b-q:1 q:2-uno:GND1 q:1-uno:A0',
      ),
    );
    expect(solver.readPinVoltage(A0)).toBe(0);
    solver.setPartInput('s', 1);
    expect(solver.readPinVoltage(A0)).toBe(2.5);
  });

  it('distinguishes a floating pin from a pulled-up, a grounded and a forced one', () => {
    const { solver } = startRun(buildSchematic({ s: 'pushButton', r: 1000 }, 'uno:2-r:1 r:2-s:1a s:2a-uno:GND1'));
    expect(solver.readPinVoltage(2)).toBeNaN();
    solver.setPinDrive(2, PinDrive.PullUp);
    expect(solver.readPinVoltage(2)).toBe(5);
    solver.setPartInput('s', 1);
    solver.forcePinVoltage(2, 3.21);
    expect(solver.readPinVoltage(2)).toBe(3.21);
    solver.forcePinVoltage(2, null);
    expect(solver.readPinVoltage(2)).toBeCloseTo(5 / 36, 6);
  });

  it.each([
    [0, 0],
    [0.3, 1.5],
    [1, 5],
    [7, 5],
  ])('puts a wiper at %f at %f V', (position, expectedVoltage) => {
    const { solver, diagnostics } = startRun(
      buildSchematic({ p: 'potentiometer' }, 'uno:GND1-p:1 uno:5V-p:2 uno:A0-p:wiper'),
    );
    solver.setPartInput('p', position);
    expect(solver.readPinVoltage(A0)).toBe(expectedVoltage);
    expect(diagnostics).toEqual([]);
  });

  it.each([
    ['lightSensor', 0.7, 3.5],
    ['temperatureSensor', 25, 0.75],
    ['temperatureSensor', -40, 0.1],
  ] as const)('powers a %s from two pins, and reads %f as %f V', (type, value, expectedVoltage) => {
    const { solver } = startRun(buildSchematic({ s: type }, 'uno:8-s:vcc uno:7-s:gnd uno:A0-s:out'));
    solver.setPartInput('s', value);
    solver.setPinDrive(8, PinDrive.High);
    expect([solver.isPartPowered('s'), solver.readPinVoltage(A0)]).toEqual([false, 0]);
    solver.setPinDrive(7, PinDrive.Low);
    expect([solver.isPartPowered('s'), solver.readPinVoltage(A0)]).toEqual([true, expectedVoltage]);
  });

  it.each([
    ['lightSensor', 'out', 0.9, 1],
    ['ultrasonicSensor', 'echo', 30, 0],
  ] as const)('solves a %s after an input only if its %s depends on inputs', (type, pinName, value, expectedCount) => {
    const { solver } = startRun(buildSchematic({ s: type }, `${POWER} uno:A0-s:${pinName}`));
    let changeCount = 0;
    solver.watchIoPins(1 << A0, () => changeCount++);
    solver.setPartInput('s', value);
    expect([changeCount, Object.values(solver.getPartInputs('s'))]).toEqual([expectedCount, [value]]);
  });

  it('drives an echo through a divider', () => {
    const { solver } = startRun(
      buildSchematic(
        { s: 'ultrasonicSensor', r: 1000, q: 3000 },
        `${POWER} uno:7-s:trig s:echo-r:1 r:2-q:1 q:2-uno:GND2 q:1-uno:6`,
      ),
    );
    expect(solver.readPinVoltage(6)).toBe(0);
    solver.setPartLevels('s', 1);
    expect(solver.readPinVoltage(6)).toBe(3.75);
    expect(solver.getPinMask('s:echo')).toBe(1 << 6);
  });
});

describe('PWM and multiplexing', () => {
  it('gives the mean and the peak current', () => {
    const { solver, ledCurrentsMa } = startRun(buildSchematic({ r: 220, d: 'led' }, BLINK));
    solver.setPinDuty(9, 0.25);
    expect(ledCurrentsMa.d).toBeCloseTo(LED_CURRENT_MA / 4);
    expect(solver.createAmmeter(solver.listBranches('d')[0]).getPeakMa()).toBeCloseTo(LED_CURRENT_MA);
    expect(solver.readPinVoltage(9)).toBe(1.25);
    solver.setPinDrive(9, PinDrive.High);
    expect(ledCurrentsMa.d).toBeCloseTo(LED_CURRENT_MA);
  });

  it('lights an LED between two PWM pins for the difference of their duties', () => {
    const { solver, ledCurrentsMa } = startRun(
      buildSchematic({ r: 220, d: 'led' }, 'uno:9-r:1 r:2-d:anode d:cathode-uno:10'),
    );
    solver.setPinDuty(9, 0.75);
    solver.setPinDuty(10, 0.25);
    expect(ledCurrentsMa.d).toBeCloseTo(LED_CURRENT_MA / 2);
    solver.setPinDuty(10, 0.9);
    expect(ledCurrentsMa.d).toBe(0);
  });

  it('lights exactly the addressed LEDs in more matrix states than the cache holds', () => {
    const { solver, ledCurrentsMa } = startRun(buildLedMatrix(7));
    const mismatchedPatterns: number[] = [];
    for (let pattern = 0; pattern < 6000; pattern++) {
      const isHigh = (pinNumber: number) => ((pattern >> pinNumber) & 1) === 1;
      for (let pinNumber = 0; pinNumber < 14; pinNumber++) {
        solver.setPinDrive(pinNumber, isHigh(pinNumber) ? PinDrive.High : PinDrive.Low);
      }
      const [row, column] = [pattern % 7, Math.floor(pattern / 7) % 7];
      const isLit = ledCurrentsMa[`d${row}_${column}`] > 0;
      if (isLit !== (isHigh(row) && !isHigh(7 + column))) mismatchedPatterns.push(pattern);
    }
    expect(mismatchedPatterns).toEqual([]);
  });
});

describe('faults during a run', () => {
  it.each([
    ['short.direct', {}, 'uno:9-uno:GND1'],
    ['short.direct', {}, 'uno:9-uno:8'],
    ['short.partOutput', { s: 'ultrasonicSensor' }, `${POWER} uno:9-s:echo`],
    ['short.button', { p: 'pushButton' }, 'uno:5V-p:1a p:2a-uno:GND1'],
    ['short.buttonOutput', { p: 'pushButton' }, 'uno:9-p:1a p:2a-uno:GND1'],
    ['short.potentiometer', { p: 'potentiometer' }, 'uno:5V-p:2 p:wiper-uno:GND1'],
    ['short.lowResistance', { r: 5 }, 'uno:9-r:1 r:2-uno:8'],
    ['short.lowResistance', { r: 15, q: 15, p: 'pushButton' }, 'uno:5V-r:1 r:2-uno:GND1 r:1-p:1a p:2a-q:1 q:2-r:2'],
    ['noResistor.missing', { r: 220, d: 'led' }, 'uno:5V-r:1 r:2-d:anode d:cathode-uno:GND1 uno:9-d:anode'],
    ['noResistor.potentiometer', { p: 'potentiometer', d: 'led' }, 'uno:5V-p:2 p:wiper-d:anode d:cathode-uno:GND1'],
    ['overcurrent.led', { r: 100, d: 'led' }, BLINK],
    ['overcurrent.pin', { r: 100 }, 'uno:9-r:1 r:2-uno:GND1'],
    ['overcurrent.pin', { r: 100 }, 'uno:8-r:1 r:2-uno:5V'],
  ] as const)('reports %s once, for %j wired as %s', (expectedKey, parts, wiring) => {
    const { solver, diagnostics } = startRun(buildSchematic(parts, wiring));
    expect(diagnostics).toEqual([]);
    solver.setPinDrive(8, PinDrive.Low);
    solver.setPinDuty(9, 0.1);
    for (const value of [1, 0, 1]) solver.setPartInput('p', value);
    expect(diagnostics.map(({ messageKey }) => messageKey)).toEqual([`circuit:${expectedKey}`]);
    expect(diagnostics[0].wireIds?.length).toBeGreaterThan(0);
    solver.restoreSnapshot(solver.takeSnapshot());
    expect(diagnostics).toHaveLength(2);
  });

  it('accepts exactly 40 mA in a pin', () => {
    const { solver, diagnostics } = startRun(buildSchematic({ r: 125 }, 'uno:9-r:1 r:2-uno:GND1'));
    solver.setPinDrive(9, PinDrive.High);
    expect(solver.readPinCurrentMa(9)).toBeCloseTo(40);
    expect(diagnostics).toEqual([]);
  });
});

describe('CircuitProbe', () => {
  it('gives signed currents through strips, parallel wires and dead ends', () => {
    const { solver, probe } = startRun(
      buildSchematic(
        { b: 'breadboard', r: 220, d: 'led' },
        'uno:9-r:1 d:anode-r:2 d:cathode-b:tn1 b:tn2-uno:GND2 b:tn3-uno:GND3 b:tn4-b:a1',
      ),
    );
    expect(probe.getWireCurrentMa('w1')).toBe(0);
    solver.setPinDrive(9, PinDrive.High);
    [1, -1, 1, 0.5, 0.5, 0].forEach((fraction, index) => {
      expect(probe.getWireCurrentMa(`w${index + 1}`)).toBeCloseTo(fraction * LED_CURRENT_MA);
    });
    expect(probe.getPinCurrentMa('uno:9')).toBeCloseTo(-LED_CURRENT_MA);
    expect(probe.getPartVoltage('d')).toBeCloseTo(2, 3);
  });
});

it("satisfies Kirchhoff's current law, Ohm's law and the LED model on random circuits", () => {
  const drives = fc.array(fc.constantFrom(...Object.values(PinDrive)), { minLength: 3, maxLength: 3 });
  const property = fc.property(
    schematicArbitrary,
    drives,
    fc.constantFrom(0, 0.4, 1),
    (schematic, pinDrives, inputValue) => {
      const { solver, probe } = startRun(schematic);
      pinDrives.forEach((drive, index) => solver.setPinDrive(2 + index, drive));
      for (const { id } of schematic.components) solver.setPartInput(id, inputValue);

      for (const node of solver.network.nodes.filter(
        ({ supplies, branches }) => supplies.length === 0 && branches.length > 0,
      )) {
        const inflowsMa = [
          ...node.ioPins.map(({ pinNumber }) => solver.readPinCurrentMa(pinNumber)),
          ...solver.network.branches.map((branch) => {
            const currentMa = solver.getBranchCurrentMa(branch);
            return (
              currentMa * (Number(branch.toNode === node) - Number(getFeedingPin(branch, currentMa).node === node))
            );
          }),
        ];
        expect(inflowsMa.reduce((sum, currentMa) => sum + currentMa)).toBeCloseTo(0, 3);
      }
      for (const branch of solver.network.branches) {
        const voltage = probe.getPartVoltage(branch.component.id) || 0;
        const currentAmps = solver.getBranchCurrentMa(branch) / 1000;
        if (branch.component.type === 'resistor') expect(currentAmps).toBeCloseTo(voltage / branch.resistanceOhms, 6);
        if (branch.component.type === 'led') expect(currentAmps).toBeCloseTo(Math.max(0, voltage - 2) / 0.01, 3);
      }
    },
  );
  fc.assert(property, { seed: 2, numRuns: 300 });
});
