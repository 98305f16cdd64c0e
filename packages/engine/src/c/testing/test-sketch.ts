import { AVR_LIBRARIES, type CompileOptions, compileProgram, type Library, Machine } from '..';

/** A host with one input and one output, for testing the compiler and the machine without a board. */
export interface TestHost {
  input: number;
  output: [timeUs: number, value: number][];
  pollCount: number;
  handlerPointer: number;
  finishedHandlerCount: number;
}

const TEST_LIBRARY: Library<TestHost> = {
  headers: [],
  isImplicit: true,
  functions: [
    {
      signature: 'void setHandler(void (*handler)())',
      run: (call, host) => void (host.handlerPointer = call.getNumber(0)),
    },
    {
      signature: 'void writeOutput(long value)',
      run: (call, host) => void host.output.push([call.timeUs, call.getNumber(0)]),
    },
    {
      signature: 'int readInput()',
      costUs: 4,
      isIdempotent: true,
      run(_call, host) {
        host.pollCount++;
        return host.input;
      },
    },
    {
      signature: 'unsigned long millis()',
      costUs: 1,
      isIdempotent: true,
      run(call, host) {
        const timeMs = Math.floor(call.timeUs / 1000);
        call.markClockReading(timeMs * 1000, 1000, (timeMs + 1) * 1000);
        host.pollCount++;
        return timeMs;
      },
    },
    {
      signature: 'unsigned long micros()',
      costUs: 3,
      isIdempotent: true,
      run(call, host) {
        const timeUs = Math.floor(call.timeUs / 4) * 4;
        call.markClockReading(timeUs, 1, timeUs + 4);
        host.pollCount++;
        return timeUs;
      },
    },
    {
      signature: 'void delay(unsigned long durationMs)',
      run(call) {
        if (!call.isResumed) call.state[0] = call.timeUs + call.getNumber(0) * 1000;
        if (call.timeUs < call.state[0]) call.waitUntil(call.state[0]);
      },
    },
  ],
};

const LIBRARIES = [...AVR_LIBRARIES.map((library) => ({ ...library, isImplicit: true })), TEST_LIBRARY];

/** Line 1 holds `globals`, line 2 `setup` and line 3 `loop`, unless they contain line breaks. */
export function compileSketch(
  globals: string,
  setup = '',
  loop = '',
  fixedCost?: CompileOptions<TestHost>['fixedCost'],
) {
  const source = `${globals}\nvoid setup() { ${setup} }\nvoid loop() { ${loop} }`;
  return compileProgram(source, { profile: 'sketch', libraries: LIBRARIES, fixedCost });
}

export function startSketch(...args: Parameters<typeof compileSketch>) {
  const { program, diagnostics } = compileSketch(...args);
  if (!program) throw new Error(`The sketch does not compile: ${JSON.stringify(diagnostics)}`);
  const host: TestHost = { input: 0, output: [], pollCount: 0, handlerPointer: 0, finishedHandlerCount: 0 };
  const interruptSource = {
    enterHandler: () => ({ functionPointer: host.handlerPointer, costCycles: 80 }),
    leaveHandler: () => host.finishedHandlerCount++,
  };
  return {
    program,
    host,
    machine: new Machine(program, host, { interruptSource }),
    getValues: () => host.output.map(([, value]) => value),
  };
}
