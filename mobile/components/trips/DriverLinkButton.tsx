import { Link } from '@icons/Link';
import { inEveryLanguage } from '@lorrybook/domain/language/translate';
import { driverLinkCalls } from '@lorrybook/domain/trips/driver-link';
import { driverOf, type Trip } from '@lorrybook/domain/trips/record';
import { type ReactNode, useState } from 'react';
import { makeDriverLink, revokeDriverLink } from '@/actions/driver-links';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { Handout } from '@/components/account/Handout';
import { Button, chooseAction, Sheet, toastDone, useAction } from '@/components/kit';

/** For staff, on a hired truck: sends its driver his link, or ends it. */
export function DriverLinkButton({ trip }: { trip: Trip }): ReactNode {
  const { id, vehicleNo } = trip;
  const company = useMe().company.name;
  const { name, phone } = driverOf(trip);
  const isOpen = trip.status !== 'completed';
  const isLive = useCall(driverLinkCalls.read, { params: { id } }).data?.isLive;
  const [url, setUrl] = useState<string>();

  const send = async (): Promise<void> => setUrl((await makeDriverLink(id)).url);
  const revoke = async (): Promise<void> => {
    await revokeDriverLink(id);
    toastDone('The link has ended');
  };
  const press = useAction(async () => {
    if (!isLive) return send();
    const actions = [
      ...(isOpen ? [{ label: 'Send a new link', run: send }] : []),
      { label: 'End the link', danger: true, run: revoke },
    ];
    const choice = await chooseAction({
      title: `${name} has a link`,
      message: isOpen
        ? 'A new link ends the one that he has. He can send nothing until he opens it.'
        : 'It stays open until his phone has sent all that he recorded.',
      actions,
    });
    await actions[choice ?? -1]?.run();
  });
  if (!isOpen && !isLive) return null;
  return (
    <>
      <Button
        kind="secondary"
        size="small"
        icon={Link}
        label={isLive ? 'Driver’s link is on' : 'Send the driver a link'}
        busy={press.busy}
        onPress={press.run}
      />
      {url && (
        <Sheet title={`Link for ${name}`} onClose={() => setUrl(undefined)}>
          <Handout
            url={url}
            phone={phone}
            message={`${inEveryLanguage('Your trip on {vehicleNo} for {company}. Keep this page open on the road.', { vehicleNo, company })}\n${url}`}
            note="It opens this one trip in his browser, with nothing to install. Whoever has it can act as him."
          />
        </Sheet>
      )}
    </>
  );
}
