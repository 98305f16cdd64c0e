import type { Board } from '../board/board';
import { getDutyCycle } from '../board/waveform';
import { BUILT_IN_LED_PIN, isHighVoltage } from '../core/pins';
import type { PartState } from '../frame';
import { FlickerFilter } from './flicker-filter';
import { Peripheral } from './peripheral';

const FULL_CURRENT_MA = 4;

function createUnoState(currentMa: number): PartState<'uno'> {
  return { type: 'uno', builtInLedBrightness: currentMa / FULL_CURRENT_MA };
}

/** The LED marked L. An amplifier buffers it, so it follows the level of pin 13 without loading the pin. */
export class BuiltInLed extends Peripheral<PartState<'uno'>> {
  private readonly filter: FlickerFilter;
  private readonly isOnProgrammedBoard = this.componentId === this.context.plan.boardId;

  constructor(board: Board, componentId: string) {
    super(board, componentId, createUnoState(0));
    this.filter = new FlickerFilter(board.context, (currentMa) => this.publishState(createUnoState(currentMa)));
  }

  override get instantState(): PartState<'uno'> {
    return createUnoState(this.filter.currentMa);
  }

  protected override subscribe(): void {
    this.context.electrical.subscribe(1 << BUILT_IN_LED_PIN, () => this.update());
  }

  protected update(): void {
    if (!this.isOnProgrammedBoard) return;
    const { directionBits, portBits, waveforms } = this.board.gpio.registers;
    if (((directionBits >> BUILT_IN_LED_PIN) & 1) === 0) return this.followVoltage();
    const waveform = waveforms[BUILT_IN_LED_PIN];
    this.filter.setCurrent(FULL_CURRENT_MA * (waveform ? getDutyCycle(waveform) : (portBits >> BUILT_IN_LED_PIN) & 1));
  }

  private followVoltage(): void {
    const isHigh = isHighVoltage(this.context.electrical.solver.readPinVoltage(BUILT_IN_LED_PIN));
    this.filter.setCurrent(isHigh ? FULL_CURRENT_MA : 0);
  }
}
