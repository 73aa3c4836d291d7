import { CSV_MIME_TYPE } from '@lorrybook/domain/csv/write';
import { invoicePaper } from '@lorrybook/domain/documents/invoice';
import { summariseMonth } from '@lorrybook/domain/invoices/month-end';
import { monthEndCalls, monthFileName } from '@lorrybook/domain/invoices/month-end-calls';
import { paymentPageCalls } from '@lorrybook/domain/invoices/payment-calls';
import { indianDay } from '@lorrybook/domain/time';
import { turnsOf } from '../db/turns';
import { sendDownload } from '../http/download';
import { sendPublicPage } from '../http/public-page';
import type { Router } from '../http/router';
import { readFiling, setFiled } from './filing';
import { monthCsv, readMonth } from './month-end';
import { type LinkedInvoice, readLinkedInvoice } from './payment-link';
import { endedLinkPage, paymentPage } from './payment-page';

export function serveMonthEnd(router: Router): void {
  router.scoped(
    monthEndCalls.summary,
    async (work, { params: { month }, query: { gstin } }) => ({
      ...(await readFiling(work, month, gstin)),
      ...summariseMonth(await readMonth(work, month, gstin)),
    }),
    { heavy: 'rows' }
  );
  router.scoped(monthEndCalls.setFiled, (work, { params, query, body }) =>
    setFiled(work, params.month, query.gstin, body)
  );
  router.direct(monthEndCalls.file, ({ params, query: { gstin } }, { caller, reply }) =>
    sendDownload(reply, {
      countedAs: 'monthFilesOfCompany',
      companyId: caller.member.companyId,
      name: monthFileName(params.month, params.file, gstin),
      mimeType: CSV_MIME_TYPE,
      chunks: monthCsv(turnsOf(router.services, caller.member), { ...params, gstin }),
    })
  );
}

export function servePaymentPage(router: Router): void {
  const { services } = router;
  const serve = (
    call: (typeof paymentPageCalls)[keyof typeof paymentPageCalls],
    draw: (linked: LinkedInvoice) => string
  ): void =>
    router.direct(call, async ({ params }, { reply }) => {
      const linked = await readLinkedInvoice(services, params.link);
      return linked
        ? sendPublicPage(reply, draw(linked))
        : sendPublicPage(reply.status(404), endedLinkPage());
    });
  serve(paymentPageCalls.page, (linked) =>
    paymentPage(linked, indianDay(services.now()))
  );
  serve(
    paymentPageCalls.invoice,
    ({ invoice, company }) => invoicePaper(invoice, company).markup
  );
}
