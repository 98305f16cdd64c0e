import { describe, expect, it } from 'vitest';
import { checkCircuit, findCircuitFixes } from '../circuit';
import { buildSchematic } from '../circuit/testing';
import { runTask } from '../task';
import { PartRun } from './testing/run-part';

const PRINT_CARD = `if (!reader.PICC_IsNewCardPresent() || !reader.PICC_ReadCardSerial()) return;
  for (int i = 0; i < reader.uid.size; i++) Serial.print(reader.uid.uidByte[i], HEX);
  Serial.println();`;
const startRun = (code, loop = '', events = [], pins = {}) =>
  new PartRun({
    part: 'rfidReader',
    pins: { vcc: '3V3', gnd: 'GND', ss: 10, rst: 9, mosi: 11, miso: 12, sck: 13, ...pins },
    globals: '#include <MFRC522.h>\nMFRC522 reader(10, 9);',
    setup: `Serial.begin(115200); SPI.begin(); reader.PCD_Init(); ${code}`,
    loop,
    events,
  });
const printRegister = (name) => `Serial.println(reader.PCD_ReadRegister(MFRC522::${name}), HEX);`;

describe('RFID reader', () => {
  it('reports its version, and computes the CRC_A of the example in ISO/IEC 14443-3', () => {
    const run = startRun(`${printRegister('VersionReg')}
      reader.PCD_WriteRegister(MFRC522::FIFODataReg, 0x12); reader.PCD_WriteRegister(MFRC522::FIFODataReg, 0x34);
      reader.PCD_WriteRegister(MFRC522::CommandReg, 3); ${printRegister('CRCResultRegL')} ${printRegister('CRCResultRegH')}`);
    expect(run.readSerialLines(100)).toEqual(['92', '26', 'CF']);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it.each([
    [{ sck: 7 }, 'spiPins'],
    [{ ss: 7 }, 'pin'],
  ])('explains the wiring %j with the cause %s', (pins, cause) => {
    const run = startRun('', '', [], pins);
    run.readState(100);
    expect(run.listDiagnosticCauses()).toEqual([cause]);
  });

  it('reads a halted card once each time that it is presented', () => {
    const events = ['2', '', '4', '', '4'].map((key, index) => [200 * (index + 1), key]);
    const run = startRun('', `${PRINT_CARD} reader.PICC_HaltA();`, events);
    expect(run.readSerialLines(1500)).toEqual(['11223344', 'AABBCCDD', 'AABBCCDD']);
  });

  it('reads any other card again until it has left the field', () => {
    const run = startRun('', PRINT_CARD, [
      [100, '1'],
      [110, ''],
    ]);
    const { length } = run.readSerialLines(650);
    expect(length).toBeGreaterThan(5);
    expect(run.readSerialLines(1200)).toHaveLength(length);
  });

  it('sees no card after a reset, which turns its antenna off', () => {
    expect(
      startRun('digitalWrite(9, LOW); digitalWrite(9, HIGH);', PRINT_CARD, [[0, '1']]).readSerialLines(300),
    ).toEqual([]);
  });

  it.each([
    ['uno:5V-r:vcc', 'circuit:overvoltage.lowVoltageModule'],
    ['', 'circuit:unpowered.supply'],
  ])('with the supply wire "%s" reports %s, whose fix is the 3.3 V pin', (wire, messageKey) => {
    const wiring = `uno:GND1-r:gnd uno:10-r:ss uno:11-r:mosi uno:12-r:miso uno:13-r:sck ${wire}`;
    const schematic = buildSchematic({ r: 'rfidReader' }, wiring.trim());
    const [diagnostic] = checkCircuit(schematic);
    expect(diagnostic).toMatchObject({ messageKey });
    const [fix] = runTask(findCircuitFixes(schematic, diagnostic));
    expect(fix.schematic.wires.map(({ fromPin, toPin }) => [fromPin, toPin].sort().join())).toContain('r:vcc,uno:3V3');
  });

  it('restores the state of a card on step back', () => {
    startRun('', PRINT_CARD, [[0, '3']]).expectReversibleSteps(40);
  });
});
