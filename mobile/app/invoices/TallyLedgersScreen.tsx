import { type AccountLedger, tallyCalls } from '@lorrybook/domain/accountant/calls';
import { type ReactNode, useState } from 'react';
import { nameLedger, namePartyLedger } from '@/actions/accountant';
import { read } from '@/api/client';
import { useCall } from '@/api/queries';
import { LedgerNameSheet } from '@/components/accountant/LedgerNameSheet';
import { PartySheet } from '@/components/bookings/PartyPicker';
import { Group, LinkRow, Loaded, Screen, useAction } from '@/components/kit';

type Naming = Omit<Parameters<typeof LedgerNameSheet>[0], 'onClose'>;

export function TallyLedgersScreen(): ReactNode {
  const query = useCall(tallyCalls.ledgers, {});
  const [naming, setNaming] = useState<Naming | null>(null);
  const [choosingParty, setChoosingParty] = useState(false);
  const nameAccount = (ledger: AccountLedger): void =>
    setNaming({ ledger, onSave: (edit) => nameLedger(ledger.account, edit) });
  const nameParty = useAction(async (id: string) =>
    setNaming({
      ledger: await read(tallyCalls.partyLedger, { params: { id } }),
      onSave: (edit) => namePartyLedger(id, edit),
    })
  );
  return (
    <Screen title="Tally ledgers" narrow onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ items }) => (
          <>
            <Group note="A party’s ledger has its name here, unless you give another.">
              <LinkRow label="A party’s ledger" onPress={() => setChoosingParty(true)} />
            </Group>
            <Group
              title="Accounts"
              note="Use the names that are already in Tally. The file creates any ledger that is not there."
            >
              {items.map((ledger) => (
                <LinkRow
                  key={ledger.account}
                  label={ledger.name || ledger.usualName}
                  detail={
                    ledger.name
                      ? `For ${ledger.usualName} · ${ledger.group}`
                      : ledger.group
                  }
                  onPress={() => nameAccount(ledger)}
                />
              ))}
            </Group>
          </>
        )}
      </Loaded>
      {choosingParty && (
        <PartySheet
          title="Ledger of"
          canAdd={false}
          onPick={({ id }) => nameParty.run(id)}
          onClose={() => setChoosingParty(false)}
        />
      )}
      {naming && <LedgerNameSheet {...naming} onClose={() => setNaming(null)} />}
    </Screen>
  );
}
