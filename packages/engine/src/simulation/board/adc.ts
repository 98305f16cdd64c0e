import { createPinId, SUPPLY_VOLTAGE } from '../../circuit';
import { clampNumber } from '../../utilities';
import type { Timer } from '../core/clock';
import { FIRST_ANALOG_PIN, PIN_COUNT, VOLTAGE_TOLERANCE } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';
import type { Board } from './board';
import { CYCLES_PER_US } from './cpu';
import { Vector } from './interrupt-vectors';
import { getNoiseVoltage } from './noise';
import { TimerFlag } from './timers/counter';

const ADC_STEP_COUNT = 1024;
const INTERNAL_REFERENCE_VOLTAGE = 1.1;
/** The values of the REFS bits, which `analogReference` takes too. */
const Reference = { External: 0, Supply: 1, Internal: 3 } as const;
const REFERENCE_SHIFT = 6;
/** By channel: the temperature sensor at 25 °C, the bandgap and ground. */
const INTERNAL_VOLTAGES: Partial<Record<number, number>> = { 8: 0.314, 14: INTERNAL_REFERENCE_VOLTAGE, 15: 0 };
const CONVERSION_CLOCK_COUNT = 13;
const FIRST_CONVERSION_CLOCK_COUNT = 25;

// The bits of ADMUX and ADCSRA.
const ADLAR = 0x20;
const ADEN = 0x80;
const ADSC = 0x40;
const ADATE = 0x20;
const ADIF = 0x10;
const ADIE = 0x08;
const PRESCALER_BITS = 0x07;
export const CORE_ADC_CONTROL = ADEN | PRESCALER_BITS;

const FREE_RUNNING_SOURCE = 0;
/** By the value of the ADTS bits. */
const TIMER_TRIGGERS: Partial<Record<number, { timerIndex: number; flag: number }>> = {
  3: { timerIndex: 0, flag: TimerFlag.CompareA },
  4: { timerIndex: 0, flag: TimerFlag.Overflow },
  5: { timerIndex: 1, flag: TimerFlag.CompareB },
  6: { timerIndex: 1, flag: TimerFlag.Overflow },
  7: { timerIndex: 1, flag: TimerFlag.Capture },
};

