import { accountantFileCalls } from '@lorrybook/domain/accountant/calls';
import { sumOf } from '@lorrybook/domain/lists';
import { XMLParser } from 'fast-xml-parser';
import type { Client } from './client';

export async function accountantFile(
  by: Client,
  file: keyof typeof accountantFileCalls,
  month: string,
  gstin?: string
): Promise<string> {
  return String(
    await by.send(accountantFileCalls[file], { params: { month }, query: { gstin } })
  );
}

export const paiseOf = (rupees: string | number = 0): number =>
  Math.round(Number(rupees) * 100);

type Fields = Record<string, string | undefined>;
type Line = Fields & { 'BILLALLOCATIONS.LIST'?: Fields[] };
type Voucher = Fields & { 'ALLLEDGERENTRIES.LIST'?: Line[] };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => /TALLYMESSAGE|(ENTRIES|ALLOCATIONS)\.LIST/.test(name),
});

/** Throws unless the file is well-formed XML. */
export function readTally(xml: string): { ledgers: Fields[]; vouchers: Voucher[] } {
  const messages: { LEDGER?: Fields; VOUCHER?: Voucher }[] =
    parser.parse(xml, true).ENVELOPE.BODY.IMPORTDATA.REQUESTDATA.TALLYMESSAGE ?? [];
  return {
    ledgers: messages.flatMap(({ LEDGER }) => (LEDGER ? [LEDGER] : [])),
    vouchers: messages.flatMap(({ VOUCHER }) => (VOUCHER ? [VOUCHER] : [])),
  };
}

/** What a GSTR-1 JSON comes to, net of notes. Tax is what we charged, so none under reverse charge. */
export function returnTotals(json: string): Record<string, number> {
  type Row = Record<string, string | number | undefined>;
  type Listed = Row & { itms: { itm_det: Row }[] };
  const filed: {
    b2b?: { inv: Listed[] }[];
    b2cl?: { inv: Listed[] }[];
    cdnr?: { nt: Listed[] }[];
    cdnur?: Listed[];
    b2cs?: Row[];
    nil?: { inv: Row[] };
    hsn?: Record<string, Row[]>;
    doc_issue?: { doc_det: { docs: Row[] }[] };
  } = JSON.parse(json);
  const {
    b2b = [],
    b2cl = [],
    cdnr = [],
    cdnur = [],
    b2cs = [],
    nil,
    hsn = {},
    doc_issue,
  } = filed;
  const listed = [
    ...[...b2b, ...b2cl].flatMap(({ inv }) => inv),
    ...cdnr.flatMap(({ nt }) => nt),
    ...cdnur,
  ];
  const added = (rows: Row[], field: string): number =>
    sumOf(rows, (row) => paiseOf(row[field]));
  const net = (documents: Listed[], field: string): number =>
    added(b2cs, field) +
    sumOf(
      documents,
      ({ ntty, itms }) =>
        (ntty === 'C' ? -1 : 1) *
        added(
          itms.map((item) => item.itm_det),
          field
        )
    );
  const charged = listed.filter(({ rchrg }) => rchrg !== 'Y');
  return {
    inSections: net(listed, 'txval') + added(nil?.inv ?? [], 'expt_amt'),
    inHsn: added(Object.values(hsn).flat(), 'txval'),
    cgst: net(charged, 'camt'),
    igst: net(charged, 'iamt'),
    documents: sumOf(doc_issue?.doc_det.flatMap(({ docs }) => docs) ?? [], ({ totnum }) =>
      Number(totnum)
    ),
  };
}
