import { randomUUID } from 'node:crypto';
import type { CallInput } from '@lorrybook/domain/api/call';
import { type Branch, branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls, type NewCompany } from '@lorrybook/domain/company/calls';
import type { CompanySettings } from '@lorrybook/domain/company/settings';
import {
  billingCalls,
  type ConsignmentBilling,
} from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import {
  type Filing,
  type MonthFile,
  monthEndCalls,
} from '@lorrybook/domain/invoices/month-end-calls';
import { paymentCalls, type Refund } from '@lorrybook/domain/invoices/payment-calls';
import type {
  DebitNote,
  Invoice,
  InvoiceDetail,
  Payment,
} from '@lorrybook/domain/invoices/record';
import type { SavedPartner } from '@lorrybook/domain/partners/calls';
import { type BookingBody, Firm, type Person, type Site } from './firm';
import { addPartner, bookWithPartner, sendPartnerEvent } from './partner';

type InvoiceBody = CallInput<typeof invoiceCalls.create>['body'];
type PaymentBody = CallInput<typeof paymentCalls.record>['body'];
type RefundBody = CallInput<typeof paymentCalls.refund>['body'];

export const SURAT_GSTIN = '24ZZZCR1001A1ZR';

export function paymentBody(
  amountPaise: number,
  details: Partial<PaymentBody> = {}
): PaymentBody {
  return { id: randomUUID(), amountPaise, method: 'bank', reference: '', ...details };
}

/** A firm's accounts, kept through the API. Its partner delivers, which is the shortest way. */
export class Books {
  readonly admin: Person;

  private constructor(
    readonly firm: Firm,
    readonly partner: SavedPartner
  ) {
    this.admin = firm.admin;
  }

  static async open(
    site: Site,
    settings: Partial<CompanySettings> = {},
    details: Partial<NewCompany> = {}
  ): Promise<Books> {
    const firm = await Firm.open(site, details);
    const books = new Books(firm, await addPartner(firm));
    await books.configure(settings);
    return books;
  }

  async configure(settings: Partial<CompanySettings>): Promise<void> {
    await this.admin.send(companyCalls.update, { body: settings });
  }

  /** Books a consignment and sends it off. Its docket is its id, which this gives. */
  dispatch(details: Partial<BookingBody> = {}): Promise<string> {
    const id = randomUUID();
    return bookWithPartner(this.firm, this.partner.id, id, { id, ...details });
  }

  async complete(id: string): Promise<string> {
    const response = await sendPartnerEvent(this.firm, this.partner, { docket: id });
    if (!response.ok) throw new Error(`Not delivered: ${await response.text()}`);
    return id;
  }

  async deliver(details: Partial<BookingBody> = {}): Promise<string> {
    return this.complete(await this.dispatch(details));
  }

  invoiceBody(consignmentIds: string[], details: Partial<InvoiceBody> = {}): InvoiceBody {
    return {
      id: randomUUID(),
      partyId: this.firm.consignor.id,
      consignmentIds,
      ...details,
    };
  }

  invoice(
    consignmentIds: string[],
    details: Partial<InvoiceBody> = {}
  ): Promise<InvoiceDetail> {
    return this.admin.send(invoiceCalls.create, {
      body: this.invoiceBody(consignmentIds, details),
    });
  }

  /** Delivers one consignment and invoices it to its consignor. */
  async bill(
    freightPaise: number,
    details: Partial<InvoiceBody> = {}
  ): Promise<InvoiceDetail> {
    const consignorId = details.partyId ?? this.firm.consignor.id;
    return this.invoice([await this.deliver({ freightPaise, consignorId })], details);
  }

  read(id: string): Promise<InvoiceDetail> {
    return this.admin.send(invoiceCalls.read, { params: { id } });
  }

  async list(
    query: CallInput<typeof invoiceCalls.list>['query'] = {}
  ): Promise<Invoice[]> {
    return (
      await this.admin.send(invoiceCalls.list, { query: { limit: 1000, ...query } })
    ).items;
  }

  billing(id: string): Promise<ConsignmentBilling> {
    return this.admin.send(billingCalls.ofConsignment, { params: { id } });
  }

  pay(
    id: string,
    amountPaise: number,
    details: Partial<PaymentBody> = {}
  ): Promise<Payment> {
    const body = paymentBody(amountPaise, details);
    return this.admin.send(paymentCalls.record, { params: { id }, body });
  }

  useCredit(id: string, amountPaise: number): Promise<Payment> {
    const body = { id: randomUUID(), amountPaise };
    return this.admin.send(paymentCalls.useCredit, { params: { id }, body });
  }

  reverse(id: string, wholeReceipt = false): Promise<Payment> {
    const body = { reason: 'Cheque bounced', wholeReceipt };
    return this.admin.send(paymentCalls.reverse, { params: { id }, body });
  }

  credit(id: string, subtotalPaise: number): Promise<InvoiceDetail> {
    const body = { id: randomUUID(), subtotalPaise, reason: 'Rate difference' };
    return this.admin.send(invoiceCalls.credit, { params: { id }, body });
  }

  async debit(id: string, subtotalPaise: number): Promise<DebitNote> {
    const body = { id: randomUUID(), subtotalPaise, reason: 'Detention' };
    const { debitNotes } = await this.admin.send(invoiceCalls.debit, {
      params: { id },
      body,
    });
    return debitNotes.at(-1) as DebitNote;
  }

  refund(amountPaise: number, details: Partial<RefundBody> = {}): Promise<Refund> {
    const body = { id: randomUUID(), amountPaise, method: 'bank' as const, ...details };
    return this.admin.send(paymentCalls.refund, { params: this.firm.consignor, body });
  }

  file(month: string, gstin?: string): Promise<Filing> {
    return this.admin.send(monthEndCalls.setFiled, {
      params: { month },
      query: { gstin },
      body: { filed: true },
    });
  }

  /** A branch in Gujarat, with a GSTIN of its own. */
  addSurat(): Promise<Branch> {
    const body = {
      id: randomUUID(),
      name: 'Surat',
      code: 'SUR',
      address: 'Ring Road, Surat',
      gstin: SURAT_GSTIN,
      invoicePrefix: 'SUR',
    };
    return this.admin.send(branchCalls.create, { body });
  }

  void(id: string, outright?: boolean): Promise<InvoiceDetail> {
    return this.admin.send(invoiceCalls.void, {
      params: { id },
      body: { reason: 'Wrong party', outright },
    });
  }

  async monthFile(month: string, file: MonthFile, gstin?: string): Promise<string> {
    return String(
      await this.admin.send(monthEndCalls.file, {
        params: { month, file },
        query: { gstin },
      })
    );
  }
}
