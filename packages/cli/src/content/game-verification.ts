import type { GameLevel } from '@blinkbench/contracts/content';
import { countStatements, EMPTY_BLOCK_PROGRAM, type BlockProgram } from '@blinkbench/engine/blocks';
import { findShortestSequence, runRobotProgram } from '@blinkbench/engine/robot';
import { translateMessage } from '../messages';
import type { BuildContext } from './build-context';
import type { FieldLocation } from './content-error';

function isLevelWon(level: GameLevel, program: BlockProgram): boolean {
  return runRobotProgram(program, level.tests).every(({ failure }) => failure === null);
}

function listSolutionProblems({ tests, blockLimits }: GameLevel, solution: BlockProgram): string[] {
  const problems = runRobotProgram(solution, tests).flatMap(({ failure }, index) =>
    failure ? `solution fails boards[${index}]: ${translateMessage(failure)}` : [],
  );
  const blockCount = countStatements(solution);
  if (blockCount > blockLimits.threeStars) {
    problems.push(`solution has ${blockCount} blocks, but blockLimits.threeStars is ${blockLimits.threeStars}`);
  }
  return problems;
}

/** A plain sequence must not win a level that teaches loops or conditions. */
function listSequenceProblems(level: GameLevel): string[] {
  const { world, tests, allowedParts, blockLimits } = level;
  if (world === 'sequencing') return [];
  return tests.flatMap((board, index) => {
    const sequence = findShortestSequence(board, allowedParts);
    if (!sequence || !isLevelWon(level, sequence)) return [];
    if (world === 'conditions') return `The shortest sequence for boards[${index}] wins every board, but must fail one`;
    const blockCount = countStatements(sequence);
    return blockCount > blockLimits.oneStar
      ? []
      : `A sequence of ${blockCount} blocks wins with no loop, but blockLimits.oneStar is ${blockLimits.oneStar}`;
  });
}

/** Proves that `solution` earns three stars, and that the level cannot be won without the idea of its world. */
export function verifyGameLevel(
  level: GameLevel,
  solution: BlockProgram,
  location: FieldLocation,
  context: BuildContext,
): void {
  context.addVerification({ level, solution }, () => {
    const winningEntries = Object.entries({ 'An empty program': EMPTY_BLOCK_PROGRAM, starter: level.starter }).filter(
      ([, program]) => isLevelWon(level, program),
    );
    return [
      ...listSolutionProblems(level, solution),
      ...winningEntries.map(([name]) => `${name} wins every board, but must fail`),
      ...listSequenceProblems(level),
    ].map((message) => location.formatProblem(message));
  });
}
