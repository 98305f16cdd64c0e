import { boardSchema, gameLevelSchema, type GameLevel } from '@blinkbench/contracts/content';
import { listBlocks, type BlockProgram, type BlockType, type SlotValue } from '@blinkbench/engine/blocks';
import { listSlotChoices } from '@blinkbench/engine/robot';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { parseBlocksField } from './circuit-source';
import { FieldLocation } from './content-error';
import { getFileOrder } from './content-reader';
import { verifyGameLevel } from './game-verification';

const boardSourceSchema = z
  .string()
  .transform((drawing) => ({ rows: drawing.replaceAll(' ', '').trim().split('\n') }))
  .pipe(boardSchema);

const gameSourceSchema = z.strictObject({
  ...gameLevelSchema.pick({ id: true, title: true, body: true, hints: true, world: true, blockLimits: true }).shape,
  blocks: gameLevelSchema.shape.allowedParts,
  boards: z.array(boardSourceSchema).pipe(gameLevelSchema.shape.tests),
  starter: z.string().default('setup:'),
  solution: z.string(),
});

function serializeSlotValue(value: SlotValue): string {
  return JSON.stringify(value, ['type', 'slots', 'condition', 'direction']);
}

/** Parses a program that a learner could build in a level that offers `blockTypes`. */
function parseGameProgram(notation: string, blockTypes: BlockType[], location: FieldLocation): BlockProgram {
  const program = parseBlocksField(notation, location);
  const unlistedBlock = listBlocks(program.roots).find(({ type }) => type !== 'setup' && !blockTypes.includes(type));
  if (unlistedBlock) throw location.createError(`Uses ${unlistedBlock.type}, which is not listed in blocks`);
  for (const { type, slots = {} } of listBlocks(program.roots).filter(({ body }) => body)) {
    for (const [slotName, value] of Object.entries(slots)) {
      if (listSlotChoices(slotName, blockTypes).map(serializeSlotValue).includes(serializeSlotValue(value))) continue;
      throw location.createError(`The editor does not offer ${serializeSlotValue(value)} for ${type}.${slotName}`);
    }
  }
  return program;
}

/** Reads a game level. The result omits its solution, which only `content:check` uses. */
export function readGameLevel(path: string, context: BuildContext): GameLevel {
  const location = new FieldLocation(path);
  const { blocks, boards, starter, solution, ...fields } = context.reader.readYaml(
    path,
    gameSourceSchema,
    context.locale,
  );
  const level: GameLevel = {
    ...fields,
    kind: 'game',
    order: getFileOrder(path),
    startsAt: null,
    endsAt: null,
    allowedParts: blocks,
    tests: boards,
    starter: parseGameProgram(starter, blocks, location.getChild('starter')),
  };
  verifyGameLevel(level, parseGameProgram(solution, blocks, location.getChild('solution')), location, context);
  return level;
}
