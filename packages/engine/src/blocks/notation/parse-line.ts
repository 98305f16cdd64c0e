import { IO_PIN_NAMES } from '../../circuit';
import { isBlock, MAX_NAME_LENGTH, type Block, type BlockType, type SlotValue } from '../block-program';
import { createBlock } from '../create-block';
import { BLOCK_DEFINITIONS, BLOCK_TYPES, getSlotDefinition, isBlockType, listSlotDefinitions } from '../definitions';
import { acceptsValueBlock, type SlotDefinition } from '../definitions/block-definition';
import { acceptsLiteral } from '../validation';
import type { LineScanner, Token } from './line-scanner';
import { BOOLEAN_WORDS, NAMED_SLOT_KINDS, OPERATOR_LEVELS, PHRASES } from './syntax';

const SLOT_DESCRIPTIONS = {
  number: 'a number that fits a long',
  condition: 'a condition',
  level: 'HIGH or LOW',
  any: 'a value within the limits for numbers and text',
  pin: 'a pin (0 to 13, or A0 to A5)',
  color: 'a colour such as "#ff8000"',
  picture: 'a text of 16 hex digits in lower case',
  part: "a part's id",
  list: `a name of up to ${MAX_NAME_LENGTH} characters`,
  variable: `a name of up to ${MAX_NAME_LENGTH} characters`,
  function: `a name of up to ${MAX_NAME_LENGTH} characters`,
};

function parsePrimary(scanner: LineScanner): SlotValue {
  const { token } = scanner;
  if (scanner.acceptToken('(')) {
    const value = parseExpression(scanner);
    scanner.expectToken(')');
    return value;
  }
  if (scanner.acceptToken('-')) {
    const right = parsePrimary(scanner);
    return typeof right === 'number' ? 0 - right : createBlock('arithmetic', { left: 0, operator: '-', right });
  }
  if (token.kind === 'number') return Number(scanner.takeToken().text);
  if (token.kind === 'text') return String(JSON.parse(scanner.takeToken().text.replace(/\t/g, '\\t')));
  if (token.kind !== 'word' && token.kind !== 'quotedName') throw scanner.createExpectationError('a value');
  if (IO_PIN_NAMES.includes(token.text)) throw scanner.createError(`write analogRead(${token.text}) to read the pin`);

  const name = scanner.expectName();
  if (scanner.token.text !== '(') return BOOLEAN_WORDS.get(token.text) ?? createBlock('variable', { variable: name });
  if (isBlockType(name) && BLOCK_DEFINITIONS[name].shape === 'value') return parseArguments(scanner, name);
  throw scanner.createExpectationError('a value block', token);
}

function parseExpression(scanner: LineScanner, levelIndex = 0): SlotValue {
  if (levelIndex === OPERATOR_LEVELS.length) return parsePrimary(scanner);
  const { type, operators } = OPERATOR_LEVELS[levelIndex];
  if (type === 'not') {
    return scanner.acceptToken('not')
      ? createBlock(type, { condition: parseSlot(scanner, getSlotDefinition(type, 'condition'), levelIndex) })
      : parseExpression(scanner, levelIndex + 1);
  }
  const firstToken = scanner.token;
  let left = parseExpression(scanner, levelIndex + 1);
  while (operators.includes(scanner.token.text)) {
    checkSlotValue(scanner, getSlotDefinition(type, 'left'), left, firstToken);
    const operator = scanner.takeToken().text;
    const right = parseSlot(scanner, getSlotDefinition(type, 'right'), levelIndex + 1);
    left = createBlock(type, { left, operator, right });
  }
  return left;
}

function checkSlotValue(scanner: LineScanner, slot: SlotDefinition, value: SlotValue, firstToken: Token): void {
  if (isBlock(value) ? acceptsValueBlock(slot) : acceptsLiteral(slot, value)) return;
  const expected = slot.kind === 'option' ? `one of ${slot.options.join(', ')}` : SLOT_DESCRIPTIONS[slot.kind];
  throw scanner.createExpectationError(expected, firstToken);
}

function parseSlotValue(scanner: LineScanner, slot: SlotDefinition, levelIndex: number): SlotValue {
  if (NAMED_SLOT_KINDS.includes(slot.kind)) return scanner.expectName();
  const isAnalogPin = slot.kind === 'pin' && /^A\d+$/.test(scanner.token.text);
  if (slot.kind === 'option' || isAnalogPin) return scanner.takeToken().text;
  const value = parseExpression(scanner, levelIndex);
  return slot.kind === 'pin' && typeof value === 'number' ? String(value) : value;
}

function parseSlot(scanner: LineScanner, slot: SlotDefinition, levelIndex = 0): SlotValue {
  const firstToken = scanner.token;
  const value = parseSlotValue(scanner, slot, levelIndex);
  checkSlotValue(scanner, slot, value, firstToken);
  return value;
}

function parseArguments(scanner: LineScanner, type: BlockType): Block {
  const slotDefinitions = listSlotDefinitions(type);
  const signature = `${type}(${slotDefinitions.map(([slotName]) => slotName).join(', ')})`;
  const expectSymbol = (symbol: string): void => {
    if (!scanner.acceptToken(symbol)) throw scanner.createExpectationError(`"${symbol}" of ${signature}`);
  };
  const slots: Record<string, SlotValue> = {};
  expectSymbol('(');
  slotDefinitions.forEach(([slotName, slot], index) => {
    if ((slot.kind === 'option' || slot.isOptional) && scanner.token.text === ')') return;
    if (index > 0) expectSymbol(',');
    slots[slotName] = parseSlot(scanner, slot);
  });
  expectSymbol(')');
  return createBlock(type, slots);
}

function parsePhrase(scanner: LineScanner, type: BlockType, parts: string[]): Block {
  const slots: Record<string, SlotValue> = {};
  for (const part of parts) {
    if (part === '?' && scanner.token.text === ':') break;
    if (part.startsWith('$')) slots[part.slice(1)] = parseSlot(scanner, getSlotDefinition(type, part.slice(1)));
    else if (part !== '?') scanner.expectToken(part);
  }
  const optionalSlots = listSlotDefinitions(type).filter(([, slot]) => slot.isOptional);
  if (optionalSlots.length > 0 && scanner.token.text === '(') {
    optionalSlots.forEach(([slotName, slot], index) => {
      if (scanner.acceptToken(index === 0 ? '(' : ',')) slots[slotName] = parseSlot(scanner, slot);
    });
    scanner.expectToken(')');
  }
  return createBlock(type, slots);
}

/** Parses a line into a root, statement or branch block with no id and an empty body. */
export function parseLine(scanner: LineScanner): Block {
  const token = scanner.takeToken();
  const type = token.text === 'else' && scanner.acceptToken('if') ? 'elseIf' : token.text;
  if (!isBlockType(type) || BLOCK_DEFINITIONS[type].shape === 'value') {
    const statementTypes = BLOCK_TYPES.filter((candidate) => BLOCK_DEFINITIONS[candidate].shape === 'statement');
    throw scanner.createExpectationError(`a statement (${statementTypes.join(', ')})`, token);
  }
  const phrase = PHRASES[type];
  const block = phrase ? parsePhrase(scanner, type, phrase.slice(1)) : parseArguments(scanner, type);
  if (block.body) scanner.expectToken(':');
  scanner.expectEnd();
  return block;
}
