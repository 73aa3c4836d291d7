import {
  type Enclosure,
  PODS_IN_A_CALL,
  type PodCoverage,
} from '@lorrybook/domain/customers/enclosure-calls';
import { sumOf } from '@lorrybook/domain/lists';
import { and, count, eq, not, type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { pods } from '../db/schema/deliveries';
import type { Work } from '../db/work';
import type { FileStore } from '../files/file-store';
import { readInvoiceRow } from '../invoices/locks';
import { belongsToParty, isPaidBy } from './shipments';

type PodRow = typeof pods.$inferSelect;

const IS_ITS_PROOF = and(eq(pods.consignmentId, consignments.id), not(pods.held)) as SQL;

export async function readCoverage(work: Work, invoiceId: string): Promise<PodCoverage> {
  const { consignmentIds } = await readInvoiceRow(work, invoiceId);
  const { id, number, status, ordinal } = consignments;
  const rows = await work.tx
    .select({
      id,
      number,
      isDelivered: sql<boolean>`${status} = 'delivered'`,
      podCount: count(pods.id),
    })
    .from(consignments)
    .leftJoin(pods, IS_ITS_PROOF)
    .where(isOneOf(id, consignmentIds))
    .groupBy(id, number, status, ordinal)
    .orderBy(ordinal);
  return {
    podCount: sumOf(rows, (row) => row.podCount),
    missing: rows.filter((row) => row.podCount === 0),
  };
}

/** In the order of the invoice's lines. */
export async function readInvoicePods(
  work: Work,
  invoiceId: string,
  skip: number
): Promise<PodRow[]> {
  const { consignmentIds } = await readInvoiceRow(work, invoiceId);
  const rows = await work.tx
    .select({ pod: pods })
    .from(consignments)
    .innerJoin(pods, IS_ITS_PROOF)
    .where(isOneOf(consignments.id, consignmentIds))
    .orderBy(consignments.ordinal, pods.ordinal)
    .offset(skip)
    .limit(PODS_IN_A_CALL);
  return rows.map(({ pod }) => pod);
}

export async function withPictures(files: FileStore, pod: PodRow): Promise<Enclosure> {
  const dataUrl = async (type: string, path: string): Promise<string> =>
    `data:image/${type};base64,${(await files.get(path)).toString('base64')}`;
  return {
    ...pod,
    photo: pod.photoPath && (await dataUrl('jpeg', pod.photoPath)),
    signature: pod.signaturePath && (await dataUrl('png', pod.signaturePath)),
  };
}

export interface CustomerPod extends PodRow {
  number: string;
  /** The PDF prints what was paid at the door, which only the payer may see. */
  mayHavePdf: boolean;
}

export async function readCustomerPods(
  { tx }: Work,
  partyId: string,
  chosen: SQL
): Promise<CustomerPod[]> {
  const rows = await tx
    .select({ pod: pods, number: consignments.number, pays: isPaidBy(partyId) })
    .from(consignments)
    .innerJoin(pods, IS_ITS_PROOF)
    .where(and(chosen, belongsToParty(partyId)))
    .orderBy(pods.ordinal);
  return rows.map(({ pod, number, pays }) => {
    // With no signature, the photo is of the signed lorry receipt, which prints the freight.
    const isWithheld = !pays && pod.signaturePath === null;
    return {
      ...pod,
      ...(isWithheld && { photoPath: null }),
      number,
      mayHavePdf: !isWithheld && (pays || pod.collectedPaise === 0),
    };
  });
}
