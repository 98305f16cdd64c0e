import { parseArgs } from 'node:util';
import { formatReport } from './report';
import type { RunOptions } from './run-project';
import { simulateFile } from './simulate-file';
import { FileOpenError } from './source-files';

const USAGE = `Usage: npm run -s simulate -- [--json] [--infer-circuit] [--repair] FILE...

Runs .circuit.json, .ino (on a bare Uno), .c and .zip files and Wokwi's diagram.json,
each with the optional NAME.input.json beside it.

  --json           print one JSON line per file instead of a report
  --infer-circuit  run each .ino file on the circuit that the app would propose for it
  --repair         add the resistors and power wires that a Wokwi project lacks
  --help           print this text`;

const FILE_ERROR_EXIT_CODE = 1;
const USAGE_ERROR_EXIT_CODE = 2;

function simulateFiles(files: string[], isJson: boolean, options: RunOptions): number {
  let exitCode = 0;
  for (const file of files) {
    try {
      const result = simulateFile(file, options);
      console.log(isJson ? JSON.stringify(result) : formatReport(result));
    } catch (error) {
      if (!(error instanceof FileOpenError)) throw error;
      console.error(error.message);
      exitCode = FILE_ERROR_EXIT_CODE;
    }
  }
  return exitCode;
}

function runCommand(): number {
  const { values, positionals } = parseArgs({ strict: false, options: { help: { type: 'boolean', short: 'h' } } });
  const { json, help, repair, 'infer-circuit': inferCircuit, ...unknownOptions } = values;
  if (help) {
    console.log(USAGE);
    return 0;
  }
  const [unknownOption] = Object.keys(unknownOptions);
  if (unknownOption === undefined && positionals.length > 0) {
    const options = { infersCircuit: inferCircuit !== undefined, appliesRepairs: repair !== undefined };
    return simulateFiles(positionals, json !== undefined, options);
  }
  console.error(unknownOption === undefined ? USAGE : `Unknown option: ${unknownOption}\n${USAGE}`);
  return USAGE_ERROR_EXIT_CODE;
}

// npm starts a script in the project's root, but the arguments are relative to where the user typed the command.
process.chdir(process.env.INIT_CWD ?? '.');
process.exitCode = runCommand();