/** The 10-bit analog-to-digital converter. */
export class Adc {
  readonly registers: { ADMUX: number; readonly ADCSRA: number; readonly ADCSRB: number };
  private readonly state;
  private readonly conversionTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly units: Pick<Board, 'timers' | 'interrupts' | 'pinUsage'>,
  ) {
    this.registers = this.state = context.states.register({
      ADMUX: 0,
      ADCSRA: 0,
      ADCSRB: 0,
      result: 0,
      /** ADMUX at the start of the conversion in progress. */
      latchedSelection: 0,
      isFirstConversion: true,
      isPowered: true,
      /** What `analogReference` set for the next `analogRead`. */
      coreReference: Reference.Supply as number,
    });
    this.conversionTimer = context.clock.createTimer(context.states, (dueUs) => this.finishConversion(dueUs));
    units.interrupts.setAcknowledger(Vector.ADC, () => this.setControl(this.state.ADCSRA & ~ADIF));
    for (const timer of units.timers) timer.flags.onTrigger = () => this.startConversion();
  }

  isEnabled(): boolean {
    return this.state.isPowered && (this.state.ADCSRA & ADEN) !== 0;
  }

  /** Returns ADCH and ADCL. */
  getData(): number {
    return this.state.result << (this.state.ADMUX & ADLAR ? 6 : 0);
  }

  getConversionUs(clockCount = CONVERSION_CLOCK_COUNT): number {
    return (clockCount << (this.state.ADCSRA & PRESCALER_BITS || 1)) / CYCLES_PER_US;
  }

  selectReference(reference: number): void {
    this.state.coreReference = reference & 3;
  }

  setPowered(isPowered: boolean): void {
    this.state.isPowered = isPowered;
  }

  convertVoltage(voltage: number, reference = this.state.coreReference): number {
    const ratio = (voltage + VOLTAGE_TOLERANCE) / this.getReferenceVoltage(reference);
    return clampNumber(Math.floor(ratio * ADC_STEP_COUNT), 0, ADC_STEP_COUNT - 1);
  }

  /** Does what the core's `analogRead` does, with no event. A disabled converter keeps its last result. */
  readChannel(channel: number, voltage: number): number {
    const { state } = this;
    state.ADMUX = (state.coreReference << REFERENCE_SHIFT) | channel;
    if (this.isEnabled()) {
      state.result = this.convertVoltage(voltage);
      state.isFirstConversion = false;
      if (!(state.ADCSRA & ADIF)) this.setControl(state.ADCSRA | ADIF);
    } else {
      reportWarning(this.context, 'chip-setup', 'chipSetup.adcDisabled');
    }
    return state.result;
  }

  writeControl(value: number): void {
    const { state } = this;
    const keptBits = state.ADCSRA & ((value & ADEN ? ADSC : 0) | (~value & ADIF));
    this.setControl((value & ~(ADSC | ADIF)) | keptBits);
    if (!(value & ADEN)) {
      state.isFirstConversion = true;
      this.conversionTimer.cancel();
    }
    this.writeTriggerSource(state.ADCSRB);
    if (value & ADSC) this.startConversion();
  }

  writeTriggerSource(value: number): void {
    this.state.ADCSRB = value;
    const trigger = this.state.ADCSRA & ADATE ? TIMER_TRIGGERS[value & 7] : undefined;
    this.units.timers.forEach((timer, index) => {
      const triggerFlags = trigger?.timerIndex === index ? trigger.flag : 0;
      if (triggerFlags !== timer.flags.routing.triggerFlags) timer.routeFlags({ triggerFlags });
    });
  }

  startConversion(timeUs = this.context.clock.timeUs): void {
    const { state } = this;
    if (!this.isEnabled() || state.ADCSRA & ADSC) return;
    const clockCount = state.isFirstConversion ? FIRST_CONVERSION_CLOCK_COUNT : CONVERSION_CLOCK_COUNT;
    state.ADCSRA |= ADSC;
    state.latchedSelection = state.ADMUX;
    state.isFirstConversion = false;
    this.conversionTimer.schedule(timeUs + this.getConversionUs(clockCount));
  }

  private finishConversion(timeUs: number): void {
    const { state } = this;
    const voltage = this.sampleChannel(state.latchedSelection & 0x0f, timeUs);
    state.result = this.convertVoltage(voltage, state.latchedSelection >> REFERENCE_SHIFT);
    this.setControl((state.ADCSRA & ~ADSC) | ADIF);
    if (state.ADCSRA & ADATE && (state.ADCSRB & 7) === FREE_RUNNING_SOURCE) this.startConversion(timeUs);
  }

  private sampleChannel(channel: number, timeUs: number): number {
    const pin = FIRST_ANALOG_PIN + channel;
    if (pin >= PIN_COUNT) return INTERNAL_VOLTAGES[channel] ?? getNoiseVoltage(pin, timeUs);
    const voltage = this.context.electrical.solver.readPinVoltage(pin);
    this.units.pinUsage.recordRead(pin, 'analog', Number.isNaN(voltage));
    return Number.isNaN(voltage) ? getNoiseVoltage(pin, timeUs) : voltage;
  }

  private setControl(control: number): void {
    this.state.ADCSRA = control;
    this.units.interrupts.setLine(Vector.ADC, control & ADIE, control & ADIF);
  }

  private getReferenceVoltage(reference: number): number {
    if (reference === Reference.Internal) return INTERNAL_REFERENCE_VOLTAGE;
    if (reference !== Reference.External) return SUPPLY_VOLTAGE;
    const { electrical, plan } = this.context;
    const voltage = electrical.solver.getVoltage(createPinId(plan.boardId, 'AREF'));
    if (!Number.isNaN(voltage)) return voltage;
    reportWarning(this.context, 'floating-input', 'floatingInput.reference');
    return 0;
  }
}
