import type { ContentLocale } from '@blinkbench/contracts/content';
import type { ContentReader } from './content-reader';
import type { MutationTask } from './mutation/mutation-task';

/** Runs the engine on a piece of content, and returns its problems. */
export type Verification = () => string[];

export interface BuildContext {
  reader: ContentReader;
  locale: ContentLocale;
  /** Registers a verification. Those with equal `inputs`, as most are across languages, run once. */
  addVerification(inputs: unknown, verification: Verification): void;
  addMutationTask(task: MutationTask): void;
}
