import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CompileError, runInTemporaryDirectory, runProcess } from './process';

/** Makes an Arm host agree with x86-64. */
const PORTABILITY_FLAGS = ['-fsigned-char', '-ffp-contract=off'];

export interface ProgramTrace {
  status: 'completed';
  serial: string;
  exitCode: number;
}

/** Compiles a `main` program with gcc and runs it. Throws `CompileError` if gcc rejects it. */
export function runWithGcc(source: string, stdin = '', compilerFlags: readonly string[] = []): Promise<ProgramTrace> {
  return runInTemporaryDirectory(async (directory) => {
    const sourcePath = path.join(directory, 'main.c');
    const executablePath = path.join(directory, 'main');
    await writeFile(sourcePath, source);
    const build = await runProcess('gcc', [
      '-w',
      ...PORTABILITY_FLAGS,
      ...compilerFlags,
      sourcePath,
      '-o',
      executablePath,
      '-lm',
    ]);
    if (build.exitCode !== 0) throw new CompileError(build.stderr);
    const { stdout, exitCode } = await runProcess(executablePath, [], stdin);
    return { status: 'completed', serial: stdout, exitCode };
  });
}
