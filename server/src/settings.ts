import { resolve } from 'node:path';
import { z } from 'zod';
import { isAddressList, reachOf } from './network';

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
    .overwrite((address) => address.replace(/(?<!\/)\/+$/, ''))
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
  SIGN_UP_EMAILS: z
    .string()
    .transform((list) => list.split(',').map((each) => each.trim().toLowerCase()))
    .refine(
      (list) => list.every((each) => z.email().safeParse(`x${each}`).success),
      'List addresses or domains, like owner@example.com,@example.in'
    )
    .optional(),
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

/** What would put users at risk on a server that others can reach, each with its fix. */
function unsafeChoices({
  DATABASE_URL,
  HOST,
  PROCESSES,
  PUBLIC_URL,
  SMTP_URL,
  S3_URL,
  TRUST_PROXY,
}: Settings): string[] {
  const address = PUBLIC_URL ? new URL(PUBLIC_URL) : undefined;
  const listens = reachOf(HOST);
  const advertised = address ? reachOf(address.hostname) : listens;
  const isOpen = listens !== 'loopback' || advertised !== 'loopback' || TRUST_PROXY;
  const isPlainOnInternet = (url: URL | undefined): boolean =>
    url?.protocol === 'http:' && reachOf(url.hostname) === 'public';
  const choices: [unsafe: unknown, fix: string][] = [
    [
      isOpen && !SMTP_URL,
      'SMTP_URL: a server that others can reach must mail its sign-in codes. Set it, or try `npm run phone`.',
    ],
    [
      !address && listens === 'public',
      'PUBLIC_URL: set it to the address that users open. It is printed on labels.',
    ],
    [
      isPlainOnInternet(address),
      'PUBLIC_URL: use https, through a TLS proxy. Over http, anyone on the way can read tokens.',
    ],
    [
      address?.protocol === 'https:' && listens !== 'loopback' && !TRUST_PROXY,
      "TRUST_PROXY: set it to your TLS proxy's address, or all users will share one rate limit.",
    ],
    [
      isPlainOnInternet(S3_URL ? new URL(S3_URL) : undefined),
      'S3_URL: use https for a store outside your own network.',
    ],
    [
      PROCESSES > 1 && !DATABASE_URL,
      'PROCESSES: the embedded database serves one process. Set DATABASE_URL to run more.',
    ],
  ];
  return choices.filter(([unsafe]) => unsafe).map(([, fix]) => fix);
}
