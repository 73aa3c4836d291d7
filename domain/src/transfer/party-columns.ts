import { type Column, combine, GSTIN_WORDS, PHONE_WORDS } from './columns';

export const PARTY_COLUMNS = {
  name: {
    heading: 'Name',
    also: combine(
      ['Party', 'Customer', 'Client', 'Display', 'Company', 'Firm', 'Ledger', 'Account'],
      ['name', '']
    ).concat('Name of party', 'Name of ledger', 'A/c name', 'Acc name', 'Particulars'),
    required: true,
    example: 'Example Traders',
  },
  phone: {
    heading: 'Phone',
    also: [
      ...combine(['', 'Party', 'Customer', 'Primary', 'Ledger', 'Billing'], PHONE_WORDS),
      ...['Mobile phone', 'Contact'],
    ],
    example: '98765 43210',
  },
  gstin: {
    heading: 'GSTIN',
    also: [
      ...combine(['', 'Party', 'Customer'], GSTIN_WORDS),
      ...['GST Identification Number (GSTIN)', 'GST registration no'],
    ],
    example: '',
  },
  address: {
    heading: 'Address',
    also: combine(['Billing', 'Party', 'Full', 'Mailing'], ['address']).concat(
      'Address 1',
      'Address line 1',
      'Addr'
    ),
    example: '14 Market Yard',
  },
  city: {
    heading: 'City',
    also: [
      ...['Town', 'City/Town', 'City name', 'Billing city'],
      ...['Place', 'Station', 'Location'],
    ],
    example: 'Pune',
  },
  stateCode: {
    heading: 'State',
    also: ['State name', 'State code', 'Billing state'],
    example: 'Maharashtra',
  },
  taxTreatment: { heading: 'Tax treatment' },
  kind: { heading: 'Business or person' },
  amountPaise: {
    heading: 'Opening balance',
    also: [
      ...['Opening bal', 'Op balance', 'Op bal', 'Opening', 'Outstanding', 'Balance'],
      ...['Closing balance', 'Closing bal', 'Cl bal', 'Closing', 'Current balance'],
    ],
    example: '12500.00',
  },
  side: { heading: 'Dr/Cr', also: ['Cr/Dr', 'Opening balance Dr/Cr', 'Balance type'] },
  // Beside a balance, these two are the period's dealings.
  debitPaise: {
    heading: 'They owe',
    also: combine(['Debit', 'Dr', 'Receivable'], ['', 'balance', 'amount']),
    givesWayTo: 'amountPaise',
  },
  creditPaise: {
    heading: 'You owe',
    also: combine(['Credit', 'Cr', 'Payable'], ['', 'balance', 'amount']),
    givesWayTo: 'amountPaise',
  },
  asOf: {
    heading: 'Balance date',
    also: [
      ...['Opening balance date', 'Opening date'],
      ...['As of', 'As of date', 'As on', 'As on date'],
    ],
    example: '31/03/2026',
  },
} satisfies Record<string, Column>;
export type PartyColumn = keyof typeof PARTY_COLUMNS;
