import { withBlanks } from '@lorrybook/domain/api/blanks';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { InfiniteData } from '@tanstack/react-query';
import type { CallKey } from './query-client';

/** What a driver and a clerk need to work on, if an update is first opened with no signal. */
const CARRIED_OVER = [
  tripCalls.list,
  tripCalls.read,
  partyCalls.list,
  partyCalls.recent,
  branchCalls.list,
  rateCalls.list,
];

/** An earlier release's answer in today's shape, or nothing if it can wait to be fetched again. */
export function carryOver([path, shape]: CallKey, data: unknown): unknown {
  const answer = CARRIED_OVER.find((call) => call.path === path)?.answer;
  if (!answer) return undefined;
  if (shape === 'one') return withBlanks(answer, data);
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.map((page) => withBlanks(answer, page)), pageParams };
}
