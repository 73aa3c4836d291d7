import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { invoicePaper } from '@lorrybook/domain/documents/invoice';
import { creditNotePaper, debitNotePaper } from '@lorrybook/domain/documents/note';
import type { Paper } from '@lorrybook/domain/documents/paper';
import { qrSvg } from '@lorrybook/domain/documents/qr';
import { statementPaper } from '@lorrybook/domain/documents/statement';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import type { CreditNote, InvoiceLine } from '@lorrybook/domain/invoices/record';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { Books, SURAT_GSTIN } from '../server/src/testing/books';
import { bookInTransit } from '../server/src/testing/trips';
import { PAYABLE } from './support/accounts';
import { openStage } from './support/stage';

const stage = await openStage();
let books: Books;
beforeEach(async () => {
  stage.server.setClock('2027-01-06T06:00:00Z');
  books = await Books.open(stage.server, PAYABLE);
});

/** The text of each page of the PDF that Chromium makes. `SCREENSHOTS` keeps the file. */
async function pagesOf(paper: Paper, name: string): Promise<string[]> {
  const page = await stage.visit('about:blank');
  await page.setContent(paper.markup);
  const folder = process.env.SCREENSHOTS;
  if (folder) mkdirSync(folder, { recursive: true });
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: folder && join(folder, `${name}.pdf`),
  });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((words) => words.replace(/\s+/g, ' '));
}

async function onePageOf(paper: Paper, name: string): Promise<string> {
  const pages = await pagesOf(paper, name);
  expect(pages).toHaveLength(1);
  return pages[0] as string;
}

const missingFrom = (text: string | undefined, wanted: string[]) =>
  wanted.filter((words) => !text?.includes(words));

async function billTo(gstin: string | null, freightPaise: number, details = {}) {
  const { id: partyId } = await books.firm.addParty({
    name: 'Kaveri Castings Private Limited',
    address: 'Plot 18, Peenya Industrial Area',
    city: 'Bengaluru',
    gstin,
  });
  return books.bill(freightPaise, { partyId, ...details });
}

test('an intra-state invoice has all that Rules 46 and 54(3) list', async () => {
  const party = await books.firm.addParty({
    name: 'Bhosari Forgings',
    gstin: '27PNEZ09009J1DM',
  });
  const { id } = await bookInTransit(books.firm, {
    consignorId: party.id,
    loadingPaise: 50_00,
  });
  await books.admin.send(billingCalls.adjust, {
    params: { id },
    body: {
      id: randomUUID(),
      kind: 'charge',
      head: 'other',
      amountPaise: 451_00,
      reason: 'Detention',
    },
  });
  const paper = invoicePaper(await books.invoice([id], { partyId: party.id }));
  expect(
    missingFrom(await onePageOf(paper, 'intra-state'), [
      'TAX INVOICE',
      'Sahyadri Roadlines',
      '21 Transport Nagar, Nigdi, Pune 411044 GSTIN 27ZZZCR1001A1ZL',
      'Bhosari Forgings 14 Market Yard Pune, Maharashtra (27) GSTIN 27PNEZ09009J1DM',
      'Number INV/26-27/00001 Date 6 Jan 2027 Due date 5 Feb 2027',
      'Place of supply Maharashtra (27) Tax payable on reverse charge No',
      'GST payable by Transporter, 27ZZZCR1001A1ZL',
      'SAC 996511',
      'PUN-26-000001',
      'Bhosari Forgings to Konkan Hardware Pune to Mumbai MH12AB1234 Cartons 3 pkgs, 30 kg',
      'Freight ₹1,000.00 + loading ₹50.00 + other ₹451.00 · Includes: Detention ₹451.00',
      'Taxable value ₹1,501.00 CGST 2.5% ₹37.53 SGST 2.5% ₹37.53 Round off −₹0.01 Total ₹1,576.05',
      'Rupees One Thousand Five Hundred Seventy Six and Paise Five Only',
      'IFSC EXMP0000123',
      'under forward charge from the financial year 2024-25',
      'Subject to Pune jurisdiction.',
      'For Sahyadri Roadlines Authorised signatory',
    ])
  ).toEqual([]);
});

