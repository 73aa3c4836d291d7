import { z } from 'zod';
import {
  gstinField,
  paiseField,
  phoneField,
  requiredText,
  textField,
} from '../api/fields';
import { isUin } from '../india/gstin';
import { NOTIFICATION_EVENTS } from '../notifications/events';
import { customFieldSchema } from './custom-fields';

export const TAX_TREATMENTS = ['forward', 'reverse', 'exempt'] as const;
export type TaxTreatment = (typeof TAX_TREATMENTS)[number];

export const AUTO_INVOICE_MODES = ['off', 'draft', 'issue'] as const;

export const companySettingsSchema = z.object({
  name: requiredText('the company name', 120),
  gstin: gstinField.refine(
    (gstin) => !isUin(gstin),
    'This is a UIN, which cannot issue invoices. Enter your GSTIN'
  ),
  address: requiredText('the address', 400),
  phone: phoneField.nullable(),
  // `/26-27/00001` takes 12 of the 16 characters that Rule 46 allows.
  invoicePrefix: z
    .string()
    .trim()
    .toUpperCase()
    .regex(
      /^[A-Z1-9][A-Z0-9-]{0,3}$/,
      'Use 1 to 4 letters or digits, not starting with 0: an invoice number has at most 16 characters'
    ),
  taxRatePct: z
    .number('Enter a rate')
    .min(0, 'Enter 0 to 28')
    .max(28, 'Enter 0 to 28')
    .multipleOf(0.01, 'Use at most two decimals'),
  taxTreatment: z.enum(TAX_TREATMENTS),
  /** The financial year from which an admin has confirmed the forward charge option. */
  forwardChargeSince: z.int().min(2017).max(2099).nullable(),
  sac: z
    .string()
    .trim()
    .regex(/^99\d{4}$/, 'A SAC has 6 digits and starts with 99'),
  dueDays: z.int('Enter whole days').min(0).max(365, 'Enter at most 365'),
  transitDays: z.int('Enter whole days').min(0).max(90, 'Enter at most 90'),
  freeStorageDays: z.int('Enter whole days').min(0).max(365, 'Enter at most 365'),
  /** For each package and day after the free ones. At 0 no storage is suggested. */
  storagePaise: z.int('Enter an amount').min(0).max(10_000_00, 'Enter at most ₹10,000'),
  autoInvoice: z.enum(AUTO_INVOICE_MODES),
  bankDetails: textField(400),
  upiId: z
    .string()
    .trim()
    .regex(/^(?:[\w.-]{2,100}@[A-Za-z][\w.-]{1,60})?$/, 'A UPI id reads like name@bank'),
  invoiceTerms: textField(1500),
  receiptTerms: textField(600),
  /** What a new booking's form starts with. The API adds no charge by itself. */
  hamaliPerPackagePaise: paiseField,
  biltyChargePaise: paiseField,
  doorDeliveryPaise: paiseField,
  /** Of the declared value, for goods at the carrier's risk. */
  riskChargePct: z
    .number('Enter a rate')
    .min(0, 'Enter 0 to 10')
    .max(10, 'Enter 0 to 10')
    .multipleOf(0.01, 'Use at most two decimals'),
  customFields: z
    .array(customFieldSchema)
    .max(20, 'Use at most 20 custom fields')
    .refine(
      (fields) => new Set(fields.map(({ key }) => key)).size === fields.length,
      'Two fields have the same key'
    ),
  mutedNotifications: z.array(z.enum(NOTIFICATION_EVENTS)).max(20),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const companySchema = companySettingsSchema.extend({
  id: z.string(),
  createdAt: z.string(),
});
export type Company = z.infer<typeof companySchema>;
