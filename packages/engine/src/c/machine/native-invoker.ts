import type { MessageParams } from '../../diagnostics';
import type { ArgumentType, NativeCall, ProfileName, RuntimeWarning } from '../native-library';
import { type CType, formatType, getByteSize, isWideType } from '../types';
import { CheckedMemory } from './checked-memory';
import { CYCLES_PER_US } from './opcodes';
import { convertToCycles, type Processor } from './processor';
import type { NativeCallSite, Program } from './program';
import type { Register } from './register';
import { RuntimeFault } from './runtime-fault';
import { readWide, writeWide } from './wide-integer';

/** What a native function asked for in place of returning. */
export type Suspension =
  | { kind: 'wait'; wakeCycle: number; ignoresEvents: boolean }
  | { kind: 'callback'; functionPointer: number; argumentValues: readonly number[] }
  | { kind: 'exit'; exitCode: number };

interface LoadedCallSite<Context> extends NativeCallSite<Context> {
  args: readonly Register[];
  result: Register;
}

function describeArgumentType(type: CType): ArgumentType {
  const name = formatType(type);
  const size = getByteSize(type);
  if (type.kind === 'pointer') return { kind: 'pointer', name, size, target: describeArgumentType(type.target) };
  return { kind: type.kind === 'integer' || type.kind === 'float' ? type.kind : 'other', name, size };
}

/** Calls native functions, and is the `NativeCall` that they receive. */
export class NativeInvoker<Context> implements NativeCall {
  readonly profile: ProfileName;
  readonly memory: CheckedMemory;
  timeUs = 0;
  isResumed = false;
  callbackResult = 0;
  state: number[] = [];
  statics = new Map<string, number>();
  suspension: Suspension | null = null;
  private site: LoadedCallSite<Context>;
  private readonly sites: readonly LoadedCallSite<Context>[];
  private readonly processor: Processor;
  private readonly context: Context;
  private readonly isHosted: boolean;

  constructor(
    program: Program<Context>,
    processor: Processor,
    context: Context,
    private readonly onWarning: (warning: RuntimeWarning) => void,
  ) {
    this.profile = program.profile.name;
    this.isHosted = this.profile === 'hosted';
    this.memory = new CheckedMemory(processor.space, program);
    this.sites = program.nativeCallSites.map((site) => ({
      args: site.argumentRegisters.map((index) => processor.registers[index]),
      result: processor.registers[site.resultRegister],
      ...site,
    }));
    this.site = this.sites[0];
    this.processor = processor;
    this.context = context;
  }

  /** Returns true if the call is complete, and false if it set `suspension`. */
  invoke(siteIndex: number): boolean {
    const { processor } = this;
    const site = this.sites[siteIndex];
    this.site = site;
    this.timeUs = processor.getTimeUs();
    const result = site.run(this, this.context);
    if (this.isHosted) this.chargeMemoryWork();
    if (!site.isIdempotent) processor.stableUntilCycle = 0;
    if (this.suspension !== null) return false;
    if (this.state.length > 0) this.state = [];
    if (site.resultKind === null) return true;
    const value = typeof result === 'number' ? result : Number(result ?? 0);
    if (site.convertResult) {
      site.result.value = site.convertResult(value);
    } else {
      const isSigned = site.resultKind === 'int64';
      writeWide(site.result, typeof result === 'bigint' ? result : value, isSigned);
    }
    return true;
  }

  get line(): number {
    return this.processor.instruction.line;
  }

  get argumentCount(): number {
    return this.site.argumentRegisters.length;
  }

  get thisAddress(): number {
    return this.processor.registers[this.site.thisRegister].value;
  }

  get resultAddress(): number {
    return this.site.result.value;
  }

  getNumber(index: number): number {
    return this.site.args[index].value;
  }

  getBigInt(index: number): bigint {
    const { argumentInfos, args } = this.site;
    if (isWideType(argumentInfos[index].type)) return readWide(args[index]);
    const value = this.getNumber(index);
    return BigInt(Number.isFinite(value) ? Math.trunc(value) : 0);
  }

  getString(index: number): string {
    return this.memory.readString(this.getNumber(index));
  }

  getArgumentType(index: number): ArgumentType {
    return describeArgumentType(this.site.argumentInfos[index].type);
  }

  isConstantArgument(index: number): boolean {
    return this.site.argumentInfos[index].isConstant ?? false;
  }

  isTemporaryArgument(index: number): boolean {
    return this.site.argumentInfos[index].isTemporary ?? false;
  }

  getStatic(key: string): number | undefined {
    return this.statics.get(key);
  }

  setStatic(key: string, value: number): void {
    this.statics.set(key, value);
    this.markChanged();
  }

  chargeTime(durationUs: number): void {
    const { processor } = this;
    processor.advanceTo(processor.sliceEndCycle - processor.budgetCycles + Math.round(durationUs * CYCLES_PER_US));
    this.timeUs = processor.getTimeUs();
  }

  waitUntil(wakeTimeUs: number, ignoresEvents = false): void {
    this.suspension = { kind: 'wait', wakeCycle: convertToCycles(wakeTimeUs), ignoresEvents };
  }

  skipUntil(timeUs: number): boolean {
    const { processor } = this;
    const cycle = convertToCycles(timeUs);
    // A requested interrupt has emptied the budget.
    if (processor.budgetCycles <= 0 || cycle >= processor.runEndCycle) return false;
    processor.skipWithinSlice(cycle - processor.getCycle());
    this.timeUs = timeUs;
    return true;
  }

  callFunction(functionPointer: number, argumentValues: readonly number[]): void {
    this.suspension = { kind: 'callback', functionPointer, argumentValues };
  }

  exit(exitCode: number): void {
    this.suspension = { kind: 'exit', exitCode };
  }

  markChanged(): void {
    this.processor.stableUntilCycle = 0;
  }

  markValidUntil(timeUs: number): void {
    this.processor.limitStableTime(timeUs);
  }

  markClockReading(startUs: number, unitUs: number, nextTickUs: number): void {
    this.processor.tracer.recordReading(this.site.resultRegister, startUs, unitUs, nextTickUs);
  }

  warn(warning: RuntimeWarning): void {
    this.onWarning(warning);
  }

  fail(messageKey: string, params?: MessageParams): never {
    throw new RuntimeFault(messageKey, params);
  }

  /** A hosted program's clock counts statements, and a call that handles much memory counts as many. */
  private chargeMemoryWork(): void {
    this.processor.advanceTo(this.processor.getCycle() + Math.floor(this.memory.workCount));
    this.memory.workCount = 0;
  }
}
