import type { WaitingGoods } from '@lorrybook/domain/counter/calls';
import { formatRupees } from '@lorrybook/domain/money';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/kit';

interface WaitingRowProps {
  goods: WaitingGoods;
  duePaise: number;
  chosen: boolean;
  onChange: (chosen: boolean) => void;
}

export function WaitingRow({
  goods,
  duePaise,
  chosen,
  onChange,
}: WaitingRowProps): ReactNode {
  const detail = [
    `${countOf(goods.packageCount, 'package')} from ${goods.consignorName}`,
    describeLoss(goods),
    duePaise > 0 && `To Pay ${formatRupees(duePaise)}`,
  ];
  return (
    <SwitchRow
      label={goods.number}
      detail={detail.filter(Boolean).join(' · ')}
      value={chosen}
      onChange={onChange}
    />
  );
}
