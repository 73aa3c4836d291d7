import { randomUUID } from 'node:crypto';
import { dayBookCalls } from '@lorrybook/domain/cash/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { deliver, HIRED, on, planTrip, startTrip } from '../server/src/testing/trips';
import { button, buttonWith, field, openPrinted, pick, shown } from './support/counter';
import { downloadedText } from './support/files';
import { openStage, snap } from './support/stage';

const stage = await openStage();

test('a market truck is hired, advanced, corrected and settled', async () => {
  const firm = await Firm.open(stage.server);
  await firm.addParty({ name: 'Gill Roadlines' });
  const surat = await firm.admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Surat', code: 'SUR' },
  });
  for (const branch of [firm.branch, surat])
    await firm.admin.send(
      dayBookCalls.enter,
      on(branch, { move: 'opening', amountPaise: 20_000_00 })
    );
  const goods = await firm.book({
    freightPaise: 30_000_00,
    loadingPaise: 0,
    otherPaise: 0,
  });
  const trip = await planTrip(firm, [goods], HIRED);
  await startTrip(firm.admin, trip);
  const page = await stage.signIn(firm.admin.email);
  const enter = async (kind, fields) => {
    await button(page, 'Add entry').click();
    await button(page, kind).click();
    for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
    await snap(page, `hire-${kind}`);
    await button(page, 'Save').click();
  };
  await page.goto(`/app/trips/${trip.id}`);
  await button(page, 'Hire and result').waitFor();
  await snap(page, 'hire-trip');
  await button(page, 'Hire and result').click();
  await button(page, 'Enter hire').click();
  await field(page, 'Hire agreed').fill('240000');
  await pick(page, 'Owner', 'Gill Roadlines', 'Gill');
  await button(page, 'Save hire').click();
  await shown(page, 'A hire of ₹2,40,000?').waitFor();
  await snap(page, 'hire-doubt');
  await button(page, 'Correct it').click();
  await field(page, 'Hire agreed').fill('24000');
  await button(page, 'Save hire').click();

  await enter('Advance', { Amount: '1500' });
  await buttonWith(page, /^Advance.*1,500/).click();
  await button(page, 'Wrong amount').click();
  await button(page, 'Reverse entry').click();
  await enter('Advance', { Amount: '15000' });
  await enter('Deduction', { Amount: '300', Reason: 'One bag short' });
  await enter('TDS', { Amount: '240' });
  await shown(page, '₹8,460.00').waitFor();
  await shown(page, 'POD not back').waitFor();
  await snap(page, 'hire-account');
  const slip = await openPrinted(page, 'Print hire slip');
  const printed = await slip.innerText('body');
  expect(printed).toContain('₹8,460.00');
  expect(printed).not.toMatch(/30,000|1,500\./);
  await slip.close();

  await deliver(firm.admin, goods);
  await page.goto('/app/hires');
  await shown(page, 'POD is back').waitFor();
  await snap(page, 'hires');
  await buttonWith(page, 'MH12AB1234').click();
  await button(page, 'Add entry').click();
  await button(page, 'Balance paid').click();
  await buttonWith(page, /^Paid by/).click();
  await page.getByRole('dialog').last().getByText('Surat', { exact: true }).click();
  await snap(page, 'hire-balance');
  await button(page, 'Save').click();
  await shown(page, /^₹0\.00$/).waitFor();
  await page.goto('/app/day-book');
  await shown(page, '₹5,000.00').waitFor();
  await snap(page, 'hire-day-book');
  const clerk = await firm.hire('operator', { branchId: surat.id });
  const counter = await stage.signIn(clerk.email);
  await counter.goto('/app/day-book');
  await shown(counter, '₹11,540.00').waitFor();
  await snap(counter, 'hire-day-book-surat');

  await page.goto('/app/reports');
  await button(page, 'Result by vehicle').click();
  await shown(page, 'MH12AB1234 · 1 trip').waitFor();
  await snap(page, 'vehicle-results');
  expect(await downloadedText(button(page, 'Export CSV').last())).toContain(
    'MH12AB1234,1,30000.00,23700.00,0.00,6300.00'
  );
});

test('a vehicle with a lapsed paper is warned of on a new trip', async () => {
  const { admin } = await Firm.open(stage.server);
  await admin.send(vehicleCalls.create, {
    body: { id: randomUUID(), vehicleNo: 'MH12AB1' },
  });
  const page = await stage.signIn(admin.email);
  await page.goto('/app/vehicles');
  await button(page, /^MH12AB1/).click();
  await field(page, 'Permit').fill('1/1/2020');
  await snap(page, 'vehicle-papers');
  await button(page, 'Save').click();
  await shown(page, /^Permit lapsed on/).waitFor();
  await page.goto('/app/trips/new');
  await field(page, 'Vehicle no.').fill('mh 12 ab 1');
  await shown(page, 'Check the papers of MH12AB1').waitFor();
  await snap(page, 'vehicle-papers-warning');
});
