import { z } from 'zod';
import { defineCall } from './call';
import { idField } from './fields';

export const MAX_WRITES_ASKED = 100;

export const writeCalls = {
  arrived: defineCall({
    method: 'GET',
    path: '/writes',
    summary: 'Learn which of these client ids, joined by commas, the server has applied',
    access: 'member',
    staleOn: [],
    query: z.object({
      ids: z
        .string()
        .transform((text) => text.split(','))
        .pipe(z.array(idField()).max(MAX_WRITES_ASKED)),
    }),
    answer: z.object({ ids: z.array(z.string()) }),
  }),
};
