import type { Mission } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { gradeMission, type MissionResult } from '@blinkbench/engine/grading';
import { runSubmissionTask } from '@blinkbench/mobile/components/features/challenges';
import { hasSameContent } from '@blinkbench/mobile/src/services/records/record-writes';
import { useState } from 'react';

export interface MissionCheck {
  /** Undefined once the circuit has changed. Showing another arena is no change. */
  result: MissionResult | undefined;
  isGrading: boolean;
  checkCircuit: () => void;
}

export function useMissionCheck(
  mission: Mission,
  circuit: CircuitContent,
  onResult: (result: MissionResult) => void,
): MissionCheck {
  const [check, setCheck] = useState<{ circuit: CircuitContent; result?: MissionResult }>();
  const currentCheck = check && hasSameContent({ ...check.circuit, scene: circuit.scene }, circuit) ? check : undefined;

  function checkCircuit(): void {
    setCheck({ circuit });
    runSubmissionTask(gradeMission(mission, circuit), (result) => {
      setCheck((latest) => (latest?.circuit === circuit ? { circuit, result } : latest));
      onResult(result);
    });
  }

  return { result: currentCheck?.result, isGrading: currentCheck !== undefined && !currentCheck.result, checkCircuit };
}
