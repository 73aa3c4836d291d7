import { UserRoundCheck } from '@icons/UserRoundCheck';
import { formatPhone } from '@lorrybook/domain/india/phone';
import type { NewParty, Party } from '@lorrybook/domain/parties/calls';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { chooseAction, Group, LinkRow } from '@/components/kit';
import { useLookalikes } from '@/features/bookings/lookalikes';

export function partyLine({ city, phone }: Party): string {
  return `${city || 'No city'} · ${formatPhone(phone) || 'No phone'}`;
}

interface LookalikesProps {
  control: Control<NewParty, unknown, NewParty>;
  onUse: (party: Party) => void;
}

/** Saved parties that the one being typed may be. */
export function Lookalikes({ control, onUse }: LookalikesProps): ReactNode {
  const [id, name, phone, gstin] = useWatch({
    control,
    name: ['id', 'name', 'phone', 'gstin'],
  });
  const parties = useLookalikes({ id, name, phone, gstin });
  if (parties.length === 0) return null;
  return (
    <Group title="Already saved">
      {parties.map((party) => (
        <LinkRow
          key={party.id}
          icon={UserRoundCheck}
          label={`Use ${party.name}`}
          detail={partyLine(party)}
          tone="marigold"
          trailing={null}
          onPress={() => onUse(party)}
        />
      ))}
    </Group>
  );
}

/** Resolves to the saved party that is meant, to `new` if none is, or to null if the user backs out. */
export async function askWhichParty(
  alike: readonly Party[]
): Promise<Party | 'new' | null> {
  if (alike.length === 0) return 'new';
  const choice = await chooseAction({
    title: 'Is this party already saved?',
    message: 'The name, phone or GSTIN is the same.',
    actions: [
      ...alike.map((party) => ({ label: `Use ${party.name}\n${partyLine(party)}` })),
      { label: 'No, add a new party' },
    ],
    cancelLabel: 'Keep editing',
  });
  return choice === null ? null : (alike[choice] ?? 'new');
}
