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
    const code = this.codes.get(email);
    if (!code) throw new Error(`No code was sent to ${email}`);
    return code;
  };
}
