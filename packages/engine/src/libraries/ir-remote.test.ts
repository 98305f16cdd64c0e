import { describe, expect, it } from 'vitest';
import { runProgram, writeSketch } from '../simulation/testing/run-sketch';
import { runDeviceSketch } from './testing/device-sketches';

describe('IRremote', () => {
  const events = [0x45, 0x16].map((value, index) => ({ atMs: 200 * (index + 1), componentId: 'part', value }));
  const loop =
    'if (device.decode()) { device.printIRResultMinimal(&Serial); Serial.println(); device.resume(); AFTER_KEY }';
  const receiveKeys = (statements: string) =>
    runDeviceSketch(
      { type: 'irReceiver', setup: 'device.enableIRIn();', loop: loop.replace('AFTER_KEY', statements) },
      { events },
    );

  it('prints a frame in each form', () => {
    const { lines } = receiveKeys(
      'device.printIRResultShort(&Serial, false); device.printIRSendUsage(&Serial); device.printIRResultRawFormatted(&Serial);',
    );
    expect(lines.slice(0, 6)).toEqual([
      'P=7 A=0x0 C=0x45 Raw=0xBA45FF00',
      'Protocol=NEC Address=0x0, Command=0x45, Raw-Data=0xBA45FF00, 32 bits, LSB first, Gap=200000us, Duration=67650us',
      'Send with: IrSender.sendNEC(0x0, 0x45, <numberOfRepeats>);',
      'rawIRTimings[68]:',
      ' -200000',
      ' +9000,-4500',
    ]);
  });

  it.each([
    ['', 1, ['chip-setup']],
    ['device.start();', 2, []],
  ])('after a tone and "%s", receives %i keys', (restart, keyCount, expectedCodes) => {
    const { lines, codes } = receiveKeys(`tone(13, 440, 20); delay(30); ${restart}`);
    expect([lines.length, codes]).toEqual([keyCount, expectedCodes]);
  });

  it.each([
    ['ENABLE_LED_FEEDBACK, 7', ['7']],
    ['7, ENABLE_LED_FEEDBACK', ['7']],
    ['USE_DEFAULT_FEEDBACK_LED_PIN, DISABLE_LED_FEEDBACK', []],
  ])('flashes the LED that %s selects', (values, pinNames) => {
    const setup = `IrReceiver.begin(2, ${values}); Serial.println("pin " STR(LED_BUILTIN));`;
    const { trace, lines } = runDeviceSketch({ type: 'irReceiver', setup }, { events });
    expect([[...trace.pinLevels.keys()], lines]).toEqual([pinNames, ['pin 13']]);
  });

  it.each([
    ['#define IR_SEND_PIN 4\n#include <IRremote.hpp>', 'IrSender.begin(); IrSender.sendSony(1, 0x15, 1);', '4', 63.6],
    [
      '#include <IRremote.hpp>\nconst int IR_SEND_PIN = 5;',
      'IrSender.begin(IR_SEND_PIN); IrSender.sendSony(0xA90, 12);',
      '5',
      18.6,
    ],
    ['#include <IRremote.hpp>\nconst byte ticks[] = {180, 90, 10};', 'IrSender.sendRaw_P(ticks, 3, NEC_KHZ);', '3', 14],
  ])('sends after %s', (globals, setup, pinName, durationMs) => {
    const { trace } = runProgram(writeSketch(setup, '', globals));
    expect(Math.abs(trace.pinLevels.get(pinName).listChanges().at(-1)[0] - durationMs)).toBeLessThan(1.5);
  });

  it.each([
    ['device.disableIRIn();', 1],
    ['device.stopTimer(); device.restartTimer();', 2],
  ])('after "%s", receives %i keys', (statements, keyCount) => {
    expect(receiveKeys(statements).lines).toHaveLength(keyCount);
  });

  it('sends a frame of the length of an NEC frame', () => {
    const { lines } = runProgram(
      writeSketch(
        'Serial.begin(9600); IrSender.sendPin = 13; IrSender.sendNEC(0, 0x45, 0); Serial.println(micros());',
        '',
        '#include <IRremote.hpp>',
      ),
    );
    expect(Math.abs(Number(lines[0]) - 68_000)).toBeLessThan(1500);
  });
});
