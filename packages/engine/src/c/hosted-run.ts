import type { Diagnostic, MessageParams } from '../diagnostics';
import { decodeByteString, encodeByteString } from './byte-string';
import { compileProgram, type CompileResult } from './compile';
import { HOSTED_LIBRARIES } from './library';
import { Machine } from './machine/machine';
import { CYCLES_PER_US } from './machine/opcodes';
import type { Program } from './machine/program';
import type { StandardStreams } from './native-library';
import { decodeLine, type SourceFile } from './syntax';

export type HostedStatus = 'running' | 'completed' | 'stopped';

const MAX_STATEMENT_MILLIONS = 20;
const MAX_OUTPUT_MEGABYTES = 1;
const MAX_STATEMENT_COUNT = MAX_STATEMENT_MILLIONS * 1_000_000;
const MAX_OUTPUT_BYTE_COUNT = MAX_OUTPUT_MEGABYTES * 1024 * 1024;

/** Compiles a C program with `main`. */
export function compileHosted(source: string, files?: readonly SourceFile[]): CompileResult<StandardStreams> {
  return compileProgram(source, { profile: 'hosted', libraries: HOSTED_LIBRARIES, files });
}

/** One run of a `main` program, in slices so that the caller stays responsive. */
export class HostedRun {
  /** The mistakes that only the run could show, such as an `uninitialized-variable` on one path. One for each line. */
  readonly warnings: Diagnostic[] = [];
  private readonly machine: Machine<StandardStreams>;
  private outputBytes = '';
  private limitError: Diagnostic | null = null;

  constructor(
    private readonly program: Program<StandardStreams>,
    input = '',
  ) {
    const inputBytes = encodeByteString(input);
    const unreadBytes: number[] = [];
    let inputIndex = 0;
    const streams: StandardStreams = {
      readByte: () => unreadBytes.pop() ?? (inputIndex < inputBytes.length ? inputBytes.charCodeAt(inputIndex++) : -1),
      unreadByte: (byte) => void unreadBytes.push(byte),
      writeOutput: (text) => this.appendOutput(text),
    };
    this.machine = new Machine(program, streams, {
      onWarning: (warning) => {
        if (!this.warnings.some(({ file, line }) => file === warning.file && line === warning.line)) {
          this.warnings.push(warning);
        }
      },
    });
  }

  get output(): string {
    return decodeByteString(this.outputBytes);
  }

  /** The low byte of what `main` returned, as a shell reports it; null unless the run completed. */
  get exitCode(): number | null {
    const { exitCode } = this.machine;
    return exitCode === null || this.limitError ? null : exitCode & 0xff;
  }

  /** The error that stopped the run, if any. */
  get diagnostics(): Diagnostic[] {
    const error = this.limitError ?? this.machine.error;
    return error ? [error] : [];
  }

  /** Runs up to `statementCount` more statements. */
  resume(statementCount = MAX_STATEMENT_COUNT): HostedStatus {
    const { machine } = this;
    if (this.limitError) return 'stopped';
    const status = machine.run(
      Math.min(this.getStatementCount() + statementCount, MAX_STATEMENT_COUNT) / CYCLES_PER_US,
    );
    if (status === 'running' && this.getStatementCount() >= MAX_STATEMENT_COUNT) {
      this.stopAtLimit('loop-timeout', 'runtime:statementLimit', { limit: MAX_STATEMENT_MILLIONS });
    }
    if (this.diagnostics.length > 0) return 'stopped';
    return status === 'finished' ? 'completed' : 'running';
  }

  private getStatementCount(): number {
    return this.machine.timeUs * CYCLES_PER_US;
  }

  private appendOutput(text: string): void {
    const freeByteCount = MAX_OUTPUT_BYTE_COUNT - this.outputBytes.length;
    this.outputBytes += text.slice(0, freeByteCount);
    if (text.length > freeByteCount) {
      this.stopAtLimit('runtime-error', 'runtime:outputLimit', { limit: MAX_OUTPUT_MEGABYTES });
    }
  }

  private stopAtLimit(code: Diagnostic['code'], messageKey: string, params: MessageParams): void {
    this.limitError ??= {
      code,
      severity: 'error',
      messageKey,
      params,
      ...decodeLine(this.program.files, this.machine.line),
    };
    this.machine.shortenRun(0);
  }
}
