import { readdirSync, readFileSync } from 'node:fs';
import { translateMessage } from '@blinkbench/cli/messages';
import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../testing';
import { CORRECT_CIRCUITS } from '../testing/correct-circuits';
import { FAULTY_CIRCUITS } from '../testing/faulty-circuits';
import { checkCircuit } from './check-circuit';
import { estimateLedCurrents } from './led-checks';

const CASE_DIRECTORY = new URL('../../../../../test/fixtures/cases/circuits/', import.meta.url);
const PROGRAM_CODES = ['floating-input', 'pin-not-output'];

function readCaseFile(fileName: string) {
  return JSON.parse(readFileSync(new URL(fileName, CASE_DIRECTORY), 'utf8'));
}

function getFirstDiagnostic(caseName: string) {
  return checkCircuit(FAULTY_CIRCUITS[caseName].schematic)[0];
}

describe('checkCircuit', () => {
  it.each(readdirSync(CASE_DIRECTORY).filter((name) => name.endsWith('.circuit.json')))('matches %s', (fileName) => {
    const { status, diagnosticCodes } = readCaseFile(fileName.replace('.circuit.', '.expected.'));
    const expectedCodes =
      status === 'stopped' ? [] : diagnosticCodes.filter((code: string) => !PROGRAM_CODES.includes(code));
    expect(checkCircuit(readCaseFile(fileName)).map(({ code }) => code)).toEqual(expectedCodes);
  });

  it.each(Object.entries(CORRECT_CIRCUITS))('accepts: %s', (_name, schematic) => {
    expect(checkCircuit(schematic)).toEqual([]);
  });

  it.each(Object.entries(FAULTY_CIRCUITS))('explains in both languages: %s', (_name, { schematic, expected }) => {
    const diagnostics = checkCircuit(schematic);
    expect(diagnostics.map(({ code, messageKey }) => messageKey.replace('circuit:', `${code}/`))).toEqual(expected);
    for (const locale of ['en', 'es'] as const) {
      expect(translateMessage(diagnostics[0], locale)).toMatch(/^(?!.*(\{\{|\$t|[a-z]\.[a-z]))[A-Z].*\.$/);
    }
  });

  it('names the ends, parts, pins and wires of the faulty path only', () => {
    const schematic = buildSchematic(
      { b: 'breadboard', d: 'led', z: 'buzzer' },
      'uno:13-d:anode d:cathode-b:tn2 b:tn1-uno:GND3 uno:8-z:positive z:negative-b:tn9',
    );
    const [diagnostic] = checkCircuit(schematic);
    expect(translateMessage(diagnostic)).toContain(
      'red LED would burn out: nothing limits the current from pin 13 to GND',
    );
    expect(diagnostic.componentIds).toEqual(['d', 'uno']);
    expect(diagnostic.wireIds?.sort()).toEqual(['w1', 'w2', 'w3']);
    expect(diagnostic.pinIds?.sort()).toEqual(['b:tn1', 'b:tn2', 'd:anode', 'd:cathode', 'uno:13', 'uno:GND3']);
  });

  it('marks the unconnected leg, the unbridged column and the reversed LED', () => {
    expect(getFirstDiagnostic('missing ground wire')).toMatchObject({
      componentIds: ['d', 'r'],
      pinIds: ['d:cathode'],
    });
    expect(getFirstDiagnostic('unbridged centre gap')).toMatchObject({
      pinIds: ['b:e5', 'b:f5'],
      params: { column: 5 },
    });
    expect(getFirstDiagnostic('one reversed LED of a series pair').componentIds).toEqual(['e']);
  });

  it.each([
    ['capacitor', 'uno:5V-p:positive p:negative-uno:AREF', 'circuit:open.reference'],
    ['joystick', 'uno:5V-p:vcc uno:GND1-p:gnd p:x-uno:A0 p:y-uno:A0 p:sw-uno:2', 'circuit:unused.joinedPins'],
  ] as const)('finds a wire of a %s that is one pin off', (type, wires, expectedKey) => {
    expect(checkCircuit(buildSchematic({ p: type }, wires))).toMatchObject([{ messageKey: expectedKey }]);
  });

  it('formats the current for the locale', () => {
    expect(translateMessage(getFirstDiagnostic('149 Ω'), 'es')).toContain('El LED rojo recibe 20,1 mA');
  });

  it('blocks a circuit with no board', () => {
    expect(checkCircuit({ components: [], wires: [] })).toMatchObject([{ code: 'board-missing', severity: 'error' }]);
  });
});

it('estimates an LED current with its pin high and its button pressed', () => {
  expect(estimateLedCurrents(CORRECT_CIRCUITS['button in series with an LED'])).toEqual([
    { ledId: 'd', currentMa: expect.closeTo(13.636, 3), componentIds: ['d', 'r', 's'] },
  ]);
});
