import { readSecret, writeSecret } from '@/platform/secrets';
import type { CredentialStore } from './authorized';

const KEY = 'lorrybook.credentials';

export const credentialStore: CredentialStore = {
  read: async () => JSON.parse((await readSecret(KEY)) ?? 'null'),
  write: (credentials) => writeSecret(KEY, credentials && JSON.stringify(credentials)),
};