test('an inter-state invoice charges IGST, and its QR asks only for the balance', async () => {
  const { id } = await billTo('29ZZZCK3003C1ZE', 1_20_00_000_00);
  await books.pay(id, 26_00_000_00);
  const paper = invoicePaper(await books.read(id));
  const text = await onePageOf(paper, 'inter-state');
  expect(text).toContain('Place of supply Karnataka (29)');
  expect(text).toContain('IGST 5% ₹6,00,000.00 Total ₹1,26,00,000.00');
  expect(text).toContain('Balance due ₹1,00,00,000.00');
  expect(text).not.toMatch(/CGST \d/);
  expect(paper.markup).toContain(
    qrSvg(
      'upi://pay?pa=sahyadri@examplebank&pn=Sahyadri%20Roadlines&am=10000000.00&cu=INR&tn=INV%2F26-27%2F00001'
    ).markup
  );
});

test('a firm in Chandigarh charges UTGST, and declares nothing until it has confirmed', async () => {
  books = await Books.open(
    stage.server,
    {},
    {
      gstin: '04ZZZCC5005E1ZO',
      address: 'Sector 26, Chandigarh',
      branch: { id: randomUUID(), name: 'Chandigarh', code: 'CHD' },
    }
  );
  const text = await onePageOf(invoicePaper(await books.bill(1_500_00)), 'utgst');
  expect(text).toContain('CGST 2.5% ₹37.50 UTGST 2.5% ₹37.50 Total ₹1,575.00');
  expect(text).toContain('Not registered under GST');
  expect(text).not.toContain('forward charge');
});

test("reverse charge names the recipient's tax and keeps it out of the total", async () => {
  const invoice = await billTo('29ZZZCK3003C1ZE', 50_000_00, { treatment: 'reverse' });
  const text = await onePageOf(invoicePaper(invoice), 'reverse-charge');
  expect(text).toContain(
    'Tax payable on reverse charge Yes GST payable by Recipient, 29ZZZCK3003C1ZE'
  );
  expect(text).toContain('IGST 5% ₹2,500.00');
  expect(text).toContain('Taxable value ₹50,000.00 Total ₹50,000.00');
  expect(text).not.toContain('forward charge');
});

test('exempt freight is a Bill of Supply', async () => {
  const invoice = await billTo(null, 8_000_00, { treatment: 'exempt' });
  const text = await onePageOf(invoicePaper(invoice), 'exempt');
  expect(text).toContain('BILL OF SUPPLY');
  expect(text).toContain('Value of supply ₹8,000.00 Total ₹8,000.00');
  expect(text).not.toMatch(/tax invoice|[CSI]GST|forward charge/i);
});

test('a draft and a void invoice say so, and offer no QR', async () => {
  const draft = invoicePaper(await books.bill(1_000_00, { draft: true }));
  expect(await onePageOf(draft, 'draft')).toContain('DRAFT. This has not been issued.');
  const voided = invoicePaper(await books.void((await books.bill(1_000_00)).id));
  expect(await onePageOf(voided, 'void')).toContain(
    'VOID. Cancelled on 6 Jan 2027, so nothing is payable. Reason: Wrong party'
  );
  expect(draft.markup + voided.markup).not.toContain('<svg');
});

