import { IO_PIN_NAMES } from '../../circuit';
import { isBlock, type Block, type BlockProgram } from '../block-program';
import { getSlotDefinition, isLevelSlot, listBlockSlots } from '../definitions';
import { listNameSlots } from '../names';
import { getSlot, getTextSlot, listBlocks } from '../tree';
import { WORD_PATTERN } from './line-scanner';
import { BOOLEAN_WORDS, NAMED_SLOT_KINDS, OPERATOR_LEVELS, PHRASES } from './syntax';

function findOperatorLevel(operator: string): number {
  return OPERATOR_LEVELS.findIndex(({ operators }) => operators.includes(operator));
}

function formatName(name: string): string {
  const isReserved = BOOLEAN_WORDS.has(name) || IO_PIN_NAMES.includes(name) || findOperatorLevel(name) >= 0;
  return WORD_PATTERN.exec(name)?.[0] === name && !isReserved ? name : `\`${name.replace(/`/g, '``')}\``;
}

function formatSlot(block: Block, slotName: string, minLevel = 0): string {
  const value = getSlot(block, slotName);
  const { kind } = getSlotDefinition(block.type, slotName);
  if (isBlock(value)) return formatValue(value, minLevel);
  if (typeof value === 'boolean' && isLevelSlot(block, slotName)) return value ? 'HIGH' : 'LOW';
  if (NAMED_SLOT_KINDS.includes(kind)) return formatName(String(value));
  return kind === 'option' || kind === 'pin' ? String(value) : JSON.stringify(value);
}

function formatArguments(block: Block, slots = listBlockSlots(block)): string {
  const slotTexts = slots.map(([slotName]) => formatSlot(block, slotName));
  return `(${slotTexts.join(', ')})`;
}

function formatValue(block: Block, minLevel: number): string {
  if (block.type === 'variable') return formatSlot(block, 'variable');
  if (!OPERATOR_LEVELS.some(({ type }) => type === block.type)) return block.type + formatArguments(block);
  const operator = block.type === 'not' ? 'not' : getTextSlot(block, 'operator');
  const level = findOperatorLevel(operator);
  const text =
    block.type === 'not'
      ? `not ${formatSlot(block, 'condition', level)}`
      : `${formatSlot(block, 'left', level)} ${operator} ${formatSlot(block, 'right', level + 1)}`;
  return level < minLevel ? `(${text})` : text;
}

function formatLines(block: Block): string[] {
  const phraseParts = PHRASES[block.type]?.filter((part) => part !== '?');
  const phrase = phraseParts?.map((part) => (part.startsWith('$') ? formatSlot(block, part.slice(1)) : part)).join(' ');
  const optionalSlots = listBlockSlots(block).filter(([, slot]) => slot.isOptional);
  const header = phrase
    ? phrase + (optionalSlots.length > 0 ? formatArguments(block, optionalSlots) : '')
    : block.type + formatArguments(block);
  if (!block.body) return [header];
  const bodyLines = block.body.flatMap(formatLines).map((line) => `  ${line}`);
  return [`${header}:`, ...bodyLines, ...(block.branches ?? []).flatMap(formatLines)];
}

/** Returns the notation that parses back to `program`, apart from its block ids. */
export function formatBlockNotation(program: BlockProgram): string {
  const assignments = listBlocks(program.roots).flatMap((block) =>
    block.type === 'variable' ? [] : listNameSlots(block, 'variable'),
  );
  const impliedNames = Array.from(new Set(assignments.map(([, name]) => name)));
  const areVariablesImplied = program.variables.every((name, index) => name === impliedNames[index]);
  const declarations = areVariablesImplied ? [] : [`variables ${program.variables.map(formatName).join(', ')}`];
  if (program.lists?.length) declarations.push(`lists ${program.lists.map(formatName).join(', ')}`);
  return [...declarations, ...program.roots.flatMap(formatLines)].join('\n');
}
