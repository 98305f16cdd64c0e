import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = {
  part: 'irReceiver',
  pins: { vcc: 'VCC', gnd: 'GND', out: 2 },
  setup: 'Serial.begin(9600);',
  loop: `if (pulseIn(2, LOW) < 8500) return;
    delay(4); while (digitalRead(2));
    unsigned long code = 0;
    for (int i = 0; i < 32; i++) code = code << 1 | pulseIn(2, HIGH) > 1000;
    Serial.println(code, HEX);`,
  events: [[1, 0x45]],
};

describe('infrared receiver', () => {
  it('sends one NEC frame for each key press, in order', () => {
    expect(
      new PartRun({
        ...SETUP,
        events: [
          [1, 0x45],
          [2, 0x16],
        ],
      }).readSerialLines(250),
    ).toEqual(['FFA25D', 'FF6897']);
  });

  it('abandons a frame when it loses power', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(20)).toMatchObject({ isReceiving: true });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(40)).toMatchObject({ isReceiving: false });
  });

  it('restores a frame in progress on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(7);' }).expectReversibleSteps(20);
  });
});
