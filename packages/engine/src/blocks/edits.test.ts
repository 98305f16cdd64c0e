import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_BLOCK_PROGRAM, type BlockProgram, type BlockType } from './block-program';
import { createBlock } from './create-block';
import {
  addBranch,
  deleteBlock,
  duplicateBlock,
  findParentSlot,
  insertRoot,
  insertStatement,
  moveStatement,
  setSlot,
  shiftStatement,
  wrapValue,
} from './edits';
import { addMissingWait, enablePullup, replacePin } from './fixes';
import { countNameUses, deleteName, findNameError, normalizeName, replaceName } from './names';
import { formatBlockNotation } from './notation/format-notation';
import { parseBlockNotation } from './notation/parse-notation';
import { blockProgramArbitrary, statementArbitrary, valueArbitrary } from './testing/arbitraries';
import { countStatements, listBlocks, listInsertionPoints } from './tree';
import { validateBlockProgram } from './validation';

/** Parses notation whose lines are separated by `|`. */
function parseInline(notation: string) {
  return parseBlockNotation(notation.replaceAll('|', '\n'));
}

function formatInline(program: BlockProgram | null) {
  return program && formatBlockNotation(program).replaceAll('\n', '|');
}

function findByType(program: BlockProgram, type: BlockType) {
  return listBlocks(program.roots).find((block) => block.type === type)!;
}

