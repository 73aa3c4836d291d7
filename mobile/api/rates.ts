import type { CallInput } from '@lorrybook/domain/api/call';
import {
  MAX_RATES_FROM_A_CITY,
  type Rate,
  rateCalls,
} from '@lorrybook/domain/rates/calls';
import { prefetch, useCall } from './queries';

function allFrom(fromCity: string): CallInput<typeof rateCalls.list> {
  return { query: { fromCity, limit: MAX_RATES_FROM_A_CITY } };
}

export function useRatesFrom(city: string): Rate[] {
  return useCall(rateCalls.list, allFrom(city)).data?.items ?? [];
}

/** Saves a city's rates on the device, so that it can quote offline. */
export function keepRatesFrom(city: string): Promise<void> {
  return prefetch(rateCalls.list, allFrom(city));
}
