import { Unlink } from '@icons/Unlink';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { Banner } from '@/components/kit';
import { addressLimit } from '@/features/account/address-limit';

/** Goes beside a link that is about to be handed out. A server with a public address shows nothing. */
export function AddressNote({ title }: { title: string }): ReactNode {
  const limit = addressLimit(useMe());
  return limit ? <Banner icon={Unlink} title={title} message={limit} /> : null;
}
