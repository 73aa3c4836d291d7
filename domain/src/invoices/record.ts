import { z } from 'zod';
import { TAX_TREATMENTS } from '../company/settings';
import { INVOICE_STATUSES } from './status';
import { TAX_KINDS } from './tax';

const optionalText = z.string().nullable();

export const PAYMENT_METHODS = ['cash', 'bank', 'upi', 'link'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/**
 * The last two are no money. `credit` moves what was overpaid on one invoice to another, in parts
 * that add up to 0.
 */
const SETTLING_METHODS = [...PAYMENT_METHODS, 'credit', 'write_off'] as const;

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  bank: 'Bank',
  upi: 'UPI',
  link: 'Link',
};

const basisShape = {
  treatment: z.enum(TAX_TREATMENTS),
  taxRatePct: z.number(),
  placeOfSupply: z.string(),
  taxKind: z.enum(TAX_KINDS),
};

export const amountsShape = {
  subtotalPaise: z.int(),
  cgstPaise: z.int(),
  sgstPaise: z.int(),
  igstPaise: z.int(),
  roundOffPaise: z.int(),
  taxPaise: z.int(),
  totalPaise: z.int(),
};

/** Money received. Until it has an invoice it is a receipt on its consignment. */
export const paymentSchema = z.object({
  id: z.string(),
  invoiceId: optionalText,
  consignmentId: optionalText,
  /** Shared by the parts of one receipt that was spread over invoices, or of one use of credit. */
  spreadId: optionalText,
  /** Below 0 for a refund, and where credit left this invoice for another. */
  amountPaise: z.int(),
  tdsPaise: z.int(),
  method: z.enum(SETTLING_METHODS),
  reference: z.string(),
  at: z.string(),
  byName: z.string(),
  reversedAt: optionalText,
  reversedByName: optionalText,
  reversalReason: optionalText,
});
export type Payment = z.infer<typeof paymentSchema>;

/** Its parties, SAC, rate and place of supply are its invoice's. */
export const creditNoteSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  number: z.string(),
  issuedAt: z.string(),
  reason: z.string(),
  byName: z.string(),
  ...amountsShape,
});
export type CreditNote = z.infer<typeof creditNoteSchema>;

/** What has settled a bill. Each list is oldest first, and keeps those that were reversed. */
const settlingShape = {
  payments: z.array(paymentSchema),
  /** Each has its reason as its `reference`. */
  writeOffs: z.array(paymentSchema),
  creditNotes: z.array(creditNoteSchema),
};

/** An amount that its invoice billed short. It is owed, paid and credited as a bill of its own. */
const debitNoteSchema = creditNoteSchema.extend({
  dueAt: z.string(),
  paidPaise: z.int(),
  balancePaise: z.int(),
  ...settlingShape,
});
export type DebitNote = z.infer<typeof debitNoteSchema>;

const invoiceLineSchema = z.object({
  consignmentId: z.string(),
  /** The lorry receipt's number and date. */
  number: z.string(),
  date: z.string(),
  consignorName: z.string(),
  consigneeName: z.string(),
  goods: z.string(),
  packageCount: z.int(),
  /** 0 for a full truck load whose goods were not listed. */
  weightKg: z.number(),
  vehicleNo: optionalText,
  origin: z.string(),
  destination: z.string(),
  /** Each with its added charges and deductions. */
  freightPaise: z.int(),
  loadingPaise: z.int(),
  otherPaise: z.int(),
  amountPaise: z.int(),
  /** The added charges and deductions that the amounts above include. */
  adjustments: z.array(z.object({ reason: z.string(), amountPaise: z.int() })),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** What an invoice prints. It is stored at issue; a draft's is read afresh each time. */
const snapshotSchema = z.object({
  supplier: z.object({
    name: z.string(),
    address: z.string(),
    gstin: z.string(),
    phone: optionalText,
    bankDetails: z.string(),
    upiId: z.string(),
  }),
  recipient: z.object({
    name: z.string(),
    address: z.string(),
    city: z.string(),
    stateCode: optionalText,
    gstin: optionalText,
    phone: z.string(),
  }),
  sac: z.string(),
  terms: z.string(),
  /** The year of the forward charge declaration. Null where none is to be printed. */
  forwardChargeSince: z.int().nullable(),
  lines: z.array(invoiceLineSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const invoiceSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  /** Null for a draft, as are `issuedAt` and `dueAt`. */
  number: optionalText,
  status: z.enum(INVOICE_STATUSES),
  /** Made on delivery. The consignments of an automatic draft still count as unbilled. */
  automatic: z.boolean(),
  partyId: z.string(),
  partyName: z.string(),
  consignmentIds: z.array(z.string()),
  ...basisShape,
  ...amountsShape,
  /** All that settles it: payments, TDS, write-offs, credit notes and credit from other invoices. */
  paidPaise: z.int(),
  /** The part of that which is credit notes. */
  creditedPaise: z.int(),
  balancePaise: z.int(),
  /** Paid beyond the total, and so the party's credit. */
  excessPaise: z.int(),
  issuedAt: optionalText,
  dueAt: optionalText,
  paymentLinkId: optionalText,
  createdAt: z.string(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

const reviewShape = {
  ...snapshotSchema.shape,
  taxReason: z.string(),
  /** Why it cannot be issued as it stands. */
  obstacle: optionalText,
  /** Money already taken on its consignments, which will count once it is issued. */
  advancesPaise: z.int(),
};

export const invoiceDetailSchema = invoiceSchema.extend({
  ...reviewShape,
  ...settlingShape,
  debitNotes: z.array(debitNoteSchema),
  /** Whether the month of its date is marked as filed. */
  isFiled: z.boolean(),
  /** For a void invoice: the invoices and saved drafts that hold its goods now, and the goods that none holds. */
  remadeAs: z.array(z.object({ id: z.string(), number: optionalText })),
  unbilledIds: z.array(z.string()),
  /** Null where it was issued on a partner's delivery. */
  issuedByName: optionalText,
  voidedAt: optionalText,
  voidedByName: optionalText,
  voidReason: optionalText,
  /** It was voided by a credit note, and so stays in its own month's return. */
  voidedByNote: z.boolean(),
});
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const invoicePreviewSchema = z.object({
  partyId: z.string(),
  /** The parties to whom all of these consignments can be invoiced. */
  payers: z.array(z.object({ id: z.string(), name: z.string() })),
  dueAt: z.string(),
  /** Why it cannot have the date that was asked for. */
  dateFault: optionalText,
  ...basisShape,
  ...amountsShape,
  ...reviewShape,
});
export type InvoicePreview = z.infer<typeof invoicePreviewSchema>;
