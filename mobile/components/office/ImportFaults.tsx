import { describeFault, type RowFault } from '@lorrybook/domain/csv/row';
import { type CsvColumn, csvFile } from '@lorrybook/domain/csv/write';
import { groupBy } from '@lorrybook/domain/lists';
import type { ImportPreview } from '@lorrybook/domain/transfer/calls';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { Button, Group, useAction, ValueRow } from '@/components/kit';
import { shareCsv } from '@/features/office/share-csv';

const ROWS_SHOWN = 10;

const FAULT_COLUMNS: CsvColumn<RowFault>[] = [
  ['Row', ({ row }) => row],
  ['Column', ({ column }) => column],
  ['Value', ({ value }) => value],
  ['What to do', ({ message }) => message],
];

export function ImportFaults({ preview }: { preview: ImportPreview }): ReactNode {
  const { faults, faultyCount } = preview;
  const download = useAction(() =>
    shareCsv('Rows to fix', csvFile(FAULT_COLUMNS, faults))
  );
  if (faultyCount === 0) return null;
  const rows = [...groupBy(faults, ({ row }) => row)];
  const listed =
    rows.length < faultyCount ? `the first ${countOf(rows.length, 'row')}` : 'them all';
  const more =
    faultyCount > ROWS_SHOWN
      ? `And ${countOf(faultyCount - ROWS_SHOWN, 'more row')}; the download lists ${listed}. `
      : '';
  return (
    <Group
      title="Rows to fix"
      action={
        <Button
          kind="plain"
          size="small"
          label="Download"
          spokenLabel="Download the rows to fix"
          onPress={download.run}
        />
      }
      note={`${more}These are left out. Fix them and choose the file again: nothing is added twice.`}
    >
      {rows.slice(0, ROWS_SHOWN).map(([row, ofRow]) => (
        <ValueRow
          key={row}
          label={`Row ${row}`}
          tone="fault"
          detail={ofRow.map(describeFault).join('\n')}
        />
      ))}
    </Group>
  );
}
