import { credit, debit, type Entry } from '../entry';

interface Opening {
  entryId: string;
  partyId: string;
  dueAt: string;
  totalPaise: number;
}

/** Only its line names the party, so that one whose opening balance was cleared can be deleted. */
export function openingEntry({ entryId, partyId, dueAt, totalPaise }: Opening): Entry {
  return {
    id: entryId,
    kind: 'opening',
    day: dueAt,
    amountPaise: totalPaise,
    lines: [debit('party', totalPaise, partyId), credit('opening', totalPaise)],
  };
}
