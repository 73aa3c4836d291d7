import { applyEdit } from '@lorrybook/domain/api/edits';
import type { Page, SearchQuery } from '@lorrybook/domain/api/paging';
import { brokenRule, found, Refusal } from '@lorrybook/domain/api/problem';
import type {
  NewPartner,
  Partner,
  PartnerEdit,
  SavedPartner,
} from '@lorrybook/domain/partners/calls';
import { and, eq } from 'drizzle-orm';
import { hashSecret, newSecret } from '../auth/secrets';
import { lockRow } from '../db/lock-row';
import { anyContains } from '../db/matching';
import { keyset } from '../db/paging';
import { type PartnerRow, partners } from '../db/schema/partners';
import type { Work } from '../db/work';
import { writeOnce } from '../db/write-once';
import type { Services } from '../services';

export async function listPartners(
  { tx }: Work,
  query: SearchQuery
): Promise<Page<Partner>> {
  const keys = keyset(query, { sortName: partners.sortName, id: partners.id }, 'asc');
  const rows = await tx
    .select()
    .from(partners)
    .where(and(keys.after, anyContains(query.q, partners.name)))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

export async function readPartner({ tx }: Work, id: string): Promise<Partner> {
  const { companyId, name, type, mode } = partners;
  const [partner] = await tx
    .select({ id: partners.id, companyId, name, type, mode })
    .from(partners)
    .where(eq(partners.id, id));
  return found(partner, 'Partner');
}

async function change(
  work: Work,
  id: string,
  changes: Partial<PartnerRow>
): Promise<void> {
  await work.tx.update(partners).set(changes).where(eq(partners.id, id));
  work.announce({ topic: 'partner', id });
}

async function issueSecret(work: Work, id: string): Promise<string> {
  const secret = newSecret();
  await change(work, id, { webhookSecretHash: hashSecret(secret) });
  return secret;
}

/** A retry gets the partner without its secret, of which only the hash was kept. */
export async function addPartner(work: Work, partner: NewPartner): Promise<SavedPartner> {
  const { id, mode } = partner;
  let secret: string | null = null;
  const saved = await writeOnce(
    work,
    { id, kind: 'partner', content: partner },
    async () => {
      await work.tx.insert(partners).values(partner);
      work.announce({ topic: 'partner', id });
      if (mode === 'api') secret = await issueSecret(work, id);
    },
    () => readPartner(work, id)
  );
  return { ...saved, secret };
}

export async function updatePartner(
  work: Work,
  id: string,
  edit: PartnerEdit
): Promise<SavedPartner> {
  const before = await lockRow(work, partners, id, 'Partner');
  const changes = applyEdit(before, edit);
  const { mode = before.mode } = changes;
  await change(work, id, {
    ...changes,
    mode,
    ...(mode === 'manual' && { webhookSecretHash: null }),
  });
  const connects = mode === 'api' && before.mode === 'manual';
  const secret = connects ? await issueSecret(work, id) : null;
  return { ...(await readPartner(work, id)), secret };
}

export async function replaceSecret(work: Work, id: string): Promise<SavedPartner> {
  const partner = await readPartner(work, id);
  if (partner.mode === 'manual') {
    throw brokenRule('manual_partner', `Switch ${partner.name} to API to get a secret.`);
  }
  return { ...partner, secret: await issueSecret(work, id) };
}

/** The partner whose secret this is. The secret, and not the id, tells which company it serves. */
export async function admitPartner(
  { database }: Services,
  id: string,
  secret: string
): Promise<Partner> {
  const [partner] = await database.db
    .select()
    .from(partners)
    .where(eq(partners.webhookSecretHash, hashSecret(secret)));
  if (partner?.id === id && partner.mode === 'api') return partner;
  throw new Refusal(401, 'wrong_secret', "Send this partner's secret as a Bearer token.");
}
