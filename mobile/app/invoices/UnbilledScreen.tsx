import { ListFilter } from '@icons/ListFilter';
import { PackageCheck } from '@icons/PackageCheck';
import {
  type BillingRun,
  billingCalls,
  type UnbilledFilter,
  type UnbilledPayer,
} from '@lorrybook/domain/invoices/billing-calls';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { countOf, formatCount } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { useCall, usePages } from '@/api/queries';
import { refreshEverything } from '@/api/refresh';
import { NamedAmount } from '@/components/invoices/amounts';
import { BillEveryoneSheet } from '@/components/invoices/BillEveryoneSheet';
import {
  describeUnbilled,
  UnbilledFilterSheet,
} from '@/components/invoices/UnbilledFilterSheet';
import { UnbilledNotes } from '@/components/invoices/UnbilledNotes';
import {
  Button,
  Caption,
  Card,
  PagedList,
  Pill,
  Screen,
  SearchBox,
  SummaryCards,
} from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

function PayerCard({
  payer,
  onPress,
}: {
  payer: UnbilledPayer;
  onPress: () => void;
}): ReactNode {
  return (
    <Card gap="$hair" onPress={onPress}>
      <NamedAmount name={payer.partyName} paise={payer.subtotalPaise} />
      <Caption>
        {countOf(payer.consignmentCount, 'consignment')} since{' '}
        {formatDay(payer.oldestPickupDate)}
      </Caption>
      {payer.unpricedCount > 0 && (
        <Caption color="$waiting">
          {formatCount(payer.unpricedCount)} unpriced: add the freight on the booking
        </Caption>
      )}
      {payer.obstacle ? <Caption color="$fault">{payer.obstacle}</Caption> : null}
    </Card>
  );
}

/** Month end opens it for one GSTIN's goods, with the date that their invoices should have. */
export type UnbilledStart = Pick<BillingRun, 'upTo' | 'gstin' | 'issuedAt'>;

export function UnbilledScreen({ upTo, gstin, issuedAt }: UnbilledStart): ReactNode {
  const nav = useNav();
  const search = useSearch();
  const [filter, setFilter] = useState<UnbilledFilter>({ upTo, gstin });
  const [sheet, setSheet] = useState<'filter' | 'bill' | null>(null);
  const payers = usePages(
    billingCalls.payers,
    { query: { ...filter, q: search.q } },
    { keepPrevious: true }
  );
  const total = useCall(billingCalls.total, { query: filter }).data;

  const filterCount = Object.values(filter).filter(Boolean).length;
  // Under a search, "everyone" could be taken to mean just those who are listed.
  const everyone = total?.consignmentCount && !search.q ? total : undefined;
  const close = (): void => setSheet(null);
  const clear = (): void => {
    setFilter({});
    search.setText('');
  };
  return (
    <Screen
      title="Unbilled"
      subtitle={describeUnbilled(filter)}
      body="list"
      actions={
        <Pill
          icon={ListFilter}
          label="Filter"
          count={filterCount}
          onPress={() => setSheet('filter')}
        />
      }
      toolbar={
        <SearchBox label="Search payers" value={search.text} onChange={search.setText} />
      }
      footer={
        everyone?.billableCount ? (
          <Button label="Bill everyone" onPress={() => setSheet('bill')} />
        ) : null
      }
    >
      <PagedList
        source={{ ...payers, refetch: refreshEverything }}
        keyOf={({ partyId }) => partyId}
        headingOf={() => 'Choose a payer to invoice'}
        renderItem={(payer) => (
          <PayerCard
            payer={payer}
            onPress={() =>
              nav.go('InvoiceForm', { partyId: payer.partyId, issuedAt, ...filter })
            }
          />
        )}
        header={
          <>
            {everyone && (
              <SummaryCards
                items={[
                  {
                    label: 'To bill, before GST',
                    value: formatRupees(everyone.subtotalPaise),
                    detail: `${countOf(everyone.consignmentCount, 'consignment')} for ${countOf(everyone.payerCount, 'payer')}`,
                  },
                ]}
              />
            )}
            {total && !search.q && <UnbilledNotes total={total} />}
          </>
        }
        empty={{
          icon: PackageCheck,
          title: 'Nothing to bill',
          message: 'Consignments wait here once they are in transit or delivered.',
          action: {
            label: 'See bookings',
            kind: 'secondary',
            onPress: () => nav.go('Bookings'),
          },
        }}
        onClearFilters={filterCount > 0 || search.q ? clear : undefined}
      />
      {sheet === 'filter' && (
        <UnbilledFilterSheet filters={filter} onChange={setFilter} onClose={close} />
      )}
      {sheet === 'bill' && total && (
        <BillEveryoneSheet
          filter={filter}
          issuedAt={issuedAt}
          total={total}
          onClose={close}
          onDone={() => {
            close();
            nav.go('Invoices');
          }}
        />
      )}
    </Screen>
  );
}
