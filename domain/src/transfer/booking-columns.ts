import type { CustomField } from '../company/custom-fields';
import { type Column, combine, GSTIN_WORDS, PHONE_WORDS } from './columns';

const CONSIGNOR = ['Consignor', 'Consigner', 'Sender', 'Shipper'];
const CONSIGNEE = ['Consignee', 'Receiver', 'Recipient'];
const PAYER = ['Payer', 'Bill to', 'Billing party'];

export const BOOKING_COLUMNS = {
  paperNumber: {
    heading: 'LR number',
    also: combine(
      ['Consignment', 'GR', 'CN', 'Bilty', 'Docket', 'Booking', 'LR', 'Paper LR'],
      ['no', '']
    ),
    example: '',
  },
  pickupDate: {
    heading: 'Pickup date',
    also: [
      ...combine(['Booking', 'LR', 'GR', 'Loading', 'Dispatch', ''], ['date', 'dt']),
      'Booked on',
    ],
    required: true,
    example: '25/01/2027',
  },
  status: { heading: 'Status', also: ['LR status', 'Delivery status', 'Booking status'] },
  deliveredOn: { heading: 'Delivered on', also: ['Delivered date', 'POD date'] },
  type: { heading: 'Type', also: ['Booking type', 'Load type'], example: 'Parcel' },
  branch: {
    heading: 'Branch',
    also: combine(
      ['', 'Origin', 'Booking', 'From'],
      ['branch', 'branch code', 'branch name']
    ),
    example: '',
  },
  consignor: {
    heading: 'Consignor',
    also: combine(CONSIGNOR, ['', 'name']),
    required: true,
    example: 'Example Traders',
  },
  consignorPhone: {
    heading: 'Consignor phone',
    also: combine(CONSIGNOR, PHONE_WORDS),
    example: '98765 43210',
  },
  consignorGstin: {
    heading: 'Consignor GSTIN',
    also: combine(CONSIGNOR, GSTIN_WORDS),
    example: '',
  },
  consignee: {
    heading: 'Consignee',
    also: combine(CONSIGNEE, ['', 'name']),
    required: true,
    example: 'Example Stores',
  },
  consigneePhone: {
    heading: 'Consignee phone',
    also: combine(CONSIGNEE, PHONE_WORDS),
    example: '91234 56780',
  },
  consigneeGstin: {
    heading: 'Consignee GSTIN',
    also: combine(CONSIGNEE, GSTIN_WORDS),
    example: '',
  },
  payer: { heading: 'Payer', also: combine(PAYER, ['', 'name']) },
  payerPhone: { heading: 'Payer phone', also: combine(PAYER, PHONE_WORDS) },
  payerGstin: { heading: 'Payer GSTIN', also: combine(PAYER, GSTIN_WORDS) },
  pickupCity: {
    heading: 'From',
    also: combine(
      ['Pickup', 'Origin', 'From', 'Source'],
      ['city', 'station', 'place', '']
    ),
    example: '',
  },
  pickupStateCode: {
    heading: 'From state',
    also: ['Pickup state', 'Origin state'],
    example: '',
  },
  destCity: {
    heading: 'To',
    also: combine(
      ['Destination', 'Dest', 'To', 'Delivery'],
      ['city', 'station', 'place']
    ).concat('Destination', 'Dest'),
    required: true,
    example: 'Mumbai',
  },
  destStateCode: { heading: 'To state', also: ['Destination state', 'Dest state'] },
  destBranch: { heading: 'To branch', also: ['Destination branch', 'Delivery branch'] },
  expectedDate: {
    heading: 'Expected date',
    also: ['Expected delivery', 'Expected delivery date'],
  },
  count: {
    heading: 'Packages',
    also: combine(
      ['', 'No of', 'Number of'],
      ['packages', 'pkgs', 'pkg', 'articles', 'pieces', 'pcs', 'boxes']
    ).concat('Package count', 'Count', 'Quantity', 'Qty', 'Nos'),
    example: '3',
  },
  description: {
    heading: 'Goods',
    also: [
      'Description',
      'Description of goods',
      'Goods description',
      'Contents',
      'Said to contain',
      'Material',
      'Item',
      'Particulars',
    ],
    example: 'Cartons',
  },
  totalKg: {
    heading: 'Total weight (kg)',
    also: combine(['Total', 'Actual', 'Gross', ''], ['weight', 'wt']),
    example: '30',
  },
  eachKg: { heading: 'Weight per package (kg)', also: ['Weight each', 'Unit weight'] },
  chargedWeightKg: {
    heading: 'Charged weight (kg)',
    also: combine(['Charged', 'Chargeable', 'Charge'], ['weight', 'wt']),
  },
  packing: { heading: 'Packing', also: ['Method of packing', 'Packing type'] },
  privateMark: { heading: 'Private mark', also: ['Private marks', 'Pvt mark', 'Marka'] },
  partyInvoiceNo: {
    heading: 'Party’s invoice',
    also: ['Party invoice no', 'Invoice no', 'Inv no', 'Party bill no'],
  },
  deliveryMode: { heading: 'Delivery type', also: ['Delivery mode', 'Godown/Door'] },
  risk: { heading: 'Risk type', also: ['Carried at'] },
  declaredValuePaise: {
    heading: 'Declared value',
    also: ['Goods value', 'Value of goods', 'Invoice value', 'Value'],
    example: '',
  },
  vehicleType: {
    heading: 'Vehicle type',
    also: ['Truck type', 'Lorry type'],
    example: '',
  },
  capacityT: {
    heading: 'Capacity (tonnes)',
    also: combine(['Capacity'], ['', 'T', 'MT', 'tons']).concat('Tonnes', 'Tonnage'),
    example: '',
  },
  freightTerms: {
    heading: 'Freight terms',
    also: [
      'Terms',
      'Payment terms',
      'Payment type',
      'Pay type',
      'Freight type',
      'Paid/To Pay',
      'Basis',
    ],
    example: 'To Be Billed',
  },
  taxTreatment: { heading: 'Tax treatment' },
  ratePaise: { heading: 'Freight rate' },
  rateBasis: { heading: 'Rate basis' },
  freightPaise: {
    heading: 'Freight',
    also: combine(['Freight'], ['amount', 'amt', 'charges', 'charge']).concat(
      'Basic freight',
      'Agreed freight',
      'Bhada',
      'Amount'
    ),
    required: true,
    example: '1500.00',
  },
  hamaliPaise: { heading: 'Hamali', also: ['Hamali charges', 'Hamali charge'] },
  biltyChargePaise: {
    heading: 'Bilty charge',
    also: combine(['Bilty', 'LR', 'Docket', 'Statistical', 'St'], ['charges', 'charge']),
  },
  doorDeliveryPaise: {
    heading: 'Door delivery charge',
    also: ['Door delivery charges', 'DD charges', 'DD charge'],
  },
  riskChargePaise: {
    heading: 'Risk charge',
    also: ['Risk charges', 'FOV', 'FOV charges'],
  },
  loadingPaise: {
    heading: 'Loading',
    also: combine(['Loading', 'Labour'], ['charges', 'charge', '']),
    example: '100.00',
  },
  otherPaise: {
    heading: 'Other',
    also: combine(['Other', 'Others', 'Misc'], ['charges', 'charge', '']),
    example: '',
  },
  receivedPaise: {
    heading: 'Received',
    also: [
      'Amount received',
      'Received amount',
      'Paid amount',
      'Advance',
      'Advance received',
    ],
  },
  receivedBy: { heading: 'Payment method', also: ['Payment mode', 'Mode of payment'] },
  ewayBillNo: {
    heading: 'E-way bill',
    also: ['E-way bill no', 'E-way no', 'EWB no', 'EWB'],
    example: '',
  },
  ewayBillExpiry: {
    heading: 'E-way bill expiry',
    also: ['EWB expiry', 'E-way expiry', 'Valid upto', 'Valid until'],
  },
  remark: {
    heading: 'Remark',
    also: ['Remarks', 'Note', 'Notes', 'Comments', 'Narration'],
    example: '',
  },
} satisfies Record<string, Column>;

export type CustomColumn = `custom.${string}`;
export type BookingColumn = keyof typeof BOOKING_COLUMNS | CustomColumn;

/** A custom field's heading in an export that has a column of that name already. */
export const qualifiedHeading = (label: string): string => `${label} (custom)`;

export function bookingColumns(
  customFields: readonly CustomField[]
): Record<BookingColumn, Column> {
  const custom = customFields.map(({ key, label }) => [
    `custom.${key}`,
    { heading: label, qualified: qualifiedHeading(label), example: '' },
  ]);
  return { ...BOOKING_COLUMNS, ...Object.fromEntries(custom) };
}
