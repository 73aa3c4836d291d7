import { z } from 'zod';
import { type Branch, branchSchema } from '../company/branches';
import { customFieldSchema } from '../company/custom-fields';
import { issuerAt } from '../company/issuers';
import { type Company, TAX_TREATMENTS } from '../company/settings';
import { taxBasis } from '../invoices/tax';
import { type Party, partySchema } from '../parties/calls';
import { FREIGHT_TERMS, type FreightTerms } from './terms';

const namedParty = partySchema.pick({
  name: true,
  address: true,
  city: true,
  phone: true,
  gstin: true,
});
const deliveryBranch = branchSchema.pick({
  name: true,
  address: true,
  city: true,
  phone: true,
});

/** What a lorry receipt printed that may change after it is handed over. An edit issues it anew. */
export const issuedReceiptSchema = z.object({
  issuer: z.object({
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    gstin: z.string(),
  }),
  logoId: z.string().nullable(),
  terms: z.string(),
  customFields: z.array(customFieldSchema),
  consignor: namedParty,
  consignee: namedParty,
  /** Of a third party who pays. */
  payerName: z.string().nullable(),
  originCity: z.string(),
  destCity: z.string(),
  destStateCode: z.string().nullable(),
  destBranch: deliveryBranch.nullable(),
  freightTerms: z.enum(FREIGHT_TERMS),
  treatment: z.enum(TAX_TREATMENTS),
  taxRatePct: z.number(),
  receivedPaise: z.int(),
});
export type IssuedReceipt = z.infer<typeof issuedReceiptSchema>;

export interface Issuable
  extends Pick<IssuedReceipt, 'destCity' | 'destStateCode' | 'logoId'> {
  consignor: Party;
  consignee: Party;
  payer: Party | null;
  originBranch: Branch;
  destBranch: Branch | null;
  freightTerms: FreightTerms;
  pickupCity: string | null;
  pickupStateCode: string;
  taxTreatment: Party['taxTreatment'];
  custom: Record<string, unknown>;
}

export function issueReceipt(
  company: Company,
  booking: Issuable,
  receivedPaise: number
): IssuedReceipt {
  const { consignor, consignee, originBranch, freightTerms, pickupStateCode } = booking;
  const payer = booking.payer ?? (freightTerms === 'to_pay' ? consignee : consignor);
  // Parsing drops the rest of each record.
  return issuedReceiptSchema.parse({
    ...booking,
    ...taxBasis({ company, payer, pickupStateCode, treatment: booking.taxTreatment }),
    issuer: issuerAt(company, originBranch),
    terms: company.receiptTerms,
    customFields: company.customFields.filter(({ key }) =>
      Object.hasOwn(booking.custom, key)
    ),
    payerName: booking.payer?.name ?? null,
    originCity: booking.pickupCity ?? originBranch.city,
    receivedPaise,
  });
}
