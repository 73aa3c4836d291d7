import { z } from 'zod';
import { idField } from '../api/fields';
import { faultText } from '../language/translate';
import { formatCount } from '../words';

const countField = z
  .int('Enter a whole number')
  .min(0, 'Enter 0 or more')
  .max(1_000_000, 'Enter at most 10,00,000');

export const countFields = z.object({
  /** Damaged packages are among those received. */
  receivedCount: countField,
  damagedCount: countField.optional(),
});

export function checkCounts(
  { receivedCount, damagedCount = 0 }: z.output<typeof countFields>,
  context: z.RefinementCtx
): void {
  if (damagedCount <= receivedCount) return;
  const message = faultText('More are damaged than were received');
  context.addIssue({ code: 'custom', path: ['damagedCount'], message });
}

export const countedSchema = countFields
  .extend({ consignmentId: idField() })
  .superRefine(checkCounts);
export type Counted = z.output<typeof countedSchema>;

const tallyLineSchema = z.object({
  consignmentId: z.string(),
  number: z.string(),
  /** 0 for goods that were not on the challan. */
  expectedCount: z.int(),
  receivedCount: z.int(),
  damagedCount: z.int(),
});
export type TallyLine = z.infer<typeof tallyLineSchema>;

/** What came off a truck at one place. It never changes. */
export const unloadingReportSchema = z.object({
  id: z.string(),
  placeName: z.string(),
  byName: z.string(),
  at: z.string(),
  lines: z.array(tallyLineSchema),
});
export type UnloadingReport = z.infer<typeof unloadingReportSchema>;

export interface Expected {
  id: string;
  number: string;
  expectedCount: number;
}

/** Goods that the tally does not name came as expected. */
export function tallyLines(
  goods: readonly Expected[],
  tally: readonly Counted[]
): TallyLine[] {
  const counted = new Map(tally.map((each) => [each.consignmentId, each]));
  return goods.map(({ id, number, expectedCount }) => ({
    consignmentId: id,
    number,
    expectedCount,
    receivedCount: counted.get(id)?.receivedCount ?? expectedCount,
    damagedCount: counted.get(id)?.damagedCount ?? 0,
  }));
}

export type Counts = Pick<TallyLine, 'expectedCount' | 'receivedCount' | 'damagedCount'>;

export function shortOf({ expectedCount, receivedCount }: Counts): number {
  return Math.max(expectedCount - receivedCount, 0);
}

export function excessOf({ expectedCount, receivedCount }: Counts): number {
  return Math.max(receivedCount - expectedCount, 0);
}

/** `1 short, 2 damaged`, or nothing where all is correct. */
export function describeDifference(counts: Counts): string {
  const { damagedCount: damaged } = counts;
  return Object.entries({ short: shortOf(counts), damaged, excess: excessOf(counts) })
    .flatMap(([word, count]) => (count > 0 ? `${formatCount(count)} ${word}` : []))
    .join(', ');
}
