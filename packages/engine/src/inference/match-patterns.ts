import type { PartRequest } from '../wiring';
import {
  COLOR_WORDS,
  GROUP_PATTERNS,
  SINGLE_PIN_PATTERNS,
  type PartPattern,
  type SignalPattern,
} from './part-patterns';
import type { PartProposal } from './part-proposal';
import { createPartRequest } from './part-requests';
import type { PinProfile } from './pin-profiles';
import type { SketchText } from './sketch-text';

const MAX_LABEL_LENGTH = 24;

type SignalTest = (signal: SignalPattern, profile: PinProfile) => boolean;

const hasRole: SignalTest = ({ role }, { roles }) => role !== undefined && roles.includes(role);
const hasName: SignalTest = ({ words }, { nameWords }) => words?.test(nameWords) ?? false;
const hasHint: SignalTest = ({ words }, { hintWords }) => words?.test(hintWords) ?? false;

function findSinglePinPattern(profile: PinProfile, isMatch: SignalTest): PartPattern | undefined {
  return SINGLE_PIN_PATTERNS.find(({ signals }) =>
    Object.values(signals).every((signal) => profile.kinds.includes(signal.kind) && isMatch(signal, profile)),
  );
}

function proposeSinglePart(sketch: SketchText, profile: PinProfile): PartProposal {
  const { pinName, kinds, identifier, nameWords, hintWords, offset } = profile;
  const match = [hasRole, hasName, hasHint].map((isMatch) => findSinglePinPattern(profile, isMatch)).find(Boolean);
  const patterns = SINGLE_PIN_PATTERNS.filter(({ signals }) => kinds.includes(Object.values(signals)[0].kind));
  const guess = kinds.length > 1 ? undefined : patterns.find(({ context }) => context?.test(sketch.text));
  const [color] = [nameWords, hintWords].flatMap(
    (words) => Object.entries(COLOR_WORDS).find(([, pattern]) => pattern.test(words))?.[0] ?? [],
  );
  return {
    pinNames: [pinName],
    choices: [...new Set([match ?? guess ?? patterns[0], ...patterns])].map(({ type, signals }) => [
      {
        ...createPartRequest(type, { [Object.keys(signals)[0]]: profile }, { color }),
        label: identifier?.slice(0, MAX_LABEL_LENGTH),
      },
    ]),
    reference: offset === undefined ? undefined : sketch.createReference(offset),
    guessBasis: match ? undefined : kinds[0],
  };
}

/** Gives each signal the first pin that fits. One pin may serve an output and an input, as for a three-pin distance sensor. */
function assignSignals({ signals }: PartPattern, profiles: PinProfile[]): Record<string, PinProfile> | undefined {
  const assignment: Record<string, PinProfile> = {};
  for (const [name, signal] of Object.entries(signals)) {
    const profile = profiles.find(
      (candidate) =>
        candidate.kinds.includes(signal.kind) &&
        (hasRole(signal, candidate) || (hasName(signal, candidate) && !findSinglePinPattern(candidate, hasRole))) &&
        !Object.keys(assignment).some(
          (other) => assignment[other] === candidate && signals[other].kind === signal.kind,
        ),
    );
    if (profile) assignment[name] = profile;
    else if (!signal.isOptional) return undefined;
  }
  return assignment;
}

function proposeGroup(sketch: SketchText, pattern: PartPattern, assignment: Record<string, PinProfile>): PartProposal {
  const common = /[aá]nod[eo]/i.test(sketch.text) && !/c[aá]th?od[eo]/i.test(sketch.text) ? 'anode' : undefined;
  const request = createPartRequest(pattern.type, assignment, { common });
  const singles = [...new Set(Object.values(assignment))].map((profile) => proposeSinglePart(sketch, profile));
  const separateRequests = singles.flatMap(({ choices }): PartRequest[] => choices[0]);
  return {
    pinNames: singles.flatMap(({ pinNames }) => pinNames),
    choices: [pattern.addLoads?.(request) ?? [request], separateRequests],
    reference: singles[0].reference,
    guessBasis: pattern.confirmation?.test(sketch.text) === false ? 'names' : undefined,
  };
}

/** Proposes a part for each of `profiles`: one with several pins where they fit together, and else one of its own. */
export function matchPatterns(sketch: SketchText, profiles: PinProfile[]): PartProposal[] {
  const proposals: PartProposal[] = [];
  let freeProfiles = profiles;
  for (const pattern of GROUP_PATTERNS.filter(({ context }) => context?.test(sketch.text) ?? true)) {
    for (let assignment; (assignment = assignSignals(pattern, freeProfiles));) {
      const takenProfiles = Object.values(assignment);
      proposals.push(proposeGroup(sketch, pattern, assignment));
      freeProfiles = freeProfiles.filter((profile) => !takenProfiles.includes(profile));
    }
  }
  return [...proposals, ...freeProfiles.map((profile) => proposeSinglePart(sketch, profile))];
}
