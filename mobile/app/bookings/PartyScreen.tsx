import { Landmark } from '@icons/Landmark';
import { MapPin } from '@icons/MapPin';
import { Package } from '@icons/Package';
import { Pencil } from '@icons/Pencil';
import { Percent } from '@icons/Percent';
import { Phone } from '@icons/Phone';
import { ScrollText } from '@icons/ScrollText';
import { Trash2 } from '@icons/Trash2';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { stateName } from '@lorrybook/domain/india/states';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { addressOf } from '@lorrybook/domain/parties/address';
import { type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { type ReactNode, useState } from 'react';
import { removeParty } from '@/actions/parties';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { BookingList } from '@/components/bookings/BookingList';
import { PartyFormSheet } from '@/components/bookings/PartyFormSheet';
import { CustomerPageRow } from '@/components/customers/CustomerPageRow';
import { OwnerStatementRow } from '@/components/hire/OwnerStatementRow';
import {
  confirm,
  Group,
  LinkRow,
  Pill,
  Screen,
  toastDone,
  toastFailure,
  Unavailable,
  useAction,
  ValueRow,
} from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { callPhone } from '@/platform/links';

/** The title of a small phone may cut a longer name short. */
const LONGEST_TITLE = 28;

export function PartyScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const query = useCall(partyCalls.read, { params: { id } });
  const party = query.data;
  const [editing, setEditing] = useState(false);
  const remove = useAction(async () => {
    const agreed = await confirm({
      title: `Delete ${party?.name}?`,
      message: 'Only a party with no bookings or accounts can be deleted.',
      action: 'Delete party',
      danger: true,
    });
    if (!agreed) return;
    await removeParty(id);
    toastDone('Party deleted');
    nav.finish();
  });
  if (!party) {
    return (
      <Screen title="Party">
        <Unavailable query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={party.name}
      body="list"
      actions={<Pill icon={Pencil} label="Edit" onPress={() => setEditing(true)} />}
    >
      <BookingList
        filter={{ partyId: id }}
        aside={<PartyFacts party={party} onDelete={remove.run} />}
        empty={{ icon: Package, title: 'No bookings with this party' }}
      />
      {editing && <PartyFormSheet party={party} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

function PartyFacts({
  party,
  onDelete,
}: {
  party: Party;
  onDelete: () => unknown;
}): ReactNode {
  const nav = useNav();
  const { company } = useMe();
  return (
    <Group>
      {party.name.length > LONGEST_TITLE && <ValueRow strong label={party.name} />}
      <ValueRow
        icon={MapPin}
        label={addressOf(party) || 'No address'}
        detail={party.stateCode ? stateName(party.stateCode) : undefined}
      />
      <LinkRow
        icon={Phone}
        label="Phone"
        value={formatPhone(party.phone) || 'Not given'}
        disabled={!party.phone}
        trailing={null}
        onPress={() => callPhone(party.phone).catch(toastFailure)}
      />
      <ValueRow icon={Landmark} label="GSTIN" value={party.gstin ?? 'Unregistered'} />
      <ValueRow
        icon={Percent}
        label="GST on freight"
        value={TREATMENT_LABELS[party.taxTreatment ?? company.taxTreatment]}
      />
      <LinkRow
        icon={ScrollText}
        label="Statement"
        onPress={() => nav.go('Statement', { partyId: party.id })}
      />
      <OwnerStatementRow ownerId={party.id} />
      <CustomerPageRow party={party} />
      <LinkRow
        icon={Trash2}
        label="Delete"
        tone="fault"
        trailing={null}
        onPress={onDelete}
      />
    </Group>
  );
}
