import { evaluateMutants } from './mutant-evaluation';
import type { MutationTask } from './mutation-task';

process.on('message', (task: MutationTask) => process.send?.(evaluateMutants(task)));
