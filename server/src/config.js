import { z } from 'zod';
import { DEFAULT_RATE_LIMITS } from './rate-limits/service.js';

export const DEFAULT_PORT = 3000;
export const DEFAULT_WORKER_CONCURRENCY = 2;
const MIN_TOKEN_SECRET_LENGTH = 32;

/** A startup failure that the operator can fix. Its message is printed, so it must not contain a secret. */
export class ConfigError extends Error {
  name = 'ConfigError';
}

const requiredSchema = z.string('is not set');
const integerSchema = z.coerce.number('must be a number').int().nonnegative();
const portSchema = integerSchema.max(65535);
/** Fastify rejects a range that contains every address. */
const cidrSchema = z.union([z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'), 'must not contain /0');
const netmaskRangeSchema = z.templateLiteral([z.ipv4(), '/', z.ipv4()]);
const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), cidrSchema, netmaskRangeSchema],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(proxySchema));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: requiredSchema.pipe(z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export const workerSettingsSchema = databaseSettingsSchema.extend({
  WORKER_CONCURRENCY: integerSchema.min(1).default(DEFAULT_WORKER_CONCURRENCY),
});

export const apiSettingsSchema = databaseSettingsSchema
  .extend({
    TOKEN_SECRET: requiredSchema.min(
      MIN_TOKEN_SECRET_LENGTH,
      `must have ${MIN_TOKEN_SECRET_LENGTH} characters or more`,
    ),
    SMTP_HOST: requiredSchema,
    SMTP_PORT: portSchema.default(587),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    MAIL_FROM: requiredSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(DEFAULT_PORT),
    TRUST_PROXY: proxyListSchema.default(['loopback']),
    WORKER_CONCURRENCY: integerSchema.default(DEFAULT_WORKER_CONCURRENCY),
    REQUESTS_PER_IP_PER_MINUTE: integerSchema.min(1).default(DEFAULT_RATE_LIMITS.requestsPerIpPerMinute),
    CODES_PER_IP_PER_HOUR: integerSchema.min(1).default(DEFAULT_RATE_LIMITS.codesPerIpPerHour),
  })
  .refine((settings) => Boolean(settings.SMTP_USER) === Boolean(settings.SMTP_PASSWORD), {
    path: ['SMTP_USER'],
    error: 'and SMTP_PASSWORD must be set together',
  });

/** Returns the settings of `schema`, or throws a ConfigError that names every invalid one. Empty values are unset. */
export function readSettings(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: settings, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!error) return settings;
  const errorMessages = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
  throw new ConfigError(`Invalid settings: ${errorMessages.join('; ')}`);
}
