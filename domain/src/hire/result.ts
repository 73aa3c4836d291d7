import { type CsvColumn, csvFile } from '../csv/write';
import { sumOf } from '../lists';
import { plainRupees } from '../money';
import type { TripResult, VehicleResults } from './calls';

export type ResultParts = Pick<
  TripResult,
  'freightPaise' | 'hireCostPaise' | 'expensesPaise'
>;

export function resultOf(parts: readonly ResultParts[]): TripResult {
  const freightPaise = sumOf(parts, (part) => part.freightPaise);
  const hireCostPaise = sumOf(parts, (part) => part.hireCostPaise);
  const expensesPaise = sumOf(parts, (part) => part.expensesPaise);
  const costPaise = hireCostPaise + expensesPaise;
  return {
    freightPaise,
    hireCostPaise,
    expensesPaise,
    costPaise,
    profitPaise: freightPaise - costPaise,
  };
}

const COLUMNS: CsvColumn<VehicleResults['vehicles'][number]>[] = [
  ['Vehicle', (row) => row.vehicleNo],
  ['Trips', (row) => row.tripCount],
  ['Freight (₹)', (row) => plainRupees(row.freightPaise)],
  ['Hire (₹)', (row) => plainRupees(row.hireCostPaise)],
  ['Expenses (₹)', (row) => plainRupees(row.expensesPaise)],
  ['Result (₹)', (row) => plainRupees(row.profitPaise)],
];

export function vehicleResultsCsv({ vehicles, total }: VehicleResults): string {
  return csvFile(COLUMNS, [...vehicles, { ...total, vehicleNo: 'Total' }]);
}
