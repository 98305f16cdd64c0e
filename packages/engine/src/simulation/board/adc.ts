import { createPinId, SUPPLY_VOLTAGE } from '../../circuit';
import { clampNumber } from '../../utilities';
import { VOLTAGE_TOLERANCE } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';

export type AdcReference = 'supply' | 'internal' | 'external';

const ADC_STEP_COUNT = 1024;
const INTERNAL_REFERENCE_VOLTAGE = 1.1;

/** The 10-bit analog-to-digital converter. */
export class Adc {
  private readonly state: { reference: AdcReference };

  constructor(private readonly context: RunContext) {
    this.state = context.states.register({ reference: 'supply' });
  }

  selectReference(reference: AdcReference): void {
    this.state.reference = reference;
  }

  convertVoltage(voltage: number): number {
    const ratio = (voltage + VOLTAGE_TOLERANCE) / this.getReferenceVoltage();
    return clampNumber(Math.floor(ratio * ADC_STEP_COUNT), 0, ADC_STEP_COUNT - 1);
  }

  private getReferenceVoltage(): number {
    const { reference } = this.state;
    if (reference !== 'external') return reference === 'supply' ? SUPPLY_VOLTAGE : INTERNAL_REFERENCE_VOLTAGE;
    const { electrical, plan } = this.context;
    const voltage = electrical.solver.getVoltage(createPinId(plan.boardId, 'AREF'));
    if (!Number.isNaN(voltage)) return voltage;
    reportWarning(this.context, 'floating-input', 'floatingInput.reference');
    return 0;
  }
}