test('300 lines in many scripts each print once, under headings on every page', async () => {
  const names = [
    'श्री गणेश ट्रेडर्स',
    'முருகன் டெக்ஸ்டைல்ஸ்',
    'মা তারা এন্টারপ্রাইজ',
    'ಕಾವೇರಿ ಟ್ರೇಡರ್ಸ್',
    'ਗੁਰੂ ਨਾਨਕ ਟਰੇਡਰਜ਼',
    'શ્રીજી એન્ટરપ્રાઇઝ',
    'శ్రీ లక్ష్మి ట్రేడర్స్',
    'മലബാർ സ്പൈസസ്',
    'ଜଗନ୍ନାଥ ଷ୍ଟୋର୍ସ',
    'کشمیر ہینڈی کرافٹس',
    '<img src=x>',
    'Thiruvananthapuram Agricultural Implements Manufacturing Co-operative Society Limited',
  ];
  const issued = await books.bill(3_75_00_000_00);
  const lines = Array.from({ length: 300 }, (_, index) => ({
    ...(issued.lines[0] as InvoiceLine),
    number: `PUN-26-${String(index + 1).padStart(6, '0')}`,
    consigneeName: names[index % names.length] as string,
    destination: index % 7 ? 'Mumbai' : 'Thiruvananthapuram',
    vehicleNo: 'MH12AB1234',
    ...(index % 3
      ? { freightPaise: 1_25_000_00 }
      : { freightPaise: 1_23_500_00, loadingPaise: 1_500_00 }),
    amountPaise: 1_25_000_00,
  }));
  const invoice = { ...issued, lines };
  const pages = await pagesOf(invoicePaper(invoice), '300-lines');

  expect(pages.join(' ').match(/PUN-26-\d{6}/g)).toEqual(
    invoice.lines.map(({ number }) => number)
  );
  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((text, index) => {
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(missingFrom(text, ['Tax Invoice INV/26-27/00001', 'LR no. and date'])).toEqual(
      []
    );
  });
  expect(pages[0]).toContain('<img src=x>');
  expect(missingFrom(pages.at(-1), ['PUN-26-000300', 'Authorised signatory'])).toEqual(
    []
  );
  expect(pages.at(-1)).toContain(
    'Rupees Three Crore Ninety Three Lakh Seventy Five Thousand Only'
  );
});

test("a branch's debit note has its GSTIN, and a late void names its credit note", async () => {
  const { id: originBranchId } = await books.addSurat();
  const { id } = await books.invoice([
    await books.deliver({ originBranchId, freightPaise: 50_000_00 }),
  ]);
  stage.server.setClock('2027-02-03T06:00:00Z');
  const note = await books.debit(id, 2_000_00);
  expect(
    missingFrom(
      await onePageOf(debitNotePaper(await books.read(id), note), 'debit-note'),
      [
        'DEBIT NOTE',
        `Ring Road, Surat GSTIN ${SURAT_GSTIN}`,
        'Number SURD/26-27/00001 Date 3 Feb 2027',
        'SUR/26-27/00001 6 Jan 2027, ₹52,500.00',
        'Total payable ₹2,100.00',
        'payable by 5 Mar 2027',
      ]
    )
  ).toEqual([]);
  expect(await onePageOf(invoicePaper(await books.void(id)), 'void-by-note')).toContain(
    'Cancelled on 3 Feb 2027 by credit note SURC/26-27/00001'
  );
});

test('a credit note cites its invoice, and the statement carries both', async () => {
  const { id, partyId } = await billTo('29ZZZCK3003C1ZE', 50_000_00);
  stage.server.setClock('2027-01-06T06:05:00Z');
  const invoice = await books.credit(id, 2_000_00);
  const note = invoice.creditNotes[0] as CreditNote;
  expect(
    missingFrom(await onePageOf(creditNotePaper(invoice, note), 'credit-note'), [
      'CREDIT NOTE',
      'Number CN/26-27/00001 Date 6 Jan 2027',
      'INV/26-27/00001 6 Jan 2027, ₹52,500.00',
      'Rate difference',
      'Taxable value ₹2,000.00 IGST 5% ₹100.00 Total credit ₹2,100.00',
      'Authorised signatory',
    ])
  ).toEqual([]);

  await books.pay(id, 30_000_00, { tdsPaise: 960_00, reference: 'UTR 4471' });
  const params = { id: partyId };
  const paper = statementPaper({
    ...(await books.admin.send(accountCalls.statement, { params, query: {} })),
    company: { ...books.firm.company, ...PAYABLE },
    party: (await books.admin.send(accountCalls.read, { params })).party,
    from: '2027-01-01',
    to: '2027-01-06',
  });
  expect(await onePageOf(paper, 'statement')).toContain(
    'Closing balance ₹52,500.00 ₹33,060.00 ₹19,440.00 Dr'
  );
});
