import { faultText } from '@lorrybook/domain/language/translate';

const MESSAGES = {
  offline: faultText('This needs a connection'),
  busy: faultText('The server is busy. Try again.'),
  signedOut: faultText('Sign in again to continue'),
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

/** A write left, and no answer came back. */
export class Unanswered extends Unreachable {
  constructor() {
    super(
      'offline',
      faultText('No answer came, so this may have been saved. Retry to make sure.')
    );
  }
}

/** Our own server answered with a 5xx. */
export class ServerFault extends Unreachable {
  constructor(detail?: string) {
    super('busy', detail);
  }
}

/** Our own server answered with a 429, and perhaps said how long to stay away. */
export class TooManyCalls extends Unreachable {
  constructor(
    detail: string | undefined,
    readonly retryAfterMs: number
  ) {
    super('busy', detail);
  }
}
