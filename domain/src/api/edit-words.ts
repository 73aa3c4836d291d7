import { capitalize, isPlainObject, lowerCase } from 'es-toolkit';
import { stateName } from '../india/states';
import { formatRupees } from '../money';
import { formatDay } from '../time';
import { isSame, type Values, type Versions } from './edits';
import { dayField, idField } from './fields';

/** Only where a field's own name would not do. */
const LABELS: Record<string, string> = {
  gstin: 'GSTIN',
  sac: 'SAC',
  upiId: 'UPI id',
  taxRatePct: 'Tax rate',
  autoInvoice: 'On delivery',
  driverMemberId: 'Driver',
  destCity: 'Destination',
  destStateCode: 'Destination state',
  destBranchId: 'Delivery branch',
  capacityT: 'Capacity in tonnes',
  ewayBillNo: 'E-way bill',
  ewayBillExpiry: 'E-way bill’s expiry',
  chargedWeightKg: 'Charged weight in kg',
  minimumKg: 'Guaranteed weight in kg',
  partyInvoiceNo: 'Party’s invoice',
  custom: 'Your fields',
};

function labelOf(name: string): string {
  return LABELS[name] ?? capitalize(lowerCase(name.replace(/(Paise|Code|Id)$/, '')));
}

/** A value as its user would say it, going by how fields are named. */
function wordsFor(name: string, value: unknown): string {
  if (value === null || value === undefined || value === '') return 'none';
  if (Array.isArray(value))
    return value.map((item) => wordsFor(name, item)).join(', ') || 'none';
  if (isPlainObject(value)) return String(value.label);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (name.endsWith('Paise')) return formatRupees(Number(value), { short: true });
  const text = String(value);
  if (/stateCode$/i.test(name)) return stateName(text);
  if (/^[a-z]+(_[a-z]+)+$/.test(text)) return lowerCase(text);
  return dayField.safeParse(text).success ? formatDay(text) : text;
}

/** Words for the fields whose stored values would mean nothing to a user. */
export type Wording<Fields> = Partial<Record<string, (record: Fields) => unknown>>;

/** What the other person changed among `names`, a line each, beside the user's own in a clash. */
export function describeChanges<Fields extends Values>(
  { base, mine, theirs }: Versions<Fields>,
  { names, clashes }: Record<'names' | 'clashes', readonly string[]>,
  wording: Wording<Fields> = {}
): string[] {
  return names
    .filter((name) => !isSame(base[name], theirs[name]))
    .map((name) => {
      const [was, own, now] = [base, mine, theirs].map((record) =>
        wordsFor(name, wording[name]?.(record) ?? record[name])
      );
      const label = labelOf(name);
      if ([was, now].some((words) => idField().safeParse(words).success))
        return `${label}: changed`;
      const yours = clashes.includes(name) && own !== now ? ` (yours: ${own})` : '';
      return `${label}: ${was} → ${now}${yours}`;
    });
}
