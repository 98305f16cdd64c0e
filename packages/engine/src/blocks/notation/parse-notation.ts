import { BLOCKS_FORMAT_VERSION, type Block, type BlockProgram } from '../block-program';
import { BLOCK_DEFINITIONS } from '../definitions';
import { getTextSlot, listBlocks } from '../tree';
import { validateBlockProgram } from '../validation';
import { BlockNotationError, LineScanner } from './line-scanner';
import { parseLine } from './parse-line';

interface OpenBody {
  blocks: Block[];
  headerColumn: number;
  /** The column of its first block, which the others must share. */
  column?: number;
}

interface NameUse {
  name: string;
  isVariable: boolean;
  scanner: LineScanner;
  column: number;
}

function appendBlock(body: OpenBody, block: Block, scanner: LineScanner, column: number): void {
  body.column ??= column;
  if (column !== body.column) throw scanner.createError(`expected indentation of ${body.column - 1} spaces`, column);
  const { shape } = BLOCK_DEFINITIONS[block.type];
  if ((shape === 'root') !== (body.headerColumn === 0)) {
    const position = shape === 'root' ? 'at the top level' : 'indented under setup:, loop: or function NAME:';
    throw scanner.createError(`${block.type} must be ${position}`, column);
  }
  if (shape !== 'branch') {
    body.blocks.push(block);
    return;
  }
  const previous = body.blocks[body.blocks.length - 1];
  if (previous?.type !== 'if' || previous.branches?.some((branch) => branch.type === 'else')) {
    throw scanner.createError('else must follow an if or else if with the same indentation', column);
  }
  previous.branches = [...(previous.branches ?? []), block];
}

/** Parses block notation (docs/blocks.md). Blocks get the ids b1, b2, ... in reading order. */
export function parseBlockNotation(text: string): BlockProgram {
  const roots: Block[] = [];
  const openBodies: OpenBody[] = [{ blocks: roots, headerColumn: 0 }];
  const variables = new Set<string>();
  const functions = new Set<string>();
  const nameUses: NameUse[] = [];
  let blockCount = 0;

  text.split(/\r?\n/).forEach((lineText, index) => {
    const scanner = new LineScanner(lineText, index + 1);
    const { column } = scanner.token;
    if (scanner.isAtEnd()) return;
    if (scanner.acceptToken('variables')) {
      do variables.add(scanner.expectName());
      while (scanner.acceptToken(','));
      scanner.expectEnd();
      return;
    }

    const block = parseLine(scanner);
    for (const part of listBlocks([block])) {
      part.id = `b${++blockCount}`;
      const isVariable = part.slots?.variable !== undefined;
      if (!isVariable && part.slots?.function === undefined) continue;
      const name = getTextSlot(part, isVariable ? 'variable' : 'function');
      if (part.type === 'variable' || part.type === 'call') nameUses.push({ name, isVariable, scanner, column });
      else (isVariable ? variables : functions).add(name);
    }
    while (column <= openBodies[0].headerColumn) openBodies.shift();
    appendBlock(openBodies[0], block, scanner, column);
    if (block.body) openBodies.unshift({ blocks: block.body, headerColumn: column });
  });

  for (const { name, isVariable, scanner, column } of nameUses) {
    if ((isVariable ? variables : functions).has(name)) continue;
    const reason = isVariable ? `variable ${name} is never set or declared` : `function ${name} is not defined`;
    throw scanner.createError(reason, column);
  }
  const result = validateBlockProgram({
    formatVersion: BLOCKS_FORMAT_VERSION,
    variables: Array.from(variables),
    roots,
  });
  if ('error' in result) throw new BlockNotationError(`invalid program: ${JSON.stringify(result.error)}`, 1, 1);
  return result.program;
}
