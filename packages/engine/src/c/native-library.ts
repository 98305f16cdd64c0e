import type { Diagnostic, MessageParams } from '../diagnostics';

/** `sketch` has the Uno's type sizes and runs `setup` and `loop`; `hosted` has a desktop's and runs `main`. */
export type ProfileName = 'sketch' | 'hosted';

/**
 * The declarations behind one header. Define it once, as a module constant: it is indexed on first use, and a signature
 * is parsed only when a program names it. `Context` is the host's state, which every native function receives.
 */
export interface Library<Context> {
  /** The names that `#include` accepts for it, such as `stdio.h`. */
  headers: readonly string[];
  /** Visible without `#include`, as `Arduino.h` is in a sketch. */
  isImplicit?: boolean;
  /** Headers of other libraries that this one includes. */
  includes?: readonly string[];
  /**
   * C++ that is compiled with the program, over the native declarations below. It is parsed once, so a program's macros
   * do not change it. Only what a program uses is checked and emitted. Its `static` names are hidden from programs.
   * A function generates the source of a header that declares only its own name.
   */
  source?: string | (() => string);
  /** Replacement text by macro head: `{ HIGH: '0x1', 'sq(x)': '((x)*(x))' }`. */
  macros?: Readonly<Record<string, string>>;
  /** Type by alias: `{ byte: 'unsigned char' }`. */
  typedefs?: Readonly<Record<string, string>>;
  constants?: Readonly<Record<string, { type: string; value: number }>>;
  functions?: readonly NativeFunction<Context>[];
  classes?: readonly NativeClass<Context>[];
  registers?: readonly NativeRegister<Context>[];
  /** By vector number. */
  interruptVectors?: readonly InterruptVector[];
  loopHooks?: readonly LoopHook<Context>[];
}

/** The machine converts a result to the declared return type. Only a 64-bit result may be a `bigint`. */
export type NativeResult = number | boolean | bigint | void;

export type NativeHandler<Context> = (call: NativeCall, context: Context) => NativeResult;

export interface NativeFunction<Context> {
  /**
   * A C++ declaration; repeat a name to overload it. Default arguments are number literals.
   * `size_t print(long value, int base = 10)`, `int printf(const char *format, ...)`, `explicit String(int value)`,
   * `~String()`, `char &operator[](unsigned int index)`, `operator bool()`, `void run(void (*handler)())`.
   */
  signature: string;
  /** Fixed virtual time of one call, charged with the calling statement. */
  costUs?: number;
  /**
   * Repeating the call with the same arguments and memory gives the same result and has no further effect, unless it
   * calls `markChanged` or `markValidUntil`. Only loops that call nothing else are fast-forwarded.
   */
  isIdempotent?: boolean;
  run: NativeHandler<Context>;
}

export interface NativeClass<Context> {
  name: string;
  /** Bytes of an instance, which lives in the machine's memory and is zeroed before its constructor runs. */
  size: number;
  /** The types of its public fields by name, laid out in order from the first byte. */
  fields?: Readonly<Record<string, string>>;
  /** Constructors, destructor, methods and operators. With no copy constructor or `operator=`, bytes are copied. */
  members: readonly NativeFunction<Context>[];
  /** Formats an instance for the debugger. It may not have been constructed yet, and is then all zeros. */
  formatValue?(memory: NativeMemory, address: number): string;
}

/** A memory-mapped register, such as `PORTB`. `write` receives the value as argument 0. Both count as idempotent. */
export interface NativeRegister<Context> {
  name: string;
  type: string;
  /** Below the address of any variable. Without it, no pointer can lead to the register. */
  address?: number;
  /** A written 1 toggles or clears a bit, so `name |= bit` writes only that bit, as the `sbi` instruction does. */
  hasStrobeBits?: boolean;
  read: NativeHandler<Context>;
  /** Without `value`, it writes the first argument of the call. */
  write: (call: NativeCall, context: Context, value?: number) => NativeResult;
}

export interface InterruptVector {
  /** The function of this name is the handler. One in a library's source counts if the program uses that library. */
  name: string;
  /** The library names whose use rules out a handler of the program's own. */
  ownerNames: readonly string[];
  /** The `main` that calls `setup` and `loop` uses the first of `ownerNames`. */
  isOwnedByCoreMain: boolean;
}

/** After each `loop()` iteration, calls the sketch's `functionName`, if it has one and the idempotent `isDue` is true. */
export interface LoopHook<Context> {
  functionName: string;
  isDue: NativeHandler<Context>;
}

export interface ArgumentType {
  kind: 'integer' | 'float' | 'pointer' | 'other';
  /** As written in C, for messages. */
  name: string;
  size: number;
  /** What a pointer points to. */
  target?: ArgumentType;
}

/**
 * The machine's little-endian memory. An access outside a live object stops the program with a runtime error that names
 * the line and variable. Strings are byte strings: one character, 0 to 255, per byte.
 */
