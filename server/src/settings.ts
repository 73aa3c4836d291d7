import { resolve } from 'node:path';
import { z } from 'zod';

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `Write it like ${example}` });

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('Use a number').int().min(0).max(65_535).default(4000),
  PUBLIC_URL: url(/^https?$/, 'https://cargo.example.com')
    .overwrite((address) => address.replace(/\/+$/, ''))
    .optional(),
  DATA_DIR: z
    .string()
    .default('./.data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Write it like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export type Settings = z.output<typeof environmentSchema>;

/** A reason not to start, which the person at the terminal can put right. */
export class SetupError extends Error {}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;

function unsafeChoices({ HOST, PUBLIC_URL, SMTP_URL, TRUST_PROXY }: Settings): string[] {
  const publicHost = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : HOST;
  if (LOOPBACK.test(HOST) && LOOPBACK.test(publicHost) && !TRUST_PROXY) return [];
  return SMTP_URL
    ? []
    : ['SMTP_URL: a server that others can reach must mail its sign-in codes. Set it.'];
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  const faults = error
    ? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)
    : unsafeChoices(data);
  if (!data || faults.length > 0) throw new SetupError(faults.join('\n'));
  return data;
}
