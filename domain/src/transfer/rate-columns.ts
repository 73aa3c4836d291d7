import { type Column, combine, GSTIN_WORDS, PHONE_WORDS } from './columns';

const PARTY = ['Party', 'Customer', 'Client'];
const PLACE_WORDS = ['', 'city', 'station', 'place'];

export const RATE_COLUMNS = {
  fromCity: {
    heading: 'From',
    also: combine(['From', 'Origin', 'Source'], PLACE_WORDS),
    required: true,
    example: 'Pune',
  },
  toCity: {
    heading: 'To',
    also: combine(['To', 'Destination', 'Dest'], PLACE_WORDS),
    required: true,
    example: 'Mumbai',
  },
  toStateCode: { heading: 'To state', also: ['Destination state', 'State'], example: '' },
  basis: {
    heading: 'Basis',
    also: ['Per', 'Unit', 'Rate basis', 'Rate type', 'UOM'],
    example: 'Per kg',
  },
  vehicleType: {
    heading: 'Vehicle type',
    also: ['Vehicle', 'Truck type', 'Lorry type'],
    example: '',
  },
  ratePaise: {
    heading: 'Rate',
    also: ['Freight rate', 'Freight', 'Price', 'Amount'],
    required: true,
    example: '4.50',
  },
  minimumPaise: {
    heading: 'Minimum',
    also: combine(['Minimum', 'Min'], ['', 'charge', 'charges', 'freight']),
    example: '200.00',
  },
  minimumKg: {
    heading: 'Guaranteed weight (kg)',
    also: ['Guarantee', 'Minimum weight', 'Min weight'],
  },
  party: { heading: 'Party', also: combine(PARTY, ['', 'name']), example: '' },
  partyPhone: { heading: 'Party phone', also: combine(PARTY, PHONE_WORDS) },
  partyGstin: { heading: 'Party GSTIN', also: combine(PARTY, GSTIN_WORDS) },
} satisfies Record<string, Column>;
export type RateColumn = keyof typeof RATE_COLUMNS;
