import type { PartType } from '../../../circuit';
import type { Block } from '../../block-program';
import type { Expression } from '../../generator/expression';
import type { BlockPart } from '../../generator/part-resolver';
import type { PinMode, SketchWriter } from '../../generator/sketch-writer';
import type { SlotDefinition, StatementDefinition, ValueDefinition } from '../block-definition';

export interface PartContext {
  block: Block;
  writer: SketchWriter;
  part: BlockPart;
}

type Slots = Record<string, SlotDefinition>;

const PART_SLOT: SlotDefinition = { kind: 'part', defaultValue: '' };

/** The first of the statements is the block's step. */
export function definePartStatement(
  partTypes: readonly PartType[],
  slots: Slots,
  listStatements: (context: PartContext) => string | string[],
): StatementDefinition {
  return {
    shape: 'statement',
    partTypes,
    slots: { part: PART_SLOT, ...slots },
    generate(block, writer) {
      const [step, ...others] = [
        listStatements({ block, writer, part: writer.parts.getPart(block, partTypes) }),
      ].flat();
      writer.writeStep(block, step);
      for (const statement of others) writer.writeSupportLine(block, statement);
    },
  };
}

export function definePartValue(
  partTypes: readonly PartType[],
  output: ValueDefinition['output'],
  slots: Slots,
  createExpression: (context: PartContext) => Expression,
): ValueDefinition {
  return {
    shape: 'value',
    output,
    partTypes,
    slots: { part: PART_SLOT, ...slots },
    generate: (block, writer) => createExpression({ block, writer, part: writer.parts.getPart(block, partTypes) }),
  };
}

/** Returns a constant for the board pin `boardPinName`, named after the part and `purpose`. */
export function requireBoardPin(
  { writer, part }: PartContext,
  purpose: string,
  boardPinName: string,
  mode?: PinMode,
): string {
  return writer.requireDeclaration(part, `${purpose} pin`, (name) => ({
    globals: [`const int ${name} = ${boardPinName};`],
    setup: mode ? [`pinMode(${name}, ${mode});`] : [],
  }));
}

/** Returns a constant for the board pin that the part's `pinName` is wired to. */
export function requirePin(context: PartContext, pinName: string, mode?: PinMode): string {
  return requireBoardPin(context, pinName, context.writer.parts.getPinName(context.part, pinName), mode);
}

export function formatPins({ writer, part }: PartContext, pinNames: readonly string[]): string {
  return pinNames.map((pinName) => writer.parts.getPinName(part, pinName)).join(', ');
}

/** Returns an array of the output pins that the part's `pinNames` are wired to. */
export function requireOutputPins(context: PartContext, pinNames: readonly string[]): string {
  return context.writer.requireDeclaration(context.part, 'pins', (name) => ({
    globals: [`const byte ${name}[] = {${formatPins(context, pinNames)}};`],
    setup: [`for (byte pin : ${name}) pinMode(pin, OUTPUT);`],
  }));
}
