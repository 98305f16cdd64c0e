import type { Gpio } from '../board/gpio';
import { US_PER_MS } from '../core/clock';
import { BUILT_IN_LED_PIN, hasPin, listPins, PIN_COUNT, type PinMask } from '../core/pins';
import { locateLine, reportWarning, type RunContext } from '../core/run-context';

/** A shorter wait belongs to multiplexing or hand-made PWM, where brief states are intended. */
const MIN_VISIBLE_WAIT_US = 50 * US_PER_MS;
const MAX_INVISIBLE_DURATION_US = 5 * US_PER_MS;

/**
 * Finds an LED that is switched and switched back between two waits, twice, and never changes visibly in between.
 * Programs that decide the level from an input, or that clear every output before they set some, are correct.
 */
export class MissingWaitMonitor {
  private readonly state;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
  ) {
    this.state = context.states.register({
      waitEndUs: 0,
      /** The output levels during the previous wait. */
      visibleLevels: 0,
      /** Pins that have had one invisible pulse. */
      suspectPins: 0,
      // The rest describes what happened since the previous wait.
      toggledPins: 0,
      hasRedundantWrite: false,
      hasExternalValue: false,
      lastWriteLines: new Array<number>(PIN_COUNT).fill(0),
      previousWriteLines: new Array<number>(PIN_COUNT).fill(0),
    });
  }

  recordWrite(pin: number, hasChanged: boolean): void {
    const { state } = this;
    if (!hasChanged) {
      state.hasRedundantWrite = true;
      return;
    }
    state.toggledPins |= 1 << pin;
    // Only a suspect can be reported, and looking up the line is too slow for every write.
    if (((state.suspectPins >> pin) & 1) === 0) return;
    state.previousWriteLines[pin] = state.lastWriteLines[pin];
    state.lastWriteLines[pin] = this.context.machine.line;
  }

  /** Records that the program obtained a value that can differ between iterations. */
  recordExternalValue(): void {
    this.state.hasExternalValue = true;
  }

  recordWait(startUs: number, endUs: number): void {
    const { state, gpio } = this;
    const levels = gpio.registers.portBits & gpio.registers.directionBits;
    const shouldCheckWait =
      endUs - startUs >= MIN_VISIBLE_WAIT_US &&
      startUs - state.waitEndUs <= MAX_INVISIBLE_DURATION_US &&
      !state.hasExternalValue;
    state.suspectPins = shouldCheckWait ? this.checkPulses(levels) : 0;
    state.waitEndUs = endUs;
    state.visibleLevels = levels;
    state.toggledPins = 0;
    state.hasRedundantWrite = false;
    state.hasExternalValue = false;
  }

  /** Reports the suspects that pulsed again, and returns the new suspects. */
  private checkPulses(levels: PinMask): PinMask {
    const { state } = this;
    const steadyPins = this.gpio.registers.directionBits & ~(levels ^ state.visibleLevels);
    const pulsedPins = state.toggledPins & steadyPins;
    for (const pin of listPins(pulsedPins & state.suspectPins)) this.reportPulse(pin, hasPin(levels, pin));
    return (state.suspectPins & steadyPins) | pulsedPins;
  }

  private reportPulse(pin: number, isIdleHigh: boolean): void {
    const { plan, electrical } = this.context;
    const { connections, isWired } = plan.pinWirings[pin];
    const connection = connections.find((candidate) => electrical.findLed(candidate));
    const led = connection && electrical.findLed(connection);
    const isBuiltInLedOnly = !isWired && this.gpio.registers.directionBits === 1 << BUILT_IN_LED_PIN;
    if (!led && !isBuiltInLedOnly) return;
    const isIdleLit = led ? led.currentMa > 0 : isIdleHigh;
    if (isIdleLit && this.state.hasRedundantWrite) return;
    reportWarning(this.context, 'wait-missing', isIdleLit ? 'waitMissing.alwaysOn' : 'waitMissing.alwaysOff', {
      pins: [pin],
      componentIds: [connection?.componentId ?? plan.boardId],
      params: { briefLevel: isIdleHigh ? 'LOW' : 'HIGH', restingLevel: isIdleHigh ? 'HIGH' : 'LOW' },
      location: locateLine(plan, this.state.previousWriteLines[pin]),
    });
  }
}
