import { setTimeout as sleep } from 'node:timers/promises';

/** Remembers the last sign-in code sent to each address, from the lines that the server prints. */
export class Mailbox {
  private readonly codes = new Map<string, string>();

  readonly hear = (lines: string): void => {
    for (const [, email = '', code = ''] of lines.matchAll(
      /^Mail to (\S+): (\d{6}) /gm
    )) {
      this.codes.set(email, code);
    }
  };

  readonly codeFor = async (email: string): Promise<string> => {
    // From another process, the line may come just after the answer to the call.
    for (let tries = 0; tries < 50 && !this.codes.has(email); tries++) await sleep(20);
    const code = this.codes.get(email);
    if (!code) throw new Error(`No code was sent to ${email}`);
    return code;
  };
}
