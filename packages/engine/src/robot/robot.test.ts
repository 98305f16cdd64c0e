import { describe, expect, it } from 'vitest';
import { countStatements, EMPTY_BLOCK_PROGRAM, findBlock, parseBlockNotation } from '../blocks';
import { findBoardError, findShortestSequence, GAME_BLOCK_TYPES, getHeading, getStarCount, runRobotProgram } from '.';

const parseBoard = (text) => ({ rows: text.split('/') });

function runLines(boardText, lines) {
  const program = parseBlockNotation(['setup:', ...lines].join('\n  '));
  const [run] = runRobotProgram(program, [parseBoard(boardText)]);
  return { ...run, getBlockType: (blockId) => (blockId === null ? null : findBlock(program, blockId).type) };
}

describe('runRobotProgram', () => {
  it('records one frame per block, with the state after it', () => {
    const lines = ['forward()', 'collect()', 'turnRight()', 'forward()'];
    const { frames, failure, getBlockType } = runLines('>B/.G', lines);
    expect(failure).toBeNull();
    expect(
      frames.map(({ blockId, state }) => [getBlockType(blockId), state.cell.column, state.cell.row, getHeading(state)]),
    ).toEqual([
      [null, 0, 0, 'right'],
      ['forward', 1, 0, 'right'],
      ['collect', 1, 0, 'right'],
      ['turnRight', 1, 0, 'down'],
      ['forward', 1, 1, 'down'],
    ]);
  });

  it('returns to a loop block before each iteration and before leaving it', () => {
    const { frames, getBlockType } = runLines('>#G', ['repeat 2:', '  forward()']);
    expect(
      frames
        .slice(1)
        .map(({ blockId }) => getBlockType(blockId))
        .join(' '),
    ).toBe('repeat forward repeat forward repeat');
  });

  it.each([
    ['G^.', 'left', true],
    ['G^.', 'right', false],
    ['Gv.', 'right', true],
    ['G<.', 'ahead', true],
    ['G>.', 'ahead', false],
    ['G/>', 'left', true],
  ])('on %s reads path(%s) as %s', (boardText, direction, value) => {
    const { frames } = runLines(boardText, [`if path(${direction}):`, '  turnLeft()']);
    expect(frames[1].event).toMatchObject({ type: 'sensorRead', value });
  });

  it.each([
    ['collision', '>.G', ['forward()', 'turnLeft()'], 'forward'],
    ['collision', '<G', ['forward()'], 'forward'],
    ['collisionAfterWin', '>G', ['forward()', 'forward()'], 'forward'],
    ['emptyCollect', '>B', ['forward()', 'collect()', 'collect()'], 'collect'],
    ['itemsRemaining', '>BG', ['forward()', 'forward()'], null],
    ['goalNotReached', '>#G', ['forward()'], null],
    ['goalPassed', '>G#', ['forward()', 'forward()'], null],
    ['noAction', '>G', ['if onItem():', '  forward()'], null],
    ['endlessLoop', '>G', ['while not atGoal():'], 'while'],
    ['endlessLoop', '>G', ['while true:'], 'while'],
    ['endlessLoop', '>G', ['while not atGoal():', '  repeat 3:', '    turnLeft()'], 'while'],
    ['stepLimit', '>G', ['repeat 100000:', '  turnLeft()'], 'turnLeft'],
    ['unsupportedBlock', '>G', ['wait(5)'], null],
  ])('reports %s on %s for %j', (reason, boardText, lines, blockType) => {
    const { failure, getBlockType } = runLines(boardText, lines);
    expect([failure.messageKey, getBlockType(failure.blockId)]).toEqual([`robot:${reason}`, blockType]);
  });

  it('records the value of a negated condition, not that of its sensor', () => {
    const { frames } = runLines('>G', ['while not atGoal():', '  forward()']);
    expect(frames.flatMap(({ event }) => (event?.type === 'sensorRead' ? event.value : []))).toEqual([true, false]);
  });

  it('stops an endless loop after one full cycle', () => {
    const { frames } = runLines('>G', ['while not atGoal():', '  turnLeft()']);
    expect(frames.filter(({ event }) => event?.type === 'turn')).toHaveLength(4);
  });

  it('accepts a while block that a repeat block reaches again in the same state', () => {
    expect(
      runLines('>#G', ['repeat 3:', '  repeat 2:', '    while path(ahead):', '      forward()']).failure,
    ).toBeNull();
  });

  it('runs each board from its own start', () => {
    const program = parseBlockNotation('setup:\n  forward()\n  collect()');
    const runs = runRobotProgram(program, ['>B', '>BBB', 'B/^'].map(parseBoard));
    expect(runs.map(({ failure }) => failure && failure.params)).toEqual([null, { count: 2 }, null]);
  });
});

describe('findShortestSequence', () => {
  it.each([
    ['G#>B', GAME_BLOCK_TYPES, 7],
    ['G/>', GAME_BLOCK_TYPES, 2],
    ['G/>', ['forward', 'turnRight'] as const, 4],
  ])('wins %s with the fewest blocks', (boardText, blockTypes, expectedCount) => {
    const board = parseBoard(boardText);
    const program = findShortestSequence(board, blockTypes);
    expect(countStatements(program)).toBe(expectedCount);
    expect(runRobotProgram(program, [board])[0].failure).toBeNull();
  });

  it('returns null for an unreachable goal', () => {
    expect(findShortestSequence(parseBoard('>.G'), GAME_BLOCK_TYPES)).toBeNull();
  });
});

it('fails an empty program', () => {
  expect(runRobotProgram(EMPTY_BLOCK_PROGRAM, [parseBoard('>G')])[0].failure.messageKey).toBe('robot:emptyProgram');
  expect(runLines('>G', []).failure.messageKey).toBe('robot:emptyProgram');
});

it('gives more stars to shorter programs', () => {
  const limits = { threeStars: 4, twoStars: 6, oneStar: 8 };
  expect([3, 4, 5, 6, 7, 8].map((blockCount) => getStarCount(limits, blockCount))).toEqual([3, 3, 2, 2, 1, 1]);
});

it.each([
  ['>#/G', 'Expected 2 cells in every row, received "G"'],
  ['>xG', 'received "x"'],
  ['#G', 'Expected one start'],
  ['>GG', 'at most one goal'],
  ['>#', 'Expected a goal (G) or an item (B)'],
  ['>#######G', 'at most 8 columns'],
  ['>BBBBBB/BBBBBBB', 'at most 12 items'],
])('rejects the board %s', (boardText, expectedError) => {
  expect(findBoardError(parseBoard(boardText))).toContain(expectedError);
});
