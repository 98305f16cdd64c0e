import type { PartRequest } from '../wiring';
import type { SignalKind } from './pin-profiles';
import type { SourceReference } from './sketch-text';

/** What to put on some of the board's pins. */
export interface PartProposal {
  pinNames: string[];
  /** Each is a set of parts that fits the pins. The most likely is first. */
  choices: PartRequest[][];
  reference?: SourceReference;
  /** Set if the sketch does not identify the part, and gives only the kind of a pin, or the names of several. */
  guessBasis?: SignalKind | 'names';
}

export function listDefaultRequests(proposals: readonly PartProposal[]): PartRequest[] {
  return proposals.flatMap(({ choices }) => choices[0]);
}
