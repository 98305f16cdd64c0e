import { expect, it } from 'vitest';
import { normalizeTypography } from './normalize-typography';

it.each([
  ['print(“it’s 25°C — hot”);', 'print("it’s 25°C — hot");'],
  ['char c\u00a0= ‘x’;', "char c = 'x';"],
  ['a = b – 1; a –= 2; i—; j––;', 'a = b - 1; a -= 2; i--; j--;'],
  ['#include “Servo.h”\r\n', '#include "Servo.h"\n'],
  ['/* “a”\n – */ x = –1; // “b”', '/* “a”\n – */ x = -1; // “b”'],
  ['\tputs("“quoted”");', '\tputs("“quoted”");'],
])('normalizes %j', (source, expected) => {
  expect(normalizeTypography(source)).toBe(expected);
});
