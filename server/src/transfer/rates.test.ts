import { partyCalls } from '@lorrybook/domain/parties/calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { exportFile, importFile, said } from '../testing/imports';
import { testServer } from '../testing/test-server';

const server = await testServer();

const CARD = `Origin,Destination,State,Per,Truck type,Rate,Min charge
Pune,Mumbai,MH,kg,,4.50,200
Pune,Mumbai,,,32 ft,"18,000",
Pune,Goa,,box,,60,
pune,GOA,,kg,,5,
Pune,Agra,,,,7,`;

test('a rate card comes in, is revised by a later file, and moves whole to another company', async () => {
  const [{ admin }, other] = [await Firm.open(server), await Firm.open(server)];
  const first = await importFile(admin, 'rates', CARD);
  expect(first.addedCount).toBe(3);
  expect(said(first)).toEqual([
    '5 Destination “GOA”: Row 4 has this lane too',
    '6 Per: Give a Basis. Write Per kg, Per package, Per tonne or Per vehicle',
  ]);

  const revised = CARD.replace('MH,kg,,4.50', ',kg,,5');
  expect(await importFile(admin, 'rates', revised)).toMatchObject({
    addedCount: 1,
    knownCount: 2,
    twins: [
      { row: 2, likeness: expect.stringMatching(/^From ₹4.50 per kg.* to ₹5 per kg/) },
    ],
  });
  expect((await admin.send(rateCalls.list, { query: {} })).items).toMatchObject([
    { toCity: 'Goa', basis: 'per_package', ratePaise: 6000 },
    { toStateCode: '27', basis: 'per_kg', ratePaise: 500, minimumPaise: 20_000 },
    { vehicleType: '32 ft', basis: 'per_vehicle', ratePaise: 1_800_000 },
  ]);

  const file = await exportFile(admin, 'rates');
  expect(await importFile(admin, 'rates', file)).toMatchObject({ knownCount: 3 });
  await importFile(other.admin, 'rates', file);
  expect(await exportFile(other.admin, 'rates')).toBe(file);
});

test('a party’s own rates stand beside the lane’s, and leave with the party', async () => {
  const [firm, other] = [await Firm.open(server), await Firm.open(server)];
  const card = `From,To,Basis,Rate,Guaranteed weight,Customer
Pune,Indore,MT,2600,9 t,
Pune,Indore,Per tonne,2450,9 t,Deccan Auto Parts
Pune,Indore,kg,4,,Nobody`;
  expect(said(await importFile(firm.admin, 'rates', card))).toEqual([
    '4 Customer “Nobody”: No such party. Import parties first',
  ]);
  await importFile(other.admin, 'rates', await exportFile(firm.admin, 'rates'));
  const list = async (q?: string) =>
    (await other.admin.send(rateCalls.list, { query: { q } })).items;
  expect(await list('deccan')).toMatchObject([
    {
      partyId: other.consignor.id,
      basis: 'per_tonne',
      ratePaise: 245_000,
      minimumKg: 9000,
    },
  ]);
  await other.admin.send(partyCalls.remove, { params: { id: other.consignor.id } });
  expect(await list()).toMatchObject([{ partyId: null, ratePaise: 260_000 }]);
});
