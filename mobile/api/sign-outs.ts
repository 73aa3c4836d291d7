import { authCalls } from '@lorrybook/domain/auth/calls';
import { readSecret, writeSecret } from '@/platform/secrets';
import { send } from './client';

/** The refresh tokens of sessions that ended here, until the server has heard of it. */
const KEY = 'lorrybook.sign-outs';

async function unsent(): Promise<string[]> {
  return JSON.parse((await readSecret(KEY)) ?? '[]');
}

function keep(tokens: string[]): Promise<void> {
  return writeSecret(KEY, tokens.length > 0 ? JSON.stringify(tokens) : null);
}

export async function noteSignOut(refreshToken: string): Promise<void> {
  await keep([...(await unsent()), refreshToken]);
}

export async function sendSignOuts(): Promise<void> {
  try {
    for (const refreshToken of await unsent()) {
      await send(authCalls.revoke, { body: { refreshToken } });
      await keep((await unsent()).filter((token) => token !== refreshToken));
    }
  } catch {
    // They are sent again when the app next opens or reconnects.
  }
}
