import { ArrowLeftRight } from '@icons/ArrowLeftRight';
import { Phone } from '@icons/Phone';
import { Truck } from '@icons/Truck';
import { godownCalls, type Shelf, type Stock } from '@lorrybook/domain/godown/calls';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { GodownSheet } from '@/components/godown/GodownSheet';
import { ComingShelf, HeldShelf, ShortageShelf } from '@/components/godown/shelves';
import {
  Button,
  type ButtonProps,
  type Option,
  Pill,
  Screen,
  Segmented,
} from '@/components/kit';
import { useGodowns } from '@/features/godown/useGodowns';
import { useNav } from '@/navigation/useNav';
import type { GodownParams } from './routes';

type Part = 'coming' | Shelf | 'short';

function partsOf(stock: Stock | undefined): (Option<Part> & { count: number })[] {
  const part = (
    value: Part,
    name: string,
    count = 0
  ): Option<Part> & { count: number } => ({
    value,
    count,
    label: count > 0 ? `${name} ${count}` : name,
  });
  return [
    part('coming', 'Coming', stock?.coming.length),
    part('onward', 'Onward', stock?.onward.count),
    part('delivery', 'Deliver', stock?.delivery.count),
    part('short', 'Short', stock?.shortageCount),
  ];
}

export function GodownScreen(params: NonNullable<GodownParams['Godown']>): ReactNode {
  const nav = useNav();
  const home = useMe().branch;
  const [branchId, setBranchId] = useState(params.branchId ?? home.id);
  const [switching, setSwitching] = useState(false);
  const branch = useGodowns().find(({ id }) => id === branchId) ?? home;
  const stock = useCall(godownCalls.stock, { params: { id: branchId } });
  const parts = partsOf(stock.data);
  const [chosen, setPart] = useState<Part>();
  const part = chosen ?? parts.find(({ count }) => count > 0)?.value ?? 'coming';
  // It opens on the first part that has anything, and then stays there as goods come and go.
  if (!chosen && stock.isFetchedAfterMount) setPart(part);
  const shelf = { branchId, stock };
  const isStocked = parts.some(({ value, count }) => value === part && count > 0);
  const steps: Partial<Record<Part, ButtonProps>> = {
    onward: {
      icon: Truck,
      label: 'Load a truck',
      onPress: () => nav.go('TripForm', { branchId }),
    },
    delivery: {
      icon: Phone,
      label: 'Call and deliver',
      onPress: () => nav.go('CallList', { branchId }),
    },
  };
  return (
    <Screen
      title="Godown"
      subtitle={branch.name}
      body="list"
      actions={
        <Pill
          icon={ArrowLeftRight}
          label="Another branch"
          text="Branch"
          onPress={() => setSwitching(true)}
        />
      }
      toolbar={<Segmented label="Show" options={parts} value={part} onChange={setPart} />}
      footer={isStocked && steps[part] && <Button {...steps[part]} />}
    >
      {part === 'coming' && <ComingShelf {...shelf} />}
      {(part === 'onward' || part === 'delivery') && (
        <HeldShelf key={part + branchId} {...shelf} shelf={part} />
      )}
      {part === 'short' && <ShortageShelf />}
      {switching && (
        <GodownSheet
          title="Godown"
          selectedId={branchId}
          onPick={({ id }) => setBranchId(id)}
          onClose={() => setSwitching(false)}
        />
      )}
    </Screen>
  );
}
