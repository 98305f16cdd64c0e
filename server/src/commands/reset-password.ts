import { emailSchema } from '@blinkbench/contracts/api';
import { runCommand } from '../core/command';
import { parseConfig } from '../core/config';
import { CommandError } from '../core/errors';
import { runWithDatabase } from '../db/database';
import { resetPassword } from '../services/account.service';

await runCommand(async () => {
  const [emailArgument, ...extraArguments] = process.argv.slice(2);
  const email = emailSchema.safeParse(emailArgument).data;
  if (!email || extraArguments.length > 0) throw new CommandError('Usage: npm run reset-password -- EMAIL');
  const { databaseUrl } = parseConfig(process.env);
  const password = await runWithDatabase(databaseUrl, (database) => resetPassword(database, email));
  if (!password) throw new CommandError(`No account has the e-mail ${email}`);
  console.log(`Signed ${email} out on every device. New password: ${password}`);
});
