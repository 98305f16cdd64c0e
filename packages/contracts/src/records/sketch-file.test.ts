import { expect, it } from 'vitest';
import { parseSketchFile } from './sketch-file';

const decodeAsUtf8 = (text: string, encoding: BufferEncoding) => Buffer.from(text, encoding).toString('utf8');

it.each([
  ['\uFEFFint a;\r\nint b;\r\n', 'int a;\nint b;\n'],
  ['int a;\rint b;', 'int a;\nint b;'],
  [decodeAsUtf8('/* día\n año */ int a; // sí', 'latin1'), '/* d\uFFFDa\n a\uFFFDo */ int a; // s\uFFFD'],
])('reads %j', (text, source) => {
  expect(parseSketchFile(text)).toEqual({ source });
});

it.each([
  ['emptySketch', '\uFEFF\r\n', {}],
  ['notText', decodeAsUtf8('\uFEFF// Blink', 'utf16le'), {}],
  ['invalidCharacter', decodeAsUtf8('// día\r\nchar text[] = "año";', 'latin1'), { params: { line: 2 } }],
  ['sketchTooLarge', 'x'.repeat(256 * 1024 + 1), { params: { maxKilobytes: 256 } }],
])('rejects a file with %s', (key, text, expected) => {
  expect(parseSketchFile(text)).toMatchObject({ diagnostic: { messageKey: `circuitFile:${key}`, ...expected } });
});
