import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { answerOnce } from '../db/write-once';
import type { Router } from '../http/router';
import { listAgeing, readAccount, readAgeing, readSummary } from '../ledger/ageing';
import { listOpenBills } from '../ledger/open-bills';
import { setOpeningBalances } from '../ledger/opening';
import { readPayment } from '../ledger/payments';
import { readStatement } from '../ledger/statement';
import { adjustCharges, readBilling } from './adjustments';
import { previewInvoice, readInvoice } from './detail';
import { serveMonthEnd, servePaymentPage } from './document-routes';
import { createInvoice, discardDraft, issueInvoice } from './lifecycle';
import { issueCreditNote, issueDebitNote } from './notes';
import { applyCredit } from './party-credit';
import { paymentLink } from './payment-link';
import { readReceiptOf, readSpread, recordPayment, spreadPayment } from './payments';
import { listInvoices } from './queries';
import { receiveOnConsignment } from './receipts';
import { readRefund, refundParty } from './refunds';
import { reversePayment } from './reversal';
import { raiseSeries, readSeries } from './series';
import { billNext, listUnbilled, listUnbilledPayers } from './unbilled';
import { countUnbilled } from './unbilled-total';
import { voidInvoice } from './voiding';

function serveInvoices(router: Router): void {
  router.scoped(invoiceCalls.list, (work, { query }) => listInvoices(work, query));
  router.scoped(invoiceCalls.summary, readSummary);
  router.scoped(invoiceCalls.read, (work, { params }) => readInvoice(work, params.id));
  router.scoped(invoiceCalls.preview, (work, { body }) => previewInvoice(work, body));
  router.once(invoiceCalls.create, {
    write: (work, { body }) => createInvoice(work, body),
    read: (work, { body }) => readInvoice(work, body.id),
  });
  router.scoped(invoiceCalls.issue, async (work, { params, body }) => {
    await issueInvoice(work, params.id, body);
    return readInvoice(work, params.id);
  });
  router.scoped(invoiceCalls.discard, (work, { params }) =>
    discardDraft(work, params.id)
  );
  router.scoped(invoiceCalls.void, async (work, { params, body }) => {
    await voidInvoice(work, params.id, body);
    return readInvoice(work, params.id);
  });
  router.once(invoiceCalls.credit, {
    write: (work, { params, body }) => issueCreditNote(work, params.id, body),
    read: (work, { params }) => readInvoice(work, params.id),
  });
  router.once(invoiceCalls.debit, {
    write: (work, { params, body }) => issueDebitNote(work, params.id, body),
    read: (work, { params }) => readInvoice(work, params.id),
  });
  router.scoped(invoiceCalls.paymentLink, (work, { params }) =>
    paymentLink(work, params.id)
  );
  router.scoped(invoiceCalls.series, (work, { query }) => readSeries(work, query.gstin));
  router.scoped(invoiceCalls.setSeries, (work, { query, body }) =>
    raiseSeries(work, query.gstin, body.nextSequence)
  );
}

function servePayments(router: Router): void {
  router.once(paymentCalls.record, {
    write: (work, { params, body }) => recordPayment(work, params.id, body),
    read: (work, { body }) => readPayment(work, body.id),
  });
  router.once(paymentCalls.receive, {
    write: (work, { params, body }) => receiveOnConsignment(work, params.id, body),
    read: (work, { body }) => readPayment(work, body.id),
  });
  router.once(paymentCalls.spread, {
    write: (work, { params, body }) => spreadPayment(work, params.id, body),
    read: (work, { body }) => readSpread(work, body.id),
  });
  router.once(paymentCalls.refund, {
    write: (work, { params, body }) => refundParty(work, params.id, body),
    read: (work, { body }) => readRefund(work, body.id),
  });
  router.once(paymentCalls.useCredit, {
    write: (work, { params, body }) => applyCredit(work, params.id, body),
    read: (work, { body }) => readPayment(work, body.id),
  });
  router.scoped(paymentCalls.receipt, (work, { params }) =>
    readReceiptOf(work, params.id)
  );
  router.scoped(paymentCalls.reverse, async (work, { params, body }) => {
    await reversePayment(work, params.id, body);
    return readPayment(work, params.id);
  });
}

function serveBilling(router: Router): void {
  router.scoped(billingCalls.ofConsignment, (work, { params }) =>
    readBilling(work, params.id)
  );
  router.once(billingCalls.adjust, {
    write: (work, { params, body }) => adjustCharges(work, params.id, body),
    read: (work, { params }) => readBilling(work, params.id),
  });
  router.scoped(billingCalls.payers, (work, { query }) =>
    listUnbilledPayers(work, query)
  );
  router.scoped(billingCalls.total, (work, { query }) => countUnbilled(work, query));
  router.scoped(billingCalls.consignments, (work, { params, query }) =>
    listUnbilled(work, params.id, query)
  );
  router.scoped(
    billingCalls.billNext,
    (work, { body }) =>
      body.id
        ? answerOnce(
            work,
            { id: body.id, kind: billingCalls.billNext.path, content: body },
            () => billNext(work, body)
          )
        : billNext(work, body),
    { heavy: 'rows' }
  );
}

function serveAccounts(router: Router): void {
  router.scoped(accountCalls.openBills, (work, { params, query }) =>
    listOpenBills(work, params.id, query)
  );
  router.scoped(accountCalls.read, (work, { params }) => readAccount(work, params.id));
  router.scoped(
    accountCalls.statement,
    (work, { params, query }) => readStatement(work, params.id, query),
    { heavy: 'rows' }
  );
  router.scoped(accountCalls.setOpening, async (work, { params, body }) => {
    await setOpeningBalances(work, [{ ...body, partyId: params.id }]);
    return readAccount(work, params.id);
  });
  router.scoped(accountCalls.ageing, (work, { query }) => listAgeing(work, query), {
    heavy: 'rows',
  });
  router.scoped(accountCalls.ageingTotal, (work) => readAgeing(work), { heavy: 'rows' });
}

export function invoiceRoutes(router: Router): void {
  serveInvoices(router);
  servePayments(router);
  serveBilling(router);
  serveAccounts(router);
  serveMonthEnd(router);
  servePaymentPage(router);
}
