import {
  accountCalls,
  type OpenBill,
  type PartyAccount,
} from '@lorrybook/domain/invoices/account-calls';
import { idsOf, sumOf, uniqueBy } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { spreadReceipt } from '@/actions/payments';
import { usePages } from '@/api/queries';
import { Group, LinkRow, SwitchRow, toastDone } from '@/components/kit';
import { PaymentSheet } from './PaymentSheet';

const BILLS_AT_A_TIME = 20;

function receiptNote({ party, advancesPaise }: PartyAccount): string {
  const order = `It settles the oldest invoices of ${party.name} first.`;
  return advancesPaise > 0
    ? `${order} Their advances of ${formatRupees(advancesPaise)} are not taken off here: each counts when its booking is invoiced.`
    : order;
}

interface BillChoiceProps {
  partyId: string;
  chosen: readonly OpenBill[];
  onChange: (bills: OpenBill[]) => void;
}

function BillChoice({ partyId, chosen, onChange }: BillChoiceProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const bills = usePages(
    accountCalls.openBills,
    { params: { id: partyId }, query: { limit: BILLS_AT_A_TIME } },
    { saved: false }
  );
  // One that another desk settles meanwhile stays, so that it can be switched off.
  const listed = uniqueBy([...bills.items, ...chosen], ({ id }) => id);
  if (listed.length < 2 && !isOpen) return null;
  if (!isOpen) {
    return (
      <Group>
        <LinkRow label="Choose the bills" onPress={() => setOpen(true)} />
      </Group>
    );
  }
  return (
    <Group title="It is for">
      {listed.map((bill) => (
        <SwitchRow
          key={bill.id}
          label={bill.number ?? 'Opening balance'}
          detail={`${formatDay(bill.day)} · ${formatRupees(bill.balancePaise)}`}
          value={chosen.some(({ id }) => id === bill.id)}
          onChange={(isOn) =>
            onChange(isOn ? [...chosen, bill] : chosen.filter(({ id }) => id !== bill.id))
          }
        />
      ))}
      {bills.hasNextPage && (
        <LinkRow label="Show newer bills" onPress={() => bills.fetchNextPage()} />
      )}
    </Group>
  );
}

const owedOn = (bills: readonly OpenBill[]): number =>
  sumOf(bills, (bill) => bill.balancePaise);

/** One sum from a party, for the bills that staff choose or else for its oldest. */
export function PartyReceiptSheet({
  account,
  onClose,
}: {
  account: PartyAccount;
  onClose: () => void;
}): ReactNode {
  const { party, outstandingPaise } = account;
  const [chosen, setChosen] = useState<OpenBill[]>([]);
  const hasChosen = chosen.length > 0;
  return (
    <PaymentSheet
      canWriteOff
      title="Record receipt"
      note={
        hasChosen
          ? `It settles the ${countOf(chosen.length, 'bill')} that you chose.`
          : receiptNote(account)
      }
      duePaise={owedOn(chosen) || outstandingPaise}
      onClose={onClose}
      onSave={async (body) => {
        const { parts } = await spreadReceipt(party.id, {
          ...body,
          billIds: hasChosen ? idsOf(chosen) : undefined,
        });
        const bills = uniqueBy(parts, ({ invoiceId }) => invoiceId);
        toastDone(`Receipt set against ${countOf(bills.length, 'bill')}`);
      }}
    >
      {(suggest) => (
        <BillChoice
          partyId={party.id}
          chosen={chosen}
          onChange={(bills) => {
            setChosen(bills);
            suggest(owedOn(bills) || outstandingPaise);
          }}
        />
      )}
    </PaymentSheet>
  );
}
