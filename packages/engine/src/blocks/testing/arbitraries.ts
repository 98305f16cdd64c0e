import fc from 'fast-check';
import { IO_PIN_NAMES } from '../../circuit';
import {
  EXTENDED_FORMAT_VERSION,
  type Block,
  type BlockProgram,
  type BlockType,
  type SlotValue,
} from '../block-program';
import { createBlock } from '../create-block';
import { BLOCK_DEFINITIONS, listSketchBlockTypes, listSlotDefinitions } from '../definitions';
import { acceptsValueBlock, type SlotDefinition } from '../definitions/block-definition';
import { insertRoot } from '../edits';

const VARIABLE_NAMES = ['año', 'int', 'my count', 'myCount', '2nd', 'i', 'SP', '光', 'delay', 'first', 'A0', 'a`b'];
const FUNCTION_NAMES = ['loop', 'flash twice', 'readLine', 'año'];
const LIST_NAMES = ['i', 'my notes'];
const TEXTS = ['', 'Hello', '12.5', 'say "hi"\\', '¿Qué??/ 25 °C', '*/ // %d\n', '");\tdelay(9);("'];

const numberArbitrary = fc.oneof(
  fc.integer({ min: -10, max: 300 }),
  fc.constantFrom(0, 1, 1000, 1023, 32767, 32768, -32768, 60000, 2147483647, -2147483647, 0.5, -2.25, 1e-7),
);

function createLiteralArbitrary(slot: SlotDefinition): fc.Arbitrary<SlotValue> {
  switch (slot.kind) {
    case 'number':
      return numberArbitrary;
    case 'condition':
    case 'level':
      return fc.boolean();
    case 'any':
      return fc.oneof(numberArbitrary, fc.boolean(), fc.constantFrom(...TEXTS));
    case 'pin':
      return fc.constantFrom(...IO_PIN_NAMES);
    case 'option':
      return fc.constantFrom(...slot.options);
    case 'variable':
      return fc.constantFrom(...VARIABLE_NAMES);
    case 'function':
      return fc.constantFrom(...FUNCTION_NAMES);
    default:
      return fc.constantFrom(...LIST_NAMES);
  }
}

function createCompound(type: BlockType, slots: Record<string, SlotValue>, body: Block[]): Block {
  return { ...createBlock(type, slots), body };
}

function createProgram(variables: string[], roots: Block[]): BlockProgram {
  return roots.reduce(insertRoot, { formatVersion: EXTENDED_FORMAT_VERSION, variables, lists: LIST_NAMES, roots: [] });
}

function createBlockArbitrary(
  type: BlockType,
  operand: fc.Arbitrary<Block> | null,
  body: fc.Arbitrary<Block[]> = fc.constant([]),
): fc.Arbitrary<Block> {
  const slotEntries = listSlotDefinitions(type)
    .filter(([, slot]) => !slot.isOptional)
    .map(([slotName, slot]) => {
      const literal = createLiteralArbitrary(slot);
      return [slotName, operand && acceptsValueBlock(slot) ? fc.oneof(literal, operand) : literal] as const;
    });
  const slots = fc.record(Object.fromEntries(slotEntries));
  if (!BLOCK_DEFINITIONS[type].hasBody) return slots.map((values) => createBlock(type, values));
  const compound = fc.tuple(slots, body).map(([values, statements]) => createCompound(type, values, statements));
  if (type !== 'if') return compound;
  const elseIfs = fc.array(createBlockArbitrary('elseIf', operand, body), { maxLength: 2 });
  const elses = fc.array(createBlockArbitrary('else', operand, body), { maxLength: 1 });
  return fc.tuple(compound, elseIfs, elses).map(([block, ...lists]) => {
    const branches = lists.flat();
    return branches.length > 0 ? { ...block, branches } : block;
  });
}

function listTypes(shape: string): BlockType[] {
  return listSketchBlockTypes().filter((type) => BLOCK_DEFINITIONS[type].shape === shape);
}

function createValueArbitrary(depth: number): fc.Arbitrary<Block> {
  const operand = depth > 0 ? createValueArbitrary(depth - 1) : null;
  return fc.oneof(...listTypes('value').map((type) => createBlockArbitrary(type, operand)));
}

export const valueArbitrary = createValueArbitrary(3);

function createStatementArbitrary(depth: number): fc.Arbitrary<Block> {
  const body = depth > 0 ? fc.array(createStatementArbitrary(depth - 1), { maxLength: 3 }) : undefined;
  return fc.oneof(...listTypes('statement').map((type) => createBlockArbitrary(type, valueArbitrary, body)));
}

export const statementArbitrary = createStatementArbitrary(2);

