import { judgeMutants } from './mutant-judge';
import type { MutationTask } from './mutation-task';

process.on('message', (task: MutationTask) => process.send?.(judgeMutants(task)));
