import { isSamePlace, type Place } from '@lorrybook/domain/bookings/route';
import { type Branch, branchCalls } from '@lorrybook/domain/company/branches';
import { prefetch, useCall } from './queries';

const ALL = { query: { limit: 1000 } };

/** Saves the company's branches on the device, so that it can suggest one offline. */
export function keepBranches(): Promise<void> {
  return prefetch(branchCalls.list, ALL);
}

export function useBranches(): Branch[] {
  return useCall(branchCalls.list, ALL).data?.items ?? [];
}

export function isIn(place: Place): (branch: Branch) => boolean {
  return ({ city, stateCode }) => isSamePlace({ name: city, stateCode }, place);
}
