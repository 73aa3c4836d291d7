import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { findProgram } from './find-program';
import { freePort } from './free-port';

export const findSeaweed = (): string | undefined => findProgram(['weed']);

export interface Seaweed {
  /** A value for `S3_URL`. */
  url: string;
  stop(): Promise<void>;
}

/** A throwaway S3-compatible store on loopback, which checks signatures, with one bucket. */
export async function startSeaweed(): Promise<Seaweed> {
  const folder = mkdtempSync(join(tmpdir(), 'lorrybook-seaweed-'));
  const credentials = [{ accessKey: 'tester', secretKey: 'se/cret' }];
  const identities = [
    { name: 'tester', credentials, actions: ['Admin', 'Read', 'Write'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const port = await freePort();
  const flags = [
    '-dir=.',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-s3',
    '-s3.config=s3.json',
  ];
  flags.push(
    `-s3.port=${port}`,
    '-master.volumeSizeLimitMB=64',
    '-volume.max=20',
    '-master.telemetry=false'
  );
  flags.push('-s3.port.iceberg=0');
  for (const part of ['master.port', 'volume.port', 'filer.port'])
    flags.push(`-${part}=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3'])
    flags.push(`-${part}.port.grpc=${await freePort()}`);
  const weed = spawn(findSeaweed() ?? 'weed', ['server', ...flags], {
    cwd: folder,
    stdio: 'ignore',
  });
  const exited = once(weed, 'exit');
  const stop = async (): Promise<void> => {
    weed.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  };
  const client = new AwsClient({
    accessKeyId: 'tester',
    secretAccessKey: 'se/cret',
    service: 's3',
  });
  for (let tries = 0; tries < 240; tries++) {
    const made = await client
      .fetch(`http://127.0.0.1:${port}/pods`, { method: 'PUT' })
      .catch(() => undefined);
    if (made?.ok) return { url: `http://tester:se%2Fcret@127.0.0.1:${port}/pods`, stop };
    await sleep(500);
  }
  await stop();
  throw new Error('SeaweedFS did not start');
}
