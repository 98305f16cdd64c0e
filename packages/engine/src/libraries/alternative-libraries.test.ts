import { expect, it } from 'vitest';
import { PartRun } from '../parts/testing/run-part';

it.each([
  [
    'dht.h',
    'dht sensor;',
    'Serial.println(sensor.read22(2)); Serial.println(sensor.temperature); Serial.println(sensor.read22(3));',
    '0 24.00 -2',
  ],
  [
    'SimpleDHT.h',
    'SimpleDHT22 sensor(2); byte percent;',
    'Serial.println(sensor.read(NULL, &percent, NULL)); Serial.println(percent); Serial.println(sensor.read(3, NULL, NULL, NULL));',
    '0 40 16',
  ],
])('reads a humidity sensor through %s, and reports an open pin', (header, globals, code, expected) => {
  const run = new PartRun({
    part: 'humiditySensor',
    pins: { vcc: 'VCC', gnd: 'GND', data: 2 },
    globals: `#include <${header}>\n${globals}`,
    setup: `Serial.begin(115200); ${code}`,
  });
  expect(run.readSerialLines(100).join(' ')).toBe(expected);
});

it('has Bounce2 ignore a press that is shorter than its interval', () => {
  const run = new PartRun({
    part: 'pushButton',
    pins: { '1a': 2, '2a': 'GND' },
    globals: '#include <Bounce2.h>\nBounce2::Button button;',
    setup: 'Serial.begin(115200); button.attach(2, INPUT_PULLUP); button.interval(20); button.setPressedState(LOW);',
    loop: 'button.update(); if (button.pressed() || button.rose()) Serial.println((millis() + 5) / 10);',
    events: [
      [50, 1],
      [60, 0],
      [100, 1],
      [200, 0],
    ],
  });
  expect(run.readSerialLines(300)).toEqual(['12', '22']);
});

it('plays a note of the Tone library for its duration', () => {
  const run = new PartRun({
    part: 'buzzer',
    pins: { positive: 8, negative: 'GND' },
    globals: '#include <Tone.h>\nTone player;',
    setup: 'player.begin(8); player.play(NOTE_C4, 200); while (player.isPlaying()) {} player.play(NOTE_DS8);',
  });
  expect([150, 350].map((timeMs) => run.readState(timeMs).frequencyHz)).toEqual([
    expect.closeTo(262, -1),
    expect.closeTo(4978, -2),
  ]);
});
