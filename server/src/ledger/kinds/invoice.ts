import type { Amounts } from '@lorrybook/domain/invoices/tax';
import { credit, debit, type Entry, type Line, nonZero } from '../entry';

export interface TaxDocument extends Amounts {
  id: string;
  number: string;
  partyId: string;
  issuedAt: string;
}

export function saleLines(sale: TaxDocument): Line[] {
  return [
    debit('party', sale.totalPaise, sale.partyId),
    ...nonZero(
      credit('freight', sale.subtotalPaise),
      credit('cgst', sale.cgstPaise),
      credit('sgst', sale.sgstPaise),
      credit('igst', sale.igstPaise),
      credit('round_off', sale.roundOffPaise)
    ),
  ];
}

export function invoiceEntry(invoice: TaxDocument): Entry {
  return {
    kind: 'invoice',
    day: invoice.issuedAt,
    number: invoice.number,
    amountPaise: invoice.totalPaise,
    partyId: invoice.partyId,
    invoiceId: invoice.id,
    lines: saleLines(invoice),
  };
}
