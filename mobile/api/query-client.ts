import { Refusal } from '@lorrybook/domain/api/problem';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { Unreachable } from './errors';
import type { RequestParts } from './exchange';
import { refreshMe } from './session';

export type CallKey = readonly [
  path: string,
  shape: 'one' | 'pages',
  input: RequestParts,
];

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error) => {
      // The member may have been deactivated or given another role.
      if (error instanceof Refusal && error.status === 403) refreshMe().catch(() => {});
    },
  }),
  defaultOptions: {
    queries: {
      // The device's idea of being online is only a hint, so every call is tried.
      networkMode: 'always',
      // The saved cache decides what to let go, by size.
      gcTime: Number.POSITIVE_INFINITY,
      staleTime: 15_000,
      retry: (failures, error) =>
        failures < 1 && error instanceof Unreachable && error.reason === 'busy',
    },
    mutations: { networkMode: 'always' },
  },
});
