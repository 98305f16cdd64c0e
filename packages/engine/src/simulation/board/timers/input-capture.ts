import type { EdgeDetector, PinWatcher } from '../edge-detector';
import type { HardwareTimer } from './hardware-timer';

const CAPTURE_PIN = 8;
const ICES1 = 0x40;

/** Connects the ICP1 pin to Timer1. */
export class InputCapture {
  private readonly watcher: PinWatcher;

  constructor(timer: HardwareTimer, edges: EdgeDetector) {
    this.watcher = edges.createWatcher((changedPins, levels, timeUs) => {
      const isRising = (changedPins & levels) !== 0;
      if (isRising === ((timer.settings.controlB & ICES1) !== 0)) timer.captureCount(timeUs);
    });
  }

  /** The chip always captures. Watching the pin has a cost, so it starts when the program could first read a result. */
  startWatching(): void {
    this.watcher.setPins(1 << CAPTURE_PIN);
  }
}
