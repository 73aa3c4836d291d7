import { Hash } from '@icons/Hash';
import { Landmark } from '@icons/Landmark';
import type {
  Branch,
  NewBranch,
  newBranchSchema,
} from '@lorrybook/domain/company/branches';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useMe } from '@/api/session';
import { NextNumberRow } from '@/components/invoices/NextNumberRow';
import { Group, GstinField, TextField } from '@/components/kit';

interface BranchGstinFieldsProps {
  control: Control<z.input<typeof newBranchSchema>, unknown, NewBranch>;
  saved: Branch | undefined;
}

/** Only a branch outside the company's state is asked for a GSTIN. */
export function BranchGstinFields({ control, saved }: BranchGstinFieldsProps): ReactNode {
  const { company } = useMe();
  const [stateCode, gstin, prefix] = useWatch({
    control,
    name: ['stateCode', 'gstin', 'invoicePrefix'],
  });
  const isAway = Boolean(stateCode) && stateCode !== gstinStateCode(company.gstin);
  if (!isAway && !gstin && !prefix && !saved?.gstin) return null;
  return (
    <Group note="If you are registered in this state too, its LRs and new invoices carry that GSTIN and this branch’s address, with their own numbers and month end.">
      <GstinField
        optional
        stacked
        control={control}
        name="gstin"
        label="Its own GSTIN"
        icon={Landmark}
      />
      {gstin || prefix ? (
        <TextField
          optional
          control={control}
          name="invoicePrefix"
          label="Invoice prefix"
          placeholder="1 to 4 letters"
          icon={Hash}
          autoCapitalize="characters"
        />
      ) : null}
      {saved?.gstin && saved.gstin === gstin ? (
        <NextNumberRow gstin={saved.gstin} />
      ) : null}
    </Group>
  );
}
