import { isErrorDiagnostic, isSameFault, type Diagnostic, type DiagnosticSeverity } from '../../diagnostics';
import { runChecks } from '../checks/check-circuit';
import type { UsedPin } from '../checks/pin-usage';
import { checkPinUsage } from '../checks/usage-checks';
import type { Network } from '../network';
import { listAnomalies, type Anomaly } from './anomalies';

export interface Findings {
  diagnostics: Diagnostic[];
  anomalies: Anomaly[];
}

/** Each outweighs any difference in `EditCost`. */
const FINDING_WEIGHTS: Record<DiagnosticSeverity | 'anomaly', number> = {
  error: 1000,
  warning: 100,
  info: 10,
  anomaly: 10,
};

/** Lists the findings that need no solver, and whose weight is therefore a cheap lower bound. */
export function listPreliminaryFindings(network: Network, pins: UsedPin[]): Findings {
  return { diagnostics: checkPinUsage(network, pins, true), anomalies: listAnomalies(network, pins) };
}

export function sumFindingWeights({ diagnostics, anomalies }: Findings): number {
  return diagnostics.reduce(
    (sum, { severity }) => sum + FINDING_WEIGHTS[severity],
    anomalies.length * FINDING_WEIGHTS.anomaly,
  );
}

/** Omits the stages that follow the one with which the diagnostics exceed `maxWeight`. */
export function runChecksUpTo(network: Network, maxWeight: number): Diagnostic[] {
  const diagnostics: Diagnostic[] = [];
  for (const stage of runChecks(network)) {
    diagnostics.push(...stage);
    if (sumFindingWeights({ diagnostics, anomalies: [] }) > maxWeight) break;
  }
  return diagnostics;
}

/** Whether every finding in `after` was there before, or can have been hidden by `target`. */
export function isFreeOfNewFaults(target: Diagnostic, before: Findings, after: Findings): boolean {
  // An error hides other faults, and an edit that also removes an anomaly is likely to be its cause.
  if (isErrorDiagnostic(target) && after.anomalies.length < before.anomalies.length) return true;
  return after.diagnostics.every(
    (finding) =>
      finding.code === 'led-overcurrent' || before.diagnostics.some((earlier) => isSameFault(earlier, finding)),
  );
}

/** A module can have several open pins, and a fix need only connect one. */
export function isResolved(target: Diagnostic, before: Findings, after: Findings): boolean {
  const [earlierFindings, remainingFindings] = [before, after].map(({ diagnostics }) =>
    diagnostics.filter((finding) => isSameFault(finding, target)),
  );
  if (remainingFindings.length === 0) return true;
  const countCauses = (findings: Diagnostic[]): number =>
    findings.filter(({ messageKey }) => messageKey === target.messageKey).length;
  return (
    target.code === 'open-circuit' &&
    remainingFindings.length < earlierFindings.length &&
    countCauses(remainingFindings) < countCauses(earlierFindings)
  );
}
