import type { Me } from '@lorrybook/domain/auth/calls';

const ONLY: Partial<Record<Me['publicReach'], string>> = {
  loopback: 'on the server’s own computer',
  private: 'inside your own network',
};

/** Why outsiders cannot open the links that this server hands out, if they cannot. */
export function addressLimit({
  publicUrl,
  publicReach,
}: Pick<Me, 'publicUrl' | 'publicReach'>): string | undefined {
  const where = ONLY[publicReach];
  return (
    where &&
    `${publicUrl} works only ${where}. Whoever runs the server can set PUBLIC_URL to a public address.`
  );
}
