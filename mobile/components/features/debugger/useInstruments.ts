import type { LiveCircuit } from '@blinkbench/mobile/components/features/circuit-canvas';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { toggleElement } from '@blinkbench/mobile/src/lib/arrays';
import { useState } from 'react';

export const MAX_PLOTTED_PIN_COUNT = 3;

/** The instruments that the learner has turned on. They stay on for the next run. */
export interface Instruments {
  isCurrentVisible: boolean;
  setIsCurrentVisible: (isVisible: boolean) => void;
  isPlotterVisible: boolean;
  setIsPlotterVisible: (isVisible: boolean) => void;
  plottedPinNames: readonly string[];
  /** Past `MAX_PLOTTED_PIN_COUNT`, the pin that was chosen first is dropped. */
  togglePlottedPin: (pinName: string) => void;
  /** The run for the canvas, with its wire currents while they are visible. */
  liveCircuit: LiveCircuit;
}

function addWireCurrents(controller: SimulationController): LiveCircuit {
  const { subscribe, getPartState, getPartReadout, getTimeMs, setInput } = controller;
  return {
    subscribe,
    getPartState,
    getPartReadout,
    getTimeMs,
    setInput,
    getWireCurrentMa: (wireId) => controller.readProbe({ kind: 'wire', wireId })?.currentMa ?? 0,
  };
}

export function useInstruments(controller: SimulationController): Instruments {
  const [isCurrentVisible, setIsCurrentVisible] = useState(false);
  const [isPlotterVisible, setIsPlotterVisible] = useState(false);
  const [plottedPinNames, setPlottedPinNames] = useState<string[]>([]);
  const liveCircuit = isCurrentVisible ? addWireCurrents(controller) : controller;

  return {
    isCurrentVisible,
    setIsCurrentVisible,
    isPlotterVisible,
    setIsPlotterVisible,
    plottedPinNames,
    togglePlottedPin: (pinName) =>
      setPlottedPinNames((names) => toggleElement(names, pinName).slice(-MAX_PLOTTED_PIN_COUNT)),
    liveCircuit,
  };
}
