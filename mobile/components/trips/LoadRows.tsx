import { X } from '@icons/X';
import { describeLoad } from '@lorrybook/domain/bookings/load';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { tCount } from '@lorrybook/domain/language/translate';
import { stopsOf } from '@lorrybook/domain/trips/stops';
import { type ReactNode, useState } from 'react';
import { Column, LinkRow, Pill, ValueRow } from '@/components/kit';

const MOST_LISTED = 20;

interface LoadRowsProps {
  load: Consignment[];
  onChange: (load: Consignment[]) => void;
}

/** The load of a trip that is not saved yet. A long one is shown by town. */
export function LoadRows({ load, onChange }: LoadRowsProps): ReactNode {
  const [showsEach, setShowsEach] = useState(false);
  const isByTown = load.length > MOST_LISTED && !showsEach;
  const rows = isByTown
    ? stopsOf(load).map(({ city, consignments: goods }) => ({
        name: city,
        label: city,
        detail: tCount(goods.length, '{n} consignment', '{n} consignments'),
        goods,
      }))
    : load.map((each) => ({
        name: each.number,
        label: `${each.number} · ${each.destCity}`,
        detail: `${each.consigneeName} · ${describeLoad(each)}`,
        goods: [each],
      }));
  return (
    <Column>
      {rows.map(({ name, goods, ...row }) => (
        <ValueRow
          key={name}
          {...row}
          trailing={
            <Pill
              kind="plain"
              icon={X}
              label={`Remove ${name}`}
              onPress={() => onChange(load.filter((each) => !goods.includes(each)))}
            />
          }
        />
      ))}
      {isByTown && (
        <LinkRow label="Show each consignment" onPress={() => setShowsEach(true)} />
      )}
    </Column>
  );
}
