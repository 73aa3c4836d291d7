import { randomUUID } from 'node:crypto';
import { tallyCalls, tdsCalls } from '@lorrybook/domain/accountant/calls';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { monthEndCalls } from '@lorrybook/domain/invoices/month-end-calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { beforeEach, expect, test } from 'vitest';
import { Books, paymentBody, SURAT_GSTIN } from '../testing/books';
import { accountantFile, readTally } from '../testing/month-files';
import { testServer } from '../testing/test-server';

const server = await testServer();
let books: Books;
let params: { id: string };
beforeEach(async () => {
  server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(server);
  params = { id: books.firm.consignor.id };
});

const fileOf = (month = '2027-01', gstin?: string) =>
  accountantFile(books.admin, 'tally', month, gstin);

/** Each voucher as `Type number: ledger amount [reference amount, …]; …`. */
async function dayBook(month?: string, gstin?: string): Promise<string[]> {
  return readTally(await fileOf(month, gstin)).vouchers.map((voucher) => {
    const lines = (voucher['ALLLEDGERENTRIES.LIST'] ?? []).map((line) => {
      expect(line.ISDEEMEDPOSITIVE).toBe(line.AMOUNT.startsWith('-') ? 'Yes' : 'No');
      const bills = line['BILLALLOCATIONS.LIST']?.map(({ BILLTYPE, NAME, AMOUNT }) =>
        [BILLTYPE, NAME, AMOUNT].filter(Boolean).join(' ')
      );
      return `${line.LEDGERNAME} ${line.AMOUNT}${bills ? ` [${bills.join(', ')}]` : ''}`;
    });
    const name = [voucher['@VCHTYPE'], voucher.VOUCHERNUMBER].filter(Boolean).join(' ');
    return `${name}: ${voucher.ISCANCELLED ? 'cancelled' : lines.join('; ')}`;
  });
}

const PARTY = 'Deccan Auto Parts';

test('sales, notes, receipts, TDS, write-offs and refunds carry their bill references', async () => {
  const [one, two] = [await books.bill(1000_00), await books.bill(2000_00)];
  const debit = await books.debit(one.id, 100_00);
  const [credit] = (await books.credit(two.id, 200_00)).creditNotes;
  await books.pay(one.id, 1000_00, {
    tdsPaise: 20_00,
    method: 'cash',
    writeOffPaise: 30_00,
    writeOffReason: 'Kasar',
  });
  await books.admin.send(paymentCalls.spread, { params, body: paymentBody(1995_00) });
  await books.pay(two.id, 50_00);
  await books.refund(50_00);
  expect(await dayBook()).toEqual([
    `Sales ${one.number}: ${PARTY} -1050.00 [New Ref ${one.number} -1050.00]; Freight Income 1000.00; Output CGST 25.00; Output SGST 25.00`,
    `Sales ${two.number}: ${PARTY} -2100.00 [New Ref ${two.number} -2100.00]; Freight Income 2000.00; Output CGST 50.00; Output SGST 50.00`,
    `Debit Note ${debit.number}: ${PARTY} -105.00 [New Ref ${debit.number} -105.00]; Freight Income 100.00; Output CGST 2.50; Output SGST 2.50`,
    `Credit Note ${credit.number}: ${PARTY} 210.00 [Agst Ref ${two.number} 210.00]; Freight Income -200.00; Output CGST -5.00; Output SGST -5.00`,
    `Receipt: ${PARTY} 1020.00 [Agst Ref ${one.number} 1020.00]; Cash -1000.00; TDS Receivable -20.00`,
    `Journal: Written Off -30.00; ${PARTY} 30.00 [Agst Ref ${one.number} 30.00]`,
    expect.stringMatching(
      /^Receipt: Deccan Auto Parts 1995.00 \[Agst Ref [^,]+, Agst Ref [^,]+\]; Bank -1995.00$/
    ),
    `Receipt: ${PARTY} 50.00 [Agst Ref ${two.number} 50.00]; Bank -50.00`,
    `Payment: ${PARTY} -50.00 [Agst Ref ${two.number} -50.00]; Bank 50.00`,
  ]);
});

test('an advance waits under its LR, and follows its goods from a void invoice to the next', async () => {
  const id = await books.deliver({ advance: { amountPaise: 400_00, method: 'upi' } });
  const first = await books.invoice([id]);
  const lr = first.lines[0].number;
  const january = await dayBook();
  expect(january[0]).toBe(
    `Receipt: ${PARTY} 400.00 [Advance ${lr} 400.00]; Bank -400.00`
  );
  expect(january[1]).toContain(
    `[New Ref ${first.number} -650.00, Agst Ref ${lr} -400.00]`
  );
  server.setClock('2027-02-03T06:00:00Z');
  await books.void(first.id);
  const second = await books.invoice([id]);
  expect(await dayBook()).toEqual(january);
  const [note, sale] = await dayBook('2027-02');
  expect(note).toContain(`[Agst Ref ${first.number} 1050.00]`);
  expect(sale).toContain(
    `[New Ref ${second.number} -650.00, Agst Ref ${first.number} -400.00]`
  );
});

