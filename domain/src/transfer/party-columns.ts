import { type Column, combine, GSTIN_WORDS, PHONE_WORDS } from './columns';

export const PARTY_COLUMNS = {
  name: {
    heading: 'Name',
    also: combine(
      ['Party', 'Customer', 'Client', 'Company', 'Firm', 'Ledger', 'Account'],
      ['name', '']
    ).concat('Name of party', 'Particulars'),
    required: true,
    example: 'Example Traders',
  },
  phone: {
    heading: 'Phone',
    also: [...combine(['', 'Party', 'Customer'], PHONE_WORDS), 'Contact'],
    required: true,
    example: '98765 43210',
  },
  gstin: {
    heading: 'GSTIN',
    also: combine(['', 'Party', 'Customer'], GSTIN_WORDS),
    example: '',
  },
  address: {
    heading: 'Address',
    also: ['Billing address', 'Party address', 'Full address', 'Address 1', 'Addr'],
    example: '14 Market Yard',
  },
  city: {
    heading: 'City',
    also: ['Town', 'City/Town', 'City name', 'Place', 'Station', 'Location'],
    required: true,
    example: 'Pune',
  },
  stateCode: {
    heading: 'State',
    also: ['State name', 'State code'],
    example: 'Maharashtra',
  },
  taxTreatment: { heading: 'Tax treatment' },
  amountPaise: {
    heading: 'Opening balance',
    also: ['Opening bal', 'Op balance', 'Op bal', 'Opening', 'Outstanding', 'Balance'],
    example: '12500.00',
  },
  side: { heading: 'Dr/Cr', also: ['Cr/Dr'] },
  asOf: {
    heading: 'Balance date',
    also: ['Opening balance date', 'Opening date', 'As of', 'As on', 'As on date'],
    example: '31/03/2026',
  },
} satisfies Record<string, Column>;
export type PartyColumn = keyof typeof PARTY_COLUMNS;
