import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Validates environment variables. One that is set but empty counts as not set. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `The setting ${issue.path.join('.')} is wrong: ${issue.message}`).join('\n'));
}

const address = (protocol: RegExp, example: string): z.ZodURL => z.url({ protocol, error: `expected an address such as ${example}` });

const settings = z.object({
  PORT: z.coerce.number({ error: 'expected a number' }).int().min(0).max(65_535).default(3000),
  HOST: z.string().trim().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('padel-scoring-social', { suffix: '' }).data),
  PUBLIC_URL: address(/^https?$/, 'https://padel.example.org')
    .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'must have no path')
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected an address such as postgres://padel@localhost/padel')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.coerce.number({ error: 'expected the number of proxies' }).int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  APP_ID: z.string().default('org.example.padelscoring'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i, 'expected a SHA-256 fingerprint with colons')
    .optional(),
});

export type Config = {
  port: number;
  host: string;
  dataDir: string;
  publicUrl?: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  trustedProxies: number;
  logLevel: string;
  nativeApp: { id: string; appleTeamId?: string; androidFingerprint?: string };
  demo: boolean;
  /** For a feature's own settings, through `readSettings`. */
  env: Environment;
};

export function loadConfig(env: Environment): Config {
  const values = readSettings(settings, env);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    publicUrl: values.PUBLIC_URL && new URL(values.PUBLIC_URL).origin,
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    trustedProxies: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    nativeApp: { id: values.APP_ID, appleTeamId: values.APPLE_TEAM_ID, androidFingerprint: values.ANDROID_CERT_SHA256?.toUpperCase() },
    demo: false,
    env,
  };
}