describe('tree edits', () => {
  const program = parseInline('setup:|loop:|  wait(1)|  repeat 2:|    print(millis())');
  const [setup, loop, wait, repeat, print, millis] = listBlocks(program.roots);

  it('keeps roots in the order setup, loop, functions, each once', () => {
    const roots = [
      createBlock('function', { function: 'f' }),
      createBlock('loop'),
      createBlock('setup'),
      createBlock('loop'),
    ];
    expect(formatInline(roots.reduce(insertRoot, EMPTY_BLOCK_PROGRAM))).toBe('setup:|loop:|function f:');
  });

  it('inserts a statement and keeps the identity of untouched blocks', () => {
    const edited = insertStatement(program, { parentId: loop.id, index: 1 }, createBlock('noTone'));
    expect(formatInline(edited)).toBe('setup:|loop:|  wait(1)|  noTone(8)|  repeat 2:|    print(millis())');
    expect(edited.roots[0]).toBe(setup);
    expect(findByType(edited, 'repeat')).toBe(repeat);
    expect(countStatements(edited)).toBe(4);
  });

  it('moves a statement down its own body and into another', () => {
    expect(formatInline(moveStatement(program, wait.id, { parentId: loop.id, index: 2 }))).toBe(
      'setup:|loop:|  repeat 2:|    print(millis())|  wait(1)',
    );
    expect(formatInline(moveStatement(program, wait.id, { parentId: repeat.id, index: 0 }))).toBe(
      'setup:|loop:|  repeat 2:|    wait(1)|    print(millis())',
    );
  });

  it.each([
    ['into itself', { parentId: repeat.id, index: 0 }],
    ['to just below itself', { parentId: loop.id, index: 2 }],
    ['into a block with no body', { parentId: wait.id, index: 0 }],
  ])('does not move a statement %s', (_, target) => {
    expect(moveStatement(program, repeat.id, target)).toBe(program);
  });

  it('shifts a statement through every gap, and no further', () => {
    const shiftDown = (current: BlockProgram) => shiftStatement(current, wait.id, 'down');
    const last = shiftDown(shiftDown(shiftDown(program)));
    expect(formatInline(shiftDown(program))).toContain('repeat 2:|    wait(1)|    print');
    expect(formatInline(last)).toContain('print(millis())|  wait(1)');
    expect(shiftDown(last)).toBe(last);
    expect(formatInline(shiftStatement(program, wait.id, 'up'))).toContain('setup:|  wait(1)|loop:');
  });

  it('duplicates a block with everything inside it', () => {
    expect(formatInline(duplicateBlock(program, repeat.id))).toContain('|  repeat 2:|    print(millis())'.repeat(2));
  });

  it('leaves the default of a slot when its value is deleted', () => {
    expect(formatInline(deleteBlock(program, millis.id))).toContain('print("Hello")');
  });

  it.each([
    ['arithmetic', 'print(millis() + 1)'],
    ['map', 'print(map(millis(), 0, 1023, 0, 255))'],
    ['join', 'print(join("Value: ", millis()))'],
  ] as const)('wraps a value in %s', (type, expectedStatement) => {
    const edited = setSlot(program, { blockId: print.id, slotName: 'value' }, wrapValue(millis, createBlock(type))!);
    expect(formatInline(edited)).toContain(expectedStatement);
  });

  it('keeps a single else after every else if', () => {
    const conditional = parseInline('loop:|  if false:');
    const edited = (['else', 'elseIf', 'else'] as const).reduce(
      (current, type) => addBranch(current, findByType(conditional, 'if').id, type),
      conditional,
    );
    expect(formatInline(edited)).toBe('loop:|  if false:|  else if true:|  else:');
  });

  it('keeps any program valid through any edits, and leaves earlier versions intact', () => {
    const editArbitrary = fc.tuple(fc.nat(6), fc.nat(), fc.nat(), statementArbitrary, valueArbitrary);
    const property = fc.property(blockProgramArbitrary, fc.array(editArbitrary), (original, edits) => {
      const originalJson = JSON.stringify(original);
      const edited = edits.reduce((current, [kind, blockIndex, pointIndex, statement, value]) => {
        const blocks = listBlocks(current.roots).filter(({ type }) => type !== 'function');
        const points = listInsertionPoints(current.roots);
        const id = blocks[blockIndex % blocks.length]?.id ?? 'missing';
        const point = points[pointIndex % points.length];
        const slot = findParentSlot(current, id);
        return [
          () => insertStatement(current, point, statement),
          () => moveStatement(current, id, point),
          () => shiftStatement(current, id, 'down'),
          () => duplicateBlock(current, id),
          () => deleteBlock(current, id),
          () => addBranch(current, id, 'elseIf'),
          () => (slot ? setSlot(current, slot, value) : current),
        ][kind]();
      }, original);
      const reduced = deleteName(deleteName(edited, 'variable', 'año'), 'function', 'loop');
      for (const result of [edited, reduced]) {
        expect(validateBlockProgram(JSON.parse(JSON.stringify(result)))).toEqual({ program: result });
      }
      expect(JSON.stringify(original)).toBe(originalJson);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('names', () => {
  const program = parseInline('loop:|  set n = 1|  count n from 1 to 3:|    wait(n + 5)|  call n|function n:');

  it('renames a variable without touching the function of the same name', () => {
    expect(formatInline(replaceName(program, 'variable', 'n', 'm'))).toBe(
      'loop:|  set m = 1|  count m from 1 to 3 by 1:|    wait(m + 5)|  call n|function n:',
    );
  });

  it.each([
    ['count n from 1 to 3:|    wait(n + n)|    wait(7)', 3, 'wait(7)'],
    ['if n < 5:|    wait(1)|  else:|    wait(2)', 2, 'wait(1)|  wait(2)'],
    ['if n < 5:|    wait(1)|  else if true:|    wait(2)', 2, 'if true:|    wait(2)|  wait(1)'],
    ['if true:|    wait(1)|  else if not n:|    wait(2)|  else:', 2, 'if true:|    wait(1)|  else:|  wait(2)'],
  ])('deletes every block that uses a variable in %s, and keeps the bodies', (statements, useCount, expected) => {
    const original = parseInline(`loop:|  set n = 1|  ${statements}|  call n|function n:`);
    expect(countNameUses(original, 'variable', 'n')).toBe(useCount);
    expect(formatInline(deleteName(original, 'variable', 'n'))).toBe(`loop:|  ${expected}|  call n|function n:`);
  });

  it('deletes the calls of a deleted function', () => {
    expect(formatInline(deleteBlock(program, findByType(program, 'function').id))).not.toMatch(/call|function/);
  });

  it('normalises typed names and refuses empty, long and repeated ones', () => {
    expect(normalizeName('  my \t an\u0303o ')).toBe('my año');
    expect(['', 'x'.repeat(31), 'LIGHT', 'dark'].map((name) => findNameError(name, ['light'])?.messageKey)).toEqual([
      'blocks:names.empty',
      'blocks:names.tooLong',
      'blocks:names.duplicate',
      undefined,
    ]);
  });
});

describe('fixes', () => {
  const [high, low] = ['|  digitalWrite(13, HIGH)', '|  digitalWrite(13, LOW)'];

  it.each([
    ['loop:', 'loop:|  wait(100)'],
    [`loop:${high}${low}`, `loop:${high}|  wait(500)${low}|  wait(500)`],
    [`loop:${high}|  wait(200)${low}`, `loop:${high}|  wait(200)${low}|  wait(500)`],
    ['setup:|  while true:|    print(1)|loop:', 'setup:|  while true:|    print(1)|    wait(100)|loop:'],
    ['setup:|  print(1)', null],
  ])('adds the missing wait to %s', (notation, expectedNotation) => {
    const program = parseInline(notation);
    expect(formatInline(addMissingWait(program, findByType(program, 'print')?.id))).toBe(expectedNotation);
  });

  it('changes only the blocks on the given pin', () => {
    const program = parseInline('loop:|  digitalWrite(12, digitalRead(2) and digitalRead(3))|  print("12")');
    expect(formatInline(enablePullup(program, '2'))).toContain('digitalReadPullup(2) and digitalRead(3)');
    expect(formatInline(replacePin(program, '12', '13'))).toMatch(/digitalWrite\(13, .*print\("12"\)/);
    expect(replacePin(program, '7', '13')).toBeNull();
  });
});