test('a second file repeats each voucher’s id, and cancels an invoice that was voided meanwhile', async () => {
  await books.admin.send(accountCalls.setOpening, {
    params,
    body: { amountPaise: 500_00, asOf: '2027-01-01' },
  });
  const { id, number } = await books.bill(1000_00);
  const ids = async () =>
    readTally(await fileOf()).vouchers.map((each) => each['@REMOTEID']);
  const before = await ids();
  await books.void(id);
  expect(await ids()).toEqual(before);
  expect(await dayBook()).toEqual([`Sales ${number}: cancelled`]);
});

test('money entered after its month was filed keeps its day, in the next file, for good', async () => {
  const { id } = await books.bill(1000_00);
  server.setClock('2027-02-10T06:00:00Z');
  const at = '2027-01-20T06:00:00Z';
  await books.pay(id, 100_00, { at });
  await books.file('2027-01');
  const filed = await fileOf();
  expect(filed).toContain('100.00');
  server.setClock('2027-02-11T06:00:00Z');
  await books.pay(id, 200_00, { at });
  expect(await fileOf()).toBe(filed);
  await books.admin.send(monthEndCalls.setFiled, {
    params: { month: '2027-01' },
    query: {},
    body: { filed: false, reason: 'Amended' },
  });
  expect(await fileOf()).toBe(filed);
  expect(readTally(await fileOf('2027-02')).vouchers).toMatchObject([
    { DATE: '20270120' },
  ]);
});

test('each GSTIN has its own entries', async () => {
  const surat = await books.addSurat();
  const { id } = await books.invoice([await books.deliver({ originBranchId: surat.id })]);
  await books.pay(id, 1100_00);
  await books.refund(50_00);
  expect(await dayBook()).toEqual([]);
  expect(await dayBook('2027-01', SURAT_GSTIN)).toHaveLength(3);
});

test('the accountant names the ledgers, namesakes stay apart, and any name stays text', async () => {
  const name = 'श्री <R&D> "Co"\u0007X';
  const [first, second] = [
    await books.firm.addParty({ name }),
    await books.firm.addParty({ name, gstin: '29ZZZCK3003C1ZE' }),
  ];
  for (const { id: partyId } of [first, second, params])
    await books.bill(100_00, { partyId });
  await books.admin.send(tallyCalls.namePartyLedger, {
    params,
    body: { name: 'Deccan A/c' },
  });
  const freight = {
    params: { account: 'freight' },
    body: { name: 'Lorry Freight', was: { name: '' } },
  };
  await books.admin.send(tallyCalls.nameLedger, freight);
  const stale = { ...freight, body: { name: 'Sales', was: { name: '' } } };
  expect((await books.admin.refusal(tallyCalls.nameLedger, stale)).code).toBe(
    'stale_edit'
  );
  const xml = await fileOf();
  expect(xml).toMatch(/^[ -~\n]+$/);
  const shown = 'श्री <R&D> "Co" X';
  expect(readTally(xml).ledgers).toMatchObject([
    { '@NAME': shown, PARENT: 'Sundry Debtors', ISBILLWISEON: 'Yes' },
    { '@NAME': 'Lorry Freight', PARENT: 'Sales Accounts' },
    { '@NAME': 'Output CGST', PARENT: 'Duties & Taxes' },
    { '@NAME': 'Output SGST' },
    {
      '@NAME': `${shown} (${second.id.slice(-6)})`,
      PARTYGSTIN: '29ZZZCK3003C1ZE',
      LEDSTATENAME: 'Karnataka',
    },
    { '@NAME': 'Output IGST' },
    { '@NAME': 'Deccan A/c' },
  ]);
});

test('the TDS register adds up by party and quarter, without what was reversed', async () => {
  const other = await books.firm.addParty({ name: 'Apex Tools' });
  const [own, theirs] = [
    await books.bill(9000_00),
    await books.bill(9000_00, { partyId: other.id }),
  ];
  await books.pay(own.id, 980_00, { tdsPaise: 20_00, reference: 'UTR 1' });
  await books.pay(own.id, 490_00, { tdsPaise: 10_00, at: '2026-12-31T18:00:00Z' });
  await books.pay(theirs.id, 98_00, { tdsPaise: 2_00 });
  await books.reverse(
    (await books.pay(theirs.id, 100, { id: randomUUID(), tdsPaise: 77_00 })).id
  );
  server.setClock('2027-03-31T18:31:00Z');
  await books.pay(own.id, 100, { tdsPaise: 5_00 });
  const register = (year) =>
    books.admin.send(tdsCalls.register, { params: { year }, query: {} });
  expect(await register(2026)).toMatchObject({
    items: [
      { partyName: 'Apex Tools', quartersPaise: [0, 0, 0, 2_00], tdsPaise: 2_00 },
      { partyName: PARTY, quartersPaise: [0, 0, 10_00, 20_00], tdsPaise: 30_00 },
    ],
    total: { quartersPaise: [0, 0, 10_00, 22_00], tdsPaise: 32_00 },
  });
  expect((await register(2027)).total.quartersPaise).toEqual([5_00, 0, 0, 0]);
  const csv = String(await books.admin.send(tdsCalls.file, { params: { year: 2026 } }));
  expect(csv.trimEnd().split('\r\n').slice(1)).toEqual([
    `Q3,2026-12-31,${PARTY},,${own.number},,500.00,490.00,10.00`,
    `Q4,2027-01-06,${PARTY},,${own.number},UTR 1,1000.00,980.00,20.00`,
    `Q4,2027-01-06,Apex Tools,,${theirs.number},,100.00,98.00,2.00`,
  ]);
});
