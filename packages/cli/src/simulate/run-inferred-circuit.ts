import type { Schematic } from '@blinkbench/engine/circuit';
import { runTask } from '@blinkbench/engine/grading';
import { listDefaultRequests, proposeParts } from '@blinkbench/engine/inference';
import { compileCircuitProgram, type Program } from '@blinkbench/engine/simulation';
import { addConnectedParts } from '@blinkbench/engine/wiring';
import { translateDiagnostics, type RunOutcome } from './result';
import { runCircuit } from './run-circuit';

/** Adds the parts that the app would propose for the circuit's sketch, and runs the result. */
export function runInferredCircuit(circuit: Schematic & { program: Program }, inputText: string): RunOutcome {
  const proposals = runTask(proposeParts(circuit, runTask(compileCircuitProgram(circuit.program))));
  const requests = listDefaultRequests(proposals);
  const result = addConnectedParts(circuit, requests);
  if (!result.ok) {
    return {
      status: 'blocked',
      diagnostics: translateDiagnostics([{ code: 'invalid-circuit', severity: 'error', ...result.refusal }]),
    };
  }
  const inferredParts = proposals.flatMap(({ choices, pinNames, guessBasis }) =>
    choices[0].map((request) => ({
      id: result.componentIds[requests.indexOf(request)],
      type: request.type,
      pins: pinNames,
      isGuess: guessBasis !== undefined,
    })),
  );
  return { ...runCircuit({ ...circuit, ...result.schematic }, inputText), inferredParts };
}
