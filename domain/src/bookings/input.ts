import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import {
  dayField,
  idField,
  instantField,
  paiseField,
  requiredText,
  stateCodeField,
  textField,
} from '../api/fields';
import { customValuesSchema } from '../company/custom-fields';
import { detailFields } from './details';
import { FREIGHT_TERMS } from './terms';
import { loadTotals } from './totals';

export const CONSIGNMENT_TYPES = ['parcel', 'ftl'] as const;
export type ConsignmentType = (typeof CONSIGNMENT_TYPES)[number];

export const TYPE_LABELS: Record<ConsignmentType, string> = {
  parcel: 'Parcel',
  ftl: 'FTL',
};

const MAX_WEIGHT_KG = 50_000;
export const MAX_PACKAGE_LINES = 100;

export const packageLineSchema = z.object({
  id: idField(),
  count: z
    .int('Enter a whole number')
    .min(1, 'Enter at least 1')
    .max(100_000, 'Enter at most 1,00,000'),
  description: textField(200),
  weightKg: z
    .number('Enter the weight')
    .positive('Weight must be above 0')
    .max(MAX_WEIGHT_KG, 'Weight must be at most 50,000 kg')
    .multipleOf(0.001, 'Use at most three decimals'),
  declaredValuePaise: paiseField.default(0),
});
export type PackageLine = z.output<typeof packageLineSchema>;

export const ewayBillSchema = z.object({
  ewayBillNo: z
    .string()
    .max(30)
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{12}$/, 'An e-way bill number has 12 digits')
    .nullish(),
  ewayBillExpiry: dayField.nullish(),
});
export type EwayBill = z.output<typeof ewayBillSchema>;

const bookingFields = z.object({
  type: z.enum(CONSIGNMENT_TYPES),
  consignorId: idField('Choose the consignor'),
  consigneeId: idField('Choose the consignee'),
  /** A third party who pays in place of either. */
  payerId: idField().nullish(),
  freightTerms: z.enum(FREIGHT_TERMS).default('to_be_billed'),
  originBranchId: idField('Choose the branch'),
  pickupCity: textField(80).nullish(),
  pickupStateCode: stateCodeField.nullish(),
  destCity: requiredText('the destination', 80),
  destStateCode: stateCodeField.nullish(),
  destBranchId: idField().nullish(),
  pickupDate: dayField,
  /** The pickup date plus the company's transit days, if left out. */
  expectedDate: dayField.nullish(),
  /** Needed for a parcel. An FTL booking may list its goods here too. */
  packages: z
    .array(packageLineSchema)
    .max(MAX_PACKAGE_LINES, `Use at most ${MAX_PACKAGE_LINES} lines`)
    .default([]),
  vehicleType: textField(80).nullish(),
  capacityT: z
    .number('Enter the capacity')
    .positive('Capacity must be above 0')
    .max(200, 'Enter at most 200 tonnes')
    .multipleOf(0.001, 'Use at most three decimals')
    .nullish(),
  freightPaise: paiseField,
  loadingPaise: paiseField.default(0),
  otherPaise: paiseField.default(0),
  /** Money taken at the counter with the booking. */
  advance: z
    .object({
      amountPaise: paiseField.min(1, 'Enter an amount above 0'),
      method: z.enum(['cash', 'upi', 'bank']),
    })
    .nullish(),
  ...ewayBillSchema.shape,
  ...detailFields,
  custom: customValuesSchema.default({}),
});
export type BookingFields = z.output<typeof bookingFields>;

/** What each field holds when it is left out: its default, or else null. */
export const LEFT_OUT = mapValues(
  omit(bookingFields.shape, ['advance', 'packages']),
  (field) => field.safeParse(undefined).data ?? null
) as {
  [Name in Exclude<keyof BookingFields, 'advance' | 'packages'>]-?: Exclude<
    BookingFields[Name],
    undefined
  >;
};

function checkBooking(
  booking: Omit<BookingFields, 'advance'>,
  context: z.RefinementCtx
): void {
  const refuse = (path: (string | number)[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });
  const { type, packages } = booking;
  if (type === 'parcel' && packages.length === 0) refuse(['packages'], 'Add a package');
  if (type === 'ftl' && !booking.vehicleType)
    refuse(['vehicleType'], 'Enter the vehicle type');
  if (type === 'ftl' && !booking.capacityT) refuse(['capacityT'], 'Enter the capacity');
  if (new Set(packages.map(({ id }) => id)).size < packages.length) {
    refuse(['packages'], 'Two package lines have the same id');
  }
  if (type === 'parcel' && loadTotals(packages).weightKg > MAX_WEIGHT_KG) {
    refuse(
      ['packages', packages.length - 1, 'weightKg'],
      'Weight is per package, and these come to more than 50,000 kg'
    );
  }
  if (booking.expectedDate && booking.expectedDate < booking.pickupDate) {
    refuse(['expectedDate'], 'Delivery cannot be before pickup');
  }
}

export const newBookingSchema = bookingFields
  .extend({
    id: idField(),
    /** When it was booked, which also dates its advance. */
    at: instantField.optional(),
  })
  .superRefine(checkBooking);
export type NewBooking = z.output<typeof newBookingSchema>;

export const bookingEditSchema = bookingFields
  .omit({ advance: true })
  .extend({
    /** The version that the editor saw. If it is no longer the newest, the save is refused. */
    version: z.int(),
    /** Money taken with this edit, as when its terms become Paid. */
    received: bookingFields.shape.advance,
  })
  .superRefine(checkBooking);
export type BookingEdit = z.output<typeof bookingEditSchema>;
