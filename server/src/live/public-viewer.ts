import { readFollowed } from '../bookings/last-location';
import { inCompany } from '../db/work';
import type { Services } from '../services';
import { isTownName } from '../towns/towns';
import { companyOfConsignment } from '../tracking/public/lookup';
import type { Connection } from './connection';
import type { Hub, Stop } from './hub';

/** Serves someone with a tracking link: that it changed, and its town, never coordinates. */
export function servePublic(
  services: Services,
  hub: Hub,
  connection: Connection,
  consignmentId: string
): void {
  let companyId: string | undefined;
  let stopPositions: Stop | undefined;
  let changes = 0;

  function onChange(): void {
    // It may have left its truck, whose moves are then no business of this viewer.
    stopPositions?.();
    changes += 1;
    follow();
  }

  const follow = connection.oneAtATime(async () => {
    const isFirst = companyId === undefined;
    companyId ??= await companyOfConsignment(services, consignmentId);
    if (!companyId) return connection.end('notFound');
    if (isFirst)
      connection.untilEnd(hub.onConsignment(companyId, consignmentId, onChange));
    const changesBefore = changes;
    const followed = await inCompany(services, { companyId, member: null }, (work) =>
      readFollowed(work, consignmentId)
    );
    if (followed && changes === changesBefore && connection.isOpen) {
      stopPositions = hub.onPosition(companyId, followed.tripId, ({ city, at }) => {
        if (followed.since && at < followed.since) return;
        // The page's own answer decides whether other text is a place.
        if (city && !isTownName(city)) connection.send({ type: 'changed' });
        else connection.send({ type: 'seen', lastCity: city, lastSeenAt: at });
      });
    }
    connection.send({ type: isFirst ? 'ready' : 'changed' });
  });

  connection.untilEnd(() => stopPositions?.());
  follow();
}
