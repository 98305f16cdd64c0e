import { parseArgs } from 'node:util';
import { formatReport } from './report';
import { simulateFile } from './simulate-file';
import { FileOpenError } from './source-files';

const USAGE = `Usage: npm run -s simulate -- [--json] [--infer-circuit] FILE...

Runs .circuit.json, .ino (on a bare Uno) and .c files, each with the optional NAME.input.json beside it.

  --json           print one JSON line per file instead of a report
  --infer-circuit  run each .ino file on the circuit that the app would propose for it
  --help           print this text`;

const FILE_ERROR_EXIT_CODE = 1;
const USAGE_ERROR_EXIT_CODE = 2;

function simulateFiles(files: string[], isJson: boolean, infersCircuit: boolean): number {
  let exitCode = 0;
  for (const file of files) {
    try {
      const result = simulateFile(file, { infersCircuit });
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
  const { json, help, 'infer-circuit': inferCircuit, ...unknownOptions } = values;
  if (help) {
    console.log(USAGE);
    return 0;
  }
  const [unknownOption] = Object.keys(unknownOptions);
  if (unknownOption === undefined && positionals.length > 0) {
    return simulateFiles(positionals, json !== undefined, inferCircuit !== undefined);
  }
  console.error(unknownOption === undefined ? USAGE : `Unknown option: ${unknownOption}\n${USAGE}`);
  return USAGE_ERROR_EXIT_CODE;
}

// npm starts a script in the project's root, but the arguments are relative to where the user typed the command.
process.chdir(process.env.INIT_CWD ?? '.');
process.exitCode = runCommand();
