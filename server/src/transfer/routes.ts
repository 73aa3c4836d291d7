import { setImmediate as nextTurn } from 'node:timers/promises';
import { indianDay, MINUTE_MS } from '@lorrybook/domain/time';
import {
  type ExportKind,
  type ImportTally,
  MAX_IMPORT_BYTES,
  transferCalls,
} from '@lorrybook/domain/transfer/calls';
import { z } from 'zod';
import { readCompany } from '../company/company';
import { asMember, type Work } from '../db/work';
import { repeatChore } from '../http/chores';
import { sendCsv } from '../http/csv';
import { acceptUploads, fileField } from '../http/multipart';
import type { Router } from '../http/router';
import { addNextBatch } from './add-batch';
import { dropExpiredPreviews } from './expiry';
import { bookingSheet } from './exports/bookings';
import { INVOICE_SHEET, PAYMENT_SHEET } from './exports/money';
import { PARTY_SHEET } from './exports/parties';
import { RATE_SHEET } from './exports/rates';
import type { ExportSheet } from './exports/sheet';
import { raiseNextNumber, readNextNumber } from './numbering';
import { previewImport } from './preview';
import { FileReader } from './reading/file-reader';

async function sheetOf(work: Work, kind: ExportKind): Promise<ExportSheet<unknown>> {
  const sheets = {
    parties: PARTY_SHEET,
    bookings: bookingSheet((await readCompany(work)).customFields),
    rates: RATE_SHEET,
    invoices: INVOICE_SHEET,
    payments: PAYMENT_SHEET,
  };
  return sheets[kind] as ExportSheet<unknown>;
}

export async function transferRoutes(router: Router): Promise<void> {
  const { services } = router;
  const reader = new FileReader();
  router.app.addHook('onClose', () => reader.close());
  repeatChore(router, 10 * MINUTE_MS, () => dropExpiredPreviews(services));
  router.direct(
    {
      ...transferCalls.preview,
      body: z.object({ file: fileField('a CSV or .xlsx that is not empty') }),
    },
    async ({ query, body }, { caller }) =>
      previewImport(services, reader, caller.member, query, await body.file.read()),
    {
      ...(await acceptUploads(router, { files: ['file'], maxBytes: MAX_IMPORT_BYTES })),
      heavy: 'imports',
    }
  );
  router.direct(
    transferCalls.addNext,
    async ({ params }, { caller }) => {
      const addBatch = (): Promise<ImportTally> =>
        asMember(services, caller.member, (work) => addNextBatch(work, params.id));
      // Two to a call, with other calls served between them.
      await addBatch();
      await nextTurn();
      return addBatch();
    },
    { heavy: 'rows' }
  );

  router.direct(transferCalls.export, async ({ params: { kind } }, { caller, reply }) => {
    const { member } = caller;
    const { columns, readPage } = await asMember(services, member, (work) =>
      sheetOf(work, kind)
    );
    return sendCsv(services, reply, {
      companyId: member.companyId,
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
