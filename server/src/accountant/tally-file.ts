import {
  type Ledger,
  ledgerXml,
  type Posting,
  type Reference,
  TALLY_CLOSING,
  TALLY_OPENING,
  type Voucher,
  voucherXml,
} from '@lorrybook/domain/accountant/tally-xml';
import { stateName } from '@lorrybook/domain/india/states';
import type { Month } from '@lorrybook/domain/invoices/months';
import { METHOD_LABELS } from '@lorrybook/domain/invoices/record';
import { partition, sumOf } from '@lorrybook/domain/lists';
import { readRegistration } from '../company/issuers';
import type { EntryKind } from '../db/schema/ledger';
import { type InTurn, pagesById } from '../db/turns';
import type { Work } from '../db/work';
import { listEntryIds, readTallyEntries, type TallyEntry } from './tally-entries';
import { type LedgerOf, ledgerReader } from './tally-ledgers';

/** Any other kind of entry takes its voucher's type from its lines. */
const DOCUMENT_TYPES: Partial<Record<EntryKind, Voucher['type']>> = {
  invoice: 'Sales',
  credit_note: 'Credit Note',
  debit_note: 'Debit Note',
};

const against = (name: string | null): Reference =>
  name ? { type: 'Agst Ref', name } : { type: 'On Account' };

/** For the part of a party's line that settles no bill. */
function ownReference(entry: TallyEntry, paise: number): Reference {
  const { kind, number, creditDays, consignmentNumber, invoiceNumber } = entry;
  if (number && (kind === 'invoice' || kind === 'debit_note'))
    return { type: 'New Ref', name: number, creditDays };
  if (!consignmentNumber) return against(null);
  if (invoiceNumber && kind !== 'transfer') return against(invoiceNumber);
  return { type: paise < 0 ? 'Advance' : 'Agst Ref', name: consignmentNumber };
}

function postingsOf(entry: TallyEntry, ledgerOf: LedgerOf): Posting[] {
  const { partyId, settles, setOff } = entry;
  const [own, others] = partition(
    entry.lines,
    ({ holderId }) => partyId !== null && holderId === partyId
  );
  const post = (ledger: Ledger, paise: number): Posting => ({
    ledger,
    paise,
    ...(ledger.party && { reference: ownReference(entry, paise) }),
  });
  const rest = others.map((line) => post(ledgerOf(line), line.paise));
  // A use of credit has no lines, and only moves a sum between its party's references.
  if (own.length + settles.length === 0) return rest;
  const ledger = ledgerOf(own[0] ?? { account: 'party', holderId: partyId });
  const referred = [
    ...settles.map(({ name, paise }) => ({ name, paise: -paise })),
    ...setOff,
  ];
  const paiseIn = (parts: { paise: number }[]): number =>
    sumOf(parts, ({ paise }) => paise);
  return [
    post(ledger, paiseIn(own) - paiseIn(referred)),
    ...referred.map(({ name, paise }) => ({ ledger, paise, reference: against(name) })),
    ...rest,
  ];
}

interface ReadVoucher extends Voucher {
  /** Shared by the parts of one receipt or refund, which the bank shows as one sum. */
  receiptKey: string;
}

function voucherOf(entry: TallyEntry, ledgerOf: LedgerOf): ReadVoucher {
  const { id, kind, day, method, consignmentNumber, placeOfSupply } = entry;
  const type = DOCUMENT_TYPES[kind];
  const about = [
    kind === 'reversal' && 'Reversal',
    kind === 'credit_use' && 'Credit used',
    method && METHOD_LABELS[method],
    entry.note,
    consignmentNumber && `LR ${consignmentNumber}`,
    type && kind !== 'invoice' && `Against ${entry.invoiceNumber}`,
  ];
  return {
    id,
    type,
    day,
    number: type ? entry.number : null,
    narration: about.filter(Boolean).join(', '),
    placeOfSupply: type && placeOfSupply ? stateName(placeOfSupply) : null,
    isCancelled: entry.isVoid,
    postings: postingsOf(entry, ledgerOf),
    receiptKey: method ? `${kind} ${entry.receiptId ?? id} ${day}` : id,
  };
}

async function readVouchers(work: Work, ids: string[]): Promise<ReadVoucher[]> {
  const entries = await readTallyEntries(work, ids);
  const holderIds = entries.flatMap(({ partyId, lines }) => [
    partyId,
    ...lines.map((line) => line.holderId),
  ]);
  const ledgerOf = await ledgerReader(work, [
    ...new Set(holderIds.filter((id) => id !== null)),
  ]);
  return entries.map((entry) => voucherOf(entry, ledgerOf));
}

/** A month of the ledger as vouchers. Each ledger's master comes just before its first use. */
export async function* tallyFile(
  inTurn: InTurn,
  month: Month,
  gstin: string | undefined
): AsyncGenerator<string> {
  const ids = await inTurn(async (work) =>
    listEntryIds(work, month, (await readRegistration(work, gstin)).branchGstin)
  );
  const named = new Set<string>();
  const write = (voucher: Voucher): string => {
    let masters = '';
    for (const { ledger } of voucher.postings) {
      if (!named.has(ledger.name)) masters += ledgerXml(ledger);
      named.add(ledger.name);
    }
    return masters + voucherXml(voucher);
  };
  yield TALLY_OPENING;
  let open: ReadVoucher | undefined;
  for await (const page of pagesById(inTurn, ids, readVouchers)) {
    let chunk = '';
    for (const voucher of page) {
      if (open?.receiptKey === voucher.receiptKey)
        open.postings.push(...voucher.postings);
      else {
        chunk += open ? write(open) : '';
        open = voucher;
      }
    }
    yield chunk;
  }
  yield (open ? write(open) : '') + TALLY_CLOSING;
}
