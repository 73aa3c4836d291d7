import type { FieldError } from '@lorrybook/domain/api/problem';
import { BOOKING_DETAILS } from '@lorrybook/domain/bookings/details';
import {
  type BookingFields,
  type ConsignmentType,
  LEFT_OUT,
  type NewBooking,
  newBookingSchema,
  type PackageLine,
} from '@lorrybook/domain/bookings/input';
import { withNamed, withoutNamed } from '@lorrybook/domain/bookings/named-charges';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { payingPartyId } from '@lorrybook/domain/bookings/terms';
import type { Branch } from '@lorrybook/domain/company/branches';
import { customValueErrors } from '@lorrybook/domain/company/custom-fields';
import type { Company } from '@lorrybook/domain/company/settings';
import { needsPayerKind } from '@lorrybook/domain/invoices/tax';
import type { Party } from '@lorrybook/domain/parties/calls';
import type { UnitBasis } from '@lorrybook/domain/rates/basis';
import { addDays, type Day } from '@lorrybook/domain/time';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { z } from 'zod';

/** The records behind a booking's ids, for the form and for a queued booking to show. */
export interface Named {
  consignor: Party | null;
  consignee: Party | null;
  payer: Party | null;
  originBranch: Branch;
  destBranchName: string | null;
}

type Line = Omit<PackageLine, 'count' | 'weightKg' | 'totalWeightKg'> & {
  count: number | null;
  weightKg: number | null;
  totalWeightKg: number | null;
  /** Which of the two weights is asked for. */
  isTotal: boolean;
};

/**
 * The call's body under the same names, so that each error finds its field. Here, loading and
 * other leave out their named charges.
 */
export type BookingValues = {
  [Name in Exclude<keyof NewBooking, 'packages' | 'advance' | 'at'>]-?: Exclude<
    NewBooking[Name],
    undefined
  >;
} & {
  packages: Line[];
  advance: NonNullable<BookingFields['advance']>;
  named: Named;
};

export type BookingFormState = UseFormReturn<BookingValues, unknown, NewBooking>;

export interface FormPart {
  form: BookingFormState;
}

export function payerOf(values: BookingValues): Party | undefined {
  const { consignor, consignee, payer } = values.named;
  const id = payingPartyId(values);
  return [consignor, consignee, payer].find((party) => party?.id === id) ?? undefined;
}

export function asksPayerKind(company: Company, values: BookingValues): boolean {
  const payer = payerOf(values);
  return Boolean(
    payer && needsPayerKind({ company, payer, treatment: values.taxTreatment })
  );
}

export function usualRateBasis(type: ConsignmentType): UnitBasis {
  return type === 'ftl' ? 'per_tonne' : 'per_kg';
}

/** A field that is out of sight is not sent, and so cannot hold up the save. */
function bodyOf(company: Company, values: BookingValues): unknown {
  const { advance, packages, type } = values;
  return {
    ...values,
    ...withNamed(values),
    packages: packages.map(({ isTotal, weightKg, totalWeightKg, ...line }) =>
      isTotal
        ? { ...line, totalWeightKg: totalWeightKg ?? Number.NaN }
        : { ...line, weightKg }
    ),
    rateBasis: values.rateBasis ?? usualRateBasis(type),
    payerKind: asksPayerKind(company, values) ? values.payerKind : null,
    advance: advance.amountPaise === 0 ? null : advance,
    ...(type === 'parcel' && { vehicleType: null, capacityT: null }),
  };
}

function formErrors(company: Company, values: BookingValues): FieldError[] {
  const isUnanswered = asksPayerKind(company, values) && !values.payerKind;
  return [
    ...customValueErrors(company.customFields, values.custom),
    ...(isUnanswered
      ? [{ path: 'payerKind', message: 'Choose one, since it decides the GST' }]
      : []),
  ];
}

export function bookingFormSchema(
  company: Company
): z.ZodType<NewBooking, BookingValues> {
  return z.custom<BookingValues>().transform((values, context) => {
    const { data, error } = newBookingSchema.safeParse(bodyOf(company, values));
    const own = formErrors(company, values).map(({ path, message }) => ({
      path: path.split('.'),
      message,
    }));
    for (const { path, message } of [...(error?.issues ?? []), ...own])
      context.addIssue({ code: 'custom', path, message });
    return data ?? z.NEVER;
  });
}

export function blankLine(isTotal = false): Line {
  return {
    id: newId(),
    count: 1,
    description: '',
    weightKg: null,
    totalWeightKg: null,
    isTotal,
    declaredValuePaise: 0,
  };
}

export function isBlankLine({
  count,
  weightKg,
  totalWeightKg,
  description,
  declaredValuePaise,
}: Line): boolean {
  return (
    (count ?? 1) === 1 &&
    (weightKg ?? totalWeightKg) === null &&
    !description &&
    !declaredValuePaise
  );
}

function customOf(
  { customFields }: Company,
  stored: ConsignmentDetail['custom']
): BookingValues['custom'] {
  return Object.fromEntries(
    customFields.map(({ key }) => [
      key,
      Object.hasOwn(stored, key) ? (stored[key] ?? null) : null,
    ])
  );
}

export function blankValues(company: Company, branch: Branch, today: Day): BookingValues {
  return {
    ...LEFT_OUT,
    id: newId(),
    type: 'parcel',
    consignorId: '',
    consigneeId: '',
    originBranchId: branch.id,
    destCity: '',
    pickupDate: today,
    packages: [blankLine()],
    freightPaise: 0,
    biltyChargePaise: company.biltyChargePaise,
    hamaliPaise: company.hamaliPerPackagePaise,
    payerKind: null,
    advance: { amountPaise: 0, method: 'cash' },
    custom: customOf(company, {}),
    named: {
      consignor: null,
      consignee: null,
      payer: null,
      originBranch: branch,
      destBranchName: null,
    },
  };
}

/** What the server filled in is left empty again, so that it follows a changed pickup. */
export function valuesOf(company: Company, booking: ConsignmentDetail): BookingValues {
  const { consignor, consignee, payer, originBranch, destBranchName } = booking;
  const blank = blankValues(company, originBranch, booking.pickupDate);
  const stored = Object.entries(booking).filter(([name]) => name in blank);
  const usualDate = addDays(booking.pickupDate, company.transitDays);
  const atBranch =
    !booking.pickupCity && booking.pickupStateCode === originBranch.stateCode;
  return {
    ...blank,
    ...Object.fromEntries(stored),
    pickupStateCode: atBranch ? null : booking.pickupStateCode,
    expectedDate: booking.expectedDate === usualDate ? null : booking.expectedDate,
    ...withoutNamed(booking),
    packages: booking.packages.map(({ consignmentId: _, ...line }) => ({
      ...line,
      weightKg: line.totalWeightKg ? null : line.weightKg,
      isTotal: Boolean(line.totalWeightKg),
    })),
    custom: customOf(company, booking.custom),
    named: { consignor, consignee, payer, originBranch, destBranchName },
  };
}

/** For Book again: the parties, route, goods and charges, without what belonged to that day. */
export function copyOf(
  company: Company,
  booking: ConsignmentDetail,
  today: Day
): BookingValues {
  const values = valuesOf(company, booking);
  return {
    ...values,
    id: newId(),
    packages: values.packages.map((line) => ({ ...line, id: newId() })),
    pickupDate: today,
    expectedDate: null,
    ewayBillNo: null,
    ewayBillExpiry: null,
    ...Object.fromEntries(
      BOOKING_DETAILS.filter(({ repeats }) => !repeats).map(({ name }) => [name, ''])
    ),
    custom: customOf(company, {}),
  };
}
