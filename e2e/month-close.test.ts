import { branchCalls } from '@lorrybook/domain/company/branches';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { expect, test } from 'vitest';
import { Books, SURAT_GSTIN } from '../server/src/testing/books';
import { finish, group, openAt, PAYABLE, reads, sheet } from './support/accounts';
import { button, field, shown } from './support/counter';
import { openStage, snap } from './support/stage';

const stage = await openStage();

test('a firm with two GSTINs closes January, and corrects it in February', async () => {
  stage.server.setClock('2027-01-20T06:00:00Z');
  const books = await Books.open(stage.server, { ...PAYABLE, autoInvoice: 'off' });
  const { admin, firm } = books;
  const surat = await admin.send(branchCalls.create, {
    body: {
      id: crypto.randomUUID(),
      name: 'Surat',
      code: 'SUR',
      address: 'Ring Road, Surat',
    },
  });
  const [wrong, short, overpaid] = [
    await books.bill(10_000_00),
    await books.bill(20_000_00),
    await books.bill(1_000_00),
  ];
  await books.pay(overpaid.id, 2_050_00);
  await books.deliver({ originBranchId: surat.id, freightPaise: 5_000_00 });
  stage.server.setClock('2027-02-03T06:00:00Z');

  const page = await openAt(stage, admin.email, 'settings/branches');
  await button(page, /^Surat/).click();
  await field(page, 'Its own GSTIN').fill(SURAT_GSTIN);
  await field(page, 'Invoice prefix').fill('sur');
  await snap(page, 'close-branch');
  await finish(sheet(page, 'Edit branch'), 'Save');

  const openJanuary = async () => {
    await page.goto('/app/month-end');
    await button(page, 'Earlier month').click();
  };
  const chooseSurat = async () => {
    await button(page, /^GSTIN/).click();
    await page.getByRole('dialog').getByText(SURAT_GSTIN).click();
  };
  const markAsFiled = async () => {
    await button(page, /^Mark as filed/).click();
    await button(
      page.getByRole('alertdialog').or(page.getByRole('dialog')),
      'Mark as filed'
    ).click();
    await button(page, /^Reopen/).waitFor();
  };
  await openJanuary();
  await markAsFiled();
  await snap(page, 'close-filed');
  const asFiled = await books.monthFile('2027-01', 'register');

  await chooseSurat();
  await button(page, 'Bill').click();
  await button(page, 'Bill everyone').click();
  const run = sheet(page, 'Bill everyone');
  expect(await field(run, 'Invoice date').inputValue()).toBe('31 Jan 2027');
  await snap(page, 'close-late-bill');
  await button(run, 'Issue invoices').click();
  await reads(run, '1 of 1 consignment billed');
  await openJanuary();
  await chooseSurat();
  await reads(
    group(page, 'Totals'),
    'Sales before GST ₹5,000.00 GST charged ₹250.00 CGST ₹125.00'
  );
  await markAsFiled();

  await page.goto(`/app/invoices/${wrong.id}`);
  await button(page, /^Void invoice/).click();
  await reads(
    sheet(page, 'Void invoice'),
    'invoice stays in the return for January 2027'
  );
  await button(page, 'Wrong tax').click();
  await snap(page, 'close-void');
  await finish(sheet(page, 'Void invoice'), 'Void invoice');
  await button(page, 'Invoice these again').click();
  await field(page, 'Invoice date').fill('31/1/2027');
  await shown(page, 'January 2027 is marked as filed').waitFor();
  await snap(page, 'close-date-refused');
  await field(page, 'Invoice date').fill('2/2/2027');
  await button(page, 'Create Invoice').click();
  await shown(page, 'INV/26-27/00004 issued').waitFor();
  await page.goto(`/app/invoices/${wrong.id}`);
  await button(page, /^INV\/26-27\/00004/).waitFor();
  expect(await button(page, 'Invoice these again').count()).toBe(0);
  await snap(page, 'close-remade');

  await page.goto(`/app/invoices/${short.id}`);
  await button(page, /^Debit note/).click();
  await field(page, 'Amount before GST').fill('2000');
  await field(page, 'Reason').fill('Detention, 2 days');
  await snap(page, 'close-debit-note');
  await finish(sheet(page, 'Debit note'), 'Issue debit note');
  await button(page, 'Record Payment').click();
  await field(page, 'Amount received').fill('20950');
  await button(page, 'Write off ₹50.00').click();
  await button(page, 'Kasar').click();
  await snap(page, 'close-write-off');
  await finish(sheet(page, 'Record Payment'), 'Save payment');
  await reads(group(page, 'Totals'), 'Received −₹20,950.00 Written off −₹50.00');
  await snap(page, 'close-settled');
  await button(page, /^Record its payment/).scrollIntoViewIfNeeded();
  await snap(page, 'close-history');

  await page.goto(`/app/statement/${firm.consignor.id}`);
  await button(page, /^Refund/).click();
  await field(page, 'Reason').fill('Paid ₹1,000 too much');
  await snap(page, 'close-refund');
  await finish(sheet(page, 'Refund'), 'Save refund');
  await button(page, 'Record receipt').click();
  await button(page, 'Choose the bills').click();
  await page.getByRole('switch', { name: 'DN/26-27/00001' }).click();
  await reads(sheet(page, 'Record receipt'), 'Settles the ₹2,100.00 due');
  await snap(page, 'close-chosen-bills');
  await finish(sheet(page, 'Record receipt'), 'Save payment');

  expect(await admin.send(accountCalls.read, { params: firm.consignor })).toMatchObject({
    balancePaise: 10_500_00 + 5_250_00,
    excessPaise: 0,
  });
  expect((await books.read(short.id)).debitNotes).toMatchObject([{ balancePaise: 0 }]);
  expect(await books.monthFile('2027-01', 'register')).toBe(asFiled);
}, 240_000);