/** Any valid program of sketch blocks, with any value in any slot and with names that are not C identifiers. */
export const blockProgramArbitrary: fc.Arbitrary<BlockProgram> = fc
  .tuple(
    fc.option(fc.array(statementArbitrary, { maxLength: 4 })),
    fc.option(fc.array(statementArbitrary, { maxLength: 6 })),
    fc.tuple(...FUNCTION_NAMES.map(() => fc.array(statementArbitrary, { maxLength: 2 }))),
  )
  .map(([setupBody, loopBody, functionBodies]) =>
    createProgram(VARIABLE_NAMES, [
      ...(setupBody ? [createCompound('setup', {}, setupBody)] : []),
      ...(loopBody ? [createCompound('loop', {}, loopBody)] : []),
      ...functionBodies.map((body, index) => createCompound('function', { function: FUNCTION_NAMES[index] }, body)),
    ]),
  );

function combineSlots(type: BlockType, slots: Record<string, fc.Arbitrary<SlotValue>>): fc.Arbitrary<Block> {
  return fc.record(slots).map((values) => createBlock(type, values));
}

const NUMBER_VARIABLES = ['año', 'int', 'my count'];
const COUNTER_VARIABLES = ['i', '2nd'];
const TEXT_VARIABLE = 'delay';

// Factors, divisors and stored values are bounded, so that no program has undefined behaviour in C.
function createBoundedNumberArbitrary(depth: number): fc.Arbitrary<SlotValue> {
  const leaf = fc.oneof(
    fc.integer({ min: -20, max: 300 }),
    fc.constantFrom(1000, 32767, -32768, 60000, 0.5, -2.25),
    combineSlots('variable', { variable: fc.constantFrom(...NUMBER_VARIABLES, ...COUNTER_VARIABLES) }),
  );
  if (depth === 0) return leaf;
  const operand = createBoundedNumberArbitrary(depth - 1);
  const factor = fc.constantFrom(2, 4, -8, 7, 60);
  return fc.oneof(
    leaf,
    combineSlots('arithmetic', { left: operand, operator: fc.constantFrom('+', '-'), right: operand }),
    combineSlots('arithmetic', { left: operand, operator: fc.constantFrom('*', '/', '%'), right: factor }),
    combineSlots('map', { value: leaf }),
    combineSlots('round', { value: operand, mode: fc.constantFrom('nearest', 'down', 'up') }),
    combineSlots('abs', { value: operand }),
  );
}

const boundedNumber = createBoundedNumberArbitrary(2);
const comparison = combineSlots('compare', {
  left: boundedNumber,
  operator: fc.constantFrom('<', '<=', '==', '!=', '>=', '>'),
  right: boundedNumber,
});
const condition = fc.oneof(
  comparison,
  combineSlots('not', { condition: comparison }),
  combineSlots('logic', { left: comparison, operator: fc.constantFrom('and', 'or'), right: comparison }),
);
const joinedText = combineSlots('join', { left: fc.constantFrom(...TEXTS), right: fc.oneof(boundedNumber, condition) });

function createTerminatingBodyArbitrary(depth: number): fc.Arbitrary<Block[]> {
  const variable = fc.constantFrom(...NUMBER_VARIABLES);
  const smallInteger = fc.integer({ min: -2, max: 3 });
  const storedNumber = boundedNumber.map((value) => createBlock('constrain', { value, low: -90000, high: 90000 }));
  const storedText = fc.constant(createBlock('variable', { variable: TEXT_VARIABLE }));
  const statements = [
    combineSlots('print', { value: boundedNumber }),
    combineSlots('print', { value: fc.oneof(condition, joinedText, storedText) }),
    combineSlots('set', { variable, value: storedNumber }),
    combineSlots('set', { variable: fc.constant(TEXT_VARIABLE), value: joinedText }),
    combineSlots('change', { variable, by: smallInteger }),
  ];
  if (depth > 0) {
    const body = createTerminatingBodyArbitrary(depth - 1);
    const counter = fc.constant(COUNTER_VARIABLES[depth - 1]);
    const loop = fc.oneof(
      combineSlots('repeat', { times: smallInteger }),
      combineSlots('count', { variable: counter, from: smallInteger, to: smallInteger, by: smallInteger }),
    );
    statements.push(
      fc.tuple(loop, body).map(([block, loopBody]) => ({ ...block, body: loopBody })),
      fc.tuple(condition, body, body).map(([test, thenBody, elseBody]) => ({
        ...createCompound('if', { condition: test }, thenBody),
        branches: [createCompound('else', {}, elseBody)],
      })),
    );
  }
  return fc.array(fc.oneof(...statements), { minLength: 1, maxLength: 2 + depth * 2 });
}

/** A program that computes and prints in `setup`, reads no pin or clock, and ends by printing every variable. */
export const terminatingProgramArbitrary: fc.Arbitrary<BlockProgram> = createTerminatingBodyArbitrary(2).map((body) => {
  const variables = [...NUMBER_VARIABLES, ...COUNTER_VARIABLES, TEXT_VARIABLE];
  const prints = variables.map((variable) => createBlock('print', { value: createBlock('variable', { variable }) }));
  return createProgram(variables, [createCompound('setup', {}, [...body, ...prints])]);
});
