import { BOOKING_DETAILS } from '@lorrybook/domain/bookings/details';
import {
  type BookingFields,
  LEFT_OUT,
  type NewBooking,
  newBookingSchema,
  type PackageLine,
} from '@lorrybook/domain/bookings/input';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import type { Branch } from '@lorrybook/domain/company/branches';
import { customValueErrors } from '@lorrybook/domain/company/custom-fields';
import type { Company } from '@lorrybook/domain/company/settings';
import type { Party } from '@lorrybook/domain/parties/calls';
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

type Line = Omit<PackageLine, 'count' | 'weightKg'> & {
  count: number | null;
  weightKg: number | null;
};

/** The call's body under the same names, so that each error finds its field. */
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

export function bookingFormSchema(
  company: Company
): z.ZodType<NewBooking, BookingValues> {
  return z
    .custom<BookingValues>()
    .superRefine(({ custom }, context) => {
      for (const { path, message } of customValueErrors(company.customFields, custom)) {
        context.addIssue({ code: 'custom', path: path.split('.'), message });
      }
    })
    .transform(({ advance, ...values }): unknown => ({
      ...values,
      advance: advance.amountPaise === 0 ? null : advance,
      // A field that is out of sight must not hold up the save.
      ...(values.type === 'parcel' && { vehicleType: null, capacityT: null }),
    }))
    .pipe(newBookingSchema) as z.ZodType<NewBooking, BookingValues>;
}

export function blankLine(): Line {
  return {
    id: newId(),
    count: 1,
    description: '',
    weightKg: null,
    declaredValuePaise: 0,
  };
}

export function isBlankLine({
  count,
  weightKg,
  description,
  declaredValuePaise,
}: Line): boolean {
  return (count ?? 1) === 1 && weightKg === null && !description && !declaredValuePaise;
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
    packages: booking.packages.map(({ consignmentId: _, ...line }) => line),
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
