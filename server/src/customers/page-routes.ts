import type { CallArguments } from '@lorrybook/domain/api/call';
import { found, notFound, Refusal } from '@lorrybook/domain/api/problem';
import { customerPageCalls as calls } from '@lorrybook/domain/customers/calls';
import { invoicePaper } from '@lorrybook/domain/documents/invoice';
import { creditNotePaper, debitNotePaper } from '@lorrybook/domain/documents/note';
import type { Paper } from '@lorrybook/domain/documents/paper';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import {
  STATEMENT_COLUMNS,
  statementRows,
} from '@lorrybook/domain/invoices/statement-csv';
import { indianDay } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { pods } from '../db/schema/deliveries';
import type { Work } from '../db/work';
import { sendCsv } from '../http/csv';
import { sendPublicPage } from '../http/public-page';
import type { Router } from '../http/router';
import { readInvoice } from '../invoices/detail';
import { readInvoiceRow } from '../invoices/locks';
import { readAgeing } from '../ledger/ageing';
import { readStatement } from '../ledger/statement';
import { sendPodFile } from '../pods/send-file';
import { listIssuedInvoices, listUnpaidBills } from './bills';
import { admitVisitor, type Visit, type Visitor } from './link';
import { billsPage } from './pages/bills';
import { notFoundPage } from './pages/frame';
import { proofPage } from './pages/proof';
import { shipmentsPage } from './pages/shipments';
import { periodOf, statementPage } from './pages/statement';
import { readCustomerPods } from './proofs';
import { listShipments, SHIPMENT_COLUMNS } from './shipments';

const limit = 25;

type PageCall = (typeof calls)[keyof typeof calls];

function paperOfNote(invoice: InvoiceDetail, id: string): Paper {
  const debit = invoice.debitNotes.find((note) => note.id === id);
  if (debit) return debitNotePaper(invoice, debit);
  for (const bill of [invoice, ...invoice.debitNotes]) {
    const credit = bill.creditNotes.find((note) => note.id === id);
    if (credit) return creditNotePaper(invoice, credit, bill);
  }
  throw notFound('Note');
}

export function serveCustomerPages(router: Router): void {
  const { services } = router;
  const admit = async (link: string): Promise<Visitor> =>
    found(await admitVisitor(services, link), 'Page');

  function servePage<C extends PageCall>(
    call: C,
    draw: (work: Work, visit: Visit, input: CallArguments<C>) => Promise<string>
  ): void {
    router.direct<PageCall>(call, async (input, { reply }) => {
      const markup = await admit(input.params.link)
        .then(({ read }) => read((work, visit) => draw(work, visit, input as never)))
        .catch((error: unknown) => {
          if (!(error instanceof Refusal && error.status === 404)) throw error;
          reply.status(404);
          return notFoundPage();
        });
      return sendPublicPage(reply, markup);
    });
  }

  servePage(calls.shipments, async (work, visit, { query }) =>
    shipmentsPage(
      visit,
      query,
      await listShipments(work, visit.party.id, { ...query, limit })
    )
  );
  servePage(calls.proof, async (work, visit, { params: { id } }) => {
    const { items } = await listShipments(work, visit.party.id, { id, limit });
    const proofs = await readCustomerPods(
      work,
      visit.party.id,
      eq(pods.consignmentId, id)
    );
    return proofPage(visit, found(items[0], 'Shipment'), proofs);
  });
  servePage(calls.bills, async (work, visit, { query: { show = 'unpaid', cursor } }) => {
    const list = show === 'all' ? listIssuedInvoices : listUnpaidBills;
    return billsPage(visit, {
      show,
      today: indianDay(work.now),
      ageing: await readAgeing(work, visit.party.id),
      bills: await list(work, visit.party.id, { cursor, limit }),
    });
  });
  servePage(calls.invoice, async (work, { party, company }, { params, query }) => {
    const { partyId, status } = await readInvoiceRow(work, params.id);
    if (partyId !== party.id || status === 'draft') throw notFound('Invoice');
    const invoice = await readInvoice(work, params.id);
    return (
      query.note ? paperOfNote(invoice, query.note) : invoicePaper(invoice, company)
    ).markup;
  });
  servePage(calls.statement, async (work, visit, { query }) => {
    const period = periodOf(query, indianDay(work.now));
    const page = { ...period, cursor: query.cursor, limit: 2 * limit };
    return statementPage(visit, period, await readStatement(work, visit.party.id, page));
  });

  router.direct(calls.proofFile, async ({ params: { link, id, part } }, { reply }) => {
    const { read } = await admit(link);
    const [pod] = await read((work, { party }) =>
      readCustomerPods(work, party.id, eq(pods.id, id))
    );
    if (!pod || (part === 'pdf' && !pod.mayHavePdf)) throw notFound('Proof of delivery');
    return sendPodFile(services, reply, pod, part);
  });
  router.direct(calls.shipmentsCsv, async ({ params, query }, { reply }) => {
    const { companyId, read } = await admit(params.link);
    return sendCsv(services, reply, {
      countedAs: 'exportsOfCustomers',
      companyId,
      name: 'shipments.csv',
      columns: SHIPMENT_COLUMNS,
      readPage: (page) =>
        read((work, { party }) => listShipments(work, party.id, { ...query, ...page })),
    });
  });
  router.direct(calls.statementCsv, async ({ params, query }, { reply }) => {
    const { companyId, read } = await admit(params.link);
    const period = periodOf(query, indianDay(services.now()));
    return sendCsv(services, reply, {
      countedAs: 'exportsOfCustomers',
      companyId,
      name: 'statement.csv',
      columns: STATEMENT_COLUMNS,
      readPage: async ({ cursor }) => {
        // Each page adds up the account from its start, so pages are as large as they can be.
        const statement = await read((work, { party }) =>
          readStatement(work, party.id, { ...period, cursor, limit: 1000 })
        );
        return {
          items: statementRows(statement, cursor ? undefined : period.from),
          nextCursor: statement.nextCursor,
        };
      },
    });
  });
}
