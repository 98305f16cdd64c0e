import { DrizzleQueryError } from 'drizzle-orm';
import { CommandError, redactError } from './errors';

/** Runs a command line entry point, and turns its failure into a message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (error instanceof CommandError) console.error(error.message);
    else console.error(error instanceof DrizzleQueryError ? redactError(error) : error);
    process.exitCode = 1;
  }
}
