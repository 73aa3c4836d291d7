import { Copy } from '@icons/Copy';
import { KeyRound } from '@icons/KeyRound';
import { callUrl } from '@lorrybook/domain/api/url';
import { partnerCalls, type SavedPartner } from '@lorrybook/domain/partners/calls';
import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { AddressNote } from '@/components/account/AddressNote';
import {
  Banner,
  Button,
  Group,
  Pill,
  Sheet,
  useAction,
  ValueRow,
} from '@/components/kit';
import { copyText } from '@/platform/share-text';

interface SecretSheetProps {
  partner: SavedPartner;
  onClose: () => void;
}

export function SecretSheet({ partner, onClose }: SecretSheetProps): ReactNode {
  const { publicUrl } = useMe();
  const copy = useAction(copyText);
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
      <Group>
        {Object.entries(details).map(([label, text]) => (
          <ValueRow
            key={label}
            label={label}
            detail={text}
            trailing={
              <Pill
                icon={Copy}
                label={`Copy ${label.toLowerCase()}`}
                onPress={() => copy.run(text)}
              />
            }
          />
        ))}
      </Group>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
