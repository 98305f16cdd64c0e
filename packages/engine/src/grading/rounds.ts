import type { BehaviorTest, Expectation, ScriptedInput } from './goal';

const DEFAULT_ROUND_COUNT = 2;

type Rounds = Pick<BehaviorTest, 'roundMs' | 'roundCount'>;

function listRoundStartsMs({ roundMs, roundCount = DEFAULT_ROUND_COUNT }: Rounds): number[] {
  return roundMs === undefined ? [0] : Array.from({ length: roundCount }, (_, index) => index * roundMs);
}

export function repeatInputs(inputs: ScriptedInput[], rounds: Rounds): ScriptedInput[] {
  return listRoundStartsMs(rounds).flatMap((startMs) =>
    inputs.map((input) => ({ ...input, atMs: startMs + input.atMs })),
  );
}

/** An expectation that ends after the first round spans several, and is not repeated. */
export function repeatExpectations(expectations: Expectation[], rounds: Rounds): Expectation[] {
  return listRoundStartsMs(rounds).flatMap((startMs) =>
    expectations
      .filter(({ toMs }) => startMs === 0 || toMs <= (rounds.roundMs ?? 0))
      .map((item) => ({ ...item, fromMs: startMs + item.fromMs, toMs: startMs + item.toMs })),
  );
}
