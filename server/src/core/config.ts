import { z } from 'zod';
import { CommandError } from './errors';

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges');
const originSchema = z
  .url({ protocol: /^https?$/, error: 'must list origins such as https://app.example.com' })
  .transform((url) => new URL(url).origin);

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  return z.coerce.number(`must be an integer from ${minimum} to ${maximum}`).int().min(minimum).max(maximum);
}

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be set to postgres://USER:PASSWORD@HOST:PORT/NAME',
    }),
    DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(10),
    PORT: createIntegerSchema(0, 65535).default(3000),
    HOST: z.string().default('0.0.0.0'),
    TRUSTED_PROXIES: listSchema.pipe(z.array(addressSchema)).optional(),
    CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    host: variables.HOST,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
  }));
export type Config = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. The error names variables but not their values, which may hold a password. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new CommandError(`Invalid configuration:\n${lines.join('\n')}`);
}
