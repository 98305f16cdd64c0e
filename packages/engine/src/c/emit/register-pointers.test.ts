import { expect, it } from 'vitest';
import { startProgram, writeSketch } from '../../simulation/testing/run-sketch';

it.each([
  ['volatile int *port = (volatile int *)0x24; *port = 0x2030;', 'DDRB * 256L + PORTB', '3020'],
  ['volatile long *port = 0x2A; *port = 0x80C0;', 'DDRD * 256L + PORTD', 'C080'],
  ['volatile long *port = 0x24; DDRB = 1; PORTB = 2; DDRC = 3;', '*port & 0xFF00FFFF', '3000201'],
  ['volatile byte *port = &PORTB; long value = -70000, *pointer = &value; *pointer *= 2;', '*pointer == -140000', '1'],
])('after %s has %s equal to 0x%s', (code, expression, expected) => {
  const simulation = startProgram(writeSketch(`${code} Serial.begin(115200); Serial.println(${expression}, HEX);`));
  simulation.advanceTo(10);
  expect(simulation.getFrame().serialLines).toMatchObject([{ text: expected }]);
});
