import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { BUSY_USERS } from './busy-users';
import type { Site } from './firm';
import { freePort } from './free-port';
import { Mailbox } from './mailbox';

/** What Node is given to run the `lorrybook` command, and where. */
interface Program {
  cwd: string;
  args: string[];
}

const FROM_SOURCE: Program = {
  cwd: fileURLToPath(new URL('../../..', import.meta.url)),
  args: ['--import', 'tsx', 'server/src/cli.ts'],
};

function spawnCommand(
  { cwd, args }: Program,
  command: string[],
  environment: NodeJS.ProcessEnv
): ChildProcess {
  // Only the settings given here apply, so a drill can never reach a real database.
  const env = { PATH: process.env.PATH, TZ: 'UTC', ...BUSY_USERS, ...environment };
  return spawn(process.execPath, [...args, ...command], { cwd, env });
}

/** Runs `backup` or `restore` as an operator would. */
export async function runCommand(
  args: string[],
  environment: NodeJS.ProcessEnv,
  program = FROM_SOURCE
): Promise<{ status: number; output: string }> {
  const child = spawnCommand(program, args, environment);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (text) => {
      output += text;
    });
  const [status] = await once(child, 'close');
  return { status, output };
}

/** The server in a process of its own, which can be killed and started again at one address. */
export class ServerProcess implements Site {
  private child?: ChildProcess;
  private exited: Promise<unknown[]> = Promise.resolve([]);
  private readonly mailbox = new Mailbox();
  /** All that it has printed. */
  output = '';

  private constructor(
    readonly url: string,
    readonly environment: NodeJS.ProcessEnv,
    private readonly program: Program
  ) {}

  static async start(
    environment: NodeJS.ProcessEnv,
    program = FROM_SOURCE
  ): Promise<ServerProcess> {
    const PORT = String(await freePort());
    const server = new ServerProcess(
      `http://127.0.0.1:${PORT}`,
      {
        ...environment,
        PORT,
      },
      program
    );
    await server.start();
    return server;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  readonly codeFor = (email: string): Promise<string> => this.mailbox.codeFor(email);

  start(): Promise<void> {
    const child = spawnCommand(this.program, ['serve'], this.environment);
    this.child = child;
    this.exited = once(child, 'exit');
    return new Promise((ready, failed) => {
      const hear = (bytes: Buffer): void => {
        this.output += bytes;
        this.mailbox.hear(String(bytes));
        if (bytes.includes('is ready at')) ready();
      };
      for (const stream of [child.stdout, child.stderr]) stream?.on('data', hear);
      child.on('close', () =>
        failed(new Error(`The server did not start:\n${this.output.slice(-2000)}`))
      );
    });
  }

  /** Gives the exit status. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<unknown> {
    this.child?.kill(signal);
    return (await this.exited)[0];
  }
}
