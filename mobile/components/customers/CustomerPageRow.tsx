import { Globe } from '@icons/Globe';
import { Link } from '@icons/Link';
import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import type { Party } from '@lorrybook/domain/parties/calls';
import { type ReactNode, useState } from 'react';
import { endCustomerLink, makeCustomerLink } from '@/actions/customers';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import {
  Body,
  Button,
  confirm,
  LinkRow,
  Loaded,
  Row,
  Sheet,
  toastDone,
  useAction,
} from '@/components/kit';
import { LinkWarnings } from './LinkWarnings';
import { MessageToSend } from './MessageToSend';

function CustomerPageSheet({
  party,
  onClose,
}: {
  party: Party;
  onClose: () => void;
}): ReactNode {
  const { company } = useMe();
  const link = useCall(
    customerLinkCalls.read,
    { params: { id: party.id } },
    { saved: false }
  );
  const mayEnd = (action: string): Promise<boolean> =>
    confirm({
      title: `${action}?`,
      message: `The link that ${party.name} has now will stop working.`,
      action,
      danger: true,
    });
  const make = useAction(() => makeCustomerLink(party.id));
  const replace = useAction(async () => {
    if (!(await mayEnd('Replace the link'))) return;
    await makeCustomerLink(party.id);
    toastDone('Link replaced. Send them the new one');
  });
  const end = useAction(async () => {
    if (!(await mayEnd('End the link'))) return;
    await endCustomerLink(party.id);
    toastDone('Link ended');
  });
  return (
    <Sheet title="Customer’s page" onClose={onClose}>
      <LinkWarnings />
      <Loaded query={link}>
        {({ url }) =>
          url ? (
            <>
              <MessageToSend
                message={`Your shipments, PODs, bills and statement with ${company.name}: ${url}`}
                url={url}
                phone={party.phone}
                note="Anyone who has the link sees this party’s shipments and account."
              />
              <Row gap="$near" flexWrap="wrap">
                <Button
                  grow
                  kind="secondary"
                  label="Replace link"
                  busy={replace.busy}
                  onPress={replace.run}
                />
                <Button
                  grow
                  kind="danger"
                  label="End link"
                  busy={end.busy}
                  onPress={end.run}
                />
              </Row>
            </>
          ) : (
            <>
              <Body>
                One link shows {party.name} their shipments, PODs, bills and statement,
                with no account. It shows prices only where they pay.
              </Body>
              <Button
                icon={Link}
                label="Make a link"
                busy={make.busy || link.isFetching}
                onPress={make.run}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}

export function CustomerPageRow({ party }: { party: Party }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow icon={Globe} label="Customer’s page" onPress={() => setOpen(true)} />
      {isOpen && <CustomerPageSheet party={party} onClose={() => setOpen(false)} />}
    </>
  );
}
