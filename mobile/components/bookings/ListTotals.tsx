import { Printer } from '@icons/Printer';
import { type BookingFilterQuery, bookingCalls } from '@lorrybook/domain/bookings/calls';
import {
  describeSums,
  type Sums,
  totalsOf,
} from '@lorrybook/domain/bookings/list-totals';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { FREIGHT_TERMS, FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import {
  bookingRegisterPaper,
  MOST_IN_A_REGISTER,
} from '@lorrybook/domain/documents/booking-register';
import { formatRupees } from '@lorrybook/domain/money';
import { formatCount } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import {
  Button,
  Caption,
  Group,
  LinkRow,
  Sheet,
  Unavailable,
  useAction,
  ValueRow,
} from '@/components/kit';
import { printOrShare } from '@/features/bookings/printing';
import { fetchRegister } from '@/features/bookings/register';

interface Listing {
  filter: BookingFilterQuery;
  /** The filters in words. */
  scope: string;
}

const figuresOf = (sums: Sums): Record<'value' | 'detail', string> => ({
  value: formatRupees(sums.chargesPaise, { short: true }),
  detail: describeSums(sums),
});

function leftOut(cancelledCount: number): string {
  const cancelled =
    cancelledCount > 0 ? `${formatCount(cancelledCount)} cancelled, and ` : '';
  return `Left out: ${cancelled}any that wait to be sent.`;
}

/** `whole` is the list, once all of it is on the device. A longer one is added up when asked. */
export function ListTotals({
  whole,
  ...listing
}: Listing & { whole: readonly Consignment[] | undefined }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Group>
        <LinkRow
          label="Totals and register"
          {...(whole && figuresOf(totalsOf(whole).all))}
          onPress={() => setOpen(true)}
        />
      </Group>
      {open && <TotalsSheet {...listing} onClose={() => setOpen(false)} />}
    </>
  );
}

function TotalsSheet({
  filter,
  scope,
  onClose,
}: Listing & { onClose: () => void }): ReactNode {
  const { company } = useMe();
  const query = useCall(bookingCalls.totals, { query: filter }, { saved: false });
  const print = useAction(async () =>
    printOrShare(bookingRegisterPaper(company, await fetchRegister(filter), scope))
  );
  const totals = query.data;
  const lines = totals ? totals.all.count + totals.cancelledCount : 0;
  const tooLong = lines > MOST_IN_A_REGISTER;
  return (
    <Sheet title="Totals" onClose={onClose}>
      {totals ? (
        <Group
          title={scope || 'All bookings'}
          note={`Charges as booked, before GST. ${leftOut(totals.cancelledCount)}`}
        >
          {FREIGHT_TERMS.map((terms) => (
            <ValueRow
              key={terms}
              label={FREIGHT_TERMS_LABELS[terms]}
              {...figuresOf(totals.byTerms[terms])}
            />
          ))}
          <ValueRow strong label="Total" {...figuresOf(totals.all)} />
        </Group>
      ) : (
        <Unavailable query={query} />
      )}
      {tooLong && (
        <Caption>
          A register holds up to {formatCount(MOST_IN_A_REGISTER)} bookings. Filter by
          date or branch to print one.
        </Caption>
      )}
      <Button
        icon={Printer}
        label="Print register"
        disabled={lines === 0 || tooLong}
        busy={print.busy}
        onPress={print.run}
      />
    </Sheet>
  );
}
