import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const rateLimitSchema = z.coerce.number().int().positive();
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

/** The environment variables that every entry point shares; `.env.example` describes them. */
export const serverConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUSTED_PROXIES: createListSchema(proxyAddressSchema),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email({ pattern: z.regexes.html5Email }).default('wordsill@localhost'),
  MISSING_WORDS_EMAIL: z.email({ pattern: z.regexes.html5Email }).optional(),
  RECOGNITION_THREADS: z.coerce.number().int().positive().optional(),
  RECOGNITIONS_PER_MINUTE: rateLimitSchema.default(6000),
  MAIL_REQUESTS_PER_MINUTE: rateLimitSchema.default(1200),
  MAILS_PER_CLIENT_PER_HOUR: rateLimitSchema.default(500),
  MAILS_PER_RECIPIENT_PER_HOUR: rateLimitSchema.default(120),
});

export const productionConfigSchema = serverConfigSchema.extend({
  DATABASE_URL: z
    .string('must be set to a postgres:// URL')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Throws an error that names each missing or invalid variable. An empty value counts as unset. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['invalid configuration', ...lines].join('\n'));
}
