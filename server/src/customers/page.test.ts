import { randomUUID } from 'node:crypto';
import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { beforeEach, expect, test } from 'vitest';
import { Books } from '../testing/books';
import { seedDeliveries } from '../testing/seed-deliveries';
import { testServer } from '../testing/test-server';
import { bookInTransit, deliver } from '../testing/trips';

const server = await testServer();
let books: Books;
beforeEach(async () => {
  books = await Books.open(server, { upiId: 'sahyadri@okbank' });
});

const linkOf = async ({ id }) =>
  (await books.admin.send(customerLinkCalls.make, { params: { id } })).url;
const open = async (url: string) => (await fetch(url)).text();
const statusOf = async (url: string) => (await fetch(url)).status;
const linkIn = (page: string, label: string) =>
  server.url + page.match(`href="([^"]+)">${label}<`)[1].replaceAll('&#38;', '&');

test('a new link ends the old one, and an ended link opens nothing', async () => {
  const { consignor } = books.firm;
  const params = { id: consignor.id };
  expect(await books.admin.send(customerLinkCalls.read, { params })).toEqual({
    url: null,
  });
  const [old, url] = [await linkOf(consignor), await linkOf(consignor)];
  expect(url).toMatch(/\/c\/[0-9a-f]{32}$/);
  expect(await books.admin.send(customerLinkCalls.read, { params })).toEqual({ url });
  expect([await statusOf(old), await statusOf(url)]).toEqual([404, 200]);
  await books.admin.send(customerLinkCalls.end, { params });
  for (const path of ['', '/bills', '/statement', '/shipments.csv', '/statement.csv'])
    expect(await statusOf(url + path)).toBe(404);
  expect(await open(url)).toContain('This link does not work');
});

test('a party with a link can still be deleted, and its link goes with it', async () => {
  const party = await books.firm.addParty({ name: '<img src=x>' });
  const url = await linkOf(party);
  expect(await open(`${url}?q="><img src=y>`)).not.toContain('<img');
  await books.admin.send(partyCalls.remove, { params: { id: party.id } });
  expect(await statusOf(url)).toBe(404);
});

test('only the party that pays sees a price, on the page, in the CSV and in a POD', async () => {
  const { firm } = books;
  const goods = await bookInTransit(firm, {
    freightTerms: 'to_pay',
    freightPaise: 4321_00,
  });
  const pod = await deliver(firm.admin, goods, { collectedPaise: 4321_00 });
  const [sender, payer] = [await linkOf(firm.consignor), await linkOf(firm.consignee)];
  for (const path of ['', '/shipments.csv', `/shipments/${goods.id}`]) {
    expect(await open(sender + path)).toContain(goods.number);
    expect(await open(sender + path)).not.toMatch(/4,?321\.00/);
    expect(await open(payer + path)).toMatch(/4,?321\.00/);
  }
  expect(await statusOf(`${sender}/pods/${pod.id}/photo`)).toBe(200);
  expect(await statusOf(`${sender}/pods/${pod.id}/pdf`)).toBe(404);
  expect(await statusOf(`${payer}/pods/${pod.id}/pdf`)).toBe(200);
});

test('a signed paper prints the freight, so only the party that pays gets its picture', async () => {
  const { firm } = books;
  const goods = await bookInTransit(firm, { freightTerms: 'to_pay' });
  const pod = await deliver(firm.admin, goods, { signature: null });
  const [sender, payer] = [await linkOf(firm.consignor), await linkOf(firm.consignee)];
  expect(await open(`${sender}/shipments/${goods.id}`)).toContain('Received by');
  for (const part of ['photo', 'pdf']) {
    const path = `/pods/${pod.id}/${part}`;
    expect([await statusOf(sender + path), await statusOf(payer + path)]).toEqual([
      404, 200,
    ]);
  }
});

test('the price follows the invoice, and a named payer sees the shipment', async () => {
  const { firm } = books;
  const broker = await firm.addParty({ name: 'Broker' });
  const id = await books.deliver({ payerId: broker.id, freightPaise: 4321_00 });
  const [named, receiver] = [await linkOf(broker), await linkOf(firm.consignee)];
  expect(await open(named)).toContain('4,321.00');
  const invoice = await books.invoice([id], { partyId: firm.consignee.id });
  expect(await open(named)).not.toMatch(new RegExp(`4,321.00|${invoice.number}`));
  expect(await open(`${named}?bill=${invoice.id}`)).toContain('No shipment matches');
  expect(await open(`${receiver}?bill=${invoice.id}`)).toContain('4,321.00');
});