export interface NativeMemory {
  readonly pointerSize: number;
  /** An 8-byte value is rounded to the nearest number. */
  readInteger(address: number, size: number, isSigned: boolean): number;
  writeInteger(address: number, size: number, value: number | bigint): void;
  readFloat(address: number, size: number): number;
  writeFloat(address: number, size: number, value: number): void;
  /** Reads up to the terminating zero, or `maxLength` bytes. */
  readString(address: number, maxLength?: number): string;
  /** Returns the difference of the first bytes that differ within `maxLength`, as `strncmp` does. */
  compareStrings(leftAddress: number, rightAddress: number, maxLength?: number): number;
  /** Writes `text` and a terminating zero. */
  writeString(address: number, text: string): void;
  /** Returns a view for reading, valid until the next allocation. */
  readBytes(address: number, length: number): Uint8Array;
  /** As `readBytes`, for a view that may be changed. */
  getWritableBytes(address: number, length: number): Uint8Array;
  writeBytes(address: number, bytes: ArrayLike<number>): void;
  /** The ranges may overlap. */
  copyBytes(targetAddress: number, sourceAddress: number, length: number): void;
  fillBytes(address: number, length: number, value: number): void;
  /** Returns the bytes from `address` to the end of its object, or 0 for a bad pointer. */
  getCapacity(address: number): number;
  /** Returns a zeroed heap block, or 0 when the heap is full. */
  allocate(size: number): number;
  /** As C's `realloc`: returns 0 and keeps the block when the heap is full. */
  reallocate(address: number, size: number): number;
  /** Ignores 0. Anything else that is not a live heap block is a runtime error. */
  free(address: number): void;
}

export type RuntimeWarning = Pick<Diagnostic, 'code' | 'messageKey' | 'params'>;

/** One call of a native function. The object is reused, so a handler must not keep it. */
export interface NativeCall {
  readonly profile: ProfileName;
  readonly memory: NativeMemory;
  readonly timeUs: number;
  /** Source line of the call. */
  readonly line: number;

  /** Counts default arguments, and not `this`. */
  readonly argumentCount: number;
  /** A number converted to its parameter's type, or the address for a pointer, reference or object. */
  getNumber(index: number): number;
  /** The exact value of an integer argument of any size. */
  getBigInt(index: number): bigint;
  /** The byte string that a `char *` argument points to. */
  getString(index: number): string;
  /** For a variadic argument, its type after the default promotions. */
  getArgumentType(index: number): ArgumentType;
  /** True if the argument is known at compile time, so that gcc would fold a call such as `pow(2, 3)`. */
  isConstantArgument(index: number): boolean;
  /** Whether the argument is an object that nothing else uses, so that the function may take over its memory. */
  isTemporaryArgument(index: number): boolean;
  /** The object of a method, constructor or destructor. */
  readonly thisAddress: number;
  /** The zeroed storage in which a function that returns a class by value builds its result. */
  readonly resultAddress: number;

  /** Library state that snapshots include, such as `strtok`'s position. Undefined until set. */
  getStatic(key: string): number | undefined;
  setStatic(key: string, value: number): void;

  /** Advances the clock by a short, uninterruptible cost. */
  chargeTime(durationUs: number): void;
  /**
   * Blocks the program; the handler must return at once. It is invoked again with `isResumed` at `wakeTimeUs` (which may
   * be `Infinity`), and earlier after an interrupt or when a new run starts, so it must test its condition again.
   * With `ignoresEvents`, only an interrupt invokes it earlier.
   */
  waitUntil(wakeTimeUs: number, ignoresEvents?: boolean): void;
  /** Moves the clock to `timeUs` without blocking. Returns false, and does nothing, if anything could happen first. */
  skipUntil(timeUs: number): boolean;
  /** Calls user code; the handler must return at once. It is invoked again with `isResumed` and `callbackResult`. */
  callFunction(functionPointer: number, argumentValues: readonly number[]): void;
  readonly isResumed: boolean;
  readonly callbackResult: number;
  /** Starts empty, survives `waitUntil` and `callFunction`, and is part of snapshots. */
  readonly state: number[];

  /** For an idempotent function: this call had an effect, or its result may differ next time. */
  markChanged(): void;
  /** For an idempotent function: this result holds only before `timeUs`. */
  markValidUntil(timeUs: number): void;
  /**
   * For an idempotent function such as `millis()`: the 32-bit result only counts up. It holds before `nextTickUs`, and
   * has grown by n no sooner than `startUs + n * unitUs`.
   */
  markClockReading(startUs: number, unitUs: number, nextTickUs: number): void;

  /** Reports a warning on the calling line. The program continues. */
  warn(warning: RuntimeWarning): void;
  /** Stops the program with a `runtime-error` on the calling line. */
  fail(messageKey: string, params?: MessageParams): never;
  /** Ends the program, as C's `exit` does; the handler must return at once. */
  exit(exitCode: number): void;
}

/** The context of a hosted program's libraries. */
export interface StandardStreams {
  /** Returns the next byte of standard input, or -1 at its end. */
  readByte(): number;
  /** Pushes a byte back, to be read next. */
  unreadByte(byte: number): void;
  /** Appends a byte string to standard output. */
  writeOutput(text: string): void;
}
