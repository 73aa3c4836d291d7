import { KeyRound } from '@icons/KeyRound';
import { callUrl } from '@lorrybook/domain/api/url';
import { partnerCalls, type SavedPartner } from '@lorrybook/domain/partners/calls';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { AddressNote } from '@/components/account/AddressNote';
import { Banner, Button, Sheet } from '@/components/kit';
import { CopyRows } from './CopyRows';

interface SecretSheetProps {
  partner: SavedPartner;
  onClose: () => void;
}

export function SecretSheet({ partner, onClose }: SecretSheetProps): ReactNode {
  const { publicUrl } = useMe();
  const address = callUrl(partnerCalls.sendEvent, { params: { id: partner.id } });
  const details = { Address: publicUrl + address, Secret: partner.secret ?? '' };
  return (
    <Sheet title="Connection details" onClose={onClose}>
      <Banner
        icon={KeyRound}
        title="The secret is shown only this once"
        message={`Give both of these to ${partner.name}. If the secret is lost, replace it.`}
      />
      <AddressNote title="No partner can reach this address" />
      <CopyRows values={details} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
