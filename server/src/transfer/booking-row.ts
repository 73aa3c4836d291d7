import { paiseField, textField } from '@lorrybook/domain/api/fields';
import type { BookingFields, PackageLine } from '@lorrybook/domain/bookings/input';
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

/** A register gives the total weight. A second line takes the grams that do not divide. */
function shareWeight(line: Line, totalKg: number): Line[] {
  const { count } = line;
  if (!Number.isInteger(count) || count < 1) return [{ ...line, weightKg: totalKg }];
  const grams = Math.round(totalKg * 1000);
  const each = Math.floor(grams / count);
  const spare = grams - each * count;
  if (spare === 0) return [{ ...line, weightKg: each / 1000 }];
  return [
    { ...line, count: count - 1, weightKg: each / 1000 },
    { ...line, count: 1, weightKg: (each + spare) / 1000, declaredValuePaise: 0 },
  ];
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
  if (totalKg) return shareWeight(line, totalKg);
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
    loadingPaise: row.read('loadingPaise', RUPEES) ?? 0,
    otherPaise: row.read('otherPaise', RUPEES) ?? 0,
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
  if (field === 'weightKg' || field === 'packages') {
    return row.peek('eachKg') ? 'eachKg' : 'totalKg';
  }
  return Object.hasOwn(BOOKING_COLUMNS, field)
    ? (field as BookingColumn)
    : `custom.${field}`;
}
