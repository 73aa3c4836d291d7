import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { settlements } from '@lorrybook/domain/invoices/settlements';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { ledgerFaults } from '../testing/ledger-audit';
import { testServer } from '../testing/test-server';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server, { autoInvoice: 'off' });
});
afterEach(async () => {
  expect(await ledgerFaults(server.services.database.db)).toEqual([]);
});

const paid = (freightPaise: number, amountPaise: number) =>
  books.deliver({
    freightPaise,
    freightTerms: 'paid',
    advance: { amountPaise, method: 'cash' },
  });
const statement = (id = books.firm.consignor.id) =>
  books.admin.send(accountCalls.statement, { params: { id }, query: {} });

test.each([
  // ₹1,357.65 and ₹1,356.60 with GST.
  [129_300, 135_700, 65],
  [129_200, 135_700, -40],
])(
  'freight of %i paise is settled by %i, with %i written off',
  async (freight, amount, off) => {
    const id = await paid(freight, amount);
    expect(await books.billing(id)).toMatchObject({
      receivedPaise: amount,
      writtenOffPaise: off,
      leftToCollectPaise: 0,
    });
    expect((await statement()).closingPaise).toBe(-amount - off);
    const invoice = await books.invoice([id]);
    expect(invoice).toMatchObject({
      status: 'paid',
      totalPaise: amount + off,
      balancePaise: 0,
    });
    expect(settlements(invoice)).toEqual([
      { label: 'Received', paise: amount },
      { label: 'Written off', paise: off },
    ]);
    await books.void(invoice.id);
    expect(await books.invoice([id], { partyId: books.firm.consignee.id })).toMatchObject(
      {
        status: 'paid',
      }
    );
    expect((await statement()).closingPaise).toBe(0);
  }
);

test('a rupee short is still owed', async () => {
  expect(await books.billing(await paid(129_300, 135_600))).toMatchObject({
    writtenOffPaise: 0,
    leftToCollectPaise: 165,
  });
});

test.each([false, true])(
  'a reversed receipt takes its rounding back (invoiced: %s)',
  async (isInvoiced) => {
    const id = await paid(129_200, 135_700);
    if (isInvoiced) await books.invoice([id], { partyId: books.firm.consignee.id });
    await books.reverse((await books.billing(id)).receipts[0].id);
    expect(await books.billing(id)).toMatchObject({
      writtenOffPaise: 0,
      leftToCollectPaise: 135_660,
    });
    expect((await statement()).closingPaise).toBe(0);
  }
);
