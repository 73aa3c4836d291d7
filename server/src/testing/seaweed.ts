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

interface Seaweed {
  /** A value for `S3_URL`. */
  url: string;
  start(): Promise<void>;
  stop(): Promise<void>;
  remove(): Promise<void>;
}

async function loopbackFlags(s3Port: number): Promise<string[]> {
  const flags = [
    '-dir=.',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
  ];
  flags.push('-s3', '-s3.config=s3.json', `-s3.port=${s3Port}`, '-s3.port.iceberg=0');
  flags.push('-master.volumeSizeLimitMB=64', '-volume.max=40');
  for (const part of ['master', 'volume', 'filer', 's3']) {
    if (part !== 's3') flags.push(`-${part}.port=${await freePort()}`);
    flags.push(`-${part}.port.grpc=${await freePort()}`);
  }
  return flags;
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
  const flags = await loopbackFlags(port);
  const client = new AwsClient({
    accessKeyId: 'tester',
    secretAccessKey: 'se/cret',
    service: 's3',
    retries: 0,
  });
  const put = (path: string, body?: string): Promise<Response | undefined> =>
    client
      .fetch(`http://127.0.0.1:${port}/${path}`, { method: 'PUT', body })
      .catch(() => undefined);

  const store: Seaweed = {
    url: `http://tester:se%2Fcret@127.0.0.1:${port}/pods`,
    async start() {
      const weed = spawn(findSeaweed() ?? 'weed', ['server', ...flags], {
        cwd: folder,
        stdio: 'ignore',
      });
      const exited = once(weed, 'exit');
      store.stop = async () => {
        weed.kill('SIGKILL');
        await exited;
      };
      for (let tries = 0; tries < 240; tries++) {
        await put('pods');
        if ((await put('pods/ready', 'ready'))?.ok) return;
        await sleep(500);
      }
      await store.remove();
      throw new Error('SeaweedFS did not start');
    },
    async stop() {},
    async remove() {
      await store.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  await store.start();
  return store;
}
