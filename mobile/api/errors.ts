const MESSAGES = {
  offline: 'This needs a connection',
  busy: 'The server is busy. Try again.',
  signedOut: 'Sign in again to continue',
};

/** The call got no verdict. It may or may not have been stored, and is safe to send again. */
export class Unreachable extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    detail: string = MESSAGES[reason]
  ) {
    super(detail);
  }
}
