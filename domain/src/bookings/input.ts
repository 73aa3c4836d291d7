import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import {
  dayField,
  idField,
  instantField,
  kilogramsField,
  MAX_WEIGHT_KG,
  paiseField,
  requiredText,
  stateCodeField,
  textField,
} from '../api/fields';
import { customValuesSchema } from '../company/custom-fields';
import { TAX_TREATMENTS } from '../company/settings';
import { PARTY_KINDS } from '../parties/calls';
import { UNIT_BASES } from '../rates/basis';
import { formatKg } from '../words';
import { DELIVERY_MODES, RISKS } from './carriage';
import { detailFields, NO_DETAILS } from './details';
import { NO_NAMED_CHARGES, namedChargeFields, namedUnder } from './named-charges';
import { FREIGHT_TERMS } from './terms';
import { lineWeights, loadTotals } from './totals';

export const CONSIGNMENT_TYPES = ['parcel', 'ftl'] as const;
export type ConsignmentType = (typeof CONSIGNMENT_TYPES)[number];

export const TYPE_LABELS: Record<ConsignmentType, string> = {
  parcel: 'Parcel',
  ftl: 'FTL',
};

const MAX_CAPACITY_T = 200;
export const MAX_PACKAGE_LINES = 100;

export const packageLineSchema = z
  .object({
    id: idField(),
    count: z
      .int('Enter a whole number')
      .min(1, 'Enter at least 1')
      .max(100_000, 'Enter at most 1,00,000'),
    description: textField(200),
    /** Of each package. */
    weightKg: kilogramsField(MAX_WEIGHT_KG).nullish(),
    /** Of the whole line, in place of that. */
    totalWeightKg: kilogramsField(MAX_WEIGHT_KG).nullish(),
    declaredValuePaise: paiseField.default(0),
  })
  .superRefine((line, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { weightKg: each } = lineWeights(line);
    if (!line.totalWeightKg) {
      if (line.weightKg === null || line.weightKg === undefined)
        refuse('weightKg', 'Enter the weight');
    } else if (each === 0) refuse('totalWeightKg', 'That is less than a gram a package');
    else if (line.weightKg && line.weightKg !== each)
      refuse('totalWeightKg', 'Give the total weight or the weight of each, not both');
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

// A field that is added takes no default here, or a phone's retry of a booking that it sent
// before the upgrade would read as a different booking.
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
    .max(MAX_CAPACITY_T, `Enter at most ${MAX_CAPACITY_T} tonnes`)
    .multipleOf(0.001, 'Use at most three decimals')
    .nullish(),
  freightPaise: paiseField,
  loadingPaise: paiseField.default(0),
  otherPaise: paiseField.default(0),
  /** Hamali is a part of `loadingPaise`, and the other three are parts of `otherPaise`. */
  ...namedChargeFields,
  /** The weight that freight is charged on, where it is above the actual weight. */
  chargedWeightKg: kilogramsField(1000 * MAX_CAPACITY_T).nullish(),
  /** How the freight was worked out. They print, and change no amount. */
  rateBasis: z.enum(UNIT_BASES).nullish(),
  ratePaise: paiseField.optional(),
  /** Ahead of the payer's and the company's, as for exempt goods. */
  taxTreatment: z.enum(TAX_TREATMENTS).nullish(),
  /** Saved on the party who pays, if that party's kind is not known yet. */
  payerKind: z.enum(PARTY_KINDS).nullish(),
  deliveryMode: z.enum(DELIVERY_MODES).nullish(),
  risk: z.enum(RISKS).nullish(),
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

/** What each field of the record holds when it is left out: its default, a blank, or null. */
export const LEFT_OUT = {
  ...mapValues(
    omit(bookingFields.shape, ['advance', 'packages', 'payerKind']),
    (field) => field.safeParse(undefined).data ?? null
  ),
  ...NO_DETAILS,
  ...NO_NAMED_CHARGES,
  ratePaise: 0,
} as {
  [Name in Exclude<keyof BookingFields, 'advance' | 'packages' | 'payerKind'>]-?: Exclude<
    BookingFields[Name],
    undefined
  >;
};

type Refuse = (path: (string | number)[], message: string) => void;

function checkWeights(booking: Omit<BookingFields, 'advance'>, refuse: Refuse): void {
  const { type, packages, capacityT, chargedWeightKg } = booking;
  const { weightKg } = loadTotals(packages);
  const isTotal = Boolean(packages.at(-1)?.totalWeightKg);
  const lastWeight = [
    'packages',
    packages.length - 1,
    isTotal ? 'totalWeightKg' : 'weightKg',
  ];
  const these = isTotal ? 'These' : 'Weight is per package, and these';
  if (type === 'parcel' && weightKg > MAX_WEIGHT_KG)
    refuse(lastWeight, `${these} come to more than ${formatKg(MAX_WEIGHT_KG)}`);
  if (type === 'ftl' && capacityT && weightKg > Math.round(capacityT * 1000)) {
    refuse(
      lastWeight,
      `${these} come to ${formatKg(weightKg)}, over the truck’s ${capacityT} t. A load for two trucks is two bookings`
    );
  }
  if (chargedWeightKg && chargedWeightKg < weightKg)
    refuse(['chargedWeightKg'], `Enter at least the actual ${formatKg(weightKg)}`);
}

function checkPrice(booking: Omit<BookingFields, 'advance'>, refuse: Refuse): void {
  for (const head of ['loadingPaise', 'otherPaise'] as const) {
    if (namedUnder(head, booking) > booking[head])
      refuse(
        [head],
        'This includes its named charges, so it cannot be less than they are'
      );
  }
  if (booking.ratePaise && !booking.rateBasis)
    refuse(['rateBasis'], 'Say whether the rate is per kg, package or tonne');
}

function checkBooking(
  booking: Omit<BookingFields, 'advance'>,
  context: z.RefinementCtx
): void {
  const refuse: Refuse = (path, message) =>
    context.addIssue({ code: 'custom', path, message });
  const { type, packages } = booking;
  if (type === 'parcel' && packages.length === 0) refuse(['packages'], 'Add a package');
  if (type === 'ftl' && !booking.vehicleType)
    refuse(['vehicleType'], 'Enter the vehicle type');
  if (type === 'ftl' && !booking.capacityT) refuse(['capacityT'], 'Enter the capacity');
  if (new Set(packages.map(({ id }) => id)).size < packages.length) {
    refuse(['packages'], 'Two package lines have the same id');
  }
  checkWeights(booking, refuse);
  checkPrice(booking, refuse);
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
