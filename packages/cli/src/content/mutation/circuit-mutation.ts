import { isDeepStrictEqual } from 'node:util';
import { getPartDefinition, type PartType } from '@blinkbench/engine/circuit';
import { gradeGoal, recordBehavior, runTask, type Channel, type GradedCircuit } from '@blinkbench/engine/grading';
import {
  compileCircuitProgram,
  createProgram,
  prepareSimulation,
  type PreparedSimulation,
  type Program,
} from '@blinkbench/engine/simulation';
import { describeDifference } from './behavior-difference';
import { listBlockMutants } from './block-mutants';
import { disambiguateNames, type Mutant } from './mutant';
import type { CircuitMutationTask, MutantVerdict } from './mutation-task';
import { listProbes } from './probes';
import { listSourceMutants } from './source-mutants';

/** A part value that is off by one colour band. */
const PROP_FACTORS = [10, 0.1];

/** A program that the starter already has is not part of the answer. */
function listProgramMutants({ starter, solution: { program } }: CircuitMutationTask): Mutant<Program>[] {
  const { source, blocks, generatedC } = program;
  // The C of equal blocks differs when the answer wires a part that they use.
  const hasSameBlocks = generatedC === starter.program.generatedC || isDeepStrictEqual(blocks, starter.program.blocks);
  if (source === starter.program.source && hasSameBlocks) return [];
  if (source) {
    return listSourceMutants(source).map(({ name, answer }) => ({ name, answer: { ...program, source: answer } }));
  }
  return (blocks ? listBlockMutants(blocks) : []).map(({ name, answer }) => ({ name, answer: createProgram(answer) }));
}

function isQuantity(type: PartType, propName: string): boolean {
  const prop = getPartDefinition(type).props[propName];
  return prop?.kind === 'number' && prop.unit !== undefined;
}

/** Scales each part value that the learner chooses. */
function listPropMutants({ starter, solution }: CircuitMutationTask): Mutant<GradedCircuit>[] {
  return solution.components.flatMap((component) => {
    const starterProps = new Map(Object.entries(starter.components.find(({ id }) => id === component.id)?.props ?? {}));
    return Object.entries(component.props)
      .filter(([propName, value]) => isQuantity(component.type, propName) && value !== starterProps.get(propName))
      .flatMap(([propName, value]) =>
        PROP_FACTORS.map((factor) => {
          const props = { ...component.props, [propName]: Number(value) * factor };
          const components = solution.components.map((other) => (other === component ? { ...other, props } : other));
          return { name: `${component.id} times ${factor}`, answer: { ...solution, components } };
        }),
      );
  });
}

function listCircuitMutants(task: CircuitMutationTask): Mutant<GradedCircuit>[] {
  const { solution } = task;
  return disambiguateNames([
    ...listProgramMutants(task).map(({ name, answer }) => ({ name, answer: { ...solution, program: answer } })),
    ...listPropMutants(task),
    ...solution.wires.map((wire) => ({
      name: `remove ${wire.fromPin} ${wire.toPin}`,
      answer: { ...solution, wires: solution.wires.filter((other) => other !== wire) },
    })),
  ]);
}

export function evaluateCircuitMutants(task: CircuitMutationTask): MutantVerdict[] {
  const { tests, solution } = task;
  const compilation = runTask(compileCircuitProgram(solution.program, solution));
  const preparedSolution = prepareSimulation(solution, compilation);
  const { testResults } = runTask(gradeGoal(tests, solution, { prepared: preparedSolution }));
  const probes = listProbes(
    solution,
    testResults.flatMap(({ replay }) => replay ?? []),
  );
  const expectedBehaviors: Channel[][] = [];

  function findDifference(circuit: GradedCircuit, prepared: PreparedSimulation): string | undefined {
    for (const [index, probe] of probes.entries()) {
      expectedBehaviors[index] ??= recordBehavior(solution, preparedSolution, probe);
      const difference = describeDifference(expectedBehaviors[index], recordBehavior(circuit, prepared, probe), probe);
      if (difference) return difference;
    }
    return undefined;
  }

  return listCircuitMutants(task).map(({ name, answer }) => {
    const prepared = prepareSimulation(answer, answer.program === solution.program ? compilation : undefined);
    const { isPassed } = runTask(gradeGoal(tests, answer, { prepared, isFailFast: true }));
    return { name, isPassed, advice: isPassed ? findDifference(answer, prepared) : undefined };
  });
}
