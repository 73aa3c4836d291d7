import { Building2 } from '@icons/Building2';
import { Landmark } from '@icons/Landmark';
import { MapPin } from '@icons/MapPin';
import { Phone } from '@icons/Phone';
import type { CompanySettings } from '@lorrybook/domain/company/settings';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Group, GstinField, PhoneField, TextField } from '@/components/kit';

type Identity = Pick<CompanySettings, 'name' | 'gstin' | 'address'> & {
  phone?: string | null;
};

interface CompanyFieldsProps<Values extends Identity, Output> {
  control: Control<Values, unknown, Output>;
  note: string;
  /** One more row. */
  children?: ReactNode;
}

/** What a company prints on its papers, as set-up and Settings both ask for it. */
export function CompanyFields<Values extends Identity, Output>({
  note,
  children,
  ...props
}: CompanyFieldsProps<Values, Output>): ReactNode {
  const control = props.control as unknown as Control<Identity>;
  return (
    <Group note={note}>
      <TextField
        control={control}
        name="name"
        label="Company name"
        placeholder="As on your GST certificate"
        icon={Building2}
        autoCapitalize="words"
        stacked
      />
      <GstinField control={control} name="gstin" label="GSTIN" icon={Landmark} stacked />
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, city and PIN code"
        icon={MapPin}
        multiline
      />
      <PhoneField
        control={control}
        name="phone"
        label="Phone"
        icon={Phone}
        stacked
        optional
      />
      {children}
    </Group>
  );
}
