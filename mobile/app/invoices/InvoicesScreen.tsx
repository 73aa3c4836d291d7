import { ListFilter } from '@icons/ListFilter';
import { Plus } from '@icons/Plus';
import { ReceiptIndianRupee } from '@icons/ReceiptIndianRupee';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { indianDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { usePages } from '@/api/queries';
import { refreshEverything } from '@/api/refresh';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import {
  InvoiceFilterSheet,
  type InvoiceFilters,
  STATUS_OPTIONS,
} from '@/components/invoices/InvoiceFilterSheet';
import { InvoicesOverview } from '@/components/invoices/InvoicesOverview';
import {
  Button,
  PagedList,
  Pill,
  Row,
  Screen,
  SearchBox,
  Strong,
  useAction,
} from '@/components/kit';
import { printInvoices } from '@/features/invoices/exports';
import { periodLabel } from '@/features/invoices/periods';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

function filterLabels(filters: InvoiceFilters): string[] {
  const { status, from, to } = filters;
  return [
    status && STATUS_OPTIONS.find(({ value }) => value === status)?.label,
    (from ?? to) && periodLabel(filters, serverToday()),
  ].filter((label) => label !== undefined);
}

export function InvoicesScreen(): ReactNode {
  const nav = useNav();
  const search = useSearch();
  const [filters, setFilters] = useState<InvoiceFilters>({});
  const [filtering, setFiltering] = useState(false);
  const invoices = usePages(
    invoiceCalls.list,
    { query: { ...filters, q: search.q } },
    { keepPrevious: true }
  );

  const print = useAction(() => printInvoices({ ...filters, q: search.q }));

  const narrowedBy = filterLabels(filters);
  const isNarrowed = narrowedBy.length > 0 || search.q !== undefined;
  const clear = (): void => {
    setFilters({});
    search.setText('');
  };
  return (
    <Screen
      title="Invoices"
      body="list"
      actions={
        <>
          <Pill
            icon={ListFilter}
            label="Filter"
            count={narrowedBy.length}
            onPress={() => setFiltering(true)}
          />
          <Pill
            icon={Plus}
            kind="primary"
            label="New invoice"
            onPress={() => nav.go('Unbilled')}
          />
        </>
      }
      toolbar={
        <SearchBox
          label="Search number or party"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <PagedList
        source={{ ...invoices, refetch: refreshEverything }}
        keyOf={({ id }) => id}
        dayOf={({ issuedAt, createdAt }) => issuedAt ?? indianDay(createdAt)}
        renderItem={(invoice) => (
          <InvoiceCard
            invoice={invoice}
            onPress={() => nav.go('InvoiceDetail', { id: invoice.id })}
          />
        )}
        header={
          narrowedBy.length > 0 ? (
            <Row marginBottom="$-apart" marginRight="$-apart">
              <Strong flex={1}>{narrowedBy.join(' · ')}</Strong>
              {invoices.items.some(({ status }) => isInForce(status)) && (
                <Button
                  kind="plain"
                  size="small"
                  label="Print all"
                  busy={print.busy}
                  onPress={print.run}
                />
              )}
              <Button kind="plain" size="small" label="Clear" onPress={clear} />
            </Row>
          ) : (
            !isNarrowed && <InvoicesOverview onFilter={setFilters} />
          )
        }
        empty={{
          icon: ReceiptIndianRupee,
          title: 'No invoices yet',
          message: 'A consignment can be invoiced once it is in transit or delivered.',
          action: { label: 'Create Invoice', onPress: () => nav.go('Unbilled') },
        }}
        onClearFilters={isNarrowed ? clear : undefined}
      />
      {filtering && (
        <InvoiceFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
