import {
  type PingReceipt,
  pingSchema,
  trackingCalls,
} from '@lorrybook/domain/tracking/calls';
import { z } from 'zod';
import type { Router } from '../http/router';
import { memberAsSender } from './senders';
import type { TakeFixes } from './take-fixes';
import type { Upload } from './upload';

const compiledPing = z.compile(pingSchema);

function sortOut(
  pings: unknown[]
): Pick<Upload, 'fixes'> & Pick<PingReceipt, 'rejected'> {
  const fixes: Upload['fixes'] = [];
  const rejected: PingReceipt['rejected'] = [];
  for (const sent of pings) {
    const { data, error } = compiledPing.safeParse(sent);
    if (data) {
      fixes.push(data);
    } else {
      const id = (sent as { id?: unknown } | null)?.id;
      rejected.push({
        id: typeof id === 'string' ? id.slice(0, 100) : null,
        reason: error.issues.map(({ message }) => message).join('. '),
      });
    }
  }
  return { fixes, rejected };
}

/** The uploads of members' phones. */
export function receivePings(router: Router, takeFixes: TakeFixes): void {
  router.direct(
    trackingCalls.sendPings,
    async ({ params, body }, { caller }) => {
      const { fixes, rejected } = sortOut(body.pings);
      const receipt = await takeFixes(memberAsSender(caller.member), params.id, fixes);
      return { ...receipt, rejected: [...rejected, ...receipt.rejected] };
    },
    { uncounted: true }
  );
}
