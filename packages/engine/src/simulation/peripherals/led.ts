import { MAX_LED_CURRENT_MA } from '../../circuit';
import type { Board } from '../board/board';
import type { PartState } from '../frame';
import { FlickerFilter } from './flicker-filter';
import { Peripheral } from './peripheral';

function createLedState(currentMa: number): PartState<'led'> {
  return { type: 'led', brightness: Math.min(1, currentMa / MAX_LED_CURRENT_MA), currentMa };
}

export class Led extends Peripheral<PartState<'led'>> {
  private readonly filter: FlickerFilter;

  constructor(board: Board, componentId: string) {
    super(board, componentId, createLedState(0));
    this.filter = new FlickerFilter(board.context, (currentMa) => this.publishState(createLedState(currentMa)));
  }

  override get instantState(): PartState<'led'> {
    return createLedState(this.filter.currentMa);
  }

  /** In a matrix every pin can affect every LED, so the solver names the LEDs that did change. */
  protected override subscribe(): void {
    this.context.electrical.subscribeToLed(this.componentId, (currentMa) => this.filter.setCurrent(currentMa));
  }

  protected update(): void {
    this.filter.setCurrent(this.context.electrical.solver.getPartCurrentMa(this.componentId));
  }
}
