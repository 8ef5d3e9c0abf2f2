import { z } from 'zod';

export class ConfigError extends Error {
  override name = 'ConfigError';
}

const createCountField = (defaultValue: number, minimum = 1) =>
  z.coerce.number().int().min(minimum).default(defaultValue);

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be comma-separated IP addresses or CIDR ranges',
});

export const serverConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, { error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: createCountField(10),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The proxies that may set X-Forwarded-For. The default suits the default `HOST`. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .pipe(z.array(addressRangeSchema))
    .default(['127.0.0.1', '::1']),
  TOKEN_REQUESTS_PER_MINUTE: createCountField(600),
  ADDRESS_REQUESTS_PER_MINUTE: createCountField(3000),
  /** Per address, and low, because each Google proof counts against the app's API quota. */
  VERIFICATIONS_PER_MINUTE: createCountField(60),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Throws a `ConfigError` that names each missing or invalid variable. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] === undefined ? `${name} is not set` : `${name}: ${message}`;
  });
  throw new ConfigError(lines.join('\n'));
}
