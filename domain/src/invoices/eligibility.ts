import { brokenRule, type Refusal } from '../api/problem';
import { STATUS_LABELS, type Status } from '../bookings/status';
import type { TaxTreatment } from '../company/settings';
import { unbillableForm } from '../india/gstin';
import { stateName } from '../india/states';
import type { Party } from '../parties/calls';
import { canBeInvoiced } from './status';
import { placeOfSupply } from './tax';
import { TREATMENT_LABELS } from './tax-wording';

interface Billable {
  number: string;
  status: Status;
  consignorId: string;
  consigneeId: string;
  payerId: string | null;
  pickupStateCode: string;
}

type Payer = Pick<Party, 'id' | 'name' | 'gstin'>;

/** The parties to whom its invoice may go. */
export function possiblePayerIds({
  consignorId,
  consigneeId,
  payerId,
}: Billable): string[] {
  return [...new Set([consignorId, consigneeId, payerId ?? consignorId])];
}

export function statusObstacle(consignments: readonly Billable[]): Refusal | undefined {
  const early = consignments.find(({ status }) => !canBeInvoiced(status));
  return (
    early &&
    brokenRule(
      'not_invoiceable',
      `${early.number} is ${STATUS_LABELS[early.status].toLowerCase()}. Only goods that are in transit or delivered can be invoiced.`
    )
  );
}

export function payerObstacle(
  consignments: readonly Billable[],
  payer: Payer
): Refusal | undefined {
  const other = consignments.find((each) => !possiblePayerIds(each).includes(payer.id));
  return (
    other &&
    brokenRule(
      'wrong_party',
      `${payer.name} is not the consignor, the consignee or the payer of ${other.number}.`
    )
  );
}

export function placeObstacle(
  consignments: readonly Billable[],
  payer: Payer
): Refusal | undefined {
  const places = new Set(
    consignments.map((each) => placeOfSupply(payer, each.pickupStateCode))
  );
  if (places.size < 2) return undefined;
  return brokenRule(
    'mixed_places_of_supply',
    `${payer.name} has no GSTIN, and these goods were handed over in different states (${[...places].map(stateName).join(', ')}). Make one invoice for each state.`
  );
}

/** `treatments` are the consignments' own, in their order. */
export function treatmentObstacle(
  consignments: readonly Billable[],
  treatments: readonly TaxTreatment[]
): Refusal | undefined {
  const odd = treatments.findIndex((treatment) => treatment !== treatments[0]);
  if (odd < 0) return undefined;
  const [one, other] = [0, odd].map(
    (index) =>
      `${consignments[index]?.number} (${TREATMENT_LABELS[treatments[index] as TaxTreatment].toLowerCase()})`
  );
  return brokenRule(
    'mixed_tax_treatments',
    `${one} and ${other} are taxed differently. Make one invoice for each.`
  );
}

/** `gstins` are those of the branches that booked the consignments, in their order. */
export function issuerObstacle(
  consignments: readonly Billable[],
  gstins: readonly string[]
): Refusal | undefined {
  const odd = gstins.findIndex((gstin) => gstin !== gstins[0]);
  if (odd < 0) return undefined;
  return brokenRule(
    'mixed_gstins',
    `${consignments[0]?.number} and ${consignments[odd]?.number} were booked under different GSTINs of yours. Make one invoice for each.`
  );
}

/** GSTR-1 takes neither the filer's own GSTIN as a recipient, nor some forms of registration. */
export function recipientObstacle(
  { name, gstin }: Pick<Payer, 'name' | 'gstin'>,
  company: { gstin: string }
): Refusal | undefined {
  if (gstin === company.gstin) {
    return brokenRule(
      'own_gstin',
      `${name} has your own GSTIN, and a firm cannot invoice itself. Correct the party’s GSTIN, or bill another party.`
    );
  }
  const form = unbillableForm(gstin ?? '');
  if (!form) return undefined;
  return brokenRule(
    'unbillable_gstin',
    `The GSTIN of ${name} is ${form}, which cannot be billed. Enter their regular GSTIN.`
  );
}

export function priceObstacle(subtotalPaise: number): Refusal | undefined {
  if (subtotalPaise > 0) return undefined;
  return brokenRule(
    'unpriced',
    'These goods have no charge, so there is nothing to invoice. Add the freight on the booking, with Charge or deduct.'
  );
}
