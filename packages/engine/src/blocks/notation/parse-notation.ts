import { BLOCKS_FORMAT_VERSION, EXTENDED_FORMAT_VERSION, type Block, type BlockProgram } from '../block-program';
import { BLOCK_DEFINITIONS } from '../definitions';
import { NAME_KINDS, type NameKind } from '../definitions/block-definition';
import { listNameSlots } from '../names';
import { listBlocks, listParameters } from '../tree';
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
  kind: NameKind;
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
  const names = { variable: new Set<string>(), list: new Set<string>(), function: new Set<string>() };
  const nameUses: NameUse[] = [];
  let blockCount = 0;

  text.split(/\r?\n/).forEach((lineText, index) => {
    const scanner = new LineScanner(lineText, index + 1);
    const { column } = scanner.token;
    if (scanner.isAtEnd()) return;
    const declaredKind = (['variable', 'list'] as const).find((kind) => scanner.acceptToken(`${kind}s`));
    if (declaredKind) {
      do names[declaredKind].add(scanner.expectName());
      while (scanner.acceptToken(','));
      scanner.expectEnd();
      return;
    }

    const block = parseLine(scanner);
    for (const part of listBlocks([block])) {
      part.id = `b${++blockCount}`;
      for (const kind of NAME_KINDS) {
        for (const [, name] of listNameSlots(part, kind)) {
          if (part.type === 'call' || BLOCK_DEFINITIONS[part.type].shape === 'value') {
            nameUses.push({ name, kind, scanner, column });
          } else names[kind].add(name);
        }
      }
    }
    while (column <= openBodies[0].headerColumn) openBodies.shift();
    appendBlock(openBodies[0], block, scanner, column);
    if (block.body) openBodies.unshift({ blocks: block.body, headerColumn: column });
  });

  for (const { name, kind, scanner, column } of nameUses) {
    if (names[kind].has(name)) continue;
    const reason = `${kind} ${name} is ${kind === 'function' ? 'not defined' : 'never set or declared'}`;
    throw scanner.createError(reason, column);
  }
  const lists = names.list.size > 0 ? Array.from(names.list) : undefined;
  const result = validateBlockProgram({
    formatVersion:
      lists || roots.some((root) => listParameters(root).length > 0) ? EXTENDED_FORMAT_VERSION : BLOCKS_FORMAT_VERSION,
    variables: Array.from(names.variable),
    lists,
    roots,
  });
  if ('error' in result) throw new BlockNotationError(`invalid program: ${JSON.stringify(result.error)}`, 1, 1);
  return result.program;
}
