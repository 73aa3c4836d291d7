import { randomUUID } from 'node:crypto';
import { Refusal } from '@lorrybook/domain/api/problem';
import { type BoxOutcome, boxCalls } from '@lorrybook/domain/tracking/boxes';
import { sql } from 'drizzle-orm';
import { batched } from '../../db/batcher';
import { selectRows } from '../../db/database';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { hashDeviceId } from '../../vehicles/trackers';
import { boxAsSender } from '../senders';
import type { TakeFixes } from '../take-fixes';
import { type BoxReport, readReport } from './forms';

interface Box {
  companyId: string;
  /** What its vehicle was running at the fix's time. */
  tripId: string | null;
}

/** Looks up concurrent reports with one query, afresh, so that a device id ends at once. */
function boxFinder({
  database,
  now,
}: Services): (report: BoxReport) => Promise<Box | undefined> {
  return batched({
    lanes: 2,
    capacity: 500,
    async run(reports: BoxReport[]) {
      const asked = reports.map(({ deviceId, fix }, place) => ({
        place,
        hash: hashDeviceId(deviceId),
        at: fix?.at,
      }));
      const [row] = await selectRows<{ found: [number, string, string | null][] | null }>(
        database.db,
        sql`select hear_boxes(${JSON.stringify(asked)}::text::json, ${now().toISOString()}) as found`
      );
      const boxes: Box[] = [];
      for (const [place, companyId, tripId] of row?.found ?? [])
        boxes[place] = { companyId, tripId };
      return boxes;
    },
  });
}

/** A box sends a refused fix again for ever, so only an unknown device id is refused. */
export function receiveBoxFixes(router: Router, takeFixes: TakeFixes): void {
  const findBox = boxFinder(router.services);

  async function take(report: BoxReport): Promise<BoxOutcome> {
    const box = await findBox(report);
    if (!box) throw new Refusal(401, 'unknown_device', 'No vehicle has this device id.');
    if (!report.fix) return 'unusable';
    if (!box.tripId) return 'no_trip';
    const { accepted, duplicates } = await takeFixes(
      boxAsSender(box.companyId),
      box.tripId,
      [{ ...report.fix, id: randomUUID() }]
    );
    if (accepted) return 'stored';
    return duplicates ? 'duplicate' : 'unusable';
  }

  // Boxes are loose about content types, so every body is read as text.
  router.app.removeAllContentTypeParsers();
  router.app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) =>
    done(null, text)
  );
  for (const call of Object.values(boxCalls)) {
    router.direct(call, async (_input, { request: { query, body = '' } }) => ({
      outcome: await take(
        readReport(Object(query), String(body), router.services.now().getTime())
      ),
    }));
  }
}
