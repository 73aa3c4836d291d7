import {
  type AccountantFile,
  accountantFileCalls,
  accountantFileLabel,
  tallyCalls,
  tdsCalls,
} from '@lorrybook/domain/accountant/calls';
import { financialYearLabel } from '@lorrybook/domain/invoices/number';
import { turnsOf } from '../db/turns';
import { asMember } from '../db/work';
import { sendCsv } from '../http/csv';
import { sendDownload } from '../http/download';
import type { Router } from '../http/router';
import { gstr1File } from './gstr1-file';
import { tallyFile } from './tally-file';
import {
  listLedgers,
  nameLedger,
  namePartyLedger,
  readPartyLedger,
} from './tally-ledgers';
import { DEDUCTION_COLUMNS, listDeductions, readTdsRegister } from './tds';

export function accountantRoutes(router: Router): void {
  const { services } = router;
  const serveFile = (file: AccountantFile, write: typeof tallyFile): void =>
    router.direct(
      accountantFileCalls[file],
      ({ params: { month }, query: { gstin } }, { caller, reply }) =>
        sendDownload(reply, {
          countedAs: 'monthFilesOfCompany',
          ...accountantFileLabel(file, month, gstin),
          companyId: caller.member.companyId,
          chunks: write(turnsOf(services, caller.member), month, gstin),
        })
    );
  serveFile('gstr1', gstr1File);
  serveFile('tally', tallyFile);

  router.scoped(tallyCalls.ledgers, async (work) => ({ items: await listLedgers(work) }));
  router.scoped(tallyCalls.nameLedger, (work, { params, body }) =>
    nameLedger(work, params.account, body)
  );
  router.scoped(tallyCalls.partyLedger, (work, { params }) =>
    readPartyLedger(work, params.id)
  );
  router.scoped(tallyCalls.namePartyLedger, (work, { params, body }) =>
    namePartyLedger(work, params.id, body)
  );

  router.scoped(
    tdsCalls.register,
    (work, { params, query }) => readTdsRegister(work, params.year, query),
    {
      heavy: 'rows',
    }
  );
  router.direct(tdsCalls.file, ({ params: { year } }, { caller, reply }) =>
    sendCsv(services, reply, {
      companyId: caller.member.companyId,
      name: `tds-${financialYearLabel(year)}.csv`,
      columns: DEDUCTION_COLUMNS,
      readPage: (page) =>
        asMember(services, caller.member, (work) => listDeductions(work, year, page)),
    })
  );
}
