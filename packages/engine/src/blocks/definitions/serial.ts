import { convertToString } from '../generator/conversions';
import {
  createBinary,
  createComparison,
  createLiteral,
  createPrimary,
  createVolatile,
  Precedence,
  UNBOUNDED_RANGE,
} from '../generator/expression';
import type { SketchWriter } from '../generator/sketch-writer';
import { defineAnySlot, type CategoryDefinitions } from './block-definition';

/** Printed text beyond this length stays in flash, so that it cannot fill the Uno's 2,048 bytes of RAM. */
const MAX_TEXT_LENGTH_IN_RAM = 400;

function requireLineReader(writer: SketchWriter): string {
  writer.usesSerial = true;
  return writer.requireHelper('readLine');
}

function requireCommandReader(writer: SketchWriter): string {
  requireLineReader(writer);
  return writer.requireHelper('readCommand');
}

export type SerialBlockType =
  'print' | 'join' | 'serialAvailable' | 'readLine' | 'readCommand' | 'command' | 'commandValue';

export const SERIAL_BLOCKS: CategoryDefinitions<SerialBlockType> = {
  print: {
    shape: 'statement',
    slots: { value: defineAnySlot('Hello') },
    generate(block, writer) {
      const { code, cType } = writer.getValue(block, 'value');
      const isTextLiteral = cType === 'const char *';
      writer.usesSerial = true;
      if (isTextLiteral) writer.printedTextLength += code.length;
      const isInFlash = isTextLiteral && writer.printedTextLength > MAX_TEXT_LENGTH_IN_RAM;
      writer.writeStep(block, `Serial.println(${isInFlash ? `F(${code})` : code});`);
    },
  },
  join: {
    shape: 'value',
    output: 'text',
    slots: { left: defineAnySlot('Value: '), right: defineAnySlot(0) },
    generate: (block, writer) =>
      createBinary(convertToString(writer.getValue(block, 'left')), '+', writer.getValue(block, 'right'), {
        precedence: Precedence.Additive,
        cType: 'String',
        range: UNBOUNDED_RANGE,
      }),
  },
  serialAvailable: {
    shape: 'value',
    output: 'condition',
    generate(_block, writer) {
      writer.usesSerial = true;
      return createComparison(createVolatile('Serial.available()', 'int'), '>', createLiteral(0));
    },
  },
  readLine: {
    shape: 'value',
    output: 'text',
    generate: (_block, writer) => createVolatile(`${requireLineReader(writer)}()`, 'String'),
  },
  readCommand: {
    shape: 'statement',
    isWait: true,
    generate: (block, writer) => writer.writeStep(block, `${requireCommandReader(writer)}();`),
  },
  command: {
    shape: 'value',
    output: 'text',
    generate(_block, writer) {
      requireCommandReader(writer);
      return createPrimary('commandName', 'String');
    },
  },
  commandValue: {
    shape: 'value',
    output: 'number',
    generate(_block, writer) {
      requireCommandReader(writer);
      return createPrimary('commandValue', 'long');
    },
  },
};
