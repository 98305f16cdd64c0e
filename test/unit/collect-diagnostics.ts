import { prepareSimulation } from '@blinkbench/engine/simulation';

/** Returns the diagnostics that block `circuit`, or else those of the first half second of its run. */
export function collectDiagnostics(circuit: Parameters<typeof prepareSimulation>[0]) {
  const prepared = prepareSimulation(circuit);
  if (prepared.status === 'blocked') return prepared.diagnostics;
  const simulation = prepared.start({});
  simulation.advanceTo(500);
  return simulation.getFrame().diagnostics;
}
