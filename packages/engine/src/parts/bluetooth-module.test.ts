import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../circuit/testing';
import { runProgram, writeSketch } from '../simulation/testing/run-sketch';

describe('Bluetooth module', () => {
  const buildModuleCircuit = (wiring: string) =>
    buildSchematic({ bt: 'bluetoothModule', r1: 1000, r2: 2000 }, `uno:5V-bt:vcc uno:GND1-bt:gnd ${wiring}`);
  const createEchoCode = (port: string) =>
    `if (${port}.available()) ${port}.println("got " + ${port}.readStringUntil('\\n'));`;
  const hardwareSketch = writeSketch('Serial.begin(9600);', createEchoCode('Serial'));
  const softwareSketch = writeSketch(
    'Serial.begin(9600); link.begin(9600); link.print("");',
    createEchoCode('link'),
    '#include <SoftwareSerial.h>\nSoftwareSerial link(10, 11);',
  );
  const events = [{ atMs: 100, componentId: 'bt', value: 'S1:128' }];

  it.each([
    ['Serial', hardwareSketch, 'uno:0-bt:tx uno:1-bt:rx'],
    ['SoftwareSerial', softwareSketch, 'uno:10-bt:tx uno:11-bt:rx'],
    ['a voltage divider', softwareSketch, 'uno:10-bt:tx uno:11-r1:1 r1:2-bt:rx r1:2-r2:1 r2:2-uno:GND2'],
  ])('exchanges lines through %s', (_name, program, wiring) => {
    const { frame, codes } = runProgram(program, { schematic: buildModuleCircuit(wiring), events });
    expect(frame.bluetoothLines).toMatchObject([{ text: 'got S1:128', isComplete: true }]);
    expect(frame.parts.bt).toMatchObject({ isLinked: true });
    expect(codes).toEqual([]);
  });

  it("notes a baud rate that is not a new module's", () => {
    const program = writeSketch('Serial.begin(38400);', createEchoCode('Serial'));
    const { frame } = runProgram(program, { schematic: buildModuleCircuit('uno:0-bt:tx uno:1-bt:rx'), events });
    expect(frame.diagnostics).toMatchObject([
      { severity: 'info', messageKey: 'simulation:boardDifference.moduleBaudRate' },
    ]);
  });

  it.each([
    ['swapped', hardwareSketch, 'uno:1-bt:tx uno:0-bt:rx', 0],
    ['swapped', softwareSketch, 'uno:11-bt:tx uno:10-bt:rx', 10],
    ['otherPins', softwareSketch, 'uno:4-bt:tx uno:5-bt:rx', 10],
  ])('explains wires that are %s (%#)', (cause, program, wiring, receivePin) => {
    const { frame } = runProgram(program, { schematic: buildModuleCircuit(wiring), events });
    expect(frame.diagnostics).toMatchObject([
      { messageKey: `simulation:serialWiring.${cause}`, params: { receivePin } },
    ]);
    expect(frame).toMatchObject({ bluetoothLines: [], parts: { bt: { isLinked: false } } });
  });
});
