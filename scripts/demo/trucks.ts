import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import { HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { metresBetween, type Point } from '@lorrybook/domain/tracking/distance';
import { partWay, pingAt } from '../../server/src/testing/pings';
import { on, planTrip, startTrip } from '../../server/src/testing/trips';
import { townNamed } from '../../server/src/towns/towns';
import { RECEIVERS, TRUCKS } from './cast';
import { type Haulier, nth } from './haulier';

const METRES_PER_MS = 50_000 / HOUR_MS;
const ON_THE_ROAD_MS = 3 * HOUR_MS;
const PING_EVERY_MS = 15_000;

/** Sends off each truck three hours ago, and keeps it moving while the demo runs. */
export async function sendOffTrucks(
  haulier: Haulier,
  setClock: (at: number) => void
): Promise<void> {
  const leftAt = Date.now() - ON_THE_ROAD_MS;
  for (const [index, driver] of haulier.drivers.entries()) {
    const lane = index + 1;
    setClock(leftAt);
    const load = [
      await haulier.bookParcel(lane, leftAt),
      await haulier.bookParcel(lane, leftAt),
    ];
    const crew = {
      ...nth(TRUCKS, index),
      driverMemberId: driver.member.id,
      capacityKg: 2500,
    };
    const trip = await planTrip(haulier.firm, load, crew);
    const { admin, branch } = haulier.firm;
    const advance = {
      memberId: driver.member.id,
      branchId: branch.id,
      method: 'upi',
    } as const;
    await admin.send(
      driverCashCalls.advance,
      on(trip, { ...advance, amountPaise: 6000_00 })
    );
    await startTrip(driver, trip);
    await driver.send(
      driverCashCalls.spend,
      on(trip, { head: 'diesel', amountPaise: 3800_00, method: 'cash' })
    );
    setClock(Date.now());
    const { city, stateCode } = nth(RECEIVERS, lane);
    const [from, to] = [townNamed('Pune'), townNamed(city, stateCode)] as [Point, Point];
    const report = (times: number[]): Promise<unknown> => {
      const pings = times.map((at) => {
        const share = ((at - leftAt) * METRES_PER_MS) / metresBetween(from, to);
        return pingAt(partWay(from, to, Math.min(1, share)), at);
      });
      return driver.send(trackingCalls.sendPings, { params: trip, body: { pings } });
    };
    await report(
      Array.from({ length: 90 }, (_, step) => leftAt + (step + 1) * 2 * MINUTE_MS)
    );
    // It is refused once a visitor deactivates the driver, and then the truck stands still.
    const driving = setInterval(
      () => report([Date.now()]).catch(() => clearInterval(driving)),
      PING_EVERY_MS
    );
  }
}
