import { formatRupees } from '@lorrybook/domain/money';
import type { ImportPreview } from '@lorrybook/domain/transfer/calls';
import { formatCount } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { Banner, Group, type Summary, SummaryCards, ValueRow } from '@/components/kit';
import { countOfKind } from '@/features/office/import-words';
import type { Importing } from '@/features/office/useImport';
import { ImportColumns } from './ImportColumns';
import { ImportFaults } from './ImportFaults';
import { ImportTwins } from './ImportTwins';

const rupees = (paise: number): string => formatRupees(paise, { short: true });

function summaries(preview: ImportPreview): Summary[] {
  const { kind, readyCount, newPartyCount, faultyCount } = preview;
  const addsParties = kind === 'bookings' && newPartyCount > 0;
  return [
    {
      label: 'Ready to add',
      value: formatCount(readyCount),
      tone: readyCount > 0 ? 'good' : undefined,
      detail: addsParties ? `And ${countOfKind('parties', newPartyCount)}` : undefined,
    },
    {
      label: 'To fix',
      value: formatCount(faultyCount),
      tone: faultyCount > 0 ? 'fault' : undefined,
    },
    kind === 'rates'
      ? { label: 'Changed', value: formatCount(preview.twinCount) }
      : {
          label: kind === 'parties' ? 'Balances to add' : 'Charges to add',
          value: rupees(preview.totalPaise),
        },
    { label: 'Already here', value: formatCount(preview.knownCount) },
  ];
}

/** How a file was understood, so that a misreading is seen before anything is added. */
export function ImportReview({
  preview,
  importing,
}: {
  preview: ImportPreview;
  importing: Importing;
}): ReactNode {
  const { columns, missingColumns, sample, sheets, totalRows } = preview;
  const unread = columns.filter(({ readAs }) => !readAs).map(({ heading }) => heading);
  const columnChooser = (
    <ImportColumns preview={preview} onChoose={importing.chooseColumn} />
  );
  if (missingColumns.length > 0) {
    return (
      <>
        <Banner
          title="Say which column is which"
          message={`Still to choose: ${missingColumns.join(', ')}.`}
        />
        {columnChooser}
      </>
    );
  }
  const totalsNote = `Left out as totals: row ${totalRows.slice(0, 10).join(', ')}${totalRows.length > 10 ? '…' : '.'}`;
  return (
    <>
      <SummaryCards items={summaries(preview)} />
      {unread.length > 0 && (
        <Banner
          title="Some columns are not imported"
          message={`${unread.join(', ')}. To bring one in, choose what it is below.`}
        />
      )}
      {sheets.length > 1 && (
        <Banner
          title={`Only the sheet “${sheets[0]}” is read`}
          message={`To import ${sheets.slice(1).join(', ')}, save each as a file of its own.`}
        />
      )}
      <ImportTwins
        preview={preview}
        leftOut={importing.reading?.leavesOutTwins ?? false}
        onLeaveOut={importing.leaveOutTwins}
      />
      <ImportFaults preview={preview} />
      {sample.length > 0 && (
        <Group title="First rows" note={totalRows.length > 0 ? totalsNote : undefined}>
          {sample.map(({ row, title, detail, amountPaise }) => (
            <ValueRow
              key={row}
              label={title}
              detail={detail}
              value={amountPaise ? rupees(amountPaise) : undefined}
            />
          ))}
        </Group>
      )}
      {columnChooser}
    </>
  );
}
