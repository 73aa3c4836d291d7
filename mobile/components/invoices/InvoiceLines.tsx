import type { InvoiceLine } from '@lorrybook/domain/invoices/record';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { Group, LinkRow, PickerSheet, wholeList } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

const MOST_ON_SCREEN = 5;

function describe(line: InvoiceLine): { label: string; detail: string; value: string } {
  return {
    label: line.number,
    detail: `${line.origin} to ${line.destination} · ${formatDay(line.date, 'D MMM')}`,
    value: formatRupees(line.amountPaise),
  };
}

export function InvoiceLines({ lines }: { lines: readonly InvoiceLine[] }): ReactNode {
  const nav = useNav();
  const search = useSearch(0);
  const [showingAll, setShowingAll] = useState(false);
  const open = (line: InvoiceLine): void =>
    nav.go('BookingDetail', { id: line.consignmentId });
  const wanted = search.text.trim().toLowerCase();
  return (
    <>
      <Group title="Consignments">
        {lines.slice(0, MOST_ON_SCREEN).map((line) => (
          <LinkRow
            key={line.consignmentId}
            {...describe(line)}
            onPress={() => open(line)}
          />
        ))}
        {lines.length > MOST_ON_SCREEN && (
          <LinkRow
            tone="marigold"
            label={`Show all ${lines.length}`}
            onPress={() => setShowingAll(true)}
          />
        )}
      </Group>
      {showingAll && (
        <PickerSheet
          title={countOf(lines.length, 'consignment')}
          search={search}
          source={wholeList(
            lines.filter(({ number, origin, destination }) =>
              `${number} ${origin} ${destination}`.toLowerCase().includes(wanted)
            )
          )}
          keyOf={(line) => line.consignmentId}
          describe={describe}
          onPick={open}
          onClose={() => setShowingAll(false)}
        />
      )}
    </>
  );
}
