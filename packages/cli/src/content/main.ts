// Usage: npm run content:check -- [--json] [--only TEXT] [DIRECTORY...]
//        npm run content:build
import { parseArgs } from 'node:util';
import { writeContentBundle } from './content-bundle';
import { countContent } from './content-counts';
import { ContentError } from './content-error';
import { checkContent, loadContent } from './content-loader';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { json: { type: 'boolean' }, only: { type: 'string' }, 'output-directory': { type: 'string' } },
});
const directories = positionals.length > 0 ? positionals : ['content'];

function runCommand(): void {
  const outputDirectory = options['output-directory'];
  if (outputDirectory) return writeContentBundle(loadContent(directories), outputDirectory);

  const counts = countContent(checkContent(directories, options.only).en);
  const countLines = Object.entries(counts).map(([name, count]) => `  ${name}: ${count}`);
  console.log(options.json ? JSON.stringify(counts) : ['The content is valid.', ...countLines].join('\n'));
}

try {
  runCommand();
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
