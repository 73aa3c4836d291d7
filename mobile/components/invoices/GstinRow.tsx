import { Landmark } from '@icons/Landmark';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import { stateName } from '@lorrybook/domain/india/states';
import type { ReactNode } from 'react';
import { ChoiceRow, Group } from '@/components/kit';

interface GstinRowProps {
  gstins: readonly string[];
  value: string | undefined;
  onChange: (gstin: string) => void;
}

export function GstinRow({ gstins, value, onChange }: GstinRowProps): ReactNode {
  if (gstins.length === 0) return null;
  const options = gstins.map((gstin) => ({
    value: gstin,
    label: `${stateName(gstinStateCode(gstin))} · ${gstin}`,
  }));
  return (
    <Group>
      <ChoiceRow
        icon={Landmark}
        label="GSTIN"
        placeholder="All"
        options={options}
        value={value}
        onChange={onChange}
      />
    </Group>
  );
}
