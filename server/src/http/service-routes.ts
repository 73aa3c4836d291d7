import { defineCall } from '@lorrybook/domain/api/call';
import { writeCalls } from '@lorrybook/domain/api/writes';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { appliedWrites } from '../db/write-once';
import type { Router } from './router';

const health = defineCall({
  method: 'GET',
  path: '/health',
  staleOn: [],
  summary: 'Answers 200 while the server is ready and its database answers',
  access: 'public',
  answer: z.object({ status: z.literal('ok') }),
});

const liveness = defineCall({
  ...health,
  path: '/health/live',
  summary: 'Answers 200 while the process runs, whatever its database does',
});

const openApi = defineCall({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
});

export function serviceRoutes(router: Router): void {
  router.direct(health, async () => {
    await router.services.database.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
  router.direct(liveness, async () => ({ status: 'ok' as const }));
  router.scoped(writeCalls.arrived, async (work, { query }) => ({
    ids: await appliedWrites(work, query.ids),
  }));
  router.direct(openApi, async () => router.app.swagger());
}
