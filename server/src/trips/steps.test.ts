import { idsOf } from '@lorrybook/domain/lists';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { tripAfter } from '@lorrybook/domain/trips/steps';
import { stillAboard } from '@lorrybook/domain/trips/stops';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { deliver, on, planTrip } from '../testing/trips';

const server = await testServer();

/** Only the server raises alerts, and it lists what was taken off in the order of loading. */
const comparable = ({ alerts, needsAttention, takenOff, ...trip }) => ({
  ...trip,
  takenOff: takenOff.toSorted((one, other) => one.id.localeCompare(other.id)),
});

const reason = 'The gate was shut';
const STEPS = {
  arrive: ({ id }) => ({ consignmentIds: [id] }),
  attempt: ({ id }) => ({ consignmentId: id, reason }),
  unload: ({ id }) => ({ consignmentIds: [id], reason }),
  deliver: ({ id, collectPaise }, shortCount) => ({
    consignmentId: id,
    collectedPaise: collectPaise,
    shortCount,
  }),
};
const day = fc.record({
  heldOff: fc.boolean(),
  leftBehind: fc.boolean(),
  onRoad: fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(3), fc.nat(1)),
    { minLength: 2, maxLength: 7 }
  ),
});

test('after each step of any day, the server’s trip is the one that the phone showed', async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  const drive = async ({ heldOff, leftBehind, onRoad }) => {
    const load = [];
    for (const destCity of ['Lonavla', 'Mumbai', 'Nashik', 'Mumbai']) {
      load.push(
        await firm.book({
          destCity,
          freightTerms: load.length % 2 ? 'to_pay' : 'to_be_billed',
        })
      );
    }
    const params = {
      id: (await planTrip(firm, load, { driverMemberId: driver.member.id })).id,
    };
    const read = () => driver.send(tripCalls.read, { params });
    let shown = await read();
    const take = async (kind, details, by = driver) => {
      const body = { ...details, at: server.services.now().toISOString() };
      const { consignmentId, ...proof } = body;
      await (kind === 'deliver'
        ? deliver(by, { id: consignmentId }, proof)
        : by.send(tripCalls[kind], on(params, body)));
      shown = tripAfter(shown, { kind, ...body });
      const stored = await read();
      expect(comparable(stored)).toEqual(comparable(shown));
      expect(comparable(tripAfter(stored, { kind, ...body }))).toEqual(
        comparable(stored)
      );
    };

    if (heldOff) await take('unload', STEPS.unload(load[0]), firm.admin);
    await take('start', {
      consignmentIds: idsOf(stillAboard(shown)).slice(leftBehind ? 1 : 0),
    });
    for (const [kind, index, shortCount] of onRoad) {
      const aboard = stillAboard(shown);
      if (aboard.length > 0)
        await take(kind, STEPS[kind](aboard[index % aboard.length], shortCount));
    }
    await take('end', { consignmentIds: idsOf(stillAboard(shown)), reason });
  };
  await fc.assert(fc.asyncProperty(day, drive), { numRuns: 12, endOnFailure: true });
});
