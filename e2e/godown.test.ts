import { godownCalls } from '@lorrybook/domain/godown/calls';
import { expect, test } from 'vitest';
import { Firm } from '../server/src/testing/firm';
import { addBranch } from '../server/src/testing/line-haul';
import { openAt, sheet } from './support/accounts';
import { button, field, openPrinted, pick, shown } from './support/counter';
import { loseSignal, savedForOffline } from './support/offline';
import { answer } from './support/road';
import { openStage, snap } from './support/stage';

const stage = await openStage();

async function loadTruck(page, vehicleNo, driver, hub, chip) {
  await button(page, 'Load a truck').click();
  await button(page, chip).click();
  await snap(page, `godown-picker-${hub}`);
  await answer(page, 'Add consignments', /^Add \d+ consignments/);
  await field(page, 'Vehicle no.').fill(vehicleNo);
  await pick(page, 'Driver', driver);
  await pick(page, 'Unloads at', hub);
  await snap(page, `godown-trip-form-${hub}`);
  await button(page, 'Create Trip').click();
  await page.getByRole('heading', { name: vehicleNo }).waitFor();
}

async function startAs({ email }) {
  const phone = await stage.signIn(email);
  await shown(phone, 'Open trip').click();
  await button(phone, 'Start Trip').click();
  await button(phone, 'Unload').waitFor();
  return phone;
}

test('150 LRs go from Pune through Nashik to Surat, one package short', async () => {
  const firm = await Firm.open(stage.server);
  const nashik = await addBranch(firm, 'Nashik', 'NSK');
  const surat = await addBranch(firm, 'Surat', 'SRT');
  const ravi = await firm.hire('driver');
  const suresh = await firm.hire('driver', { name: 'Suresh More' });
  const clerk = await firm.hire('operator', { branchId: nashik.id });
  const load = [];
  for (let count = 0; count < 150; count++) {
    const destCity = count % 10 === 9 ? 'Navsari' : 'Surat';
    const terms = count % 3 === 0 && {
      freightTerms: 'to_pay',
      ewayBillNo: '123456789012',
    };
    load.push(await firm.book({ destCity, ...terms }));
  }
  const [short] = load;

  const pune = await openAt(stage, firm.admin.email, 'godown');
  await loadTruck(pune, 'MH12AB1234', 'Ravi Pawar', 'Nashik', '+ All 150');
  const firstPhone = await startAs(ravi);
  await snap(firstPhone, 'godown-driver');
  const challan = await openPrinted(pune, 'Print manifest');
  const pages = (await challan.pdf()).toString('latin1').match(/\/Type \/Page\b/g);
  expect(pages.length).toBeLessThanOrEqual(3);
  await challan.setViewportSize({ width: 794, height: 900 });
  await snap(challan, 'godown-challan');

  const hub = await openAt(stage, clerk.email, 'godown');
  await button(hub, 'Receive MH12AB1234').waitFor();
  await snap(hub, 'godown-coming');
  await savedForOffline(hub, '/trips/:id', '/godowns');
  await loseSignal(hub);
  await button(hub, 'Receive MH12AB1234').click();
  await button(hub, 'Scan packages').click();
  for (const packageNo of [1, 3, 3]) {
    await field(hub, 'Consignment number').fill(
      `${stage.server.url}/t/${short.id}?p=${packageNo}`
    );
    await hub.keyboard.press('Enter');
  }
  await shown(hub, `${short.number} is counted already`).waitFor();
  await answer(hub, 'Scan packages', 'Done');
  await snap(hub, 'godown-tally');
  await button(hub, 'Save the count').click();
  await answer(hub, 'Not ticked: 149', 'They are correct');
  await shown(hub, '150 unloaded').waitFor();
  await snap(hub, 'godown-unloaded-offline');
  const report = await openPrinted(hub, 'Print unloading report');
  expect(await report.locator('tbody tr').first().innerText()).toMatch(
    /PUN-\S+\s+3\s+2\s+1/
  );
  await report.setViewportSize({ width: 794, height: 600 });
  await snap(report, 'godown-report');
  await hub.bringToFront();
  await hub.context().setOffline(false);
  await button(firstPhone, 'End Trip').waitFor();

  await hub.getByRole('tab', { name: 'Bookings' }).click();
  await hub.goto('/app/bookings');
  await shown(hub, 'Its godown holds 150 consignments.').waitFor();
  await snap(hub, 'godown-bookings');
  await button(hub, 'Open godown').click();
  await snap(hub, 'godown-onward');
  await loadTruck(hub, 'MH15CD5678', 'Suresh More', 'Surat', '+ All 150');
  await shown(hub, 'Nashik → Surat').waitFor();
  const secondPhone = await startAs(suresh);
  await button(secondPhone, 'Unload').click();
  await shown(secondPhone, '150 consignments · 449 packages').waitFor();
  await button(secondPhone, 'All correct').click();
  await shown(secondPhone, '150 unloaded').waitFor();

  await pune.goto(`/app/godown?branchId=${surat.id}`);
  await pune.getByRole('radio', { name: 'Deliver 135' }).click();
  await snap(pune, 'godown-delivery');
  await pune.getByRole('radio', { name: /^Short/ }).click();
  await shown(pune, /Off MH12AB1234 .* at Nashik/).click();
  await snap(pune, 'godown-settle');
  await button(sheet(pune, short.number), 'Save').click();
  await shown(pune, 'No open shortages').waitFor();
  expect(await firm.admin.send(godownCalls.stock, { params: surat })).toMatchObject({
    onward: { count: 15 },
    delivery: { count: 135, packageCount: 405 },
  });
}, 240_000);
