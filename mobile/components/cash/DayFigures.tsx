import { describeCount } from '@lorrybook/domain/cash/doubts';
import { type DayBook, PURPOSE_LABELS, totalsOf } from '@lorrybook/domain/cash/record';
import { formatRupees } from '@lorrybook/domain/money';
import { formatInstant } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { Banner, Group, LinkRow, SummaryCards, ValueRow } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

function Closed({ book: { close, closingPaise } }: { book: DayBook }): ReactNode {
  if (!close) return <Banner title="Closed with a later day" />;
  const { countedPaise, byName, at, note } = close;
  return (
    <Banner
      tone={countedPaise === closingPaise ? 'good' : 'fault'}
      title={`Closed · ${describeCount(countedPaise, closingPaise)}`}
      message={`${byName} counted ${formatRupees(countedPaise)} on ${formatInstant(at)}. ${note}`}
    />
  );
}

function Totals({
  book,
  title,
  side,
}: {
  book: DayBook;
  title: string;
  side: 'cashPaise' | 'bankPaise';
}): ReactNode {
  const totals = totalsOf(book).filter((each) => each[side] !== 0);
  if (totals.length === 0) return null;
  return (
    <Group title={title}>
      {totals.map((each) => (
        <ValueRow
          key={each.purpose}
          label={PURPOSE_LABELS[each.purpose]}
          value={formatRupees(each[side])}
        />
      ))}
    </Group>
  );
}

/** All that stands above a day's entries. */
export function DayFigures({ book }: { book: DayBook }): ReactNode {
  const nav = useNav();
  const { openingPaise, closingPaise, uncollected } = book;
  return (
    <>
      {book.isClosed && <Closed book={book} />}
      <SummaryCards
        items={[
          { label: 'Opening cash', value: formatRupees(openingPaise) },
          {
            label: 'Closing cash',
            value: formatRupees(closingPaise),
            tone: closingPaise < 0 ? 'fault' : 'marigold',
          },
        ]}
      />
      <Totals book={book} title="Cash" side="cashPaise" />
      <Totals book={book} title="UPI and bank" side="bankPaise" />
      {uncollected.length > 0 && (
        <Group title="To Pay delivered, not collected">
          {uncollected.map(({ id, number, consigneeName, duePaise }) => (
            <LinkRow
              key={id}
              label={number}
              detail={consigneeName}
              value={formatRupees(duePaise)}
              tone="fault"
              onPress={() => nav.go('BookingDetail', { id })}
            />
          ))}
        </Group>
      )}
    </>
  );
}
