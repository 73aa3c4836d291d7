import multipart from '@fastify/multipart';
import { unreadableFile } from '@lorrybook/domain/csv/table';
import { indianDay } from '@lorrybook/domain/time';
import {
  type ExportKind,
  MAX_IMPORT_BYTES,
  transferCalls,
} from '@lorrybook/domain/transfer/calls';
import type { FastifyRequest } from 'fastify';
import { readCompany } from '../company/company';
import { asMember, type Work } from '../db/work';
import { sendCsv } from '../http/csv';
import type { Router } from '../http/router';
import { advanceImport } from './advance';
import { bookingSheet } from './exports/bookings';
import { INVOICE_SHEET, PAYMENT_SHEET } from './exports/money';
import { PARTY_SHEET } from './exports/parties';
import type { ExportSheet } from './exports/sheet';
import { raiseNextNumber, readNextNumber } from './numbering';
import { previewImport } from './preview';

async function uploadedFile(request: FastifyRequest): Promise<Uint8Array> {
  const file = request.isMultipart() ? await request.file() : undefined;
  if (!file) throw unreadableFile('Send the file as the multipart field `file`.');
  return file.toBuffer();
}

async function sheetOf(work: Work, kind: ExportKind): Promise<ExportSheet<unknown>> {
  const sheets = {
    parties: PARTY_SHEET,
    bookings: bookingSheet((await readCompany(work)).customFields),
    invoices: INVOICE_SHEET,
    payments: PAYMENT_SHEET,
  };
  return sheets[kind] as ExportSheet<unknown>;
}

export function transferRoutes(router: Router): void {
  const { services } = router;
  router.app.register(multipart, {
    limits: { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 0 },
  });
  router.direct(transferCalls.preview, async ({ query }, { caller, request }) =>
    previewImport(services, caller.member, query.kind, await uploadedFile(request))
  );
  router.scoped(transferCalls.advance, (work, { params }) =>
    advanceImport(work, params.id)
  );

  router.direct(transferCalls.export, async ({ params: { kind } }, { caller, reply }) => {
    const { member } = caller;
    const { columns, readPage } = await asMember(services, member, (work) =>
      sheetOf(work, kind)
    );
    return sendCsv(reply, {
      name: `${kind}-${indianDay(services.now())}.csv`,
      columns,
      readPage: (query) => asMember(services, member, (work) => readPage(work, query)),
    });
  });

  router.scoped(transferCalls.nextNumber, (work, { params }) =>
    readNextNumber(work, params.id)
  );
  router.scoped(transferCalls.setNextNumber, (work, { params, body }) =>
    raiseNextNumber(work, params.id, body.sequence)
  );
}
