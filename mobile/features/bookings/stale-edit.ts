import { formatEwayBill } from '@lorrybook/domain/bookings/eway-bill';
import { TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import type { CustomField } from '@lorrybook/domain/company/custom-fields';
import { shownCustomValues } from '@lorrybook/domain/company/custom-values';
import { stateName } from '@lorrybook/domain/india/states';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { formatKg } from '@lorrybook/domain/words';
import type { BookingValues, Named } from './form-values';

/** Fields that change together, as a person would name them. */
interface Aspect {
  label: string;
  fields: (keyof BookingValues)[];
  named?: keyof Named;
  describe: (values: BookingValues) => unknown[];
}

const rupees = (paise: number): string => formatRupees(paise, { short: true });
const state = (code: string | null): string | null => code && stateName(code);
const day = (date: string | null): string | null => date && formatDay(date);

const party = (label: string, named: 'consignor' | 'consignee' | 'payer'): Aspect => ({
  label,
  fields: [`${named}Id`],
  named,
  describe: (values) => [values.named[named]?.name],
});

const charge = (label: string, head: 'freight' | 'loading' | 'other'): Aspect => ({
  label,
  fields: [`${head}Paise`],
  describe: (values) => [rupees(values[`${head}Paise`])],
});

function aspects(customFields: readonly CustomField[]): Aspect[] {
  return [
    party('Consignor', 'consignor'),
    party('Consignee', 'consignee'),
    party('Third-party payer', 'payer'),
    {
      label: 'Pickup city',
      fields: ['pickupCity', 'pickupStateCode'],
      describe: (values) => [values.pickupCity, state(values.pickupStateCode)],
    },
    {
      label: 'Destination',
      fields: ['destCity', 'destStateCode', 'destBranchId'],
      named: 'destBranchName',
      describe: ({ destCity, destStateCode, named }) => [
        named.destBranchName,
        destCity,
        state(destStateCode),
      ],
    },
    {
      label: 'Pickup date',
      fields: ['pickupDate'],
      describe: (values) => [day(values.pickupDate)],
    },
    {
      label: 'Expected by',
      fields: ['expectedDate'],
      describe: (values) => [day(values.expectedDate)],
    },
    {
      label: 'Load',
      fields: ['type', 'packages', 'vehicleType', 'capacityT'],
      describe: ({ type, packages, vehicleType, capacityT }) => [
        TYPE_LABELS[type],
        vehicleType,
        capacityT && `${capacityT} t`,
        ...packages.map(({ count, weightKg, description, declaredValuePaise: value }) =>
          [
            `${count} × ${formatKg(weightKg ?? 0)}`,
            description,
            value && `worth ${rupees(value)}`,
          ]
            .filter(Boolean)
            .join(' ')
        ),
      ],
    },
    charge('Freight', 'freight'),
    charge('Loading', 'loading'),
    charge('Other charges', 'other'),
    {
      label: 'Freight terms',
      fields: ['freightTerms'],
      describe: (values) => [FREIGHT_TERMS_LABELS[values.freightTerms]],
    },
    {
      label: 'E-way bill',
      fields: ['ewayBillNo', 'ewayBillExpiry'],
      describe: ({ ewayBillNo, ewayBillExpiry }) => [
        ewayBillNo && formatEwayBill(ewayBillNo),
        day(ewayBillExpiry),
      ],
    },
    { label: 'Remark', fields: ['remark'], describe: (values) => [values.remark] },
    {
      label: 'Custom fields',
      fields: ['custom'],
      describe: ({ custom }) =>
        shownCustomValues(customFields, custom).map(
          ({ label, text }) => `${label} ${text}`
        ),
    },
  ];
}

interface Merge {
  values: BookingValues;
  /** What the other person changed, one line each. */
  changes: string[];
}

/** Takes another person's changes into a form, except where its user changed the same thing. */
export function mergeEdits(
  { base, mine, theirs }: Record<'base' | 'mine' | 'theirs', BookingValues>,
  customFields: readonly CustomField[]
): Merge {
  const values = { ...mine, named: { ...mine.named } };
  const changes: string[] = [];
  for (const { label, fields, named, describe } of aspects(customFields)) {
    const [was, own, now] = [base, mine, theirs].map(
      (version) => describe(version).filter(Boolean).join(', ') || 'none'
    );
    // Two parties may share a name, so their ids count too.
    const differ = (version: BookingValues): boolean =>
      fields.some((field) => field.endsWith('Id') && version[field] !== base[field]);
    if (now === was && !differ(theirs)) continue;
    const untouched = own === was && !differ(mine);
    changes.push(
      `${label}: ${was} → ${now}${untouched || own === now ? '' : ` (yours: ${own})`}`
    );
    if (!untouched) continue;
    for (const field of fields) Object.assign(values, { [field]: theirs[field] });
    if (named) Object.assign(values.named, { [named]: theirs.named[named] });
  }
  return { values, changes };
}
