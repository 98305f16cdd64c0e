// Usage: npm run content:check -- [--mutants] [--json] [--only TEXT]... [DIRECTORY...]
//        npm run content:build
import { parseArgs } from 'node:util';
import { writeBundledCircuits, writeContentBundle } from './content-bundle';
import { countContent } from './content-counts';
import { ContentError } from './content-error';
import { checkContent, listMutationTasks, loadContent } from './content-loader';
import { checkMutants } from './mutation/mutation-check';

const ACCEPT_HELP =
  'Strengthen the tests. List a mutant that is a right answer beside wrong: accept: { REASON: [NAME] }';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    json: { type: 'boolean' },
    mutants: { type: 'boolean' },
    only: { type: 'string', multiple: true },
    'output-directory': { type: 'string' },
  },
});
const directories = positionals.length > 0 ? positionals : ['content'];

async function runCommand(): Promise<void> {
  const outputDirectory = options['output-directory'];
  if (outputDirectory) {
    writeBundledCircuits(directories, outputDirectory);
    return writeContentBundle(loadContent(directories), outputDirectory);
  }

  const content = checkContent(directories, options.only);
  const report = options.mutants ? await checkMutants(listMutationTasks(directories, options.only)) : undefined;
  const counts = { ...countContent(content.en), ...report?.counts };
  const problems = report?.problems ?? [];
  const heading = problems.length > 0 ? 'The mutation check failed.' : 'The content is valid.';
  const countLines = Object.entries(counts).map(([name, count]) => `  ${name}: ${count}`);
  console.log(options.json ? JSON.stringify(counts) : [heading, ...countLines].join('\n'));
  if (problems.length > 0) throw new ContentError([...problems, ACCEPT_HELP]);
}

try {
  await runCommand();
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
