import { reachOf } from './network';
import type { Settings } from './settings';

/** What would put users at risk on a server that others can reach, each with its fix. */
export function unsafeChoices({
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
