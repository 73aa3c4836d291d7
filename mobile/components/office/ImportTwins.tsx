import type { ImportPreview } from '@lorrybook/domain/transfer/calls';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { Group, SwitchRow, ValueRow } from '@/components/kit';

const ROWS_SHOWN = 10;

interface ImportTwinsProps {
  preview: ImportPreview;
  leftOut: boolean;
  onLeaveOut: (leftOut: boolean) => void;
}

export function ImportTwins({
  preview,
  leftOut,
  onLeaveOut,
}: ImportTwinsProps): ReactNode {
  const { kind, twins, twinCount } = preview;
  if (twinCount === 0) return null;
  const more = twinCount - ROWS_SHOWN;
  return (
    <Group
      title={kind === 'rates' ? 'Rates that change' : 'May be here already'}
      note={more > 0 ? `And ${countOf(more, 'more row')}.` : undefined}
    >
      <SwitchRow
        label={`Leave out ${twinCount === 1 ? 'this row' : `these ${countOf(twinCount, 'row')}`}`}
        value={leftOut}
        onChange={onLeaveOut}
      />
      {twins.slice(0, ROWS_SHOWN).map(({ row, title, likeness }) => (
        <ValueRow
          key={row}
          label={`Row ${row}: ${title}`}
          tone="waiting"
          detail={likeness}
        />
      ))}
    </Group>
  );
}