test("a link reaches no other party's shipment, proof or invoice, and no draft", async () => {
  const { firm } = books;
  const goods = await bookInTransit(firm);
  const pod = await deliver(firm.admin, goods);
  const invoice = await books.invoice([goods.id]);
  const draft = await books.bill(100, { draft: true });
  const stranger = await linkOf(await firm.addParty({ name: 'Stranger' }));
  expect(await open(`${stranger}?q=${goods.number}`)).toContain('No shipment matches');
  const own = await linkOf(firm.consignor);
  for (const path of [
    `/shipments/${goods.id}`,
    `/pods/${pod.id}/photo`,
    `/bills/${invoice.id}`,
  ])
    expect([await statusOf(stranger + path), await statusOf(own + path)]).toEqual([
      404, 200,
    ]);
  expect(await statusOf(`${await linkOf(firm.consignee)}/bills/${invoice.id}`)).toBe(404);
  expect(await statusOf(`${own}/bills/${draft.id}`)).toBe(404);
  expect(await open(`${own}/bills?show=all`)).not.toContain(draft.id);
});

test('a shipment is found by the party’s own invoice number', async () => {
  const wanted = await books.firm.book({ partyInvoiceNo: 'DT/26-27/0042' });
  const other = await books.firm.book({ partyInvoiceNo: 'DT/26-27/0043' });
  const url = await linkOf(books.firm.consignor);
  for (const path of ['?q=dt/26-27/0042', '/shipments.csv?q=42']) {
    expect(await open(url + path)).toContain(wanted.number);
    expect(await open(url + path)).not.toContain(other.number);
  }
});

test('the pages and the CSV list every shipment once', async () => {
  await seedDeliveries(server.services.database.db, books.firm, {
    consignments: 260,
    parties: 2,
  });
  const url = await linkOf(books.firm.consignee);
  const numbersIn = (text: string) => text.match(/PUN-\d\d-\d+/g);
  let page = await open(url);
  const shown = numbersIn(page);
  while (page.includes('Older shipments')) {
    page = await open(linkIn(page, 'Older shipments'));
    shown.push(...numbersIn(page));
  }
  expect(new Set(shown).size).toBe(260);
  expect(numbersIn(await open(`${url}/shipments.csv`))).toEqual(shown);
});

test('it asks for what is unpaid less credit, and the statement agrees', async () => {
  const params = { id: books.firm.consignor.id };
  await books.admin.send(accountCalls.setOpening, {
    params,
    body: { amountPaise: 500_00, asOf: '2020-04-01' },
  });
  const unpaid = await books.bill(1000_00);
  const overpaid = await books.bill(200_00);
  await books.pay(overpaid.id, 310_00, { id: randomUUID(), reference: 'UTR 77' });
  const url = await linkOf(params);
  const bills = await open(`${url}/bills`);
  expect(bills).toMatch(/Opening balance.*Overdue by/s);
  expect(bills).toContain(unpaid.number);
  expect(bills).not.toContain(overpaid.number);
  expect(bills).toContain('am=1450.00');
  expect(await open(`${url}/bills?show=all`)).toContain(overpaid.number);
  expect(await open(`${url}/statement?from=&to=`)).toMatch(/₹1,450.00 Dr.*UTR 77/s);
  expect(await open(`${url}/statement.csv`)).toMatch(
    /Brought forward,+500.00.*,1450.00\r\n$/s
  );
});

test('a debit note is a bill of its own, and each note opens as its paper', async () => {
  const invoice = await books.bill(1000_00);
  const debit = await books.debit(invoice.id, 200_00);
  const [credit] = (await books.credit(invoice.id, 100_00)).creditNotes;
  const url = await linkOf(books.firm.consignor);
  const bills = await open(`${url}/bills`);
  expect(bills).toContain(`<h2>${debit.number}</h2>`);
  expect(await open(linkIn(bills, 'View debit note'))).toContain(`Quote ${debit.number}`);
  const all = await open(`${url}/bills?show=all`);
  expect(await open(linkIn(all, credit.number))).toContain('This note reduces');
  expect(await statusOf(`${url}/bills/${invoice.id}?note=${invoice.id}`)).toBe(404);
});
