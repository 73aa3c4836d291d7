import { MapPin } from '@icons/MapPin';
import { Warehouse } from '@icons/Warehouse';
import type { Godown } from '@lorrybook/domain/godown/calls';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { CitySheet } from '@/components/bookings/CityPicker';
import { LinkRow, PickRow } from '@/components/kit';
import type { Dock } from '@/features/godown/counting';
import { useGodowns } from '@/features/godown/useGodowns';
import { GodownSheet } from './GodownSheet';

export function dockAt({ id, ...branch }: Godown): Dock {
  return { ...branch, branchId: id };
}

interface DockRowProps {
  dock: Dock | undefined;
  error?: string;
  onChange: (dock: Dock) => void;
}

/** Names the branch, or else the town, at which goods come off. */
export function DockRow({ dock, error, onChange }: DockRowProps): ReactNode {
  const hasGodowns = useGodowns().length > 0;
  const [sheet, setSheet] = useState<'branch' | 'town'>();
  const frame = { title: t('Unload at'), onClose: () => setSheet(undefined) };
  return (
    <>
      <PickRow
        icon={dock?.branchId ? Warehouse : MapPin}
        label={t('Unload at')}
        value={dock?.name}
        error={error}
        onPress={() => setSheet(hasGodowns ? 'branch' : 'town')}
      />
      {sheet === 'branch' && (
        <GodownSheet
          {...frame}
          selectedId={dock?.branchId}
          onPick={(godown) => onChange(dockAt(godown))}
          header={
            <LinkRow
              icon={MapPin}
              tone="marigold"
              label={t('A town with no branch')}
              onPress={() => setSheet('town')}
            />
          }
        />
      )}
      {sheet === 'town' && (
        <CitySheet {...frame} onPick={(town) => onChange({ ...town, city: town.name })} />
      )}
    </>
  );
}
