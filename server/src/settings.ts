import { resolve } from 'node:path';
import { z } from 'zod';
import { isAddressList } from './network';
import { unsafeChoices } from './unsafe-settings';

const PORT_RANGE = 'Use a whole number up to 65535';

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `Write it like ${example}` });

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RANGE)
    .int(PORT_RANGE)
    .min(0, PORT_RANGE)
    .max(65_535, PORT_RANGE)
    .default(4000),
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
  S3_URL: url(
    /^https?$/,
    'https://key:secret@s3.example.com/bucket?region=ap-south-1'
  ).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      isAddressList,
      'List the addresses of your proxies, like 10.0.0.5,10.0.1.0/24'
    )
    .optional(),
  PING_DAYS: z.coerce.number('Use a number of days').int().min(1).max(36_500).optional(),
  CALLS_PER_MINUTE: z.coerce.number('Use a number of calls').int().min(1).default(6000),
  PROCESSES: z.coerce.number('Use a number of processes').int().min(1).max(64).default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export type Settings = z.output<typeof environmentSchema>;

/** A reason not to start, which the person at the terminal can put right. */
export class SetupError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  const faults = error
    ? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)
    : unsafeChoices(data);
  if (!data || faults.length > 0) throw new SetupError(faults.join('\n'));
  return data;
}
