import { CalendarCheck } from '@icons/CalendarCheck';
import { ChevronDown } from '@icons/ChevronDown';
import { Map as MapIcon } from '@icons/Map';
import { MapPinned } from '@icons/MapPinned';
import { Wallet } from '@icons/Wallet';
import { BOOKING_DETAILS } from '@lorrybook/domain/bookings/details';
import { ewayReminder } from '@lorrybook/domain/bookings/eway-bill';
import { stateName } from '@lorrybook/domain/india/states';
import { addDays, formatDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import { DateField, Group, LinkRow, Section, StateField } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { useLoadTotals } from '@/features/bookings/running-totals';
import { CityField } from '../CityField';
import { EwayBanner } from '../EwayBanner';
import { EwayBillFields } from '../EwayBillFields';
import { PartyField } from './PartyField';
import { ReceiptFields } from './ReceiptFields';

const RARE_FIELDS = [
  'pickupCity',
  'pickupStateCode',
  'expectedDate',
  'payerId',
  'deliveryMode',
  'risk',
  'taxTreatment',
  ...BOOKING_DETAILS.map(({ name }) => name),
] as const;

/** True from the first time that `shown` is, so that a field never vanishes under the cursor. */
function useOnceShown(shown: boolean): boolean {
  const [was, setWas] = useState(shown);
  if (shown && !was) setWas(true);
  return shown || was;
}

/** Shown once the goods' value calls for a bill, or the rare fields are open. */
function EwayBillSection({ form, open }: FormPart & { open: boolean }): ReactNode {
  const { control } = form;
  const [ewayBillNo, ewayBillExpiry] = useWatch({
    control,
    name: ['ewayBillNo', 'ewayBillExpiry'],
  });
  const { declaredValuePaise } = useLoadTotals(form);
  const reminder = ewayReminder(
    { declaredValuePaise, ewayBillNo, ewayBillExpiry },
    serverToday()
  );
  const shown = useOnceShown(open || Boolean(reminder ?? ewayBillNo ?? ewayBillExpiry));
  if (!shown) return null;
  return (
    <Section title="E-way bill">
      <EwayBillFields control={control} />
      <EwayBanner reminder={reminder} />
    </Section>
  );
}

/** Rarely used fields. They stay folded until they are asked for, needed, or hold a value. */
export function MoreFields({ form }: FormPart): ReactNode {
  const [asked, setAsked] = useState(false);
  const filled = useWatch({
    control: form.control,
    name: RARE_FIELDS,
    compute: (values) => values.some(Boolean),
  });
  const open = useOnceShown(asked || filled);
  return (
    <>
      <EwayBillSection form={form} open={open} />
      {open ? (
        <>
          <ReceiptFields form={form} />
          <RareFields form={form} />
        </>
      ) : (
        <Group>
          <LinkRow
            label="More details"
            detail="Party’s invoice, private mark, door delivery, exempt goods, e-way bill, remark"
            trailing={<ChevronDown size="$iconSmall" color="$inkSoft" />}
            onPress={() => setAsked(true)}
          />
        </Group>
      )}
    </>
  );
}

function RareFields({ form }: FormPart): ReactNode {
  const { control } = form;
  const { transitDays } = useMe().company;
  const [origin, pickupDate] = useWatch({
    control,
    name: ['named.originBranch', 'pickupDate'],
  });
  return (
    <Group title="More details">
      <CityField
        control={control}
        name="pickupCity"
        stateName="pickupStateCode"
        label="Pickup city"
        placeholder="At the branch"
        icon={MapPinned}
        optional
      />
      <StateField
        control={control}
        name="pickupStateCode"
        label="Pickup state"
        placeholder={stateName(origin.stateCode)}
        icon={MapIcon}
      />
      <DateField
        control={control}
        name="expectedDate"
        label="Expected by"
        placeholder={pickupDate ? formatDay(addDays(pickupDate, transitDays)) : undefined}
        min={pickupDate ?? undefined}
        icon={CalendarCheck}
        optional
      />
      <PartyField
        form={form}
        part="payer"
        label="Payer"
        placeholder="No third party"
        icon={Wallet}
      />
    </Group>
  );
}
