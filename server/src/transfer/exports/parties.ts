import type { OpeningBalance } from '@lorrybook/domain/invoices/account-calls';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { idsOf } from '@lorrybook/domain/lists';
import { plainRupees } from '@lorrybook/domain/money';
import { PARTY_KIND_LABELS, type Party } from '@lorrybook/domain/parties/calls';
import { PARTY_COLUMNS as READ_AS } from '@lorrybook/domain/transfer/party-columns';
import { storedOpenings } from '../../ledger/opening';
import { listParties } from '../../parties/queries';
import { type ExportSheet, stateColumn } from './sheet';

export const PARTY_SHEET: ExportSheet<Party & { opening?: OpeningBalance }> = {
  columns: [
    [READ_AS.name.heading, (party) => party.name],
    [READ_AS.phone.heading, (party) => party.phone],
    [READ_AS.gstin.heading, (party) => party.gstin],
    [READ_AS.address.heading, (party) => party.address],
    [READ_AS.city.heading, (party) => party.city],
    stateColumn(READ_AS.stateCode.heading, (party) => party.stateCode),
    [
      READ_AS.taxTreatment.heading,
      ({ taxTreatment }) => taxTreatment && TREATMENT_LABELS[taxTreatment],
    ],
    [READ_AS.kind.heading, ({ kind }) => kind && PARTY_KIND_LABELS[kind]],
    [
      READ_AS.amountPaise.heading,
      ({ opening }) => opening && plainRupees(opening.amountPaise),
    ],
    [READ_AS.asOf.heading, ({ opening }) => opening?.asOf],
  ],
  async readPage(work, query) {
    const { items, nextCursor } = await listParties(work, query);
    const openings = await storedOpenings(work, idsOf(items));
    return {
      items: items.map((party) => ({ ...party, opening: openings.get(party.id) })),
      nextCursor,
    };
  },
};
