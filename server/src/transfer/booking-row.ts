import { paiseField, textField } from '@lorrybook/domain/api/fields';
import { DELIVERY_MODE_LABELS, RISK_LABELS } from '@lorrybook/domain/bookings/carriage';
import type { BookingFields, PackageLine } from '@lorrybook/domain/bookings/input';
import { NAMED_CHARGES, withNamed } from '@lorrybook/domain/bookings/named-charges';
import { STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import type { CustomField, CustomValues } from '@lorrybook/domain/company/custom-fields';
import { customNumber } from '@lorrybook/domain/company/custom-fields';
import {
  COUNT,
  KILOGRAMS,
  LONG_NUMBER,
  NUMBER,
  oneOf,
  RUPEES,
  STATE,
  TONNES,
} from '@lorrybook/domain/csv/cells';
import { DAY } from '@lorrybook/domain/csv/days';
import type { CsvRow } from '@lorrybook/domain/csv/row';
import {
  BOOKING_COLUMNS,
  type BookingColumn,
} from '@lorrybook/domain/transfer/booking-columns';
import type { ImportEntry } from '../db/schema/imports';
import { BASIS, TREATMENT } from './choices';

export type BookingRow = CsvRow<BookingColumn>;
type Line = Omit<PackageLine, 'id'>;

/** What a row says by itself, before its parties and branches are looked up. */
export type StatedBooking = Partial<Omit<BookingFields, 'packages'>> & {
  packages: Line[];
};

const TYPE = oneOf(
  {
    parcel: ['Parcels', 'Part load', 'PTL', 'LTL', 'Sundry'],
    ftl: ['Full truck load', 'Full truck', 'Full load'],
  },
  'Write Parcel or FTL'
);
const TERMS = oneOf(
  { to_be_billed: ['TBB', 'Billed', 'Credit'], paid: ['Prepaid'], to_pay: [] },
  'Write Paid, To Pay or To Be Billed'
);
const DELIVERY = oneOf(
  {
    godown: [DELIVERY_MODE_LABELS.godown, 'GD'],
    door: [DELIVERY_MODE_LABELS.door, 'DD'],
  },
  'Write Godown or Door'
);
const RISK = oneOf(
  { owner: [RISK_LABELS.owner, 'OR'], carrier: [RISK_LABELS.carrier, 'CR'] },
  'Write Owner or Carrier'
);
const STILL_TO_SEND = oneOf(
  { booked: [STATUS_LABELS.assigned, 'New', 'Open', 'Pending', 'Active', 'In stock'] },
  'Left out, since only goods that are still to be sent are imported. Write Booked if these are'
);
const METHOD = oneOf(
  {
    cash: [],
    upi: ['GPay', 'PhonePe', 'Paytm'],
    bank: ['Cheque', 'NEFT', 'RTGS', 'IMPS'],
  },
  'Write Cash, UPI or Bank'
);

/** A register gives the total weight, which is kept as that where it does not divide. */
function withTotal(line: Line, totalWeightKg: number): Line {
  const eachGrams = Math.round(totalWeightKg * 1000) / line.count;
  return Number.isInteger(eachGrams)
    ? { ...line, weightKg: eachGrams / 1000 }
    : { ...line, weightKg: null, totalWeightKg };
}

function readPackages(row: BookingRow, isFtl: boolean): Line[] {
  const eachKg = row.read('eachKg', KILOGRAMS);
  const totalKg = row.read('totalKg', KILOGRAMS);
  const line = {
    count: row.read('count', COUNT) ?? 1,
    description: row.text('description'),
    weightKg: eachKg ?? 0,
    declaredValuePaise: row.read('declaredValuePaise', RUPEES) ?? 0,
  };
  if (eachKg && totalKg && Math.abs(eachKg * line.count - totalKg) > 0.0005) {
    row.refuse('totalKg', 'This is not the packages times the weight of each');
  }
  if (eachKg !== undefined) return [line];
  if (totalKg) return [withTotal(line, totalKg)];
  if (!isFtl) row.refuse('totalKg', 'Give a parcel’s weight, above 0');
  else if (line.declaredValuePaise) row.refuse('totalKg', 'Give the weight of the goods');
  return [];
}

function readCustom(row: BookingRow, fields: readonly CustomField[]): CustomValues {
  const values = fields.map(({ key, type }) => {
    const column = `custom.${key}` as const;
    if (type === 'text') return [key, row.text(column) || undefined];
    if (type === 'date') return [key, row.read(column, DAY)];
    const text = row.text(column);
    // Digits alone may be a serial, whose leading zeros and length a number would lose.
    return [key, /^\d+$/.test(text) ? customNumber(text) : row.read(column, NUMBER)];
  });
  return Object.fromEntries(values.filter(([, value]) => value !== undefined));
}

/** A register has each charge in one column, so the named ones are added to loading and other. */
function readExtras(row: BookingRow): Partial<StatedBooking> {
  const named = Object.fromEntries(
    NAMED_CHARGES.map(({ name }) => [name, row.read(name, RUPEES) || undefined])
  );
  const loadingPaise = row.read('loadingPaise', RUPEES) ?? 0;
  const otherPaise = row.read('otherPaise', RUPEES) ?? 0;
  return { ...withNamed({ loadingPaise, otherPaise, ...named }), ...named };
}

function readRate(row: BookingRow): Partial<StatedBooking> {
  const ratePaise = row.read('ratePaise', RUPEES);
  const rateBasis = row.read('rateBasis', BASIS);
  return rateBasis === 'per_vehicle' ? {} : { ratePaise, rateBasis };
}

export function readStatedBooking(
  row: BookingRow,
  customFields: readonly CustomField[]
): StatedBooking {
  const capacityT = row.read('capacityT', TONNES) || undefined;
  const vehicleType = row.text('vehicleType') || undefined;
  const type = row.read('type', TYPE) ?? (capacityT || vehicleType ? 'ftl' : 'parcel');
  const packages = readPackages(row, type === 'ftl');
  const remarks = [
    // Goods with no weight make no package line.
    packages.length === 0 && row.text('description'),
    row.text('remark'),
  ];
  if (!row.peek('freightPaise')) row.refuse('freightPaise', 'Enter the freight, or 0');
  return {
    type,
    pickupDate: row.read('pickupDate', DAY),
    expectedDate: row.read('expectedDate', DAY),
    pickupCity: row.text('pickupCity'),
    pickupStateCode: row.read('pickupStateCode', STATE),
    destCity: row.text('destCity'),
    destStateCode: row.read('destStateCode', STATE),
    packages,
    vehicleType,
    capacityT,
    freightTerms: row.read('freightTerms', TERMS) ?? 'to_be_billed',
    freightPaise: row.read('freightPaise', RUPEES),
    ...readExtras(row),
    ...readRate(row),
    chargedWeightKg: row.read('chargedWeightKg', KILOGRAMS) || undefined,
    taxTreatment: row.read('taxTreatment', TREATMENT),
    deliveryMode: row.read('deliveryMode', DELIVERY),
    risk: row.read('risk', RISK),
    partyInvoiceNo: row.text('partyInvoiceNo') || undefined,
    privateMark: row.text('privateMark') || undefined,
    packing: row.text('packing') || undefined,
    ewayBillNo: row.read('ewayBillNo', LONG_NUMBER),
    ewayBillExpiry: row.read('ewayBillExpiry', DAY),
    remark: remarks.filter(Boolean).join('. '),
    custom: readCustom(row, customFields),
  };
}

export function readPaperNumber(row: BookingRow): string {
  const number = row.text('paperNumber');
  row.check(textField(60), number, () => 'paperNumber');
  return number;
}

/** A load that has left, or was called off, must not come in as one that waits for a truck. */
export function refuseIfSent(row: BookingRow): boolean {
  if (row.peek('status')) return !row.read('status', STILL_TO_SEND);
  if (!row.peek('deliveredOn')) return false;
  row.refuse('deliveredOn', 'Left out, since these goods are delivered');
  return true;
}

/** A Paid row that names no amount was paid in full. */
export function readReceipt(
  row: BookingRow,
  { freightTerms }: StatedBooking
): ImportEntry['receipt'] {
  const amountPaise = row.read('receivedPaise', RUPEES);
  if (amountPaise === undefined ? freightTerms !== 'paid' : amountPaise === 0) return;
  row.check(paiseField.optional(), amountPaise, () => 'receivedPaise');
  return { amountPaise, method: row.read('receivedBy', METHOD) };
}

/** The column from which a field of the booking's schema came. */
export function columnOf(row: BookingRow, field: string): BookingColumn {
  if (['weightKg', 'totalWeightKg', 'packages'].includes(field)) {
    return row.peek('eachKg') ? 'eachKg' : 'totalKg';
  }
  return Object.hasOwn(BOOKING_COLUMNS, field)
    ? (field as BookingColumn)
    : `custom.${field}`;
}
