import { resolve } from 'node:path';
import { APP_REDIRECT_URI, emailField } from '@quoin/contract/accounts';
import { z } from 'zod';

/** A fault in the settings, worded as the one line that an operator should see. */
export class SettingError extends Error {}

function address(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

function webAddress(example: string) {
  return address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ''));
}

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function commaList(item: z.ZodType<string>, error: string) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.length > 0 && items.every((it) => item.safeParse(it).success), error)
    .transform((items) => items.map((it) => item.parse(it)));
}

const environmentSchema = z
  .object({
    DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/quoin'),
    PORT: wholeNumber(1, 65535),
    PUBLIC_URL: webAddress('https://quoin.example.com'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, 'must be a sender such as quoin@example.com'),
    TOKEN_SECRET: z.string().min(32, 'must have 32 characters or more'),
    MEDIA_DIR: z.string(),
    ADMIN_EMAILS: commaList(emailField, 'must be email addresses with commas between them'),
    APP_DOWNLOAD_URL: webAddress('https://example.com/get-quoin').optional(),
    ASSISTANT_URL: webAddress('http://models.example.com/v1').optional(),
    ASSISTANT_MODEL: z.string().optional(),
    ASSISTANT_API_KEY: z.string().optional(),
    ASSISTANT_TIMEOUT_SECONDS: wholeNumber(1, 300).default(60),
    EXTRA_REDIRECT_URIS: commaList(z.url(), 'must be addresses with commas between them').default(
      [],
    ),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
    WORKER_THREADS: wholeNumber(2, 64).default(3),
    WORKER_MEMORY_MB: wholeNumber(64, 16_384).default(384),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
      .default('info'),
  })
  .refine((env) => !env.ASSISTANT_URL || env.ASSISTANT_MODEL, { path: ['ASSISTANT_MODEL'] });

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) {
    const faults = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${name in given ? message : 'is not set'}`;
    });
    throw new SettingError(`${faults.join('; ')}.`);
  }
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    workers: { threads: env.WORKER_THREADS, memoryMb: env.WORKER_MEMORY_MB },
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    appDownloadUrl: env.APP_DOWNLOAD_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    tokenSecret: env.TOKEN_SECRET,
    mediaDir: resolve(env.MEDIA_DIR),
    adminEmails: env.ADMIN_EMAILS,
    redirectUris: [APP_REDIRECT_URI, ...env.EXTRA_REDIRECT_URIS],
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    assistant:
      env.ASSISTANT_URL && env.ASSISTANT_MODEL
        ? {
            url: env.ASSISTANT_URL,
            model: env.ASSISTANT_MODEL,
            apiKey: env.ASSISTANT_API_KEY,
            timeoutSeconds: env.ASSISTANT_TIMEOUT_SECONDS,
          }
        : undefined,
  };
}

export type Settings = ReturnType<typeof readSettings>;
