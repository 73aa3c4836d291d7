import { randomUUID } from 'node:crypto';
import type { Logo } from '@lorrybook/domain/company/logo';
import { desc, eq, sql } from 'drizzle-orm';
import { logos } from '../db/schema/lorry-receipts';
import type { Work } from '../db/work';

export async function currentLogoId({ tx }: Work): Promise<string | null> {
  const [newest] = await tx
    .select({
      id: sql<string | null>`case when ${logos.image} is not null then ${logos.id} end`,
    })
    .from(logos)
    .orderBy(desc(logos.ordinal))
    .limit(1);
  return newest?.id ?? null;
}

export async function readLogo({ tx }: Work, id?: string): Promise<Logo> {
  const [logo] = await tx
    .select({ image: logos.image })
    .from(logos)
    .where(id ? eq(logos.id, id) : undefined)
    .orderBy(desc(logos.ordinal))
    .limit(1);
  return logo ?? { image: null };
}

export async function saveLogo(work: Work, { image }: Logo): Promise<Logo> {
  if (image !== (await readLogo(work)).image)
    await work.tx.insert(logos).values({ id: randomUUID(), image });
  work.announce({ topic: 'company', id: work.companyId });
  return { image };
}
