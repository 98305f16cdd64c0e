import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { evaluateMutants } from './mutant-evaluation';
import type { MutantVerdict, MutationTask } from './mutation-task';

export interface MutationReport {
  counts: { mutantCount: number; acceptedMutantCount: number; survivingMutantCount: number };
  problems: string[];
}

/** Starting a worker costs about as much as this many tasks. */
const MIN_TASKS_PER_WORKER = 10;

/** Evaluates the tasks of `queue`, which other workers share, in one child process. */
async function drainQueue(queue: Iterable<[number, MutationTask]>, verdicts: MutantVerdict[][]): Promise<void> {
  const worker = fork(new URL('worker.ts', import.meta.url));
  const exit = new AbortController();
  worker.on('exit', (code) => exit.abort(new Error(`The mutation worker exited with code ${code}`)));
  for (const [index, task] of queue) {
    worker.send(task);
    [verdicts[index]] = await once(worker, 'message', { signal: exit.signal });
  }
  worker.disconnect();
}

async function evaluateTasks(tasks: MutationTask[]): Promise<MutantVerdict[][]> {
  const workerCount = Math.min(availableParallelism(), Math.floor(tasks.length / MIN_TASKS_PER_WORKER));
  if (workerCount < 2) return tasks.map(evaluateMutants);
  const queue = tasks.entries();
  const verdicts: MutantVerdict[][] = [];
  await Promise.all(Array.from({ length: workerCount }, () => drainQueue(queue, verdicts)));
  return verdicts;
}

/** Proves that each mutant of each solution fails, behaves the same, or is accepted by the content. */
export async function checkMutants(tasks: MutationTask[]): Promise<MutationReport> {
  const counts = { mutantCount: 0, acceptedMutantCount: 0, survivingMutantCount: 0 };
  const problems = (await evaluateTasks(tasks)).flatMap((verdicts, index) => {
    const { location, accept = {} } = tasks[index];
    const acceptedNames = Object.values(accept).flat();
    const passingMutants = verdicts.filter(({ advice }) => advice !== undefined);
    const survivors = passingMutants.filter(({ name }) => !acceptedNames.includes(name));
    counts.mutantCount += verdicts.length;
    counts.acceptedMutantCount += passingMutants.length - survivors.length;
    counts.survivingMutantCount += survivors.length;
    const lines = [
      ...survivors.map(({ name, advice }) => `[${name}] passes. ${advice}`),
      ...acceptedNames
        .filter((name) => !verdicts.some((verdict) => verdict.name === name && verdict.isPassed))
        .map((name) => `[${name}] is in accept, but fails or is not a mutant`),
    ];
    return lines.length > 0 ? [location, ...lines].join('\n  ') : [];
  });
  return { counts, problems };
}
